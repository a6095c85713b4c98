import { useNavigation } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { FREE_CHECKS_A_DAY, FREE_HISTORY_ROWS } from '../../lib/plan';
import { useServices } from '../../services/services';
import { useEntitlementStore } from '../../store/entitlement-store';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { PageMessage } from '../ui/page-message';
import { PageTitle } from '../ui/page-title';
import { ScreenHeader } from '../ui/screen-header';
import { useGoBack } from '../ui/use-go-back';
import { Checkout } from './checkout';
import { usePaywallRequest } from './gates';
import { PlanPicker } from './plan-picker';
import { PremiumFeatures } from './premium-features';
import { usePlans } from './use-plans';

const LIMITS = { checks: FREE_CHECKS_A_DAY, rows: FREE_HISTORY_ROWS };

export function PaywallScreen() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { isPremium } = useEntitlementStore();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const request = usePaywallRequest();
  const offer = usePlans(billing);
  const reason = request?.reason ?? 'none';
  const freeWay = request?.freeWay;

  function goOnWith(action: () => void) {
    if (!navigation.isFocused()) return;
    goBack();
    action();
  }

  const onPremium = useEffectEvent(() => request && goOnWith(request.action));
  useEffect(() => {
    if (isPremium) onPremium();
  }, [isPremium]);

  const header = <ScreenHeader title={t('paywall.name')} />;
  if (isPremium) {
    return (
      <AppScreen
        header={header}
        footer={<AppButton label={t('common.continue')} onPress={goBack} />}
      >
        <PageMessage
          icon={Sparkles}
          title={t('paywall.owned.title')}
          body={t('paywall.owned.body')}
        />
      </AppScreen>
    );
  }
  return (
    <AppScreen
      header={header}
      footer={
        <>
          {billing && <Checkout billing={billing} plan={offer.chosen} />}
          {freeWay && (
            <AppButton
              variant={billing ? 'secondary' : 'primary'}
              label={freeWay.label}
              onPress={() => goOnWith(freeWay.action)}
            />
          )}
        </>
      }
    >
      <PageTitle
        title={t(`paywall.reasons.${reason}.title`, LIMITS)}
        detail={t(`paywall.reasons.${reason}.body`, LIMITS)}
      />
      <PlanPicker {...offer} />
      <PremiumFeatures />
    </AppScreen>
  );
}
