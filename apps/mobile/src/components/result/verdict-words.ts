import {
  isAlertCode,
  isFaith,
  requirementsOf,
  type Product,
} from '@meercart/shared';
import type { TFunction } from 'i18next';
import type { CheckedNeed, HouseholdCheck } from '../../lib/household-check';
import { SAMPLE_PRODUCT_ID } from '../../lib/sample-product';
import { formatList } from '../../locales/format-list';
import {
  describeGap,
  distinct,
  firstGap,
  listIngredients,
  listMembers,
  listNames,
  listRequirements,
  needsWith,
  TEXT_GAPS,
} from './finding-words';

export function sourceName(t: TFunction, { id, source }: Product): string {
  return id === SAMPLE_PRODUCT_ID
    ? t('result.record.sample')
    : t(`result.record.sources.${source}`);
}

function decidingNeeds(check: HouseholdCheck, status: CheckedNeed['status']) {
  return check.needs.filter(
    (need) => need.isInVerdict && need.status === status,
  );
}

export function verdictTitle(t: TFunction, check: HouseholdCheck): string {
  if (check.overall !== 'certified') return t(`verdicts.name.${check.overall}`);
  const faiths = listRequirements(t, decidingNeeds(check, 'certified'));
  return t('result.summary.certifiedTitle', { faiths });
}

/** For whom, and why, in one line. */
export function verdictSummary(
  t: TFunction,
  check: HouseholdCheck,
  product: Product,
): string {
  const names = listNames(t, check.household.covered);
  switch (check.overall) {
    case 'certified': {
      const certifiers = decidingNeeds(check, 'certified').flatMap(
        ({ requirement }) =>
          (isFaith(requirement) && product.certifiers[requirement]) || [],
      );
      return t(
        `result.summary.${certifiers.length > 0 ? 'certifiedBy' : 'certified'}`,
        {
          names,
          certifiers: formatList(t, distinct(certifiers)),
          source: sourceName(t, product),
        },
      );
    }
    case 'likely_ok':
      return t('result.summary.likelyOk', { names });
    case 'concerns': {
      const conflicts = decidingNeeds(check, 'conflict');
      return t('result.summary.concerns', {
        names: listMembers(t, conflicts),
        ingredients: listIngredients(t, conflicts),
      });
    }
    case 'insufficient':
      return (
        householdGap(t, check) ?? doubtSummary(t, decidingNeeds(check, 'doubt'))
      );
  }
}

export function allergensOnlySummary(
  t: TFunction,
  { household, needs }: HouseholdCheck,
): string {
  if (household.hasUnreadableMember)
    return t('result.allergensOnly.unreadableMember');
  return t(`result.allergensOnly.${needs.length > 0 ? 'body' : 'nobody'}`);
}

export function membersWithNothingChosen({ household }: HouseholdCheck) {
  return household.covered.filter(
    (member) => requirementsOf(member).length + member.oas.length === 0,
  );
}

function householdGap(t: TFunction, check: HouseholdCheck): string | null {
  if (check.household.hasUnreadableMember) {
    return t('result.summary.unreadableMember');
  }
  if (!check.nothingToCheck) return null;
  const members = membersWithNothingChosen(check);
  return members.length === 0
    ? t('result.summary.nobodyActive')
    : t('result.summary.nothingChosen', { names: listNames(t, members) });
}

function doubtSummary(t: TFunction, doubts: CheckedNeed[]): string {
  // Only a member with nothing but a pollen has no doubt to name.
  if (doubts.length === 0) return t('result.gaps.no_list');

  // The warning above the banner gives an allergen's cause.
  const others = doubts.filter(({ requirement }) => !isAlertCode(requirement));
  const gap = firstGap(TEXT_GAPS, others);
  if (gap) return describeGap(t, gap, others);

  const doubted = needsWith('ingredient', others);
  if (doubted.length > 0) {
    const ingredients = listIngredients(t, doubted);
    return t('result.summary.doubtfulIngredients', { ingredients });
  }
  const unmarked = needsWith('no_mark', others);
  if (unmarked.length > 0) {
    return t('result.summary.noMark', {
      faiths: listRequirements(t, unmarked),
    });
  }
  return t('result.summary.wontGuess', { needs: listRequirements(t, doubts) });
}
