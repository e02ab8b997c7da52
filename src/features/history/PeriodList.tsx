import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroupSlice } from '@/components/RowGroup';
import { ScreenList } from '@/components/ScreenList';
import type { DateRange } from '@/domain/review/journalFilter';
import type { Period } from '@/domain/review/periods';
import { resultsOf } from '@/domain/review/results';
import type { HistoryPage } from '@/services/history';
import { space } from '@/theme/tokens';

import { PeriodRow } from './PeriodRow';
import { ResultsCard } from './ResultsCard';

interface Props {
  pages: HistoryPage<Period>[];
  onOpen: (range: DateRange) => void;
  onEndReached: () => void;
}

export const PeriodList = memo(function PeriodList({ pages, onOpen, onEndReached }: Props) {
  const periods = pages.flatMap((page) => page.rows);
  const [latest] = pages;
  const results = useMemo(() => resultsOf(latest?.rows ?? []), [latest]);

  return (
    <ScreenList
      subject={results.unit}
      data={periods}
      keyExtractor={(period) => period.date}
      ListHeaderComponent={<ResultsCard results={results} />}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item, index }) => (
        <RowGroupSlice first={index === 0} last={index === periods.length - 1}>
          <PeriodRow period={item} onOpen={onOpen} />
        </RowGroupSlice>
      )}
      onEndReached={onEndReached}
    />
  );
});

const styles = StyleSheet.create({ header: { paddingBottom: space.lg } });
