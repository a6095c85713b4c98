import type { Mention } from '../label/meaning/mentions';
import type { Clause } from '../label/structure/clause';
import { inEnglish, spanOf } from '../label/wording';
import { quote } from '../label/words/markup';
import type { Term } from '../label/words/term';
import { ALERTS, type Effects, type RequirementSet } from '../lexicon/effects';
import type { Kind } from '../lexicon/kinds';
import type { ExplanationKey, Finding, FindingCause, Span } from '../screening';

/** The label's words that a finding points to. */
export type Quotation = Pick<Finding, 'ingredient' | 'inEnglish' | 'span'>;

/** A kind of thing that the label or the record's tags put in the food, or may. */
export interface Clue {
  kind: Kind;
  effects: Effects;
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

export function isQuotedWhole({ zone, terms }: Clause): boolean {
  return zone === 'list' && terms.length <= LONGEST_QUOTED_CLAUSE;
}

export function quotationOf(
  text: string,
  clause: Clause,
  term: Term,
): Quotation {
  const isWhole = isQuotedWhole(clause);
  const span = isWhole ? spanOf(clause) : { start: term.start, end: term.end };
  return {
    ingredient: quote(text.slice(span.start, span.end)),
    inEnglish: inEnglish(
      isWhole
        ? clause.terms
        : clause.terms.filter(({ start }) => start === term.start),
    ),
    span,
  };
}

export function clueOf(
  { kind, effects, affects, certainty, clause, term }: Mention,
  quotation: Quotation,
): Clue {
  let cause: Clue['cause'] = 'ingredient';
  let weakness: Clue['weakness'] = certainty === 'named' ? null : certainty;
  if (clause.zone === 'statement') cause = 'statement';
  else if (clause.zone === 'traces') cause = weakness = 'may_contain';
  else if (clause.zone === 'optional') weakness = 'optional';
  else if (clause.zone === 'print') weakness = 'elsewhere';
  return {
    kind,
    effects,
    affects,
    cause,
    weakness,
    isPlain: term.entry.id === kind,
    quotation,
  };
}

/** The requirements that a clue conflicts with, unless a mark settles it. */
export function conflictsOf({
  weakness,
  effects,
  affects,
}: Clue): RequirementSet {
  return weakness === null ? effects.fails & affects : 0;
}

export function findingOf(clue: Clue, requirement: RequirementSet): Finding {
  const { cause, weakness, effects, quotation } = clue;
  const fails = (effects.fails & requirement) !== 0;
  const isConflict = fails && !weakness;

  let explanation: ExplanationKey = cause;
  if (weakness && (fails || cause === 'may_contain')) {
    explanation = weakness;
  } else if (!(
    fails &&
    requirement & ALERTS &&
    (clue.isPlain || cause !== 'ingredient')
  )) {
    explanation =
      effects.reasons.find(({ requirements }) => requirements & requirement)
        ?.why ?? cause;
  }
  return {
    effect: isConflict ? 'concern' : 'unknown',
    cause,
    ingredient: quotation.ingredient,
    inEnglish: quotation.inEnglish,
    explanation,
    confidence: isConflict ? 'high' : 'medium',
    span: quotation.span,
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

export const NO_FINDINGS: readonly Finding[] = [];

/** Most lists of findings are empty, so the other is then shared and not copied. */
export function joined(
  first: readonly Finding[],
  second: readonly Finding[],
): readonly Finding[] {
  if (first.length === 0) return second;
  return second.length === 0 ? first : [...first, ...second];
}

export const MARK_FINDING: Finding = {
  effect: 'cert',
  cause: 'mark',
  ingredient: '',
  inEnglish: null,
  explanation: 'mark',
  confidence: 'high',
  span: null,
};
