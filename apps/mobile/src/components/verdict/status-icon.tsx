import type { RequirementStatus } from '@meercart/screening';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../ui/app-icon';
import { STATUS_LOOKS } from './verdict-looks';

export function StatusIcon({ status }: { status: RequirementStatus }) {
  const { t } = useTranslation();
  const { icon, tone } = STATUS_LOOKS[status];
  return (
    <View role="img" aria-label={t(`verdicts.status.${status}`)}>
      <AppIcon icon={icon} tone={tone} size={24} />
    </View>
  );
}
