import type { Product } from '@meercart/shared';
import type { TFunction } from 'i18next';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Household } from '../../lib/household';
import { checkForHousehold } from '../../lib/household-check';
import { formatDetails } from '../../locales/format-list';
import { useDeferredHousehold } from '../../store/household-store';
import { AppText } from '../ui/app-text';
import { Bone } from '../ui/skeleton';
import { Tappable } from '../ui/tappable';
import { spokenVerdict, VerdictBadge } from '../verdict/verdict-badge';
import { ProductThumbnail } from './product-thumbnail';

export const PRODUCT_ROW = 'flex-row items-center gap-3 py-3';
const THUMBNAIL_SIZE = 44;

export function productName(t: TFunction, { name }: Product): string {
  return name || t('common.unnamedProduct');
}

interface ProductRowProps {
  product: Product;
  /** Follows the brand, such as when it was checked. */
  detail?: string | undefined;
  onPress: () => void;
}

/** A product with its verdict for today's household. */
export function ProductRow(props: ProductRowProps) {
  return <JudgedRow {...props} household={useDeferredHousehold()} />;
}

const JudgedRow = memo(function JudgedRow({
  product,
  detail,
  onPress,
  household,
}: ProductRowProps & { household: Household }) {
  const { t } = useTranslation();
  const check = useMemo(
    () => checkForHousehold(product, household),
    [product, household],
  );
  const name = productName(t, product);
  const details = [product.brand, detail].filter(Boolean);
  return (
    <Tappable
      label={[name, spokenVerdict(t, check), ...details].join(', ')}
      onPress={onPress}
      className={PRODUCT_ROW}
    >
      <ProductThumbnail product={product} size={THUMBNAIL_SIZE} />
      {/* With large text the verdict drops below the name. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink grow basis-1/2">
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          {details.length > 0 && (
            <AppText variant="caption" tone="muted" numberOfLines={2}>
              {formatDetails(details)}
            </AppText>
          )}
        </View>
        <VerdictBadge check={check} />
      </View>
    </Tappable>
  );
});

export function ProductRowBones() {
  return (
    <View className={PRODUCT_ROW}>
      <Bone className="h-11 w-11 rounded-control" />
      <View className="flex-1 gap-2">
        <Bone className="h-4 w-4/5 rounded-full" />
        <Bone className="h-3 w-2/5 rounded-full" />
      </View>
      <Bone className="h-4 w-20 rounded-full" />
    </View>
  );
}
