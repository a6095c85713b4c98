import type { Barcode, Product } from '@meercart/shared';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { attachBarcode, findProductByBarcode } from '../../store/product-store';
import { productName } from '../product/product-row';
import { ProductThumbnail } from '../product/product-thumbnail';
import { BarcodeCamera } from '../scanner/barcode-camera';
import { BarcodeField, useBarcodeForm } from '../scanner/barcode-field';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { RowText } from '../ui/row-text';
import { ScreenHeader } from '../ui/screen-header';
import type { Clash } from './clash-screen';
import { returnToResult } from './return-to-result';

interface AttachFormProps {
  product: Product;
  onClash: (clash: Clash) => void;
}

export function AttachForm({ product, onClash }: AttachFormProps) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const form = useBarcodeForm(attach);
  const { field } = useController({ control: form.control, name: 'barcode' });

  async function attach(barcode: Barcode): Promise<void> {
    if (barcode.isShopCode) return form.refuse(t('attach.shopCode'));
    try {
      const other = await findProductByBarcode(barcode);
      if (other?.barcode && other.id !== product.id) {
        return onClash({ barcode: other.barcode, own: product, other });
      }
      await attachBarcode(product.id, barcode.canonical);
      returnToResult(product.id);
    } catch {
      form.refuse(t('shell.storage.unavailableBody'));
    }
  }

  // The camera may have caught the next pack on the shelf, so a scan only fills the field.
  function fillIn({ digits }: Barcode) {
    field.onChange(digits);
    setIsScanning(false);
  }

  const header = <ScreenHeader title={t('attach.title')} />;
  if (isScanning) {
    return (
      <AppScreen
        header={header}
        footer={
          <AppButton
            variant="secondary"
            icon={Keyboard}
            label={t('scanner.type')}
            onPress={() => setIsScanning(false)}
          />
        }
      >
        <BarcodeCamera onBarcode={fillIn} />
      </AppScreen>
    );
  }
  return (
    <AppScreen
      header={header}
      footer={<AppButton label={t('attach.attach')} onPress={form.submit} />}
    >
      <View className="flex-row items-center gap-3">
        <ProductThumbnail product={product} size={56} />
        <RowText
          title={productName(t, product)}
          detail={
            product.barcode === null
              ? t('attach.body')
              : t('attach.replaces', { barcode: product.barcode })
          }
        />
      </View>
      <AppButton
        variant="secondary"
        size="large"
        icon={ScanBarcode}
        label={t('attach.scan')}
        onPress={() => setIsScanning(true)}
      />
      <BarcodeField form={form} />
    </AppScreen>
  );
}
