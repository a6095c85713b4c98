import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { useGoBack } from './use-go-back';
import { useIsCramped } from './use-is-cramped';

interface ScreenHeaderProps {
  title?: string;
  /** A tab has nothing to go back to. */
  isTab?: boolean;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, isTab, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const variant = useIsCramped() ? 'strong' : 'heading';
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {!isTab && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={goBack}
        />
      )}
      <View className="flex-1">
        {title !== undefined && (
          <AppText role="heading" variant={variant} numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
