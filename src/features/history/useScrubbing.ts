import { useRef } from 'react';
import type { ViewProps } from 'react-native';

/**
 * Touch handlers that pick what is under the finger as it lands or slides. Tapping the picked thing
 * lets it go, and so does a touch that turns into a scroll.
 */
export function useScrubbing<T>(
  picked: T | null,
  pick: (next: T | null) => void,
  at: (x: number) => T | null,
): ViewProps {
  const isLettingGo = useRef(false);

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent }) {
      const touched = at(nativeEvent.locationX);
      isLettingGo.current = touched === picked;
      pick(touched);
    },
    onResponderMove({ nativeEvent }) {
      const touched = at(nativeEvent.locationX);
      if (touched !== picked) isLettingGo.current = false;
      pick(touched);
    },
    onResponderRelease() {
      if (isLettingGo.current) pick(null);
    },
    onResponderTerminate: () => pick(null),
  };
}
