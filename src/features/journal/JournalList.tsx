import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { RowGroupSlice } from '@/components/RowGroup';
import { ScreenList } from '@/components/ScreenList';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import type { DayDate } from '@/domain/model';
import { type JournalFilter, storyDateOf } from '@/domain/review/journalFilter';
import { type JournalRow, journalRows } from '@/domain/review/journalRows';
import { StoryContent } from '@/features/history/StoryContent';
import { TradeRow } from '@/features/shared/TradeRow';
import { useJournalPages } from '@/store/queries/journal';
import { space } from '@/theme/tokens';

import { DayHeading } from './DayHeading';
import { type EmptyActions, JournalEmpty } from './JournalEmpty';
import { TotalsCard } from './TotalsCard';

interface Props extends EmptyActions {
  filter: JournalFilter;
  onOpen: (tradeId: string) => void;
  onWrapUp: (date: DayDate) => void;
}

const keyOf = (row: JournalRow) => row.key;
const kindOf = (row: JournalRow) => row.kind;

const LoadingTrades = ({ count }: { count: number }) => (
  <Skeleton>
    <Card>
      <SkeletonRows count={count} />
    </Card>
  </Skeleton>
);

export function JournalList({ filter, onOpen, onWrapUp, ...actions }: Props) {
  const { read, readMore } = useJournalPages(filter);
  // Rows that could not be brought up to date may show a trade that has since changed.
  const pages = read.isRefetchError ? undefined : read.data?.pages;
  const rows = journalRows(pages ?? []);
  // Rows that wait for the next search are not drawn again for each key.
  const [rowsSearch, setRowsSearch] = useState(filter.search);
  if (!read.isPlaceholderData && rowsSearch !== filter.search) setRowsSearch(filter.search);
  const storyDate = storyDateOf(filter);

  const drawRow = ({ item, index }: ListRenderItemInfo<JournalRow>) =>
    item.kind === 'day' ? (
      <DayHeading date={item.date} net={item.net} first={index === 0} />
    ) : (
      <RowGroupSlice first={item.first} last={item.last}>
        <TradeRow trade={item.trade} search={rowsSearch} onOpen={onOpen} />
      </RowGroupSlice>
    );

  function drawEnd() {
    if (read.isError) {
      const refetch = read.isFetchNextPageError ? read.fetchNextPage : read.refetch;
      return (
        <ErrorState title="Your journal could not be read" read={{ error: read.error, refetch }} />
      );
    }
    if (rows.length > 0) return read.hasNextPage ? <LoadingTrades count={1} /> : null;
    if (read.isPending || read.isPlaceholderData) return <LoadingTrades count={5} />;
    return <JournalEmpty filter={filter} {...actions} />;
  }

  return (
    <ScreenList
      subject={filter}
      data={rows}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={drawRow}
      onEndReached={readMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <>
          {storyDate !== null && (
            <View style={styles.above}>
              <Card aria-label="The story of the day">
                <StoryContent date={storyDate} onWrapUp={onWrapUp} />
              </Card>
            </View>
          )}
          {rows.length > 0 && (
            <View style={styles.above}>
              <TotalsCard filter={filter} isDue={!read.isFetching} />
            </View>
          )}
        </>
      }
      ListFooterComponent={drawEnd()}
    />
  );
}

const styles = StyleSheet.create({ above: { paddingBottom: space.lg } });
