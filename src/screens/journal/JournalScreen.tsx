import { useCallback, useEffect, useLayoutEffect } from 'react';

import { Screen } from '@/components/Screen';
import { NO_FILTER } from '@/domain/review/journalFilter';
import { JournalFilters } from '@/features/journal/JournalFilters';
import { JournalList } from '@/features/journal/JournalList';
import { useJournalFilter } from '@/features/journal/useJournalFilter';

import type { TabProps } from '../routes';

export function JournalScreen({ navigation, route }: TabProps<'Journal'>) {
  const [filter, changeFilter] = useJournalFilter();
  const range = route.params?.range;

  const clearFilter = useCallback(() => changeFilter(NO_FILTER), [changeFilter]);
  const openTrade = useCallback(
    (tradeId: string) => navigation.navigate('TradeDetail', { tradeId }),
    [navigation],
  );

  // Dates from History replace the whole filter, so that an old search hides none of their trades.
  useLayoutEffect(() => {
    if (!range) return;
    changeFilter({ ...NO_FILTER, range });
    navigation.setParams({ range: null });
  }, [range, changeFilter, navigation]);

  // The tabs unmount only when all data is deleted, and the filter goes with it.
  useEffect(() => clearFilter, [clearFilter]);

  return (
    <Screen
      title="Journal"
      scroll={false}
      pinned={<JournalFilters filter={filter} onChange={changeFilter} />}
    >
      <JournalList
        filter={filter}
        onOpen={openTrade}
        onClearFilter={clearFilter}
        onStart={navigation.navigate}
      />
    </Screen>
  );
}
