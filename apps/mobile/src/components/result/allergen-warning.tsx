import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { remedyFor, type AlertRemedy } from '../../lib/alert-remedy';
import type { CheckedNeed } from '../../lib/household-check';
import { AppButton } from '../ui/app-button';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import type { Action } from '../ui/use-single-flight';
import { alertWords } from './alert-words';

const REMEDY_LABELS = {
  look_up: 'result.alert.lookUpAgain',
  photograph: 'result.photographLabel',
  check_pack: 'result.alert.checkPack',
} as const;

interface AllergenWarningProps {
  alerts: CheckedNeed[];
  /** The shopper captured or corrected the label. */
  isOwnText: boolean;
  remedies: Record<AlertRemedy, Action>;
}

export function AllergenWarning({
  alerts,
  isOwnText,
  remedies,
}: AllergenWarningProps) {
  const { t } = useTranslation();
  if (alerts.length === 0) return null;
  const remedy = remedyFor(alerts, isOwnText);
  return (
    <View role="alert" className="flex-row gap-3 rounded-notice bg-alert p-4">
      <AppIcon icon={TriangleAlert} tone="white" size={26} />
      <View className="flex-1 items-start gap-3">
        {alertWords(t, alerts).map(({ title, body }) => (
          <View key={title} accessible className="w-full gap-0.5">
            <AppText variant="lead" tone="white">
              {title}
            </AppText>
            <AppText variant="detail" tone="white">
              {body}
            </AppText>
          </View>
        ))}
        {remedy && (
          <AppButton
            size="small"
            variant="light"
            label={t(REMEDY_LABELS[remedy])}
            onPress={remedies[remedy]}
          />
        )}
      </View>
    </View>
  );
}
