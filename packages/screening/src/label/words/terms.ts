import type { Sense } from '../../lexicon/definitions';
import { namesAllergen } from '../../lexicon/effects';
import {
  createEntry,
  kindsOf,
  NUMBER,
  UNKNOWN,
  type Entry,
} from '../../lexicon/entry';
import type { Language } from '../../lexicon/language';
import {
  entriesOf,
  entriesOfWord,
  longestName,
  type Match,
} from '../../lexicon/names';
import { vocabularyOf } from '../../lexicon/vocabulary';
import type { Span } from '../../screening';
import { isAmount, spell } from './spelling';
import type { Gap, Token } from './tokens';

/** A name, a wording, a number, a sign or an unknown word, where the label has it. */
export interface Term extends Span {
  entry: Entry;
  gap: Gap;
  /** The first of its tokens. */
  token: Token;
  /** The others, for a name of several words. */
  rest: readonly Token[];
  language: Language;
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
const SIGNS: Record<NonNullable<Token['sign']>, Entry> = {
  comma: createEntry('comma'),
  semicolon: createEntry('semicolon'),
  colon: createEntry('colon'),
  stop: createEntry('stop'),
  ellipsis: createEntry('ellipsis'),
  open: createEntry('open'),
  close: createEntry('close'),
  or: createEntry('or'),
  unit: createEntry('unit'),
};
const LONGEST_ABBREVIATION = 3;

const NO_TOKENS: readonly Token[] = [];

function createTerm(
  entry: Entry,
  token: Token,
  language: Language,
  sense: Sense | null = null,
): Term {
  const { start, end, gap } = token;
  return {
    entry,
    start,
    end,
    gap,
    token,
    rest: NO_TOKENS,
    language,
    sense,
    denied: false,
    form: null,
    sourcing: UNSOURCED,
  };
}

export function isConjunction(term: Term | undefined): boolean {
  return term?.entry.role === 'and' || term?.entry.role === 'or';
}

/** One of the small words that statements are made with: "also", "using", "where". */
export function isFiller({ entry }: Term): boolean {
  return entry.role === 'qualifier' && entry.id === '';
}

/** Cuts tokens into one language's names, from left to right and the longest first. */
export function termsOf(unspelt: readonly Token[], language: Language): Term[] {
  const vocabulary = vocabularyOf(language);
  const tokens = spell(unspelt, vocabulary);
  const terms: Term[] = [];

  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at];
    if (!token) continue;
    if (token.sign) {
      terms.push(createTerm(SIGNS[token.sign], token, language));
      continue;
    }
    const match = nameAt(tokens, at);
    if (!match && token.word?.entry) {
      terms.push(
        createTerm(token.word.entry, token, language, token.word.sense),
      );
      continue;
    }
    const sense = match ? match.sense : token.word?.sense;
    if (!sense) {
      const entry = isAmount(token.text, vocabulary) ? NUMBER : UNKNOWN;
      terms.push(createTerm(entry, token, language));
      continue;
    }

    const first = terms.length;
    const entries = entriesOf(sense);
    if (!match && token.word && entries.length === 1)
      token.word.entry = entries[0] ?? null;
    for (const entry of entries) {
      const term = createTerm(entry, token, language);
      if (terms.length === first) term.sense = sense;
      else term.gap = 'joined';
      if (match) {
        term.rest = tokens.slice(at + 1, match.end);
        term.end = tokens[match.end - 1]?.end ?? token.end;
      }
      terms.push(term);
    }
    if (match) at = match.end - (hidesAnotherName(tokens, match) ? 2 : 1);
  }
  return terms;
}

function nameAt(tokens: readonly Token[], at: number): Match | null {
  const word = tokens[at]?.word;
  const next = tokens[at + 1];
  if (!word?.nextBits || !next) return null;
  const mayGoOn = next.sign
    ? next.sign === 'stop'
    : word.nextBits & (next.word?.bits ?? 0);
  if (!mayGoOn) return null;
  let match = longestName(tokens, at, tokens.length);
  for (let inner = (match?.end ?? 0) - 1; match && inner > at; inner--) {
    if (inner < match.end && !maySpan(match, tokens[inner], tokens[inner - 1]))
      match = longestName(tokens, at, inner);
  }
  return match;
}

/** Where a name's last word starts another name that is risky or needed, both are read. */
function hidesAnotherName(tokens: readonly Token[], match: Match): boolean {
  const next = nameAt(tokens, match.end - 1);
  if (!next || entriesOf(match.sense)[0]?.role === 'origin') return false;
  return (
    !tokens[match.end]?.word?.sense ||
    entriesOf(next.sense).some(
      (entry) => entry.hasKinds || entry.role === 'traces',
    )
  );
}

export function isPluralWord({ text }: Token, language: Language): boolean {
  return text.endsWith('s') && !vocabularyOf(language).listed.get(text)?.sense;
}

function isAllergenPlural(token: Token): boolean {
  return (
    token.language?.code === 'en' &&
    isPluralWord(token, token.language) &&
    entriesOfWord(token.word).some(namesAllergen)
  );
}

function maySpan(
  { sense }: Match,
  token: Token | undefined,
  before: Token | undefined,
): boolean {
  if (
    !token ||
    !before ||
    (!token.sign && token.gap !== 'break' && !isAllergenPlural(before))
  )
    return true;
  const entries = entriesOf(sense);
  const kindsBefore = entriesOfWord(before.word).flatMap(kindsOf);
  // "For allergens, including...".
  if (token.sign === 'comma')
    return entries.every(({ role }) => role === 'print');
  // "Vit. C", "L. acidophilus".
  if (token.sign) {
    const isAbbreviation =
      before.text.length <= LONGEST_ABBREVIATION || !before.word?.sense;
    return (
      isAbbreviation &&
      kindsBefore.length === 0 &&
      entries.every(({ role }) => role !== 'no')
    );
  }
  // "Cocoa" and "Butter" on lines of their own are two ingredients, as are "cashews apples". But
  // "Pine" and "Nuts" may be one.
  return entries.some((entry) =>
    entry.id === ''
      ? entry.role !== 'freeFrom'
      : kindsOf(entry).some((kind) => !kindsBefore.includes(kind)),
  );
}
