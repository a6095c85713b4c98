import type {
  Confidence,
  Pollen,
  Requirement,
  Verdict,
} from '@meercart/shared';
import type { KindExplanation } from './lexicon/kinds';

/** A stretch of the original label text, as `String.slice` takes it. */
export interface Span {
  start: number;
  end: number;
}

export interface Ingredient extends Span {
  text: string;
  recognised: boolean;
}

/** Why a text as a whole cannot earn a pass. */
export type LabelProblem =
  'no_list' | 'cut_off' | 'unsupported_language' | 'too_long' | 'too_deep';

export type FindingCause =
  /** An ingredient of the list conflicts, or may. */
  | 'ingredient'
  /** A "Contains" statement names it. */
  | 'statement'
  /** The source's record tags it. */
  | 'tag'
  /** A "may contain" or facility wording, or the source's trace tag. */
  | 'may_contain'
  | 'unread'
  | 'unread_tag'
  | 'no_allergen_data'
  | 'partial_record'
  /** The product carries this requirement's mark. */
  | 'mark'
  /** The member accepts only a certified mark, and there is none. */
  | 'no_mark'
  | LabelProblem;

/** Names a line of the app's `locales/en/explanations.ts`. */
export type ExplanationKey =
  | FindingCause
  | KindExplanation
  | 'recipe'
  | 'imitated'
  | 'ambiguous'
  | 'optional'
  | 'elsewhere'
  | 'unnamed_allergen'
  | 'avoided'
  | 'meat_with_dairy'
  | 'meat_with_fish';

export interface Finding {
  effect: 'concern' | 'unknown' | 'cert';
  cause: FindingCause;
  /** The label's own wording in lower case; empty when no words caused it. */
  ingredient: string;
  /** What foreign wording means in English. */
  inEnglish: string | null;
  explanation: ExplanationKey;
  confidence: Confidence;
  span: Span | null;
}

export type RequirementStatus = 'conflict' | 'doubt' | 'clear' | 'certified';

export interface RequirementResult {
  requirement: Requirement;
  status: RequirementStatus;
  findings: readonly Finding[];
}

export interface PollenNote {
  pollen: Pollen;
  /** The cross-reacting foods, by their English names. */
  foods: string[];
}

export interface MemberResult {
  profileId: string;
  requirements: RequirementResult[];
  pollenNotes: PollenNote[];
}

/** A verdict with all that a screen needs to explain it. */
export interface Screening {
  verdict: Verdict;
  /** One for each active profile. */
  members: MemberResult[];
  ingredients: Ingredient[];
  /** No member is active, or an active one has chosen nothing. */
  nothingToCheck: boolean;
}
