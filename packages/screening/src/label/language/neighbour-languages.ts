import { ROLE } from '../../lexicon/entry';
import type { Language } from '../../lexicon/language';
import { OTHER_LANGUAGE_CUES } from '../../lexicon/languages/other';
import type { Clause } from '../structure/clause';
import type { Term, Token } from '../words/term';

/** One foreign word could be a slip of the pen. */
const FEWEST_CUES = 2;
const AFTER_SPANISH_E = /^(h?i|y)/;

/** Portuguese and Catalan share so many words with Spanish that few of a list's stay unknown. */
export function isNeighbourLanguage(clauses: readonly Clause[]): boolean {
  let cues = 0;
  for (const { zone, terms, roles, unknowns } of clauses) {
    if (unknowns === 0 && !(roles & ROLE.and)) continue;
    if (zone !== 'list' || terms[0]?.language.head !== 'first') continue;
    if (terms.some(isPortugueseAnd)) return true;
    cues += terms.filter(isCue).length;
  }
  return cues >= FEWEST_CUES;
}

/** Portuguese "girassol" is no slip for Spanish "girasol", and must not be mended into it. */
export function isNeighbourWord({ text }: Token, { head }: Language): boolean {
  return head === 'first' && OTHER_LANGUAGE_CUES.has(text);
}

export function isCue({ entry, text }: Term): boolean {
  return entry.role === 'unknown' && OTHER_LANGUAGE_CUES.has(text);
}

/** "Arroz e sal": Spanish writes "e" for "and" only before the sound of an "i". */
function isPortugueseAnd(
  { entry, text, language }: Term,
  at: number,
  terms: readonly Term[],
): boolean {
  if (text !== 'e' || entry.role !== 'and' || language.code !== 'es')
    return false;
  const next = terms[at + 1];
  return (
    next !== undefined &&
    next.entry.isFood &&
    next.entry.role !== 'additive' &&
    !AFTER_SPANISH_E.test(next.text)
  );
}
