import type { TFunction } from 'i18next';
import { isolateDirection } from './isolate-direction';

/** "a, b and c", or past `most` items, "a, b and 3 more". Hermes has no `Intl.ListFormat`. */
export function formatList(
  t: TFunction,
  texts: readonly string[],
  most = Infinity,
): string {
  const items = texts.map(isolateDirection);
  if (items.length <= 1) return items.join('');
  if (items.length > most) {
    const first = items.slice(0, most - 1).join(', ');
    return t('common.listMore', { first, count: items.length - most + 1 });
  }
  const first = items.slice(0, -1).join(', ');
  return t('common.listPair', { first, last: items.at(-1) });
}

/** "Fieldstone · 2 min ago", without the details that are missing. */
export function formatDetails(details: (string | null | undefined)[]): string {
  return details
    .flatMap((detail) => (detail ? isolateDirection(detail) : []))
    .join(' · ');
}

const NAMES_SHOWN = 3;

/** Members' names, short enough for a sentence however large the household. */
export function formatNames(t: TFunction, names: readonly string[]): string {
  return formatList(t, names, NAMES_SHOWN);
}
