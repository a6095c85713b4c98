import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { Choices } from '../ui/choices';
import { Notice } from '../ui/notice';
import { Bone, Skeleton } from '../ui/skeleton';
import type { PlanOffer } from './use-plans';

export function PlanPicker({ plans, chosen, choose, retry }: PlanOffer) {
  const { t } = useTranslation();
  if (!plans) {
    return (
      <Skeleton>
        <Bone className="h-20 rounded-notice" />
        <Bone className="h-20 rounded-notice" />
      </Skeleton>
    );
  }
  if (plans.length === 0) {
    return (
      <Notice
        isError
        icon={Store}
        title={t('paywall.unavailable.title')}
        body={t('paywall.unavailable.body')}
        onRetry={retry}
      />
    );
  }
  return (
    <Choices
      role="radio"
      look="cards"
      label={t('paywall.plans')}
      choices={plans.map(({ id, period, price }) => ({
        label: t(`paywall.prices.${period}`, { price }),
        detail: t(`paywall.renewals.${period}`),
        isChosen: id === chosen?.id,
        onPress: () => choose(id),
      }))}
    />
  );
}
