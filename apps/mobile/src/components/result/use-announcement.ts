import type { Product } from '@meercart/shared';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { HouseholdCheck } from '../../lib/household-check';
import { alertWords } from './alert-words';
import { verdictSummary, verdictTitle } from './verdict-words';

/** Has a screen reader say the warning and then the verdict, and again if either changes. */
export function useAnnouncement(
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
      ? t('result.allergensOnly.title')
      : `${verdictTitle(t, check)}. ${verdictSummary(t, check, product)}`,
  ].join(' ');

  useFocusEffect(
    useCallback(() => {
      AccessibilityInfo.announceForAccessibility(announcement);
    }, [announcement]),
  );
}
