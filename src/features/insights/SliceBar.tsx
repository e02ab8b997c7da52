import { View } from 'react-native';

import { themedStyles } from '@/theme/themedStyles';
import { space } from '@/theme/tokens';

export interface BarScale {
  lowest: number;
  highest: number;
}

/** A bar to the right of zero for a gain, and to its left for a loss. */
export function SliceBar({ value, scale }: { value: number; scale: BarScale }) {
  const styles = useStyles();
  const share = (length: number) =>
    `${(100 * length) / (scale.highest - scale.lowest || 1)}%` as const;
  const side = value > 0 ? { start: share(-scale.lowest) } : { end: share(scale.highest) };

  return (
    <View style={styles.lane}>
      <View style={[styles.zero, { start: share(-scale.lowest) }]} />
      {value !== 0 && (
        <View
          style={[styles.bar, value < 0 && styles.loss, side, { width: share(Math.abs(value)) }]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  lane: { flexGrow: 1, height: space.md },
  zero: {
    position: 'absolute',
    top: -space.xs,
    bottom: -space.xs,
    width: 1,
    backgroundColor: colors.track,
  },
  bar: {
    position: 'absolute',
    minWidth: 3,
    height: space.md,
    borderRadius: space.xs,
    backgroundColor: colors.brand,
  },
  loss: { backgroundColor: colors.loss },
}));
