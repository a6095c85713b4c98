import type { Product } from '@meercart/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDetails } from '../../locales/format-list';
import { productName } from '../product/product-row';
import { ProductThumbnail } from '../product/product-thumbnail';
import { usePhotoUri } from '../product/use-photo-uri';
import { AppText } from '../ui/app-text';
import { Tappable } from '../ui/tappable';
import { useIsCramped } from '../ui/use-is-cramped';
import { PhotoViewer } from './photo-viewer';
import { sourceName } from './verdict-words';

/** More than two lines of a heading hold. The end of a name is often its flavour. */
const LONG_NAME = 32;

export function ProductHeading({ product }: { product: Product }) {
  const { t } = useTranslation();
  const photoUri = usePhotoUri(product.photoUri);
  const [isViewing, setIsViewing] = useState(false);
  const name = productName(t, product);
  const isTight = useIsCramped() || name.length > LONG_NAME;
  const thumbnail = <ProductThumbnail product={product} size={56} />;

  return (
    <View className="flex-row items-center gap-3">
      {photoUri === null ? (
        thumbnail
      ) : (
        <Tappable
          label={t('result.photo.open')}
          onPress={() => setIsViewing(true)}
        >
          {thumbnail}
        </Tappable>
      )}
      <View className="flex-1">
        <AppText
          role="heading"
          variant={isTight ? 'strong' : 'heading'}
          numberOfLines={3}
        >
          {name}
        </AppText>
        <AppText variant="detail" tone="muted" numberOfLines={2}>
          {formatDetails([product.brand, sourceName(t, product)])}
        </AppText>
      </View>
      {isViewing && photoUri !== null && (
        <PhotoViewer
          uri={photoUri}
          name={name}
          onClose={() => setIsViewing(false)}
        />
      )}
    </View>
  );
}
