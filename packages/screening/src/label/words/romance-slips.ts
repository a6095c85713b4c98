import { itemAt } from '../../item-at';
import { fold } from '../../lexicon/fold';
import { entriesOf, entriesOfWord, longestName } from '../../lexicon/names';
import {
  findMisencoded,
  findMisread,
  findMisspelt,
  onlyGuess,
  wordsOneSlipFrom,
} from '../../lexicon/slips';
import type { Vocabulary, Word } from '../../lexicon/vocabulary';
import { mendedTerm, type Term, type Token } from './term';

const LONGEST_WORD = 30;
const SHORTEST_SHORTENED = 6;
/** What a camera gives for a letter, and the letter. They are too alike in English to be tried there. */
const LOOKALIKES = [
  ['t', 'l'],
  ['t', 'f'],
  ['j', 'i'],
  ['c', 'o'],
  ['d', 'ci'],
  ['w', 'vo'],
] as const;
const MISREAD_ELISION = /^(d)[ilt1]([aeiouh].{3,})$/;
const LEADING_LINK = /^(de|du|di)(.{6,})$/;
const TRAILING_LINK = /^(.{3,})(de|du|di|à)$/;
/** In a shorter name, one letter's difference is too often another real name. */
const FEWEST_LETTERS = 10;
const WORDS_EITHER_SIDE = 5;

function isRomance({ language }: Vocabulary): boolean {
  return language.head === 'first';
}

/** Mends what goes wrong in languages whose names are strings of short, accented words. */
export function guessRomance(
  tokens: readonly Token[],
  at: number,
  vocabulary: Vocabulary,
): Word[] | null {
  const token = tokens[at];
  if (!isRomance(vocabulary)) return null;
  if (!token || token.word || token.text.length > LONGEST_WORD) return null;
  const { text } = token;
  const word =
    findMisencoded(text, vocabulary) ??
    findInName(token, tokens, at, vocabulary) ??
    findLookalike(text, vocabulary) ??
    findShortened(text, vocabulary) ??
    findCroppedHeading(text, tokens[at + 1], vocabulary) ??
    // A camera often reads an "i" as an "l" besides another slip: "lngredlemts".
    findMisspelt(text.replaceAll('l', 'i'), vocabulary);
  if (!word) return splitLink(token, tokens[at + 1], vocabulary);
  const isCutOff = at === tokens.length - 1 && word.text.startsWith(text);
  return isCutOff ? null : [word];
}

/** The risky word that a short one looks like: "tait", "oeuts". Never a harmless one, as "ait" is no "ail". */
function findLookalike(text: string, vocabulary: Vocabulary): Word | null {
  for (const [seen, meant] of LOOKALIKES) {
    const word = vocabulary.find(text.replace(seen, meant));
    if (
      entriesOfWord(word).some(
        ({ hasKinds, role }) => hasKinds || role === 'class',
      )
    )
      return word;
  }
  return null;
}

/** The word that lost a letter from its middle: "musade". */
function findShortened(text: string, vocabulary: Vocabulary): Word | null {
  if (text.length < SHORTEST_SHORTENED) return null;
  const longer = wordsOneSlipFrom(text, vocabulary).filter(
    (listed) =>
      listed.length > text.length &&
      listed[0] === text[0] &&
      listed.at(-1) === text.at(-1),
  );
  return onlyGuess(longer, vocabulary);
}

/** A photo's edge often takes the first letters of the list: "grédients:". */
function findCroppedHeading(
  text: string,
  next: Token | undefined,
  vocabulary: Vocabulary,
): Word | null {
  return next?.sign === 'colon'
    ? vocabulary.find(text.replace(/^.{0,5}(?=dient)/, 'ingre'))
    : null;
}

/** Makes one word again of those whose "i" or "l" was read as a sign: "pa!me", "hu|le". */
export function withoutStraySigns(
  tokens: readonly Term[],
  vocabulary: Vocabulary,
): readonly Term[] {
  if (!isRomance(vocabulary) || !tokens.some(followsStraySign)) return tokens;
  const kept: Term[] = [];
  for (const token of tokens) {
    kept.push(token);
    const start = followsStraySign(token, kept.length - 1, kept) && kept.at(-3);
    if (!start) continue;
    const text = `${start.text}i${token.text}`;
    const word = !/\d/.test(text) && findMisread(text, vocabulary);
    if (word) kept.splice(-3, 3, mendedTerm(text, word, start, token));
  }
  return kept;
}

/** Only a sign parts it from the word before, and one of the two is unknown. */
function followsStraySign(
  token: Token,
  at: number,
  tokens: readonly Token[],
): boolean {
  const start = itemAt(tokens, at - 2);
  return (
    start !== undefined &&
    start.end + 1 === token.start &&
    tokens[at - 1]?.sign !== null &&
    !start.sign &&
    !token.sign &&
    !(start.word && token.word)
  );
}

/** Parts a word from the small one that links it: "huilede colza", and "dlorange" for "d'orange". */
function splitLink(
  { text, accented }: Token,
  next: Token | undefined,
  vocabulary: Vocabulary,
): Word[] | null {
  const parts =
    MISREAD_ELISION.exec(text) ??
    LEADING_LINK.exec(text) ??
    (next?.word ? TRAILING_LINK.exec(accented) : null);
  const first = vocabulary.find(fold(parts?.[1] ?? ''));
  const second = vocabulary.find(fold(parts?.[2] ?? ''));
  return first && second ? [first, second] : null;
}

/** A word too short to be mended alone is mended by the long name that it completes: "pomme de tere". */
function findInName(
  token: Token,
  tokens: readonly Token[],
  at: number,
  vocabulary: Vocabulary,
): Word | null {
  if (!itemAt(tokens, at - 1)?.word && !tokens[at + 1]?.word) return null;
  const before = tokens.slice(Math.max(0, at - WORDS_EITHER_SIDE), at);
  const after = tokens.slice(at + 1, at + 1 + WORDS_EITHER_SIDE);
  const fitting = wordsOneSlipFrom(token.text, vocabulary).filter((text) =>
    isInLongName(
      [...before, { ...token, word: vocabulary.find(text) }, ...after],
      before.length,
    ),
  );
  return onlyGuess(fitting, vocabulary);
}

function isInLongName(tokens: readonly Token[], at: number): boolean {
  for (let start = 0; start <= at; start++) {
    const match = longestName(tokens, start, tokens.length);
    if (!match || match.end <= at) continue;
    const name = tokens.slice(start, match.end);
    if (
      entriesOf(match.sense).some((entry) => entry.isFood) &&
      name.every(({ sign }) => !sign) &&
      name.map(({ text }) => text).join('').length >= FEWEST_LETTERS
    )
      return true;
  }
  return false;
}
