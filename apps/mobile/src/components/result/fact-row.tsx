import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/app-text';

interface FactRowProps {
  name: string;
  value: string;
  icon?: ReactNode;
}

/** A name and its value, which drops to a line of its own when both don't fit. */
export function FactRow({ name, value, icon }: FactRowProps) {
  return (
    <View accessible className="flex-row items-center gap-3 py-3">
      {icon}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-4">
        <AppText variant="strong" className="shrink">
          {name}
        </AppText>
        <AppText variant="detail" tone="muted" className="shrink">
          {value}
        </AppText>
      </View>
    </View>
  );
}
