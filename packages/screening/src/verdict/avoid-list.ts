import type { Clause } from '../label/clauses';
import { languagesOf, termsInLanguages } from '../label/languages';
import type { LabelReading } from '../label/read-label';
import type { Term } from '../label/terms';
import { tokenize } from '../label/tokens';
import type { Entry } from '../lexicon/entry';
import { english } from '../lexicon/languages/en';
import { lineageOf } from '../lexicon/names';
import { vocabularyOf } from '../lexicon/vocabulary';
import type { Finding } from '../screening';
import { quotationOf } from './findings';

/** Each avoided thing as the words that must all be found, filed under the first of them. */
type AvoidIndex = Map<string, string[][]>;

/** Avoiding "pork" means lard too: these kinds stand for the word that a shopper would type. */
const KIND_WORDS: Partial<Record<string, string>> = {
  milk: 'milk dairy',
  low_lactose_milk: 'milk dairy',
  cheese: 'cheese',
  egg: 'egg',
  fish: 'fish seafood',
  crustacean: 'crustacean shellfish seafood',
  mollusc: 'mollusc shellfish seafood',
  tree_nut: 'tree nut',
  peanut: 'peanut',
  soy: 'soy',
  sesame: 'sesame',
  celery: 'celery',
  mustard: 'mustard',
  lupin: 'lupin',
  sulphite: 'sulfite',
  wheat: 'wheat gluten',
  barley_or_rye: 'gluten',
  pork: 'pork meat',
  meat: 'meat',
  unkosher_meat: 'meat',
  alcohol: 'alcohol',
  wine: 'wine alcohol',
};

const indexes = new WeakMap<readonly string[], AvoidIndex>();
const entryWords = new Map<Entry, readonly string[]>();

/** Words without their plural endings, so that either number finds the other. */
function stemsIn(text: string): string[] {
  const vocabulary = vocabularyOf(english);
  return tokenize(text).flatMap((token) =>
    token.sign ? [] : vocabulary.stemsOf(token.text).slice(-1),
  );
}

function wordsOfEntry(entry: Entry): readonly string[] {
  let words = entryWords.get(entry);
  if (!words) {
    words = stemsIn(
      lineageOf(entry)
        .map(({ id }) => id)
        .join(' '),
    );
    entryWords.set(entry, words);
  }
  return words;
}

function compile(avoidList: readonly string[]): AvoidIndex {
  const index: AvoidIndex = new Map();
  for (const avoided of avoidList) {
    const tokens = tokenize(avoided);
    const terms = termsInLanguages(tokens, languagesOf(tokens));
    const meant = terms.flatMap(({ entry, token }) =>
      entry.role === 'unknown' || entry.role === 'number'
        ? token.text
        : entry.id,
    );
    for (const words of [stemsIn(avoided), stemsIn(meant.join(' '))]) {
      if (words[0])
        index.set(words[0], [...(index.get(words[0]) ?? []), words]);
    }
  }
  return index;
}

export function findAvoided(
  reading: LabelReading,
  avoidList: readonly string[],
): Finding[] {
  let index = indexes.get(avoidList);
  if (!index) indexes.set(avoidList, (index = compile(avoidList)));

  const kindWords = new Map<Term, string[]>();
  for (const { term, kind, certainty } of reading.mentions) {
    const words = certainty === 'named' ? KIND_WORDS[kind] : undefined;
    if (words)
      kindWords.set(term, [
        ...(kindWords.get(term) ?? []),
        ...words.split(' '),
      ]);
  }
  const wordsOf = (term: Term) =>
    term.denied
      ? []
      : [
          ...wordsOfEntry(term.entry),
          ...stemsIn(reading.text.slice(term.start, term.end)),
          ...(kindWords.get(term) ?? []),
        ];

  const findings: Finding[] = [];
  for (const clause of reading.clauses) {
    if (
      clause.zone !== 'list' &&
      clause.zone !== 'optional' &&
      clause.zone !== 'statement'
    )
      continue;
    const words = new Set(
      [
        ...clause.terms,
        ...clause.terms.flatMap((term) => term.form ?? []),
      ].flatMap(wordsOf),
    );
    const term = clause.terms.find((term) =>
      wordsOf(term).some((word) =>
        index.get(word)?.some((all) => all.every((one) => words.has(one))),
      ),
    );
    if (term) findings.push(avoidFinding(reading.text, clause, term));
  }
  return findings;
}

function avoidFinding(text: string, clause: Clause, term: Term): Finding {
  const isOptional = clause.zone === 'optional';
  const { ingredient, inEnglish, span } = quotationOf(text, clause, term);
  return {
    effect: isOptional ? 'unknown' : 'concern',
    cause: clause.zone === 'statement' ? 'statement' : 'ingredient',
    ingredient,
    inEnglish,
    explanation: isOptional ? 'optional' : 'avoided',
    confidence: isOptional ? 'medium' : 'high',
    span,
  };
}
