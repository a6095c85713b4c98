import type { Product } from '@meercart/shared';
import { useTranslation } from 'react-i18next';
import type { HouseholdCheck } from '../../lib/household-check';
import { useAnnouncement } from '../ui/use-announcement';
import { alertWords } from './alert-words';
import {
  allergensOnlySummary,
  verdictSummary,
  verdictTitle,
} from './verdict-words';

/** Has a screen reader say the warning and then the verdict, and again if either changes. */
export function useVerdictAnnouncement(
  product: Product,
  check: HouseholdCheck,
  allergensOnly: boolean,
): void {
  const { t } = useTranslation();
  const announcement = [
    ...alertWords(t, check.alerts).map(
      ({ title, body }) => `${title}. ${body}`,
    ),
    allergensOnly
      ? `${t('result.allergensOnly.title')}. ${allergensOnlySummary(t, check)}`
      : `${verdictTitle(t, check)}. ${verdictSummary(t, check, product)}`,
  ].join(' ');

  useAnnouncement(announcement, 'first');
}
