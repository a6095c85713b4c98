import type { Sense } from '../../lexicon/definitions';
import { namesAllergen } from '../../lexicon/effects';
import { createEntry, kindsOf, NUMBER, type Entry } from '../../lexicon/entry';
import type { Language } from '../../lexicon/language';
import {
  entriesOf,
  entriesOfWord,
  longestName,
  type Match,
} from '../../lexicon/names';
import { vocabularyOf } from '../../lexicon/vocabulary';
import { isAmount, spell } from './spelling';
import { mendedTerm, type Sign, type Term, type Token } from './term';

const SIGNS: Record<Sign, Entry> = {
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

/** Gives tokens their meanings in one language, from left to right and the longest name first. */
export function termsOf(unspelt: readonly Term[], language: Language): Term[] {
  const vocabulary = vocabularyOf(language);
  const tokens = spell(unspelt, vocabulary);
  const terms: Term[] = [];

  for (let at = 0; at < tokens.length; at++) {
    const term = tokens[at];
    if (term === undefined) continue;
    terms.push(term);
    const { sign, word } = term;
    const match = word === null ? null : nameAt(tokens, at);
    if (match !== null) {
      term.rest = tokens.slice(at + 1, match.end);
      term.end = tokens[match.end - 1]?.end ?? term.end;
      giveSense(term, match.sense, terms);
      at = match.end - (hidesAnotherName(tokens, match) ? 2 : 1);
    } else if (sign !== null) {
      term.entry = sign === 'comma' ? SIGNS.comma : SIGNS[sign];
    } else if (word === null || word.sense === null) {
      if (isAmount(term, vocabulary)) term.entry = NUMBER;
    } else if (word.entry !== null) {
      term.entry = word.entry;
      term.sense = word.sense;
    } else if (giveSense(term, word.sense, terms) === 1) {
      word.entry = term.entry;
    }
  }
  return terms;
}

/** A sense of several entries adds a term for each of the others. Gives how many it has. */
function giveSense(term: Term, sense: Sense, terms: Term[]): number {
  const entries = entriesOf(sense);
  for (let at = 1; at < entries.length; at++) {
    const part = mendedTerm(term.text, term.word, term);
    part.entry = entries[at] ?? part.entry;
    part.rest = term.rest;
    part.gap = 'joined';
    terms.push(part);
  }
  term.entry = entries[0] ?? term.entry;
  term.sense = sense;
  return entries.length;
}

function nameAt(tokens: readonly Token[], at: number): Match | null {
  const first = tokens[at];
  const next = tokens[at + 1];
  if (first === undefined || next === undefined || first.word === null)
    return null;
  const following =
    next.word === null ? (next.sign === 'stop' ? ~0 : 0) : next.word.bits;
  if ((first.word.nextBits & following) === 0) return null;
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

export function isPluralWord({ text, language }: Token): boolean {
  return text.endsWith('s') && !vocabularyOf(language).listed.get(text)?.sense;
}

function isAllergenPlural(token: Token): boolean {
  return (
    token.language.code === 'en' &&
    isPluralWord(token) &&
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
