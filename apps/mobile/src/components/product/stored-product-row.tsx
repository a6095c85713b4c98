import { parseBarcode } from '@meercart/shared';
import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { resultRoute } from '../../lib/check-scope';
import type { StoredProduct } from '../../store/product-store';
import { AppIcon } from '../ui/app-icon';
import { RowText } from '../ui/row-text';
import { Tappable } from '../ui/tappable';
import { PRODUCT_ROW, ProductRow, ProductRowBones } from './product-row';
import { startCheckAt, startLookup } from './start-check';

interface StoredProductRowProps {
  id: string;
  stored: StoredProduct;
  detail: string | undefined;
  ignoresTaps?: boolean;
}

/** A product that the phone holds. It opens its Result with no check spent. */
export function StoredProductRow({
  id,
  stored,
  detail,
  ignoresTaps = false,
}: StoredProductRowProps) {
  const tap = (action: () => void) => () => {
    if (!ignoresTaps) action();
  };

  if (stored.state === 'loading') return <ProductRowBones />;
  if (stored.state === 'found') {
    const open = () => router.navigate(resultRoute(id));
    return (
      <ProductRow
        product={stored.product}
        detail={detail}
        onPress={tap(open)}
      />
    );
  }

  const { name, action } = remedyFor(id, stored);
  return <DamagedRow name={name} onPress={tap(action)} />;
}

interface DamagedRowProps {
  name: ReturnType<typeof remedyFor>['name'];
  onPress: () => void;
}

function DamagedRow({ name, onPress }: DamagedRowProps) {
  const { t } = useTranslation();
  const title = t('products.damaged.title');
  const remedy = t(`products.damaged.${name}`);
  return (
    <Tappable
      label={title}
      accessibilityHint={remedy}
      onPress={onPress}
      className={PRODUCT_ROW}
    >
      <View className="h-11 w-11 items-center justify-center rounded-control bg-soft">
        <AppIcon icon={FileX} tone="muted" size={20} />
      </View>
      <RowText title={title} detail={remedy} />
    </Tappable>
  );
}

function remedyFor(id: string, stored: StoredProduct) {
  if (stored.state === 'failed')
    return { name: 'retry', action: stored.retry } as const;
  if (parseBarcode(id).valid)
    return { name: 'lookUp', action: () => startLookup(id, id) } as const;
  return {
    name: 'photograph',
    action: () => startCheckAt('/capture'),
  } as const;
}
