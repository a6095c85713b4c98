import { ALERT_CODES, type Product } from '@meercart/shared';
import { bitOf, setOf, type RequirementSet } from '../lexicon/effects';
import type { Finding } from '../screening';
import type { Clue } from './findings';

/** The marks that speak for how a food was made. Vegan does not mean free of milk. */
const SOURCE_MARKS = new Map([
  ['halal', setOf(['halal'])],
  ['kosher', setOf(['kosher'])],
  ['vegan', setOf(['vegan', 'vegetarian', 'pescatarian'])],
  ['vegetarian', setOf(['vegetarian', 'pescatarian'])],
  ['gluten_free', setOf(['gluten'])],
  ['lactose_free', setOf(['lactose'])],
]);
const FREE_FROM_MARKS = new Map(
  ALERT_CODES.map((code) => [`${code}_free`, setOf([code])]),
);

export interface Marks {
  /** The requirements whose doubts about a source are settled. */
  source: RequirementSet;
  /** The allergens for which a mark is allergen data. */
  freeFrom: RequirementSet;
}

export function marksOf({ certificationTags }: Product): Marks {
  const marks = { source: 0, freeFrom: 0 };
  for (const tag of certificationTags) {
    marks.source |= SOURCE_MARKS.get(tag) ?? 0;
    marks.freeFrom |= FREE_FROM_MARKS.get(tag) ?? 0;
  }
  return marks;
}

/** Whether a requirement's own mark answers a finding. */
export function markSettles(
  clue: Clue,
  finding: Finding,
  requirement: RequirementSet,
): boolean {
  if (requirement === bitOf('lactose')) return true;
  if (clue.cause === 'may_contain') return false;
  if (requirement === bitOf('gluten')) {
    // A food that is mentioned outside the list may be a warning in other words.
    if (clue.weakness === 'optional' || clue.weakness === 'elsewhere')
      return false;
    if (clue.kind === 'wheat_starch') return true;
  }
  return finding.effect === 'unknown';
}
