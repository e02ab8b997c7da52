import { useState } from 'react';

import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import type { PeriodUnit } from '@/domain/review/periods';
import { HistoryList } from '@/features/history/HistoryList';
import { StreakButton } from '@/features/history/StreakButton';
import { useOpenDates } from '@/store/useJournalFilter';

import type { TabProps } from '../routes';

const UNITS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

export function HistoryScreen({ navigation }: TabProps<'History'>) {
  const [unit, setUnit] = useState<PeriodUnit>('day');
  const openDates = useOpenDates(() => navigation.navigate('Journal'));

  return (
    <Screen
      title="History"
      scroll={false}
      trailing={<StreakButton onPress={() => navigation.navigate('Streak')} />}
      pinned={<Segmented label="Show history by" options={UNITS} value={unit} onChange={setUnit} />}
    >
      <HistoryList
        unit={unit}
        onOpen={openDates}
        onOpenInsights={() => navigation.navigate('Insights')}
        onStart={() => navigation.navigate('Checklist')}
      />
    </Screen>
  );
}
