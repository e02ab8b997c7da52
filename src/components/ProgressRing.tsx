import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

interface Props {
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  size?: number;
  /** `night` is amber, for the night card. */
  tone?: 'night' | 'brand';
  /** Centred in the ring. It carries the meaning: a screen reader skips the ring. */
  children?: ReactNode;
}

const STROKE = 8;

const strokes = {
  night: { arc: 'action', track: 'nightTrack' },
  brand: { arc: 'brand', track: 'track' },
} as const;

export function ProgressRing({ progress, size = 220, tone = 'night', children }: Props) {
  const { colors } = useTheme();
  const centre = size / 2;
  const circle = {
    cx: centre,
    cy: centre,
    r: centre - STROKE / 2,
    strokeWidth: STROKE,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[strokes[tone].track]} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={colors[strokes[tone].arc]}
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
