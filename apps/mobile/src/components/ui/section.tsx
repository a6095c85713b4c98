import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';

interface SectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: SectionProps) {
  return (
    <View className="gap-2">
      <AppText role="heading" variant="label" tone="muted">
        {title}
      </AppText>
      {children}
      {hint !== undefined && (
        <AppText variant="detail" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
