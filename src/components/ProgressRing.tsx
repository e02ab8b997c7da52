import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

interface Props {
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  /** Centred in the ring. It carries the meaning: a screen reader skips the ring. */
  children?: ReactNode;
}

const SIZE = 220;
const STROKE = 8;
const centre = SIZE / 2;
const circle = { cx: centre, cy: centre, r: centre - STROKE / 2, strokeWidth: STROKE };
const length = 2 * Math.PI * circle.r;

/** An amber ring, for the night card. */
export function ProgressRing({ progress, children }: Props) {
  const { colors } = useTheme();

  return (
    <View style={[styles.ring, { width: SIZE, height: SIZE }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE} fill="none">
          <Circle {...circle} stroke={colors.nightTrack} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={colors.action}
              strokeLinecap="round"
              strokeDasharray={[length * progress, length]}
              transform={`rotate(-90 ${centre} ${centre})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
