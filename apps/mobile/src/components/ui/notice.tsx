import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppButton } from './app-button';
import { AppIcon, type Icon } from './app-icon';
import { AppText } from './app-text';
import { LIVE_REGION, useAnnouncement } from './use-announcement';
import type { Action } from './use-single-flight';

interface NoticeProps {
  icon: Icon;
  title?: string;
  body: string;
  isError?: boolean;
  /** It comes while its screen is open, as an error does, so a screen reader says it. */
  isNews?: boolean;
  onRetry?: Action | undefined;
  /** Small `raised` buttons. */
  children?: ReactNode;
}

/** A neutral box, since colour is kept for verdicts. */
export function Notice({
  icon,
  title,
  body,
  isError = false,
  isNews = isError,
  onRetry,
  children,
}: NoticeProps) {
  const { t } = useTranslation();
  useAnnouncement(isNews ? [title, body].filter(Boolean).join('. ') : '');
  return (
    <View
      role={isError ? 'alert' : 'note'}
      {...(isNews && LIVE_REGION)}
      className="flex-row gap-3 rounded-notice bg-soft p-4"
    >
      <AppIcon icon={icon} tone={isError ? 'conflict' : 'ink'} size={20} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText variant="detail">{body}</AppText>
        {(children ?? onRetry) && (
          <View className="mt-2 flex-row flex-wrap gap-2">
            {children}
            {onRetry && (
              <AppButton
                size="small"
                variant="raised"
                label={t('common.retry')}
                onPress={onRetry}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}
