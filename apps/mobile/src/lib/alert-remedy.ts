import type { FindingCause } from '@meercart/screening';
import type { CheckedNeed } from './household-check';

export type AlertRemedy = 'look_up' | 'photograph' | 'check_pack';

/** The most useful first. */
const REMEDIES: [AlertRemedy, FindingCause[]][] = [
  ['look_up', ['partial_record']],
  ['photograph', ['no_list', 'too_long', 'too_deep', 'unsupported_language']],
  ['check_pack', ['no_allergen_data', 'unread', 'cut_off']],
];

/** What the shopper can do about a warning. Nothing lifts a "may contain". */
export function remedyFor(
  alerts: CheckedNeed[],
  isOwnText: boolean,
): AlertRemedy | null {
  const causes = alerts
    .map(({ findings }) => findings.map(({ cause }) => cause))
    .filter((ofOneNeed) => !ofOneNeed.includes('may_contain'))
    .flat();
  const [remedy = null] =
    REMEDIES.find(([, cured]) => cured.some((one) => causes.includes(one))) ??
    [];
  // No lookup replaces the shopper's own text.
  return remedy === 'look_up' && isOwnText ? 'check_pack' : remedy;
}
