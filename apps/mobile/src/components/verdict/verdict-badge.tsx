import type { TFunction } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  hasAlertOutsideVerdict,
  type HouseholdCheck,
} from '../../lib/household-check';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { VERDICT_LOOKS } from './verdict-looks';

/** The badge in words, for the label of the row that holds it. */
export function spokenVerdict(t: TFunction, check: HouseholdCheck): string {
  const verdict = t(`verdicts.name.${check.overall}`);
  return hasAlertOutsideVerdict(check)
    ? t('verdicts.withAlert', { verdict })
    : verdict;
}

/** A list row's verdict, with a warning when the verdict leaves someone's allergen out. */
export function VerdictBadge({ check }: { check: HouseholdCheck }) {
  const { t } = useTranslation();
  const { icon, tone } = VERDICT_LOOKS[check.overall];
  return (
    <View className="items-end gap-1">
      <View className="flex-row items-center gap-1">
        <AppIcon icon={icon} tone={tone} size={18} />
        <AppText variant="label" tone={tone}>
          {check.overall === 'insufficient'
            ? t('verdicts.insufficientShort')
            : t(`verdicts.name.${check.overall}`)}
        </AppText>
      </View>
      {hasAlertOutsideVerdict(check) && (
        <View className="flex-row items-center gap-1 rounded-full bg-alert px-2 py-0.5">
          <AppIcon icon={TriangleAlert} tone="white" size={12} />
          <AppText variant="caption" tone="white">
            {t('verdicts.alert')}
          </AppText>
        </View>
      )}
    </View>
  );
}
