import { createSense } from '../../lexicon/definitions';
import { english } from '../../lexicon/languages/en';
import { entriesNamed } from '../../lexicon/names';
import type { Term } from './term';

/** Letters whose vitamin is lost where they are read as the small words "à", "d'" and "e". */
const LETTERS = /^[ade]$/;
const LONGEST_SERIES_WORD = 3;

/** Reads the "D" of "vitamines B1, B2 et D" as a vitamin. */
export function readVitaminLetters(terms: readonly Term[]): void {
  let isSeries = false;
  terms.forEach((term, at) => {
    const { text } = term;
    if (text.startsWith('vitamin')) isSeries = true;
    else if (text.length > LONGEST_SERIES_WORD)
      isSeries &&= term.entry.role === 'additive';
    if (!isSeries || term.language === english || !LETTERS.test(text)) return;

    const next = terms[at + 1];
    // Italian "B1 e B2" has no vitamin E.
    if (text === 'e' && next && !next.sign) return;
    if (next && next.text.length > LONGEST_SERIES_WORD && next.gap === 'space')
      return;
    const name = `vitamin ${text}`;
    const entries = entriesNamed(name);
    term.entry = entries[0] ?? term.entry;
    term.sense = createSense(name, [text], entries);
  });
}
