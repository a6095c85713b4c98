import { isAlertCode, isFaith } from '@meercart/shared';
import type { TFunction } from 'i18next';
import type { CheckedNeed } from '../../lib/household-check';
import {
  capitalised,
  firstGap,
  listIngredients,
  listRequirements,
  needsWith,
  RECORD_GAPS,
  TEXT_GAPS,
} from './finding-words';

/** The few words at the end of a requirement's row. */
export function needOutcome(t: TFunction, need: CheckedNeed): string {
  switch (need.status) {
    case 'conflict':
      return capitalised(listIngredients(t, [need]));
    case 'doubt':
      return doubtOutcome(t, need);
    case 'certified':
      return t('result.rows.mark');
    case 'clear':
      if (isFaith(need.requirement)) return noMark(t, need);
      return isAlertCode(need.requirement)
        ? t('result.rows.notListed')
        : t('result.rows.nothingFound');
  }
}

function noMark(t: TFunction, need: CheckedNeed): string {
  return t('result.rows.noMark', { need: listRequirements(t, [need]) });
}

function doubtOutcome(t: TFunction, need: CheckedNeed): string {
  const causes = need.findings.map(({ cause }) => cause);
  if (causes.includes('may_contain')) return t('result.rows.mayContain');
  if (causes.includes('ingredient')) {
    return capitalised(listIngredients(t, needsWith('ingredient', [need])));
  }
  const gap = firstGap([...TEXT_GAPS, ...RECORD_GAPS], [need]);
  if (gap === 'unread') return t('result.rows.unread');
  if (gap === 'no_allergen_data') return t('result.rows.noAllergenData');
  if (!gap && causes.includes('no_mark')) return noMark(t, need);
  return t('result.rows.notConfirmed');
}
