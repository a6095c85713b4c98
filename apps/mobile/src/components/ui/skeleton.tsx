import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Wraps bones laid out in the shape of the page to come. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-4"
    >
      {children}
    </View>
  );
}

/** `className` gives the size and the corners. */
export function Bone({ className }: { className: string }) {
  return <View className={`bg-soft ${className}`} />;
}
