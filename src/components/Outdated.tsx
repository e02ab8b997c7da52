import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { space } from '@/theme/tokens';
import { useEasing } from '@/theme/useEasing';

/** Fades figures while the ones that will replace them are worked out. */
export function Outdated({ when, children }: PropsWithChildren<{ when: boolean }>) {
  const easing = useEasing('opacity', 'slow');
  return (
    <Animated.View aria-busy={when} style={[styles.figures, easing, { opacity: when ? 0.35 : 1 }]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ figures: { gap: space.lg } });
