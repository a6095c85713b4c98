import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FREE_CHECKS_A_DAY,
  FREE_HISTORY_ROWS,
  PREMIUM_FEATURES,
  type PremiumFeature,
} from '../../lib/plan';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { PageTitle } from '../ui/page-title';

const LIMITS = { checks: FREE_CHECKS_A_DAY, rows: FREE_HISTORY_ROWS };

/** Why the paywall opened, and what Premium adds. */
export function PremiumPitch({ reason }: { reason: PremiumFeature | 'none' }) {
  const { t } = useTranslation();
  return (
    <>
      <PageTitle
        title={t(`paywall.reasons.${reason}.title`, LIMITS)}
        detail={t(`paywall.reasons.${reason}.body`, LIMITS)}
      />
      <View role="list" className="gap-2">
        {PREMIUM_FEATURES.map((feature) => (
          <View
            key={feature}
            role="listitem"
            className="flex-row items-center gap-3"
          >
            <AppIcon icon={Check} size={18} />
            <AppText
              variant={feature === reason ? 'strong' : 'body'}
              className="flex-1"
            >
              {t(`paywall.features.${feature}`)}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}
