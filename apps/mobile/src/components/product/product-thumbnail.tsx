import type { Product } from '@meercart/shared';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { AppIcon } from '../ui/app-icon';
import { usePhotoUri } from './use-photo-uri';

interface ProductThumbnailProps {
  product: Pick<Product, 'photoUri'>;
  size: number;
}

/** The product's photo, or a parcel until one has loaded. */
export function ProductThumbnail({ product, size }: ProductThumbnailProps) {
  const uri = usePhotoUri(product.photoUri);
  const [loadedUri, setLoadedUri] = useState<string>();
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-control bg-soft"
      style={{ width: size, height: size }}
    >
      {loadedUri !== uri && (
        <AppIcon icon={Package} tone="muted" size={size * 0.45} />
      )}
      {uri !== null && (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri }}
          // Or Android decodes a whole camera photo for each row.
          resizeMethod="resize"
          onLoad={() => setLoadedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
