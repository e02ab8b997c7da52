import type { ListRenderItemInfo } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { ScreenList } from '@/components/ScreenList';
import { Skeleton, SkeletonCards, SkeletonRows } from '@/components/Skeleton';
import { type JournalFilter, storyDateOf } from '@/domain/review/journalFilter';
import { type JournalRow, journalRows } from '@/domain/review/journalRows';
import { StoryContent } from '@/features/history/StoryContent';
import { TradeCard } from '@/features/shared/TradeCard';
import { useJournalPages } from '@/store/queries/journal';
import { size, space } from '@/theme/tokens';

import { DayHeading } from './DayHeading';
import { type EmptyActions, JournalEmpty } from './JournalEmpty';

interface Props extends EmptyActions {
  filter: JournalFilter;
  onOpen: (tradeId: string) => void;
}

const keyOf = (row: JournalRow) => row.key;
const kindOf = (row: JournalRow) => row.kind;

const LoadingTrades = ({ count }: { count: number }) => (
  <Skeleton>
    <SkeletonCards count={count}>
      <SkeletonRows count={1} picture={size.control} />
    </SkeletonCards>
  </Skeleton>
);

export function JournalList({ filter, onOpen, ...actions }: Props) {
  const { read, readMore } = useJournalPages(filter);
  // Rows that could not be brought up to date may show a trade that has since changed.
  const pages = read.isRefetchError ? undefined : read.data?.pages;
  const rows = journalRows(pages ?? []);
  const storyDate = storyDateOf(filter);

  const drawRow = ({ item, index }: ListRenderItemInfo<JournalRow>) => (
    <View style={styles.row}>
      {item.kind === 'day' ? (
        <DayHeading date={item.date} net={item.net} first={index === 0} />
      ) : (
        <TradeCard trade={item.trade} onOpen={onOpen} />
      )}
    </View>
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
        storyDate ? (
          <View style={styles.story}>
            <Card aria-label="The story of the day">
              <StoryContent date={storyDate} />
            </Card>
          </View>
        ) : null
      }
      ListFooterComponent={drawEnd()}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
  story: { paddingBottom: space.lg },
});
