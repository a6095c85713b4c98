import { itemAt } from '../../item-at';
import { UNKNOWN, type Role } from '../../lexicon/entry';
import type { Term } from '../words/term';

const BEFORE_INGREDIENT: readonly Role[] = [
  'comma',
  'semicolon',
  'colon',
  'with',
];

/** "Almendras tostadas" are roasted, but "tostadas" that start an ingredient are a food of their own. */
export function markLoneAdjectives(terms: readonly Term[]): void {
  terms.forEach((term, at) => {
    const { entry, language, text } = term;
    if (entry.role !== 'qualifier' || !language.nounsWhenAlone?.includes(text))
      return;
    const before = itemAt(terms, at - 1);
    if (before && !BEFORE_INGREDIENT.includes(before.entry.role)) return;
    term.entry = UNKNOWN;
    term.sense = null;
  });
}
