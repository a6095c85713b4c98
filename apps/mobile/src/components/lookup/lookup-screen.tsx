import { parseBarcode, type Barcode } from '@meercart/shared';
import { router } from 'expo-router';
import PackageSearch from 'lucide-react-native/icons/package-search';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Store from 'lucide-react-native/icons/store';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckScope } from '../../lib/check-scope';
import type { LookupControls } from '../../services/product-lookup';
import { useServices } from '../../services/services';
import { checkRecord } from '../../store/checks';
import { findByBarcode } from '../../store/listings';
import { ServiceFailure } from '../product/service-failure';
import { useLookup } from '../product/use-lookup';
import { StorageUnavailable } from '../shell/storage-unavailable';
import { AppScreen } from '../ui/app-screen';
import { PageMessage } from '../ui/page-message';
import { ScreenHeader } from '../ui/screen-header';
import { LookupOffer } from './lookup-offer';
import { useWasRequested } from './lookup-request';
import { NoProduct } from './no-product';
import { PendingLookup } from './pending-lookup';

interface LookupScreenProps {
  code: string;
  scope: CheckScope;
}

export function LookupScreen({ code, scope }: LookupScreenProps) {
  const { t } = useTranslation();
  const barcode = useMemo(() => parseBarcode(code), [code]);
  const wasRequested = useWasRequested(code);
  const [agreedScope, setAgreedScope] = useState(wasRequested ? scope : null);

  if (!barcode.valid) {
    return (
      <NoProduct scope={scope}>
        <PageMessage
          icon={ScanBarcode}
          title={t('lookup.invalid.title')}
          body={t(`scanner.field.problems.${barcode.problem}`)}
        />
      </NoProduct>
    );
  }
  if (barcode.isShopCode) {
    return (
      <NoProduct scope={scope}>
        <PageMessage
          icon={Store}
          title={t('lookup.shopCode.title')}
          body={t('lookup.shopCode.body')}
        />
      </NoProduct>
    );
  }
  if (!agreedScope) {
    return <LookupOffer barcode={barcode} onAccept={setAgreedScope} />;
  }
  return <BarcodeLookup barcode={barcode} scope={agreedScope} />;
}

interface BarcodeLookupProps {
  barcode: Barcode;
  scope: CheckScope;
}

function BarcodeLookup({ barcode, scope }: BarcodeLookupProps) {
  const { t } = useTranslation();
  const { functions } = useServices();
  const { allergensOnly } = scope;
  const findAndOpen = useCallback(
    async (controls: LookupControls) => {
      const lookup = await findByBarcode(functions, barcode, controls);
      if (lookup.outcome === 'found' && !controls.signal?.aborted) {
        router.replace(checkRecord(lookup.record, { allergensOnly }));
      }
      return lookup;
    },
    [functions, barcode, allergensOnly],
  );
  const { progress, retry } = useLookup(findAndOpen);

  switch (progress.outcome) {
    case 'pending':
      return <PendingLookup barcode={barcode} attempt={progress.attempt} />;
    case 'found':
      return <PendingLookup barcode={barcode} attempt={1} />;
    case 'not_found':
      return (
        <NoProduct scope={scope} barcode={barcode}>
          <PageMessage
            icon={PackageSearch}
            title={t('lookup.notFound.title')}
            body={t('lookup.notFound.body', { barcode: barcode.digits })}
          />
        </NoProduct>
      );
    case 'storage_failed':
      return (
        <AppScreen header={<ScreenHeader />}>
          <StorageUnavailable onRetry={retry} />
        </AppScreen>
      );
    case 'failed':
      return (
        <NoProduct scope={scope} barcode={barcode} onRetry={retry}>
          <ServiceFailure />
        </NoProduct>
      );
  }
}
