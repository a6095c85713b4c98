import type { Finding, FindingCause } from '@meercart/screening';
import { isAlertCode, type Requirement } from '@meercart/shared';
import type { TFunction } from 'i18next';
import type { CheckedNeed } from '../../lib/household-check';
import {
  englishName,
  groupByMeaning,
  type Wording,
} from '../../lib/label-wording';
import { formatList, formatNames } from '../../locales/format-list';

/** The Result names this many; the Why sheet has the rest. */
export const MOST_NAMED = 3;

export function distinct<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function findingsOf(needs: CheckedNeed[]): Finding[] {
  return needs.flatMap((need) => need.findings);
}

export function needsWith(cause: FindingCause, needs: CheckedNeed[]) {
  return needs.flatMap((need) => {
    const findings = need.findings.filter((finding) => finding.cause === cause);
    return findings.length > 0 ? [{ ...need, findings }] : [];
  });
}

/** "Peanut allergy", "Vegan". */
export function needName(t: TFunction, requirement: Requirement): string {
  if (requirement === 'gluten') return t('result.glutenNeed');
  if (requirement === 'lactose') return t('result.lactoseNeed');
  const name = t(`requirements.${requirement}`);
  return isAlertCode(requirement)
    ? t('result.allergy', { allergen: name })
    : name;
}

/** "peanut and gluten". */
export function listRequirements(t: TFunction, needs: CheckedNeed[]): string {
  const names = needs.map(({ requirement }) =>
    t(`requirements.${requirement}`),
  );
  return formatList(t, distinct(names), MOST_NAMED).toLowerCase();
}

export function listNames(t: TFunction, members: { name: string }[]): string {
  const names = distinct(members.map(({ name }) => name));
  return formatNames(t, names);
}

export function listMembers(t: TFunction, needs: CheckedNeed[]): string {
  return listNames(
    t,
    needs.map(({ member }) => member),
  );
}

/** Each thing once, though a statement, a tag or a second language repeats what the list says. */
export function thingsFound(needs: CheckedNeed[]) {
  const findings = needs.flatMap((need) => {
    const [listed = need] = needsWith('ingredient', [need]);
    return listed.findings;
  });
  return groupByMeaning(findings);
}

export function ingredientNames(needs: CheckedNeed[]): string[] {
  return thingsFound(needs).map(([finding]) => englishName(finding));
}

/** "Magermilchpulver: skimmed milk powder", or the English alone. */
export function explained(t: TFunction, { english, foreign }: Wording): string {
  return foreign === null
    ? english
    : t('result.translated', { foreign, english });
}

export function listIngredients(t: TFunction, needs: CheckedNeed[]): string {
  return formatList(t, ingredientNames(needs), MOST_NAMED);
}

/** Faults of the text itself, the most basic first. */
export const TEXT_GAPS = [
  'no_list',
  'too_long',
  'too_deep',
  'unsupported_language',
  'cut_off',
  'unread',
] as const;
export const RECORD_GAPS = [
  'partial_record',
  'unread_tag',
  'no_allergen_data',
] as const;
type Gap = (typeof TEXT_GAPS | typeof RECORD_GAPS)[number];

export function firstGap(gaps: readonly Gap[], needs: CheckedNeed[]) {
  const causes = new Set(findingsOf(needs).map(({ cause }) => cause));
  return gaps.find((gap) => causes.has(gap));
}

export function describeGap(t: TFunction, gap: Gap, needs: CheckedNeed[]) {
  const quotations = ingredientNames(needsWith(gap, needs)).map((words) =>
    t('result.quoted', { words }),
  );
  return t(`result.gaps.${gap}`, {
    words: formatList(t, quotations, MOST_NAMED),
  });
}
