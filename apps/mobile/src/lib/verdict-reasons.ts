import type { Finding, FindingCause } from '@meercart/screening';
import type { CheckedNeed } from './household-check';
import { meaningOf } from './label-wording';

/** One line of the Why sheet: like findings, with every need that they affected. */
export interface VerdictReason {
  key: string;
  findings: [Finding, ...Finding[]];
  needs: CheckedNeed[];
}

const EFFECT_ORDER: Finding['effect'][] = ['concern', 'unknown', 'cert'];

/** The other causes are faults of the whole record, so they are said once. */
const PER_REQUIREMENT: FindingCause[] = [
  'ingredient',
  'statement',
  'tag',
  'may_contain',
  'mark',
  'no_mark',
];

export function gatherReasons(needs: CheckedNeed[]): VerdictReason[] {
  const reasons = new Map<string, VerdictReason>();
  for (const need of needs) {
    for (const finding of need.findings) {
      const key = PER_REQUIREMENT.includes(finding.cause)
        ? [need.requirement, finding.effect, meaningOf(finding)].join()
        : finding.cause;
      const reason = reasons.get(key);
      if (reason) {
        reason.findings.push(finding);
        reason.needs.push(need);
      } else {
        reasons.set(key, { key, findings: [finding], needs: [need] });
      }
    }
  }
  const rank = ({ findings }: VerdictReason) =>
    EFFECT_ORDER.indexOf(findings[0].effect);
  return [...reasons.values()].sort((a, b) => rank(a) - rank(b));
}
