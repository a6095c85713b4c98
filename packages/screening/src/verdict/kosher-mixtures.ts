import type { Kind } from '../lexicon/kinds';
import type { Finding } from '../screening';
import type { Clue } from './findings';

function named(clues: readonly Clue[], ...kinds: Kind[]): Clue | undefined {
  return clues.find((clue) => !clue.weakness && kinds.includes(clue.kind));
}

/** Kosher's rules on the list as a whole: meat never goes with dairy, and by custom not with fish. */
export function findMixtures(
  clues: readonly Clue[],
  hasMark: boolean,
): Finding[] {
  const meat = named(clues, 'meat');
  if (!meat) return [];
  const dairy = named(clues, 'milk', 'low_lactose_milk');
  const other = dairy ?? (hasMark ? undefined : named(clues, 'fish'));
  if (!other) return [];
  return [meat, other].map(({ cause, quotation }) => ({
    effect: dairy ? 'concern' : 'unknown',
    cause,
    ingredient: quotation.ingredient,
    inEnglish: quotation.inEnglish,
    explanation: dairy ? 'meat_with_dairy' : 'meat_with_fish',
    confidence: dairy ? 'high' : 'medium',
    span: quotation.span,
  }));
}
