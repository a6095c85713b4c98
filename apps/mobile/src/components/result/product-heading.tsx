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
import { PhotoViewer } from './photo-viewer';
import { sourceName } from './verdict-words';

export function ProductHeading({ product }: { product: Product }) {
  const { t } = useTranslation();
  const photoUri = usePhotoUri(product.photoUri);
  const [isViewing, setIsViewing] = useState(false);
  const name = productName(t, product);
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
        <AppText role="heading" variant="heading" numberOfLines={2}>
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
