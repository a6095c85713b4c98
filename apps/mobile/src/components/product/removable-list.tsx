import { useFocusEffect } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppButton } from '../ui/app-button';
import type { Icon } from '../ui/app-icon';
import { AppScreen } from '../ui/app-screen';
import { LiveText } from '../ui/live-text';
import { PageMessage } from '../ui/page-message';
import { RowList } from '../ui/row-list';
import { ScreenHeader } from '../ui/screen-header';
import { RemovableRow } from './removable-row';
import { startCheckAt } from './start-check';

interface Row {
  id: string;
  productId: string;
}

interface Removal {
  name: string;
  undo: () => void;
}

interface RemovableListProps<Item extends Row> {
  title: string;
  rows: Item[];
  detailOf?: (row: Item) => string;
  /** Removes the row with this id, and returns a function that puts it back. */
  remove: (id: string) => () => void;
  empty: { icon: Icon; title: string; body: string };
  footer?: ReactElement | null;
  onEndReached?: (() => void) | undefined;
}

/** A tab of stored products, each of which a swipe or a button removes, with Undo. */
export function RemovableList<Item extends Row>({
  title,
  rows,
  detailOf,
  remove,
  empty,
  footer,
  onEndReached,
}: RemovableListProps<Item>) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const [removals, setRemovals] = useState<Removal[]>([]);
  const lastRemoval = removals.at(-1);

  // Undo has no time limit: it lasts until the shopper leaves the tab.
  useFocusEffect(
    useCallback(
      () => () => {
        setIsEditing(false);
        setRemovals([]);
      },
      [],
    ),
  );

  const removeRow = useCallback(
    (id: string, name: string) => {
      const undo = remove(id);
      setRemovals((earlier) => [...earlier, { name, undo }]);
    },
    [remove],
  );

  function undo(removal: Removal) {
    removal.undo();
    setRemovals((all) => all.filter((other) => other !== removal));
  }

  return (
    <AppScreen
      isTab
      isList
      header={
        <ScreenHeader isTab title={title}>
          {rows.length > 0 && (
            <AppButton
              size="small"
              variant="secondary"
              label={t(isEditing ? 'products.done' : 'products.edit')}
              onPress={() => setIsEditing(!isEditing)}
            />
          )}
        </ScreenHeader>
      }
      footer={
        lastRemoval && (
          <UndoBar name={lastRemoval.name} onUndo={() => undo(lastRemoval)} />
        )
      }
    >
      <RowList
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RemovableRow
            id={item.id}
            productId={item.productId}
            detail={detailOf?.(item)}
            isEditing={isEditing}
            onRemove={removeRow}
          />
        )}
        onEndReached={onEndReached}
        ListFooterComponent={footer}
        ListEmptyComponent={
          <PageMessage {...empty}>
            <AppButton
              icon={ScanBarcode}
              label={t('products.scan')}
              onPress={() => startCheckAt('/scan')}
            />
          </PageMessage>
        }
      />
    </AppScreen>
  );
}

function UndoBar({ name, onUndo }: { name: string; onUndo: () => void }) {
  const { t } = useTranslation();
  return (
    <View
      role="status"
      className="flex-row items-center gap-3 rounded-notice bg-ink py-2 pl-4 pr-2"
    >
      <LiveText
        variant="label"
        tone="canvas"
        numberOfLines={2}
        className="flex-1"
      >
        {t('products.removed', { name })}
      </LiveText>
      <AppButton
        size="small"
        variant="raised"
        label={t('products.undo')}
        onPress={onUndo}
      />
    </View>
  );
}
