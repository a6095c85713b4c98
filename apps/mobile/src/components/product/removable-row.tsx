import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useProduct } from '../../store/product-store';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { productName, ProductRowBones } from './product-row';
import { StoredProductRow } from './stored-product-row';

const SWIPE_TO_REMOVE = 120;

interface RemovableRowProps {
  id: string;
  productId: string;
  detail: string | undefined;
  /** Shows a button that does what the swipe does. */
  isEditing: boolean;
  onRemove: (id: string, name: string) => void;
}

export const RemovableRow = memo(function RemovableRow({
  id,
  productId,
  detail,
  isEditing,
  onRemove,
}: RemovableRowProps) {
  const { t } = useTranslation();
  const stored = useProduct(productId);
  // In a browser, the release of a mouse drag is a click as well.
  const [isSwiping, setIsSwiping] = useState(false);
  if (stored.state === 'loading') return <ProductRowBones />;

  const name =
    stored.state === 'found'
      ? productName(t, stored.product)
      : t('products.damaged.name');
  return (
    <Swipeable
      rightThreshold={SWIPE_TO_REMOVE}
      overshootRight={false}
      renderRightActions={() => (
        <View className="flex-1">{isSwiping && <RemoveSign />}</View>
      )}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => onRemove(id, name)}
    >
      <View className="flex-row items-center gap-3 bg-canvas">
        <View className="flex-1">
          <StoredProductRow
            id={productId}
            stored={stored}
            detail={detail}
            ignoresTaps={isSwiping}
          />
        </View>
        {isEditing && (
          <IconButton
            icon={Trash}
            label={t('products.removeNamed', { name })}
            onPress={() => onRemove(id, name)}
          />
        )}
      </View>
    </Swipeable>
  );
});

function RemoveSign() {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="my-1 flex-1 flex-row items-center justify-end gap-2 rounded-control bg-ink px-5"
    >
      <AppIcon icon={Trash} tone="canvas" size={18} />
      <AppText variant="label" tone="canvas">
        {t('products.remove')}
      </AppText>
    </View>
  );
}
