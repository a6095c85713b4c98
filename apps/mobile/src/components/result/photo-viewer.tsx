import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { Image, View, type ImageStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/icon-button';
import { Overlay } from '../ui/overlay';
import { useZoom } from './use-zoom';

/** Phones decode a picture at its view's size, so this one is laid out at double and scaled down. */
const OVERSAMPLED: ImageStyle = {
  position: 'absolute',
  top: '-50%',
  left: '-50%',
  width: '200%',
  height: '200%',
  transform: [{ scale: 0.5 }],
};

interface PhotoViewerProps {
  uri: string;
  name: string;
  onClose: () => void;
}

export function PhotoViewer({ uri, name, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { gesture, style, zoomBy } = useZoom();
  // Open Food Facts keeps a full-size copy, which covers the small one once it has loaded.
  const layers = new Set([uri, uri.replace(/\.400\.jpg$/, '.full.jpg')]);

  return (
    <Overlay label={t('result.photo.of', { name })} onClose={onClose}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1 overflow-hidden bg-black">
          <Animated.View testID="zoomed-photo" style={[{ flex: 1 }, style]}>
            {[...layers].map((layer) => (
              <Image
                key={layer}
                accessibilityIgnoresInvertColors
                source={{ uri: layer }}
                resizeMode="contain"
                style={OVERSAMPLED}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute right-5 mt-3 flex-row gap-3" style={{ top }}>
        <IconButton
          variant="light"
          icon={ZoomOut}
          label={t('result.photo.zoomOut')}
          onPress={() => zoomBy(0.5)}
        />
        <IconButton
          variant="light"
          icon={ZoomIn}
          label={t('result.photo.zoomIn')}
          onPress={() => zoomBy(2)}
        />
        <IconButton
          variant="light"
          icon={X}
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
    </Overlay>
  );
}
