import type { Barcode } from '@meercart/shared';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import type { CheckScope } from '../../lib/check-scope';
import { useEntitlementStore } from '../../store/entitlement-store';
import { withCheck } from '../paywall/gates';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { AppText } from '../ui/app-text';
import { PageMessage } from '../ui/page-message';
import { ScreenHeader } from '../ui/screen-header';

interface LookupOfferProps {
  barcode: Barcode;
  onAccept: (scope: CheckScope) => void;
}

/** What a link to a barcode opens: nothing is sent, spent or stored before a tap. */
export function LookupOffer({ barcode, onAccept }: LookupOfferProps) {
  const { t } = useTranslation();
  const { isPremium } = useEntitlementStore();
  const accept = () =>
    withCheck(
      (allergensOnly) => onAccept({ allergensOnly }),
      barcode.canonical,
    );
  return (
    <AppScreen
      header={<ScreenHeader />}
      footer={
        <>
          <AppButton label={t('scanner.lookUp')} onPress={accept} />
          {!isPremium && (
            <AppText variant="caption" tone="muted" className="text-center">
              {t('lookup.offer.cost')}
            </AppText>
          )}
        </>
      }
    >
      <PageMessage
        icon={ScanBarcode}
        title={t('lookup.offer.title')}
        body={t('lookup.offer.body', { barcode: barcode.digits })}
      />
    </AppScreen>
  );
}
