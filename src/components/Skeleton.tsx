import type { PropsWithChildren } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius, size, space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Stack } from './Stack';

const PULSE = {
  animationName: { from: { opacity: 0.5 }, to: { opacity: 1 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Stands where something is loading. Fill it with the shapes below, laid out like that thing. */
export function Skeleton({ label = 'Loading', children }: PropsWithChildren<{ label?: string }>) {
  const isStill = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.shapes, !isStill && PULSE]}
    >
      {children}
    </Animated.View>
  );
}

interface BlockProps {
  width?: DimensionValue;
  height?: number;
  corners?: keyof typeof radius;
}

/** By default, a line of text. */
export function SkeletonBlock({ width = '100%', height = 12, corners = 'sm' }: BlockProps) {
  const backgroundColor = useTheme().colors.track;
  return <View style={{ width, height, backgroundColor, borderRadius: radius[corners] }} />;
}

/** A caption above a large figure. */
export const SkeletonFigure = () => (
  <Stack gap="md">
    <SkeletonBlock width="35%" />
    <SkeletonBlock width="55%" height={space.xxl} />
  </Stack>
);

/** Rows of a picture and two lines. */
export const SkeletonRows = ({ count, picture = 36 }: { count: number; picture?: number }) =>
  Array.from({ length: count }, (_, index) => (
    <Stack key={index} row gap="md" style={styles.row}>
      <SkeletonBlock width={picture} height={picture} />
      <Stack fill gap="sm">
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="70%" />
      </Stack>
    </Stack>
  ));

/** A form's labels and boxes. */
export const SkeletonFields = ({ count }: { count: number }) =>
  Array.from({ length: count }, (_, index) => (
    <Stack key={index} gap="sm">
      <SkeletonBlock width="25%" />
      <SkeletonBlock height={size.control} corners="md" />
    </Stack>
  ));

const styles = StyleSheet.create({ shapes: { gap: space.lg }, row: { minHeight: size.touch } });
