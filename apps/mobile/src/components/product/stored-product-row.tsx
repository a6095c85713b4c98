import { parseBarcode } from '@meercart/shared';
import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StoredProduct } from '../../store/product-store';
import { AppIcon } from '../ui/app-icon';
import { RowText } from '../ui/row-text';
import { Tappable } from '../ui/tappable';
import { PRODUCT_ROW, ProductRow, ProductRowBones } from './product-row';
import { startCheckAt, startLookup } from './start-check';

interface StoredProductRowProps {
  id: string;
  stored: StoredProduct;
  detail?: string | undefined;
}

/** A product that the phone holds. It opens its Result with no check spent. */
export function StoredProductRow({
  id,
  stored,
  detail,
}: StoredProductRowProps) {
  switch (stored.state) {
    case 'loading':
      return <ProductRowBones />;
    case 'failed':
      return <UnopenedRow remedy="retry" onPress={stored.retry} />;
    case 'missing':
      return parseBarcode(id).valid ? (
        <UnopenedRow remedy="lookUp" onPress={() => startLookup(id, id)} />
      ) : (
        <UnopenedRow
          remedy="photograph"
          onPress={() => startCheckAt('/capture')}
        />
      );
    case 'found':
      return (
        <ProductRow
          product={stored.product}
          detail={detail}
          onPress={() =>
            router.navigate({ pathname: '/result/[id]', params: { id } })
          }
        />
      );
  }
}

interface UnopenedRowProps {
  remedy: 'retry' | 'lookUp' | 'photograph';
  onPress: () => void;
}

function UnopenedRow({ remedy, onPress }: UnopenedRowProps) {
  const { t } = useTranslation();
  const title = t('products.damaged.title');
  const detail = t(`products.damaged.${remedy}`);
  return (
    <Tappable
      label={title}
      accessibilityHint={detail}
      onPress={onPress}
      className={PRODUCT_ROW}
    >
      <View className="h-11 w-11 items-center justify-center rounded-control bg-soft">
        <AppIcon icon={FileX} tone="muted" size={20} />
      </View>
      <RowText title={title} detail={detail} />
    </Tappable>
  );
}
