import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { ScreenList } from '@/components/ScreenList';
import { type JournalFilter, storyDateOf } from '@/domain/review/journalFilter';
import { type JournalRow, journalRows } from '@/domain/review/journalRows';
import { DayStory } from '@/features/history/DayStory';
import { TradeCard } from '@/features/trades/TradeCard';
import { space } from '@/theme/tokens';

import { DayHeading } from './DayHeading';
import { type EmptyActions, JournalEmpty } from './JournalEmpty';
import { useJournalPages } from './journalPages';

interface Props extends EmptyActions {
  filter: JournalFilter;
  onOpen: (tradeId: string) => void;
}

const keyOf = (row: JournalRow) => row.key;
const kindOf = (row: JournalRow) => row.kind;

export const JournalList = memo(function JournalList({ filter, onOpen, ...actions }: Props) {
  const { read, readMore } = useJournalPages(filter);
  // Rows that could not be brought up to date may show a trade that has since changed.
  const pages = read.isRefetchError ? undefined : read.data?.pages;
  const rows = useMemo(() => journalRows(pages ?? []), [pages]);
  const storyDate = storyDateOf(filter);

  const drawRow = useCallback(
    ({ item, index }: ListRenderItemInfo<JournalRow>) => (
      <View style={styles.row}>
        {item.kind === 'day' ? (
          <DayHeading date={item.date} net={item.net} first={index === 0} />
        ) : (
          <TradeCard trade={item.trade} onOpen={onOpen} />
        )}
      </View>
    ),
    [onOpen],
  );

  function drawEnd() {
    if (read.isError) {
      const retry = read.isFetchNextPageError ? read.fetchNextPage : read.refetch;
      return <ErrorState title="Your journal could not be read" onRetry={() => void retry()} />;
    }
    if (rows.length > 0) return read.hasNextPage ? <LoadingState /> : null;
    if (read.isPending || read.isPlaceholderData) return <LoadingState />;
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
        storyDate ? (
          <View style={styles.story}>
            <DayStory date={storyDate} />
          </View>
        ) : null
      }
      ListFooterComponent={drawEnd()}
    />
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
  story: { paddingBottom: space.lg },
});
