import type { ComponentProps } from 'react';
import { AppText } from './app-text';
import { LIVE_REGION, useAnnouncement } from './use-announcement';

interface LiveTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** Text that a screen reader says when it appears or changes. An error takes the role `alert`. */
export function LiveText(props: LiveTextProps) {
  useAnnouncement(props.children);
  return <AppText {...LIVE_REGION} {...props} />;
}
