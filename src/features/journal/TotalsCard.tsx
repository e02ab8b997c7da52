import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { Card } from '@/components/Card';
import { Figures } from '@/components/Figures';
import { ReadFailure } from '@/components/ReadFailure';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { countedInFull } from '@/domain/backup/words';
import { formatAmount, NO_AMOUNT } from '@/domain/money/amount';
import { isFiltered, type JournalFilter } from '@/domain/review/journalFilter';
import { NO_TOTALS, winRateOf } from '@/domain/review/journalTotals';
import { useJournalTotals } from '@/store/queries/journal';
import { useRegion } from '@/store/useOverview';
import { size, space } from '@/theme/tokens';
import { typography } from '@/theme/typography';

interface Props {
  filter: JournalFilter;
  /** False while the trades are being read, which the totals must not delay. */
  isDue: boolean;
}

export function TotalsCard({ filter, isDue }: Props) {
  const region = useRegion();
  const read = useJournalTotals(filter, isDue);
  const totals = read.data ?? NO_TOTALS;
  if (read.isError) return <ReadFailure subject="The totals" read={read} />;

  const winRate = winRateOf(totals);
  const onceRead = (figure: ReactNode) =>
    read.data ? (
      figure
    ) : (
      <Skeleton label="Adding up">
        <SkeletonBlock width={size.row} height={typography.bodyStrong.lineHeight} />
      </Skeleton>
    );
  const countLabel = isFiltered(filter) ? 'Matches' : 'In all';
  const figures = {
    [countLabel]: onceRead(countedInFull(totals.trades, 'trade', region)),
    'Win rate': onceRead(winRate === null ? NO_AMOUNT : `${winRate}%`),
    Net: onceRead(<AmountText amount={totals.net} />),
  };

  return (
    <Card aria-label="Totals" style={styles.card}>
      <Figures figures={figures} longest={formatAmount(totals.net, region)} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.md } });
