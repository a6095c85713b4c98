import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon, type Icon } from './app-icon';
import { AppText } from './app-text';
import { LIVE_REGION, useAnnouncement } from './use-announcement';

interface PageMessageProps {
  icon: Icon;
  title: string;
  body: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

/** An empty or failed state that fills the page and says what to do next. */
export function PageMessage({ icon, title, body, children }: PageMessageProps) {
  useAnnouncement(`${title}. ${body}`);
  return (
    <View {...LIVE_REGION} className="grow justify-center gap-2 py-8">
      <View className="mb-3 h-20 w-20 items-center justify-center self-center rounded-full bg-soft">
        <AppIcon icon={icon} size={32} />
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText tone="muted" className="px-2 text-center">
        {body}
      </AppText>
      {children && <View className="mt-4 items-center gap-2">{children}</View>}
    </View>
  );
}
