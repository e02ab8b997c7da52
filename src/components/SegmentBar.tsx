import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { radius, space } from '@/theme/tokens';
import { useEasing } from '@/theme/useEasing';
import { useTheme } from '@/theme/useTheme';

interface Props {
  /** What is counted, for a screen reader. */
  label: string;
  value: number;
  /** One segment is drawn for each, so keep it to about 50. */
  total: number;
}

/** Gaps narrow as they multiply, so that 50 segments still show on a small phone. */
const gapBetween = (segments: number) => Math.max(1, Math.min(6, Math.floor(64 / segments)));

export function SegmentBar({ label, value, total }: Props) {
  const { colors } = useTheme();
  const easing = useEasing('backgroundColor', 'steady');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={Math.min(value, total)}
      aria-valuetext={`${value} of ${total}`}
      style={[styles.bar, { gap: gapBetween(total) }]}
    >
      {Array.from({ length: total }, (_, index) => (
        <Animated.View
          key={index}
          style={[
            styles.segment,
            easing,
            { backgroundColor: index < value ? colors.brand : colors.track },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: space.sm },
  segment: { flex: 1, borderRadius: radius.pill },
});
