import { splitCompound } from '../../lexicon/compounds';
import type { Language } from '../../lexicon/language';
import { english } from '../../lexicon/languages/en';
import { isRiskyWord } from '../../lexicon/names';
import { vocabularyOf } from '../../lexicon/vocabulary';
import { isWord, type Term, type Token } from '../words/term';
import { termsOf } from '../words/terms';

/** Reads each stretch between signs in the one language that suits it best. */
export function termsInLanguages(
  tokens: readonly Term[],
  languages: readonly Language[],
): Term[] {
  let current = languages[0] ?? english;
  if (languages.length < 2) return termsOf(tokens, current);

  const runs: Term[][] = [];
  let runStart = 0;
  let start = 0;
  for (let end = 1; end <= tokens.length; end++) {
    const next = tokens[end];
    if (
      next &&
      next.gap !== 'break' &&
      (next.sign || !endsStretch(tokens[end - 1]))
    )
      continue;
    const best = suitedTo(
      tokens.slice(start, end).filter(isWord),
      current,
      languages,
    );
    if (best !== current) {
      runs.push(termsOf(tokens.slice(runStart, start), current));
      runStart = start;
      current = best;
    }
    start = end;
  }
  return [...runs, termsOf(tokens.slice(runStart), current)].flat();
}

function endsStretch(token: Token | undefined): boolean {
  return Boolean(token?.sign) && token?.sign !== 'unit';
}

/** The language that knows most of the words. Of two that know them all, the riskier meaning holds. */
function suitedTo(
  words: readonly Token[],
  current: Language,
  languages: readonly Language[],
): Language {
  const scores = languages.map((language) => {
    const vocabulary = vocabularyOf(language);
    let score = language === current ? 1 : 0;
    let isRisky = false;
    for (const { text } of words) {
      const word = vocabulary.find(text);
      if (
        word ? word.sense || words.length > 1 : splitCompound(text, vocabulary)
      )
        score += 4;
      isRisky ||= isRiskyWord(word);
    }
    return isRisky ? score + 2 : score;
  });
  return languages[scores.indexOf(Math.max(...scores))] ?? current;
}
