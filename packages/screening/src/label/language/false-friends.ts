import { UNKNOWN } from '../../lexicon/entry';
import { LANGUAGES } from '../../lexicon/languages';
import { vocabularyOf } from '../../lexicon/vocabulary';
import { isWord, type Term } from '../words/term';

/** A longer text always shows which language it is in. */
const LONGEST_SHARED_TEXT = 8;

/** "Rape" is a seed in English and a fish in Spanish, so it is unread where the text could be either. */
export function markFalseFriends(terms: readonly Term[]): void {
  if (terms.length > LONGEST_SHARED_TEXT) return;
  for (const term of terms) {
    const isTwoFoods = LANGUAGES.some(
      (other) =>
        term.language.code === 'en' &&
        term.rest.length === 0 &&
        other.falseFriends?.includes(term.text) &&
        terms.every(
          (token) => !isWord(token) || vocabularyOf(other).find(token.text),
        ),
    );
    if (!isTwoFoods) continue;
    term.entry = UNKNOWN;
    term.sense = null;
  }
}
