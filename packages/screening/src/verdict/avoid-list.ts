import { languagesOf } from '../label/language/languages';
import { termsInLanguages } from '../label/language/mixed-languages';
import type { LabelReading } from '../label/read-label';
import { isListed, type Clause } from '../label/structure/clause';
import type { Term } from '../label/words/term';
import { tokenize } from '../label/words/tokens';
import type { Sense } from '../lexicon/definitions';
import type { Role } from '../lexicon/entry';
import { isAmong } from '../lexicon/names';
import { remembered } from '../remembered';
import type { ExplanationKey, Finding } from '../screening';
import { stemOfToken, stemsIn, wordsOfSense, wordsOfTerm } from './avoid-words';
import { quotationOf } from './findings';

const UNTRANSLATED: readonly Role[] = ['unknown', 'number', 'qualifier'];

/** What an oil of unnamed source is mostly pressed from. */
const OIL_CROPS =
  'rapeseed, canola, sunflower, soy, corn, cottonseed, coconut, seed';
const OILS = 'oil, fat, shortening';

function isCommonOil(terms: readonly Term[]): boolean {
  const has = (names: string) =>
    terms.some(({ entry }) => isAmong(entry, names));
  return has(OILS)
    ? has(OIL_CROPS) || has('palm')
    : terms.length === 1 && has('palm');
}

const compile = remembered((avoidList: readonly string[]) => {
  // Each avoided thing as the words that must all be found, filed under the first of them.
  const index = new Map<string, string[][]>();
  let avoidsAnOil = false;
  for (const avoided of avoidList) {
    const tokens = tokenize(avoided);
    const terms = termsInLanguages(tokens, languagesOf(tokens));
    avoidsAnOil ||= isCommonOil(terms);
    const meant = terms.map(
      ({ entry, text }) =>
        entry.id || (UNTRANSLATED.includes(entry.role) ? text : ''),
    );
    for (const words of [stemsIn(avoided), stemsIn(meant.join(' '))]) {
      if (words[0])
        index.set(words[0], [...(index.get(words[0]) ?? []), words]);
    }
  }
  const isSenseLead = remembered((sense: Sense) =>
    wordsOfSense(sense).some((word) => index.has(word)),
  );
  /** A quick test that spares nearly every clause the full one. */
  const isLead = (term: Term): boolean =>
    (term.sense === null
      ? term.sign === null && index.has(stemOfToken(term))
      : isSenseLead(term.sense)) ||
    (term.form !== null &&
      term.form.sense !== null &&
      isSenseLead(term.form.sense));
  return { index, avoidsAnOil, isLead };
});

export function findAvoided(
  { text, clauses, mentions }: LabelReading,
  avoidList: readonly string[],
): Finding[] {
  const { index, avoidsAnOil, isLead } = compile(avoidList);
  const findings: Finding[] = [];
  for (const clause of clauses) {
    if (!isListed(clause) && clause.zone !== 'statement') continue;
    if (!clause.terms.some(isLead)) continue;
    const term = avoidedIn(clause, index);
    const doubt = clause.zone === 'optional' ? 'optional' : null;
    if (term) findings.push(avoidFinding(text, clause, term, doubt));
  }
  // An oil may be soy only for as long as the label names no source for it.
  for (const { kind, clause, term } of avoidsAnOil ? mentions : []) {
    if (kind === 'maybe_soy' && isListed(clause) && isAmong(term.entry, OILS))
      findings.push(avoidFinding(text, clause, term, 'unnamed_recipe'));
  }
  return findings;
}

function avoidedIn(
  clause: Clause,
  index: Map<string, string[][]>,
): Term | undefined {
  const wordsByTerm = clause.terms.map((term, at) =>
    wordsOfTerm(clause, at, term),
  );
  return clause.terms.find((_, at) =>
    wordsByTerm[at]?.some((word) =>
      index
        .get(word)
        ?.some((needed) =>
          needed.every((one) =>
            wordsByTerm.some((words) => words.includes(one)),
          ),
        ),
    ),
  );
}

function avoidFinding(
  text: string,
  clause: Clause,
  term: Term,
  doubt: ExplanationKey | null,
): Finding {
  const { ingredient, inEnglish, span } = quotationOf(text, clause, term);
  return {
    effect: doubt ? 'unknown' : 'concern',
    cause: clause.zone === 'statement' ? 'statement' : 'ingredient',
    ingredient,
    inEnglish,
    explanation: doubt ?? 'avoided',
    confidence: doubt ? 'medium' : 'high',
    span,
  };
}
