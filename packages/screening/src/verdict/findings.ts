import type { Requirement } from '@meercart/shared';
import type { Clause } from '../label/clauses';
import { quote } from '../label/markup';
import type { Mention } from '../label/mentions';
import type { Term } from '../label/terms';
import { inEnglish, spanOf } from '../label/wording';
import type { RequirementSet } from '../lexicon/effects';
import {
  KINDS,
  type Kind,
  type KindExplanation,
  type Ruling,
} from '../lexicon/kinds';
import type { ExplanationKey, Finding, FindingCause, Span } from '../screening';

/** The label's words that a finding points to. */
export type Quotation = Pick<Finding, 'ingredient' | 'inEnglish' | 'span'>;

/** A kind of thing that the label or the record's tags put in the food, or may. */
export interface Clue {
  kind: Kind;
  affects: RequirementSet;
  cause: 'ingredient' | 'statement' | 'tag' | 'may_contain';
  /** Why it is no more than a doubt, if so. */
  weakness: ExplanationKey | null;
  /** The word is the allergen's everyday name. */
  isPlain: boolean;
  quotation: Quotation;
}

/** A longer clause is several ingredients run together, so only the name in it is quoted. */
const LONGEST_QUOTED_CLAUSE = 8;

export function quotationOf(
  text: string,
  clause: Clause,
  term: Term,
): Quotation {
  const isWhole =
    clause.zone === 'list' && clause.terms.length <= LONGEST_QUOTED_CLAUSE;
  const span = isWhole ? spanOf(clause) : { start: term.start, end: term.end };
  return {
    ingredient: quote(text.slice(span.start, span.end)),
    inEnglish: inEnglish(isWhole ? clause.terms : [term]),
    span,
  };
}

export function clueOf(
  { kind, affects, certainty, clause, term }: Mention,
  quotation: Quotation,
): Clue {
  const { zone } = clause;
  const cause =
    zone === 'statement'
      ? 'statement'
      : zone === 'traces'
        ? 'may_contain'
        : 'ingredient';
  let weakness: ExplanationKey | null =
    certainty === 'named' ? null : certainty;
  if (zone === 'traces') weakness = 'may_contain';
  else if (zone === 'optional') weakness = 'optional';
  else if (zone === 'print') weakness = 'elsewhere';
  return {
    kind,
    affects,
    cause,
    weakness,
    isPlain: term.entry.id === kind,
    quotation,
  };
}

export function findingOf(clue: Clue, requirement: Requirement): Finding {
  const rulings: readonly Ruling<KindExplanation>[] = KINDS[clue.kind];
  const ruling = rulings.find(({ requirements }) =>
    requirements.includes(requirement),
  );
  const fails = ruling?.status === 'fails';
  const isConflict = fails && !clue.weakness;

  let explanation: ExplanationKey = ruling?.why ?? clue.cause;
  if (clue.weakness && (fails || clue.cause === 'may_contain'))
    explanation = clue.weakness;
  else if (
    explanation.startsWith('is_') &&
    (clue.isPlain || clue.cause !== 'ingredient')
  )
    explanation = clue.cause;

  const { ingredient, inEnglish, span } = clue.quotation;
  return {
    effect: isConflict ? 'concern' : 'unknown',
    cause: clue.cause,
    ingredient,
    inEnglish,
    explanation,
    confidence: isConflict ? 'high' : 'medium',
    span,
  };
}

/** A doubt that comes of missing data. */
export function gapFinding(
  cause: FindingCause,
  ingredient = '',
  span: Span | null = null,
): Finding {
  return {
    effect: 'unknown',
    cause,
    ingredient,
    inEnglish: null,
    explanation: cause,
    confidence: 'low',
    span,
  };
}

export const MARK_FINDING: Finding = {
  ...gapFinding('mark'),
  effect: 'cert',
  confidence: 'high',
};
