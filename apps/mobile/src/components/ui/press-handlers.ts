import type { GestureResponderEvent } from 'react-native';

/** From one release to the next. */
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 24;

let firstTap: { x: number; y: number; time: number } | undefined;

/** Counts a double tap once, whatever its first half has brought under the finger. */
export function pressHandlers(onPress: () => void) {
  return {
    onPress: (event?: GestureResponderEvent) => {
      if (!event || !endsDoubleTap(event)) onPress();
    },
  };
}

function endsDoubleTap({ nativeEvent }: GestureResponderEvent): boolean {
  // The touch's own time, since a busy app handles it late.
  const { pageX: x, pageY: y, timestamp: time } = nativeEvent;
  const isSecond =
    firstTap !== undefined &&
    time - firstTap.time < DOUBLE_TAP_MS &&
    Math.hypot(x - firstTap.x, y - firstTap.y) < DOUBLE_TAP_DISTANCE;
  firstTap = isSecond ? undefined : { x, y, time };
  return isSecond;
}
