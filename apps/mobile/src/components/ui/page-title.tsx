import { View } from 'react-native';
import { AppText } from './app-text';
import { useIsCramped } from './use-is-cramped';

/** The large line that opens a page, with a quiet one below it. */
export function PageTitle({
  title,
  detail,
}: {
  title: string;
  detail: string;
}) {
  return (
    <View className="shrink gap-2">
      <AppText role="heading" variant={useIsCramped() ? 'heading' : 'title'}>
        {title}
      </AppText>
      <AppText tone="muted">{detail}</AppText>
    </View>
  );
}
