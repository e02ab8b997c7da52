import { StyleSheet } from 'react-native';

import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/money/amount';
import type { JournalSize } from '@/services/backup/journalSize';
import { useRegion } from '@/store/useOverview';
import { space } from '@/theme/tokens';

const FIGURES = [
  ['trades', 'trade'],
  ['screenshots', 'screenshot'],
  ['days', 'day'],
] as const;

/** Dashes hold the place of figures that are not known yet. */
export function JournalSizeFigures({ journalSize }: { journalSize: JournalSize | undefined }) {
  const region = useRegion();

  return (
    <Stack row wrap style={styles.figures}>
      {FIGURES.map(([many, one]) => (
        <Stack key={many} accessible style={styles.figure}>
          <Text tabular variant="heading">
            {journalSize ? formatCount(journalSize[many], region) : '—'}
          </Text>
          <Text variant="caption" color="inkSoft">
            {journalSize?.[many] === 1 ? one : many}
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
