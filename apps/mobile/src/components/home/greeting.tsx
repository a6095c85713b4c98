import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FREE_CHECKS_A_DAY } from '../../lib/plan';
import { useEntitlementStore } from '../../store/entitlement-store';
import { useQuotaStore } from '../../store/quota-store';
import { Mascot } from '../mascot/mascot';
import { PageTitle } from '../ui/page-title';
import { useIsCramped } from '../ui/use-is-cramped';

export function Greeting() {
  const { t } = useTranslation();
  const { isPremium } = useEntitlementStore();
  const left = useQuotaStore((quota) => quota.checksLeft);
  const isCramped = useIsCramped();
  return (
    <View className="flex-row items-center justify-between">
      <PageTitle
        title={t('home.question')}
        detail={
          isPremium
            ? t('home.unlimited')
            : t('home.checksLeft', { left, checks: FREE_CHECKS_A_DAY })
        }
      />
      {!isCramped && <Mascot pose="lookout" height={120} />}
    </View>
  );
}
