import { StyleSheet } from 'react-native';

import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/backup/words';
import type { Holdings } from '@/services/backup/holdings';
import { useRegion } from '@/store/useView';
import { space } from '@/theme/tokens';

const FIGURES = [
  ['trades', 'trade'],
  ['screenshots', 'screenshot'],
  ['days', 'day'],
] as const;

/** Dashes hold the place of figures that are not known yet. */
export function HoldingsFigures({ holdings }: { holdings: Holdings | undefined }) {
  const region = useRegion();

  return (
    <Stack row wrap style={styles.figures}>
      {FIGURES.map(([many, one]) => (
        <Stack key={many} accessible style={styles.figure}>
          <Text tabular variant="heading">
            {holdings ? formatCount(holdings[many], region) : '—'}
          </Text>
          <Text variant="caption" color="inkSoft">
            {holdings?.[many] === 1 ? one : many}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: space.lg, rowGap: space.sm },
  figure: { flexGrow: 1 },
});
