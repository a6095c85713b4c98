import { itemAt } from '../../item-at';
import { splitCompound } from '../../lexicon/compounds';
import type { Language } from '../../lexicon/language';
import { LANGUAGES } from '../../lexicon/languages';
import { english } from '../../lexicon/languages/en';
import { NOT_LATIN, OTHER_LANGUAGE_CUES } from '../../lexicon/languages/other';
import { longestName } from '../../lexicon/names';
import { vocabularyOf } from '../../lexicon/vocabulary';
import { lookUp } from '../words/spelling';
import { isWord, type Token } from '../words/term';
import { hasCueFor, mostCued, withAtLeast, type MostCued } from './cues';

/** With fewer, a stray foreign word would let its whole language clear unknown words. */
const CUES_FOR_ANOTHER_LANGUAGE = 2;

/** A list of more words than this would hold a cue, were its language one of ours. */
const LONGEST_UNCUED_TEXT = 30;

/** English knows every word of "pâte de cacao", but never of a longer list in another language. */
const LONGEST_BORROWED_TEXT = 8;

/** This many words, spread over a text, tell which language reads most of it. */
const SAMPLE = 24;

/** How far before a word the start of its name is looked for. */
const WORDS_BACK = 3;

function unknownIn(language: Language, words: readonly Token[]): Token[] {
  const vocabulary = vocabularyOf(language);
  return words.filter(
    (token) =>
      !lookUp(token, vocabulary)?.sense &&
      !splitCompound(token.text, vocabulary),
  );
}

function readingMost(
  languages: readonly Language[],
  words: readonly Token[],
): Language | undefined {
  if (languages.length < 2) return languages[0];
  const step = Math.ceil(words.length / SAMPLE);
  const sample = words.filter((_, at) => at % step === 0);
  let best: Language | undefined;
  let fewest = Infinity;
  for (const language of languages) {
    const unknown = unknownIn(language, sample).length;
    if (unknown < fewest) [best, fewest] = [language, unknown];
    // No later language can do better, so none need be loaded.
    if (fewest === 0) break;
  }
  return best;
}

/** The words that English knows neither alone nor as part of a name, such as "dulce de leche". */
function foreignWordsOf(tokens: readonly Token[]): Token[] {
  const foreign: Token[] = [];
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at];
    if (token === undefined || !isWord(token)) continue;
    const { word } = token;
    if (word === null || (word.sense === null && !isInName(tokens, at)))
      foreign.push(token);
  }
  return foreign;
}

function isInName(tokens: readonly Token[], at: number): boolean {
  for (
    let start = at;
    start >= at - WORDS_BACK && itemAt(tokens, start)?.word;
    start--
  ) {
    const name = longestName(tokens, start, tokens.length);
    if (name && name.end > at) return true;
  }
  return false;
}

/** The languages that a text is written in, the main one first. */
export function languagesOf(tokens: readonly Token[]): Language[] {
  const foreign = foreignWordsOf(tokens);
  const foreignCues = mostCued(foreign);
  const isPlainlyEnglish =
    tokens.length > LONGEST_BORROWED_TEXT * (foreign.length + 1) &&
    foreignCues.count < CUES_FOR_ANOTHER_LANGUAGE &&
    hasCueFor(english, tokens);
  if (isPlainlyEnglish || isInOtherLanguage(foreign, foreignCues))
    return [english];

  const words = tokens.filter(isWord);
  const isMostlyEnglish = foreign.length < words.length / 5;
  const cued = withAtLeast(
    isMostlyEnglish ? CUES_FOR_ANOTHER_LANGUAGE : 1,
    foreignCues,
  );
  if (cued.length === 0) return [guessWithoutCues(words, foreign)];

  const languages: Language[] = [];
  let rest = words;
  let next = readingMost(
    [...new Set([english, ...cued, ...mostCued(words).languages])],
    words,
  );
  while (next && !languages.includes(next)) {
    languages.push(next);
    rest = unknownIn(next, rest);
    const cues = mostCued(rest);
    next = isShortEnglishList(rest, cues)
      ? english
      : readingMost(withAtLeast(CUES_FOR_ANOTHER_LANGUAGE, cues), rest);
  }
  if (rest.length <= words.length / 3) return languages;
  // A word that two languages share, such as "Mais", can cue the wrong one.
  const guess = guessWithoutCues(words, foreign);
  return guess === english ? languages : [guess];
}

/** None of our languages need be loaded for a text that is plainly in another. */
function isInOtherLanguage(foreign: readonly Token[], cues: MostCued): boolean {
  return (
    cues.count < CUES_FOR_ANOTHER_LANGUAGE * 2 &&
    foreign.filter(
      ({ text }) => OTHER_LANGUAGE_CUES.has(text) || NOT_LATIN.test(text),
    ).length > CUES_FOR_ANOTHER_LANGUAGE
  );
}

/** "Tuna, water, salt", beside its Spanish, holds only one cue. */
function isShortEnglishList(words: readonly Token[], cues: MostCued): boolean {
  return (
    words.length > CUES_FOR_ANOTHER_LANGUAGE &&
    cues.languages.includes(english) &&
    unknownIn(english, words).length === 0
  );
}

/** A short list, such as "Lentilles vertes", may hold no cue. A language must then read most of it. */
function guessWithoutCues(
  words: readonly Token[],
  foreign: readonly Token[],
): Language {
  if (words.length > LONGEST_UNCUED_TEXT) return english;
  const cues = mostCued(words);
  if (cues.languages.includes(english)) return english;
  const [lender] = withAtLeast(
    foreign.length > 0 ? 1 : CUES_FOR_ANOTHER_LANGUAGE,
    cues,
  );
  const aThird = words.length / 3;
  if (
    lender &&
    unknownIn(lender, words).length <= Math.min(aThird, foreign.length)
  )
    return lender;
  if (foreign.length === 0 || foreign.length < aThird) return english;
  const best = readingMost(LANGUAGES, words) ?? english;
  return unknownIn(best, words).length <= aThird ? best : english;
}
