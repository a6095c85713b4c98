export const SUBJECTS = [
  'member',
  'product',
  'barcode',
  'cache',
  'capture',
  'history',
  'saved',
  'settings',
  'quota',
  'entitlement',
  'account',
  'roadmap',
  'installation',
] as const;
export type Subject = (typeof SUBJECTS)[number];

export const APP_PREFIX = 'meercart:';
/** A damaged record moves here, and is reported until the shopper dismisses the notice. */
export const DAMAGED_PREFIX = `${APP_PREFIX}damaged:`;
/** Then it is kept here, in case it can be recovered. */
export const DISMISSED_PREFIX = `${APP_PREFIX}dismissed:`;

export function prefixOf(subject: Subject): string {
  return `${APP_PREFIX}${subject}:`;
}
