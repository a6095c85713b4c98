import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 6;

/** Pinch and drag for a picture that fills the window, with `zoomBy` for buttons. */
export function useZoom() {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  /** The picture's edge never comes inside the window's. */
  const bounded = (x: number, y: number) => {
    'worklet';
    const slack = (scale.get() - 1) / 2;
    return {
      x: clamp(x, -width * slack, width * slack),
      y: clamp(y, -height * slack, height * slack),
    };
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offset.set(bounded(offset.get().x + changeX, offset.get().y + changeY));
    }),
  );

  const style = useAnimatedStyle(() => {
    const { x, y } = bounded(offset.get().x, offset.get().y);
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }],
    };
  });

  const zoomBy = (factor: number) =>
    scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE)));

  return { gesture, style, zoomBy };
}
