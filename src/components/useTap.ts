import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { withinMs: 400, withinPoints: 24 };

let lastTap = { control: '', at: -Infinity, x: 0, y: 0 };

/** Notes a tap, and says whether it repeats one that another control took in the same place. */
function repeatsAnotherTap(control: string, event?: Partial<GestureResponderEvent>): boolean {
  // A press from a keyboard or a screen reader has no position.
  if (!event?.nativeEvent?.pageX) return false;
  const { pageX: x, pageY: y } = event.nativeEvent;
  const at = event.timeStamp ?? 0;
  const isRepeat =
    control !== lastTap.control &&
    Math.abs(at - lastTap.at) < DOUBLE_TAP.withinMs &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP.withinPoints;
  if (!isRepeat) lastTap = { control, at, x, y };
  return isRepeat;
}

/**
 * A control's press handler. The first half of a double tap can bring up a screen or a dialog, and
 * the second must not press what is then under the finger.
 */
export function useTap(onPress: () => void) {
  const control = useId();
  return (event?: GestureResponderEvent) => {
    if (!repeatsAnotherTap(control, event)) onPress();
  };
}
