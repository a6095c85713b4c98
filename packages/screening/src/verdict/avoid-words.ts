import { meaningsOf } from '../label/meaning/meanings';
import type { Clause } from '../label/structure/clause';
import type { Term, Token } from '../label/words/term';
import { tokenize } from '../label/words/tokens';
import type { Sense } from '../lexicon/definitions';
import { kindsOf, type Entry } from '../lexicon/entry';
import type { Kind } from '../lexicon/kinds';
import { english } from '../lexicon/languages/en';
import { entriesOf, lineageOf } from '../lexicon/names';
import { vocabularyOf, type Word } from '../lexicon/vocabulary';
import { remembered } from '../remembered';

/** Avoiding "pork" means lard too: these kinds stand for the word that a shopper would type. */
const KIND_WORDS: Partial<Record<Kind, readonly string[]>> = {
  milk: ['milk', 'dairy'],
  low_lactose_milk: ['milk', 'dairy'],
  cheese: ['cheese'],
  egg: ['egg'],
  fish: ['fish', 'seafood'],
  crustacean: ['crustacean', 'shellfish', 'seafood'],
  mollusc: ['mollusc', 'shellfish', 'seafood'],
  tree_nut: ['tree', 'nut'],
  peanut: ['peanut'],
  soy: ['soy'],
  sesame: ['sesame'],
  celery: ['celery'],
  mustard: ['mustard'],
  lupin: ['lupin'],
  sulphite: ['sulfite'],
  wheat: ['wheat', 'gluten'],
  barley_or_rye: ['gluten'],
  pork: ['pork', 'meat'],
  meat: ['meat'],
  unkosher_meat: ['meat'],
  alcohol: ['alcohol'],
  wine: ['wine', 'alcohol'],
};

/** A word without its plural ending, so that either number finds the other. */
function stemOf(word: string): string {
  return (
    vocabularyOf(english).stemsOf(word).at(-1)?.replace(/ie?$/, 'y') ?? word
  );
}

export function stemsIn(text: string): string[] {
  return tokenize(text).flatMap(({ sign, text }) => (sign ? [] : stemOf(text)));
}

const wordsOfEntry = remembered((entry: Entry) =>
  stemsIn(
    lineageOf(entry)
      .map(({ id }) => id)
      .join(' '),
  ),
);

const stemOfWord = remembered((word: Word) => stemOf(word.text));

export function stemOfToken({ word, text, isNumeric }: Token): string {
  return word ? stemOfWord(word) : isNumeric ? text : stemOf(text);
}

function wordsOfKind(kind: Kind): readonly string[] {
  return KIND_WORDS[kind] ?? [];
}

/** Every word that a term with this sense could be found by. */
export const wordsOfSense = remembered((sense: Sense) => [
  ...stemsIn(sense.names.join(' ').replaceAll('?', '')),
  ...entriesOf(sense).flatMap(wordsOfEntry),
  ...entriesOf(sense).flatMap(kindsOf).flatMap(wordsOfKind),
]);

/** What the label calls it, what it is, what kind of thing that is, and what form it takes. */
export function wordsOfTerm(clause: Clause, at: number, term: Term): string[] {
  const { entry, rest, denied, form } = term;
  if (denied) return [];
  const words = [stemOfToken(term), ...wordsOfEntry(entry)];
  for (const other of rest) words.push(stemOfToken(other));
  for (const { kind, certainty } of entry.hasKinds
    ? meaningsOf(clause, at, term)
    : []) {
    if (certainty === 'named') words.push(...wordsOfKind(kind));
  }
  // The palm of "oils (sunflower with citric acid, palm)" is an oil too.
  const last = clause.parent?.terms.at(-1);
  const taken = form ?? (last?.entry.role === 'form' ? last : null);
  if (taken) words.push(...wordsOfEntry(taken.entry));
  return words;
}
