import type { Barcode } from '@meercart/shared';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checkParams, type CheckScope } from '../../lib/check-scope';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { AppText } from '../ui/app-text';
import { ScreenHeader } from '../ui/screen-header';

interface NoProductProps {
  scope: CheckScope;
  /** A label photographed from here keeps it. */
  barcode?: Barcode;
  /** For a failure, where asking again may still find the product. */
  onRetry?: () => void;
  children: ReactNode;
}

/** A lookup that ended with no product, and the ways on from it. */
export function NoProduct({
  scope,
  barcode,
  onRetry,
  children,
}: NoProductProps) {
  const { t } = useTranslation();
  const params = checkParams(scope);
  const photograph = (
    <AppButton
      variant={onRetry ? 'secondary' : 'primary'}
      icon={Camera}
      label={t('products.photograph')}
      onPress={() =>
        router.replace({
          pathname: '/capture',
          params: { ...params, ...(barcode && { barcode: barcode.canonical }) },
        })
      }
    />
  );
  const footer = onRetry ? (
    <>
      <AppButton label={t('common.retry')} onPress={onRetry} />
      {photograph}
      <AppText variant="caption" tone="muted" className="text-center">
        {t('lookup.photoNeedsNoSignal')}
      </AppText>
    </>
  ) : (
    <>
      {photograph}
      <AppButton
        variant="secondary"
        icon={ScanBarcode}
        label={t('lookup.scanAnother')}
        onPress={() => router.replace({ pathname: '/scan', params })}
      />
    </>
  );
  return (
    <AppScreen header={<ScreenHeader />} footer={footer}>
      {children}
    </AppScreen>
  );
}
