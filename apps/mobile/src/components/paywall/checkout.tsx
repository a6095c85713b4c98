import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Billing, Plan } from '../../services/billing';
import {
  purchasePremium,
  restorePremium,
  type Setback,
} from '../../store/entitlement-store';
import { AppButton } from '../ui/app-button';
import { Notice } from '../ui/notice';

interface CheckoutProps {
  billing: Billing;
  plan: Plan | undefined;
}

/** Purchase and Restore, with what came of the last try right above them. */
export function Checkout({ billing, plan }: CheckoutProps) {
  const { t } = useTranslation();
  const [state, setState] = useState<Setback | 'waiting' | null>(null);
  const isWaiting = state === 'waiting';

  async function follow(attempt: Promise<Setback | null>) {
    setState('waiting');
    setState(await attempt);
  }

  return (
    <>
      {state && !isWaiting && (
        <Notice
          isError
          icon={CircleAlert}
          title={t(`paywall.setbacks.${state}.title`)}
          body={t(`paywall.setbacks.${state}.body`)}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <AppButton
          className="grow-[4]"
          label={t('paywall.purchase')}
          disabled={!plan || isWaiting}
          onPress={() => plan && follow(purchasePremium(billing, plan.id))}
        />
        <AppButton
          className="grow"
          variant="secondary"
          label={t('paywall.restore')}
          disabled={isWaiting}
          onPress={() => follow(restorePremium(billing))}
        />
      </View>
    </>
  );
}
