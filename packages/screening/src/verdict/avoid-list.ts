import type { Clause } from '../label/clause';
import { languagesOf, termsInLanguages } from '../label/languages';
import type { LabelReading } from '../label/read-label';
import type { Term } from '../label/terms';
import { startsWithDigit, tokenize, type Token } from '../label/tokens';
import type { Entry } from '../lexicon/entry';
import type { Kind } from '../lexicon/kinds';
import { english } from '../lexicon/languages/en';
import { lineageOf } from '../lexicon/names';
import { vocabularyOf, type Word } from '../lexicon/vocabulary';
import { remembered } from '../remembered';
import type { Finding } from '../screening';
import { quotationOf } from './findings';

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

function stemsIn(text: string): string[] {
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

function stemOfToken({ word, text }: Token): string {
  return word ? stemOfWord(word) : startsWithDigit(text) ? text : stemOf(text);
}

function wordsOfKind(kind: Kind): readonly string[] {
  return KIND_WORDS[kind] ?? [];
}

const compile = remembered((avoidList: readonly string[]) => {
  // Each avoided thing as the words that must all be found, filed under the first of them.
  const index = new Map<string, string[][]>();
  for (const avoided of avoidList) {
    const tokens = tokenize(avoided);
    const meant = termsInLanguages(tokens, languagesOf(tokens)).map(
      ({ entry, token }) =>
        entry.role === 'unknown' || entry.role === 'number'
          ? token.text
          : entry.id,
    );
    for (const words of [stemsIn(avoided), stemsIn(meant.join(' '))]) {
      if (words[0])
        index.set(words[0], [...(index.get(words[0]) ?? []), words]);
    }
  }
  const startsOne = (words: readonly string[]) =>
    words.some((word) => index.has(word));
  const isEntryLead = remembered(
    (entry: Entry) =>
      startsOne(wordsOfEntry(entry)) ||
      startsOne(
        [...entry.traits.is, ...entry.traits.usually].flatMap(wordsOfKind),
      ),
  );

  const isTokenLead = (token: Token) => index.has(stemOfToken(token));
  return {
    index,
    /** A quick test that spares nearly every clause the full one. */
    isLead: ({ entry, token, rest }: Term) =>
      isEntryLead(entry) ||
      (token.text !== entry.id &&
        (isTokenLead(token) || rest.some(isTokenLead))),
  };
});

export function findAvoided(
  reading: LabelReading,
  avoidList: readonly string[],
): Finding[] {
  const { index, isLead } = compile(avoidList);
  const findings: Finding[] = [];
  for (const clause of reading.clauses) {
    const { zone, terms } = clause;
    if (zone !== 'list' && zone !== 'optional' && zone !== 'statement')
      continue;
    if (!terms.some((term) => isLead(term) || (term.form && isLead(term.form))))
      continue;
    const words = ([] as string[]).concat(...terms.map(wordsOfTerm));
    const avoided = words.find((word) =>
      index.get(word)?.some((all) => all.every((one) => words.includes(one))),
    );
    const term =
      avoided && terms.find((one) => wordsOfTerm(one).includes(avoided));
    if (term) findings.push(avoidFinding(reading.text, clause, term));
  }
  return findings;
}

/** What the label calls it, what it is, what kind of thing that is, and what form it takes. */
function wordsOfTerm({
  entry,
  token,
  rest,
  denied,
  kinds,
  form,
}: Term): string[] {
  if (denied) return [];
  return [stemOfToken(token)].concat(
    rest.map(stemOfToken),
    wordsOfEntry(entry),
    ...kinds.map(wordsOfKind),
    form ? wordsOfEntry(form.entry) : [],
  );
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
