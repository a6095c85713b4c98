import type { Kind } from '../lexicon/kinds';
import type { Finding } from '../screening';
import type { Clue } from './findings';

/** Kosher's rules on the list as a whole: meat never goes with dairy, and by custom not with fish. */
export function findMixtures(
  clues: readonly Clue[],
  hasMark: boolean,
): Finding[] {
  const named = (...kinds: Kind[]) =>
    clues.find((clue) => !clue.weakness && kinds.includes(clue.kind));
  const meat = named('meat');
  if (!meat) return [];
  const dairy = named('milk', 'low_lactose_milk');
  const other = dairy ?? (hasMark ? undefined : named('fish'));
  if (!other) return [];
  return [meat, other].map(({ cause, quotation }) => ({
    ...quotation,
    effect: dairy ? 'concern' : 'unknown',
    cause,
    explanation: dairy ? 'meat_with_dairy' : 'meat_with_fish',
    confidence: dairy ? 'high' : 'medium',
  }));
}
