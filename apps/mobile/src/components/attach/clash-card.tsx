import type { Product } from '@meercart/shared';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHouseholdCheck } from '../../store/household-store';
import { openedRecord } from '../../store/product-records';
import { productName } from '../product/product-row';
import { ProductThumbnail } from '../product/product-thumbnail';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { Tappable } from '../ui/tappable';
import { useIsCramped } from '../ui/use-is-cramped';
import { spokenVerdict, VerdictBadge } from '../verdict/verdict-badge';

interface ClashCardProps {
  product: Product;
  /** Where this record comes from. */
  origin: string;
  isChosen: boolean;
  onPress: () => void;
}

export function ClashCard({
  product,
  origin,
  isChosen,
  onPress,
}: ClashCardProps) {
  const { t } = useTranslation();
  const check = useHouseholdCheck(product);
  // Read once, since settling the clash removes one of the records.
  const [hasVerdict] = useState(openedRecord(product.id)?.wasChecked);
  const name = productName(t, product);
  const verdict = hasVerdict
    ? spokenVerdict(t, check)
    : t('attach.clash.noVerdict');
  const list = product.ingredientsText || t('attach.clash.noList');
  const basis = useIsCramped() ? 'basis-full' : 'basis-1/3';
  return (
    <Tappable
      role="radio"
      label={[origin, name, verdict].join(', ')}
      accessibilityHint={list}
      aria-checked={isChosen}
      onPress={onPress}
      className={`shrink grow gap-2 rounded-notice border-2 p-3 ${basis} ${isChosen ? 'border-ink' : 'border-divider'}`}
    >
      <View className="flex-row items-start justify-between">
        <ProductThumbnail product={product} size={56} />
        <AppIcon icon={isChosen ? CircleCheck : Circle} />
      </View>
      <View className="items-start">
        {hasVerdict ? (
          <VerdictBadge check={check} />
        ) : (
          <AppText variant="label">{verdict}</AppText>
        )}
      </View>
      <View>
        <AppText variant="strong" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="caption" tone="muted">
          {origin}
        </AppText>
      </View>
      <AppText variant="detail" tone="muted">
        {list}
      </AppText>
    </Tappable>
  );
}
