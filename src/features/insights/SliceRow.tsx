import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { Icon } from '@/components/Icon';
import { Spread } from '@/components/Spread';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { countedInFull } from '@/domain/backup/words';
import type { NamedSlice } from '@/domain/insights/slices';
import { spokenSlice, wonShare } from '@/domain/insights/words';
import { useRegion } from '@/store/useOverview';
import { size, space } from '@/theme/tokens';

export interface Columns {
  name: number;
  figure: number;
}

interface Props {
  slice: NamedSlice;
  showsNet: boolean;
  bar: ReactNode;
  /** Their widths. With none, the bar goes beneath the words. */
  columns: Columns | null;
  onOpen: ((name: string) => void) | undefined;
}

export function SliceRow({ slice, showsNet, bar, columns, onOpen }: Props) {
  const region = useRegion();
  const name = (
    <Stack row style={styles.name}>
      <Text variant="bodyMedium">{slice.name}</Text>
      {onOpen && <Icon name="chevron-right" size={18} />}
    </Stack>
  );
  const count = (
    <Text variant="caption" color="inkSoft">
      {slice.trades ? countedInFull(slice.trades, 'trade', region) : 'No trades'}
    </Text>
  );
  const net = showsNet && <AmountText amount={slice.net} />;
  const won = slice.trades > 0 && (
    <Text variant={showsNet ? 'caption' : 'bodyStrong'} color={showsNet ? 'inkSoft' : 'ink'}>
      {wonShare(slice)}
    </Text>
  );

  const row = {
    'aria-label': `${slice.name}: ${spokenSlice(slice, region)}`,
    style: [styles.row, columns ? styles.columns : styles.lines],
    children: columns ? (
      <>
        <View style={{ width: columns.name }}>
          {name}
          {count}
        </View>
        {bar}
        <Stack align="flex-end" style={{ minWidth: columns.figure }}>
          {net}
          {won}
        </Stack>
      </>
    ) : (
      <>
        <Spread>
          {name}
          {net}
        </Spread>
        {bar}
        <Spread>
          {count}
          {won}
        </Spread>
      </>
    ),
  };

  if (onOpen) return <Touchable {...row} role="button" onPress={() => onOpen(slice.name)} />;
  return <View {...row} accessible role="group" />;
}

const styles = StyleSheet.create({
  // The ripple reaches the card's edges.
  row: { minHeight: size.touch, marginHorizontal: -space.lg, paddingHorizontal: space.lg },
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  lines: { gap: space.xs, paddingVertical: space.sm },
  name: { maxWidth: '100%' },
});
