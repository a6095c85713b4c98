import { DAY, HOUR } from '../../lib/durations';
import type { Entry } from './source-record';

export const NOT_FOUND_LIFE = HOUR;
/** Someone may have typed the list in since. */
const LISTLESS_LIFE = DAY;
const RECORD_LIFE = 14 * DAY;

export function isFresh({ record, fetchedAt }: Entry): boolean {
  const age = Date.now() - fetchedAt.getTime();
  if (record === null) return age < NOT_FOUND_LIFE;
  return age < (record.ingredientsText ? RECORD_LIFE : LISTLESS_LIFE);
}
