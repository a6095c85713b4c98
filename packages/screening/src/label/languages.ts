import { splitCompound } from '../lexicon/compounds';
import { fold } from '../lexicon/fold';
import type { Language } from '../lexicon/language';
import { LANGUAGES } from '../lexicon/languages';
import { english } from '../lexicon/languages/en';
import { vocabularyOf } from '../lexicon/vocabulary';
import { lookUp } from './spelling';
import { termsOf, type Term } from './terms';
import { startsWithDigit, type Token } from './tokens';

/** With fewer, a stray foreign word would let its whole language clear unknown words. */
const CUES_FOR_ANOTHER_LANGUAGE = 2;

const LONGEST_UNCUED_TEXT = 14;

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
  const unknown = languages.map(
    (language) => unknownIn(language, words).length,
  );
  return languages[unknown.indexOf(Math.min(...unknown))];
}

function mostCued(words: readonly string[], atLeast: number): Language[] {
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
  if (foreign.length === 0) return [english];

  const cued = mostCued(foreign, 1);
  if (cued.length === 0 && tokens.length > LONGEST_UNCUED_TEXT)
    return [english];
  const words = tokens.filter(isWord).map(({ text }) => text);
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
    next = readingMost(mostCued(rest, CUES_FOR_ANOTHER_LANGUAGE), rest);
  }
  return languages;
}

function isWord({ sign, text }: Token): boolean {
  return !sign && !startsWithDigit(text);
}

/** A list as short as "Lentilles vertes" may hold no cue. A language must then read all of it. */
function guessWithoutCues(
  words: readonly string[],
  foreign: readonly string[],
): Language {
  if (foreign.length * 2 < words.length) return english;
  if (mostCued(words, 1).includes(english)) return english;
  return (
    LANGUAGES.find((language) => unknownIn(language, words).length === 0) ??
    english
  );
}

/** Reads each stretch between signs in the one language that suits it best. */
export function termsInLanguages(
  tokens: readonly Token[],
  languages: readonly Language[],
): Term[] {
  let current = languages[0] ?? english;
  if (languages.length < 2) return termsOf(tokens, current);

  const terms: Term[] = [];
  let start = 0;
  tokens.forEach((token, at) => {
    if (at < tokens.length - 1 && (!token.sign || token.sign === 'unit'))
      return;
    const stretch = tokens.slice(start, at + 1);
    let best = termsOf(stretch, current);
    for (const language of languages.filter((other) => other !== current)) {
      const reading = termsOf(
        stretch.map((shared) => ({ ...shared })),
        language,
      );
      if (isBetterReading(reading, best)) best = reading;
    }
    current = best[0]?.language ?? current;
    terms.push(...best);
    start = at + 1;
  });
  return terms;
}

/** A mended word counts as half read, so a language that knows it outright wins. */
function unreadShare(terms: readonly Term[]): number {
  let share = 0;
  for (const { entry, token, language } of terms) {
    if (entry.role === 'unknown') share += 1;
    else if (
      token.word &&
      token.gap !== 'joined' &&
      !vocabularyOf(language).find(token.text)
    )
      share += 0.5;
  }
  return share;
}

/** Where two languages read the same words, the riskier meaning holds. */
function isBetterReading(
  reading: readonly Term[],
  other: readonly Term[],
): boolean {
  const difference = unreadShare(reading) - unreadShare(other);
  const isRisky = (terms: readonly Term[]) =>
    terms.some((term) => term.entry.hasKinds);
  return difference === 0
    ? isRisky(reading) && !isRisky(other)
    : difference < 0;
}
