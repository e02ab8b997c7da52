import { useCallback, useEffect } from 'react';

import { Screen } from '@/components/Screen';
import { NO_FILTER } from '@/domain/review/journalFilter';
import { JournalFilters } from '@/features/journal/JournalFilters';
import { JournalList } from '@/features/journal/JournalList';
import { useJournalFilter } from '@/features/journal/useJournalFilter';

import type { TabProps } from '../routes';

export function JournalScreen({ navigation }: TabProps<'Journal'>) {
  const [filter, changeFilter] = useJournalFilter();

  const clearFilter = useCallback(() => changeFilter(NO_FILTER), [changeFilter]);
  const openTrade = useCallback(
    (tradeId: string) => navigation.navigate('TradeDetail', { tradeId }),
    [navigation],
  );

  // The tabs unmount only when all data is deleted, and the filter goes with it.
  useEffect(() => clearFilter, [clearFilter]);

  return (
    <Screen
      hasFields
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
