import { HeaderButton } from '@/components/HeaderButton';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { NO_FILTER } from '@/domain/review/journalFilter';
import { JournalFilters } from '@/features/journal/JournalFilters';
import { JournalList } from '@/features/journal/JournalList';
import { useJournalFilter } from '@/store/useJournalFilter';

import type { TabProps } from '../routes';

export function JournalScreen({ navigation }: TabProps<'Journal'>) {
  const [filter, changeFilter] = useJournalFilter();

  return (
    <Screen
      hasFields
      title="Journal"
      scroll={false}
      trailing={
        <Stack row gap="sm">
          <HeaderButton
            icon="tray-arrow-down"
            label="Import trades"
            onPress={() => navigation.navigate('Import')}
          />
          <HeaderButton
            icon="plus"
            label="Add an earlier trade"
            onPress={() => navigation.navigate('AddTrade')}
          />
        </Stack>
      }
      pinned={
        <JournalFilters
          filter={filter}
          onChange={changeFilter}
          onEditTags={() => navigation.navigate('Tags')}
        />
      }
    >
      <JournalList
        // Other dates start from a skeleton. A search keeps its rows until the next are read.
        key={JSON.stringify(filter.range)}
        filter={filter}
        onOpen={(tradeId) => navigation.navigate('TradeDetail', { tradeId })}
        onWrapUp={(date) => navigation.navigate('WrapUp', { date })}
        onClearFilter={() => changeFilter(NO_FILTER)}
        onStart={navigation.navigate}
      />
    </Screen>
  );
}
