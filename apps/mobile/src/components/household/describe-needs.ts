import type { Profile } from '@meercart/shared';
import type { TFunction } from 'i18next';
import { needLabels } from './need-labels';

export function describeNeeds(t: TFunction, member: Profile): string {
  const chosen = needLabels(t, [member]).map(({ label }) => label);
  return chosen.join(', ') || t('household.nothingChosen');
}
