import type { Sense } from '../../lexicon/definitions';
import { UNKNOWN, type Entry, type Punctuation } from '../../lexicon/entry';
import type { Language } from '../../lexicon/language';
import { english } from '../../lexicon/languages/en';
import type { Word } from '../../lexicon/vocabulary';
import type { Span } from '../../screening';
import { startsWithDigit } from './characters';

/** What parts a word from the one before it. */
export type Gap =
  | 'space'
  /** Nothing: both are parts of one written word. */
  | 'joined'
  | 'hyphen'
  | 'footnote'
  /** A line end inside running text. */
  | 'wrap'
  /** A dash, or a line end where lines do the work of commas. */
  | 'break';

export type Sign = Punctuation | 'or' | 'unit';

/** A word, a number or a sign, where the label has it. */
export interface Token extends Span {
  /** Null for a word or a number. */
  sign: Sign | null;
  /** In lower case, without accents. */
  text: string;
  accented: string;
  isNumeric: boolean;
  gap: Gap;
  /** The language that it was last looked up in, and what was found. */
  language: Language;
  word: Word | null;
}

/** A token with its meaning. The first token of a name stands for all of it, and ends where it does. */
export interface Term extends Token {
  entry: Entry;
  /** The other tokens, for a name of several words. */
  rest: readonly Token[];
  /** Null for a sign, a number or an unknown word, and for all but the first entry of a name. */
  sense: Sense | null;
  /** The label says that this is absent. */
  denied: boolean;
  /** The form that this is the stated source of: "oil", for "soybean" in "soybean oil". */
  form: Term | null;
  sourcing: Sourcing;
}

/** What a label says that a form is made from. */
export interface Sourcing {
  /** The food that is named as its source. */
  source: Term | null;
  /** A word such as "vegetable", which says less than a named source does. */
  origin: Term | null;
  /** The two might be separate ingredients that lost their comma. */
  isShaky: boolean;
}

const UNSOURCED: Sourcing = { source: null, origin: null, isShaky: false };
const NO_TOKENS: readonly Token[] = [];

/** A token is made with room for its meaning, which spares a second object for each word. */
export function createTerm(
  sign: Sign | null,
  text: string,
  start: number,
  end: number,
  gap: Gap,
): Term {
  return {
    sign,
    word: null,
    entry: UNKNOWN,
    gap,
    language: english,
    isNumeric: false,
    text,
    accented: text,
    start,
    end,
    sense: null,
    rest: NO_TOKENS,
    denied: false,
    form: null,
    sourcing: UNSOURCED,
  };
}

/** A token for a word that was mended, in the place of those from `first` to `last`. */
export function mendedTerm(
  text: string,
  word: Word | null,
  first: Token,
  last = first,
): Term {
  const term = createTerm(null, text, first.start, last.end, first.gap);
  term.language = first.language;
  term.isNumeric = startsWithDigit(text);
  term.word = word;
  return term;
}

export function isWord({ sign, isNumeric }: Token): boolean {
  return sign === null && !isNumeric;
}

export function isConjunction(term: Term | undefined): boolean {
  return term?.entry.role === 'and' || term?.entry.role === 'or';
}

/** One of the small words that statements are made with: "also", "using", "where". */
export function isFiller({ entry }: Term): boolean {
  return entry.role === 'qualifier' && entry.id === '';
}
