import type { AlertCode, Requirement } from './requirements';

export const OVERALL_VERDICTS = [
  'certified',
  'likely_ok',
  'concerns',
  'insufficient',
] as const;
export type OverallVerdict = (typeof OVERALL_VERDICTS)[number];

export type Confidence = 'high' | 'medium' | 'low';

export interface Reason {
  /** The label's own wording in lower case, or for a tag the allergen's name. */
  ingredient: string;
  profileId: string;
  requirement: Requirement;
  effect: 'concern' | 'unknown' | 'cert';
  confidence: Confidence;
}

export interface Verdict {
  productId: string;
  overall: OverallVerdict;
  confidence: Confidence;
  reasons: Reason[];
  allergenUnconfirmed: AlertCode[];
  oasNotes: string[];
}

export function isPass(overall: OverallVerdict): boolean {
  return overall === 'certified' || overall === 'likely_ok';
}
