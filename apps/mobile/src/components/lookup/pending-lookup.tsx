import type { Barcode } from '@meercart/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LookupStatus } from '../product/lookup-status';
import { ProductSkeleton } from '../product/product-skeleton';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { ScreenHeader } from '../ui/screen-header';
import { useGoBack } from '../ui/use-go-back';

interface PendingLookupProps {
  barcode: Barcode;
  attempt: number;
}

export function PendingLookup({ barcode, attempt }: PendingLookupProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <AppScreen
      header={<ScreenHeader />}
      footer={
        <>
          <View className="items-center pb-1">
            <LookupStatus
              attempt={attempt}
              label={t('lookup.lookingUp', { barcode: barcode.digits })}
            />
          </View>
          <AppButton
            variant="secondary"
            label={t('common.cancel')}
            onPress={goBack}
          />
        </>
      }
    >
      <ProductSkeleton />
    </AppScreen>
  );
}
