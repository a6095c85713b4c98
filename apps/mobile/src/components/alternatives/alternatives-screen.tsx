import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useEntitlementStore } from '../../store/entitlement-store';
import { withPremium } from '../paywall/gates';
import { WithProduct } from '../product/with-product';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { PageMessage } from '../ui/page-message';
import { NoRows } from '../ui/row-list';
import { ScreenHeader } from '../ui/screen-header';
import { AlternativesList } from './alternatives-list';

/** Looks at the entitlement itself, because a link can open it with no gate on the way. */
export function AlternativesScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const { isPremium } = useEntitlementStore();
  return (
    <WithProduct id={id}>
      {({ product }) => (
        <AppScreen
          isList
          header={<ScreenHeader title={t('alternatives.title')} />}
        >
          {isPremium ? (
            <AlternativesList product={product} />
          ) : (
            <PremiumOffer />
          )}
        </AppScreen>
      )}
    </WithProduct>
  );
}

function PremiumOffer() {
  const { t } = useTranslation();
  return (
    <NoRows>
      <PageMessage
        icon={Lock}
        title={t('alternatives.locked.title')}
        body={t('alternatives.locked.body')}
      >
        <AppButton
          label={t('alternatives.locked.action')}
          // After a purchase the list takes this offer's place by itself.
          onPress={() => withPremium('alternatives', () => undefined)}
        />
      </PageMessage>
    </NoRows>
  );
}
