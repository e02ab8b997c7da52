import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { InPlaceOfList } from '@/components/ScreenList';
import type { DayDate } from '@/domain/model';
import type { DateRange } from '@/domain/review/journalFilter';
import type { Period, PeriodUnit } from '@/domain/review/periods';
import { type HistoryPage, readDayPage, readWeekPage } from '@/services/history';
import { usePagedRead } from '@/store/useRead';

import { PeriodList } from './PeriodList';

const READERS = { day: readDayPage, week: readWeekPage };

interface Props {
  unit: PeriodUnit;
  onOpen: (range: DateRange) => void;
  onStart: () => void;
}

export function HistoryList({ unit, onOpen, onStart }: Props) {
  const { read, readMore } = usePagedRead<DayDate, HistoryPage<Period>>(
    ['history', unit],
    READERS[unit],
  );

  if (read.isError) {
    return (
      <InPlaceOfList>
        <ErrorState title="Your history could not be read" onRetry={() => void read.refetch()} />
      </InPlaceOfList>
    );
  }
  if (!read.data) return <LoadingState />;
  if (!read.data.pages[0]?.rows.length) {
    return (
      <InPlaceOfList>
        <EmptyState
          icon="chart-box-outline"
          title="No history yet"
          message="Each day will show whether you kept your rules, and how it paid."
          action={{ label: 'Go to the checklist', onPress: onStart }}
        />
      </InPlaceOfList>
    );
  }

  return <PeriodList pages={read.data.pages} onOpen={onOpen} onEndReached={readMore} />;
}
