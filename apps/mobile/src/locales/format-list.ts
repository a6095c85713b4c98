import type { TFunction } from 'i18next';

/** "a, b and c", or past `most` items, "a, b and 3 more". Hermes has no `Intl.ListFormat`. */
export function formatList(
  t: TFunction,
  items: readonly string[],
  most = Infinity,
): string {
  if (items.length <= 1) return items.join('');
  if (items.length > most) {
    const first = items.slice(0, most - 1).join(', ');
    return t('common.listMore', { first, count: items.length - most + 1 });
  }
  const first = items.slice(0, -1).join(', ');
  return t('common.listPair', { first, last: items.at(-1) });
}
