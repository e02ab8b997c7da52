import type { ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from './tokens';

/** A style for a Reanimated view: it eases changes of one property, unless motion is reduced. */
export function useEasing<Property extends keyof ViewStyle>(
  property: Property,
  pace: keyof typeof motion,
) {
  return {
    transitionProperty: property,
    transitionDuration: useReducedMotion() ? 0 : motion[pace],
  };
}
