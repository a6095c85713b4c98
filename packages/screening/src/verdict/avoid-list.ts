import { isListed, type Clause } from '../label/clause';
import { languagesOf } from '../label/languages';
import { termsInLanguages } from '../label/mixed-languages';
import type { LabelReading } from '../label/read-label';
import type { Term } from '../label/terms';
import { tokenize } from '../label/tokens';
import type { Sense } from '../lexicon/definitions';
import type { Role } from '../lexicon/entry';
import { remembered } from '../remembered';
import type { Finding } from '../screening';
import { stemOfToken, stemsIn, wordsOfSense, wordsOfTerm } from './avoid-words';
import { quotationOf } from './findings';

const UNTRANSLATED: readonly Role[] = ['unknown', 'number', 'qualifier'];

const compile = remembered((avoidList: readonly string[]) => {
  // Each avoided thing as the words that must all be found, filed under the first of them.
  const index = new Map<string, string[][]>();
  for (const avoided of avoidList) {
    const tokens = tokenize(avoided);
    const meant = termsInLanguages(tokens, languagesOf(tokens)).map(
      ({ entry, token }) =>
        entry.id || (UNTRANSLATED.includes(entry.role) ? token.text : ''),
    );
    for (const words of [stemsIn(avoided), stemsIn(meant.join(' '))]) {
      if (words[0])
        index.set(words[0], [...(index.get(words[0]) ?? []), words]);
    }
  }
  const isSenseLead = remembered((sense: Sense) =>
    wordsOfSense(sense).some((word) => index.has(word)),
  );
  return {
    index,
    /** A quick test that spares nearly every clause the full one. */
    isLead: ({ sense, token }: Term) =>
      sense ? isSenseLead(sense) : !token.sign && index.has(stemOfToken(token)),
  };
});

export function findAvoided(
  { text, clauses }: LabelReading,
  avoidList: readonly string[],
): Finding[] {
  const { index, isLead } = compile(avoidList);
  const findings: Finding[] = [];
  for (const clause of clauses) {
    if (!isListed(clause) && clause.zone !== 'statement') continue;
    if (
      !clause.terms.some(
        (term) => isLead(term) || (term.form && isLead(term.form)),
      )
    )
      continue;
    const term = avoidedIn(clause, index);
    if (term) findings.push(avoidFinding(text, clause, term));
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
