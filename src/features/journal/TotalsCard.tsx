import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { Card } from '@/components/Card';
import { ReadFailure } from '@/components/ReadFailure';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { countedInFull } from '@/domain/backup/words';
import { formatAmount, NO_AMOUNT } from '@/domain/money/amount';
import { isFiltered, type JournalFilter } from '@/domain/review/journalFilter';
import { NO_TOTALS, winRateOf } from '@/domain/review/journalTotals';
import { useJournalTotals } from '@/store/queries/journal';
import { useRegion } from '@/store/useOverview';
import { size, space } from '@/theme/tokens';
import { typography } from '@/theme/typography';
import { useCramped } from '@/theme/useCramped';

interface Props {
  filter: JournalFilter;
  /** False while the trades are being read, which the totals must not delay. */
  isDue: boolean;
}

export function TotalsCard({ filter, isDue }: Props) {
  const region = useRegion();
  const read = useJournalTotals(filter, isDue);
  const totals = read.data ?? NO_TOTALS;
  const cramped = useCramped(formatAmount(totals.net, region));
  if (read.isError) return <ReadFailure subject="The totals" read={read} />;

  const winRate = winRateOf(totals);
  const plain = (figure: string) => (
    <Text tabular variant="bodyStrong">
      {figure}
    </Text>
  );
  const figures = [
    [
      isFiltered(filter) ? 'Matches' : 'In all',
      plain(countedInFull(totals.trades, 'trade', region)),
    ],
    ['Win rate', plain(winRate === null ? NO_AMOUNT : `${winRate}%`)],
    ['Net', <AmountText key="net" amount={totals.net} />],
  ] as const;

  return (
    <Card aria-label="Totals" style={[styles.card, !cramped && styles.across]}>
      {figures.map(([label, figure]) => (
        <View key={label} accessible style={cramped && styles.across}>
          <Text variant="caption" color="inkSoft">
            {label}
          </Text>
          {read.data ? (
            figure
          ) : (
            <Skeleton label="Adding up">
              <SkeletonBlock width={size.row} height={typography.bodyStrong.lineHeight} />
            </Skeleton>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, rowGap: space.xs },
  across: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
