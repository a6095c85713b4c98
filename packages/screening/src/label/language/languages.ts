import { splitCompound } from '../../lexicon/compounds';
import { fold } from '../../lexicon/fold';
import type { Language } from '../../lexicon/language';
import { LANGUAGES } from '../../lexicon/languages';
import { english } from '../../lexicon/languages/en';
import { NOT_LATIN, OTHER_LANGUAGE_CUES } from '../../lexicon/languages/other';
import { vocabularyOf } from '../../lexicon/vocabulary';
import { lookUp } from '../words/spelling';
import { isWord, type Token } from '../words/tokens';

/** With fewer, a stray foreign word would let its whole language clear unknown words. */
const CUES_FOR_ANOTHER_LANGUAGE = 2;

/** A list of more words than this would hold a cue, were its language one of ours. */
const LONGEST_UNCUED_TEXT = 30;

/** English knows every word of "pâte de cacao", but never of a longer list in another language. */
const LONGEST_BORROWED_TEXT = 8;

/** This many words, spread over a text, tell which language reads most of it. */
const SAMPLE = 24;

let cueLanguages: Map<string, Language[]> | undefined;

function languagesCuedBy(word: string): Language[] {
  if (!cueLanguages) {
    cueLanguages = new Map();
    for (const language of LANGUAGES) {
      for (const cue of new Set(fold(language.cues).split(/[\s,]+/))) {
        cueLanguages.set(cue, [...(cueLanguages.get(cue) ?? []), language]);
      }
    }
  }
  return cueLanguages.get(word) ?? [];
}

function unknownIn(language: Language, words: readonly string[]): string[] {
  const vocabulary = vocabularyOf(language);
  return words.filter(
    (word) => !vocabulary.find(word)?.sense && !splitCompound(word, vocabulary),
  );
}

function readingMost(
  languages: readonly Language[],
  words: readonly string[],
): Language | undefined {
  if (languages.length < 2) return languages[0];
  const step = Math.ceil(words.length / SAMPLE);
  const sample = words.filter((_, at) => at % step === 0);
  const unknown = languages.map(
    (language) => unknownIn(language, sample).length,
  );
  return languages[unknown.indexOf(Math.min(...unknown))];
}

function mostCued(words: readonly string[], atLeast: number): Language[] {
  if (words.length < atLeast) return [];
  const cues = words.filter((word) => languagesCuedBy(word).length > 0);
  if (cues.length < atLeast) return [];
  const counts = new Map<Language, number>();
  for (const word of new Set(cues)) {
    for (const language of languagesCuedBy(word))
      counts.set(language, (counts.get(language) ?? 0) + 1);
  }
  const most = Math.max(atLeast, ...counts.values());
  return LANGUAGES.filter((language) => counts.get(language) === most);
}

/** The languages that a text is written in, the main one first. */
export function languagesOf(tokens: readonly Token[]): Language[] {
  lookUp(tokens, vocabularyOf(english));
  const foreign: string[] = [];
  for (const token of tokens)
    if (!token.word?.sense && isWord(token)) foreign.push(token.text);
  const isPlainlyEnglish =
    tokens.length > LONGEST_BORROWED_TEXT * (foreign.length + 1);
  if (
    isPlainlyEnglish &&
    mostCued(foreign, CUES_FOR_ANOTHER_LANGUAGE).length === 0
  )
    return [english];

  const words = tokens.filter(isWord).map(({ text }) => text);
  if (isInOtherLanguage(foreign)) return [english];
  const isMostlyEnglish = foreign.length < words.length / 5;
  const cued = mostCued(
    foreign,
    isMostlyEnglish ? CUES_FOR_ANOTHER_LANGUAGE : 1,
  );
  if (cued.length === 0) return [guessWithoutCues(words, foreign)];

  const languages: Language[] = [];
  let rest = words;
  let next = readingMost(
    [...new Set([english, ...cued, ...mostCued(words, 1)])],
    words,
  );
  while (next && !languages.includes(next)) {
    languages.push(next);
    rest = unknownIn(next, rest);
    next = isShortEnglishList(rest)
      ? english
      : readingMost(mostCued(rest, CUES_FOR_ANOTHER_LANGUAGE), rest);
  }
  if (rest.length <= words.length / 3) return languages;
  // A word that two languages share, such as "Mais", can cue the wrong one.
  const guess = guessWithoutCues(words, foreign);
  return guess === english ? languages : [guess];
}

/** None of our languages need be loaded for a text that is plainly in another. */
function isInOtherLanguage(foreign: readonly string[]): boolean {
  const theirs = foreign.filter(
    (word) => OTHER_LANGUAGE_CUES.has(word) || NOT_LATIN.test(word),
  ).length;
  return (
    theirs > CUES_FOR_ANOTHER_LANGUAGE &&
    mostCued(foreign, CUES_FOR_ANOTHER_LANGUAGE * 2).length === 0
  );
}

/** "Tuna, water, salt", beside its Spanish, holds only one cue. */
function isShortEnglishList(words: readonly string[]): boolean {
  return (
    words.length > CUES_FOR_ANOTHER_LANGUAGE &&
    mostCued(words, 1).includes(english) &&
    unknownIn(english, words).length === 0
  );
}

/** A short list, such as "Lentilles vertes", may hold no cue. A language must then read most of it. */
function guessWithoutCues(
  words: readonly string[],
  foreign: readonly string[],
): Language {
  if (words.length > LONGEST_UNCUED_TEXT) return english;
  if (mostCued(words, 1).includes(english)) return english;
  const [lender] = mostCued(
    words,
    foreign.length > 0 ? 1 : CUES_FOR_ANOTHER_LANGUAGE,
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
