import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PREMIUM_FEATURES } from '../../lib/plan';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { Section } from '../ui/section';

export function PremiumFeatures() {
  const { t } = useTranslation();
  return (
    <Section title={t('paywall.adds')}>
      <View role="list" className="gap-1.5">
        {PREMIUM_FEATURES.map((feature) => (
          <View
            key={feature}
            role="listitem"
            className="flex-row items-center gap-3"
          >
            <AppIcon icon={Check} size={18} />
            <AppText className="flex-1">
              {t(`paywall.features.${feature}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}
