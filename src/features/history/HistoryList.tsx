import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { RowGroupSlice } from '@/components/RowGroup';
import { ScreenList } from '@/components/ScreenList';
import type { DayDate } from '@/domain/model';
import type { DateRange } from '@/domain/review/journalFilter';
import type { Period, PeriodUnit } from '@/domain/review/periods';
import { resultsOf } from '@/domain/review/results';
import { type HistoryPage, readDayPage, readWeekPage } from '@/services/history';
import { usePagedRead } from '@/store/useRead';
import { space } from '@/theme/tokens';

import { PeriodRow } from './PeriodRow';
import { ResultsCard } from './ResultsCard';

const READERS = { day: readDayPage, week: readWeekPage };

interface Props {
  unit: PeriodUnit;
  onOpen: (range: DateRange) => void;
  onStart: () => void;
}

export function HistoryList({ unit, onOpen, onStart }: Props) {
  const list = useRef<FlashListRef<Period>>(null);
  const read = usePagedRead<DayDate, HistoryPage<Period>>(['history', unit], READERS[unit]);
  const periods = useMemo(() => read.data?.pages.flatMap((page) => page.rows) ?? [], [read.data]);
  const latest = read.data?.pages[0]?.rows;
  const results = useMemo(() => resultsOf(latest ?? []), [latest]);

  // The rows of the other unit stay until these arrive, so this follows the rows, not the toggle.
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results.unit]);

  async function readOlder() {
    // A refresh that is under way must finish first, or the rows above would stay stale.
    if (read.isRefetching) await read.refetch({ cancelRefetch: false });
    if (read.hasNextPage) await read.fetchNextPage({ cancelRefetch: false });
  }

  if (read.isError) {
    return (
      <ErrorState
        message="Your history could not be read. Nothing has been lost."
        onRetry={() => void read.refetch()}
      />
    );
  }
  if (!read.data) return <LoadingState />;
  if (periods.length === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title="No history yet"
        message="Your first checklist starts it. Each day then shows whether you kept your rules, and how it paid."
        action={{ label: 'Start today’s checklist', onPress: onStart }}
      />
    );
  }

  return (
    <ScreenList
      ref={list}
      data={periods}
      keyExtractor={(period) => period.date}
      ListHeaderComponent={<ResultsCard results={results} />}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item, index }) => (
        <RowGroupSlice first={index === 0} last={index === periods.length - 1}>
          <PeriodRow period={item} onOpen={onOpen} />
        </RowGroupSlice>
      )}
      onEndReachedThreshold={1}
      onEndReached={() => void readOlder()}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.lg } });
