import type { ReactNode } from 'react';
import {
  FlatList,
  InteractionManager,
  Platform,
  ScrollView,
  type FlatListProps,
} from 'react-native';
import { CONTENT_COLUMN } from './app-screen';
import { Divider } from './rows';

/** The screen in view, and one above and below it. */
const RENDERED_SCREENS = 3;
const SCREENS_READ_AHEAD = 2;
const FRAME_MS = 16;

// Without a deadline the next rows wait for an idle callback, which a browser may never give.
if (Platform.OS === 'web') InteractionManager.setDeadline(FRAME_MS);

const LIST_FRAME = {
  contentContainerClassName: `${CONTENT_COLUMN} grow pb-6`,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;

/** `Rows` for a list of any length. It goes in an `AppScreen` that has `isList`. */
export function RowList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      {...LIST_FRAME}
      ItemSeparatorComponent={Divider}
      windowSize={RENDERED_SCREENS}
      onEndReachedThreshold={SCREENS_READ_AHEAD}
      {...props}
    />
  );
}

/** What stands in a `RowList`'s place while it has no rows. */
export function NoRows({ children }: { children: ReactNode }) {
  return <ScrollView {...LIST_FRAME}>{children}</ScrollView>;
}
