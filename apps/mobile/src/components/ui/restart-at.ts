import { router, type Href } from 'expo-router';

/** Opens a screen with nothing behind it to go back to. */
export function restartAt(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
