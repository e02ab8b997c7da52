import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { InPlaceOfList } from '@/components/ScreenList';
import type { DateRange } from '@/domain/review/journalFilter';
import type { PeriodUnit } from '@/domain/review/periods';

import { PeriodList } from './PeriodList';
import { usePeriods } from './periodReads';

interface Props {
  unit: PeriodUnit;
  onOpen: (range: DateRange) => void;
  onStart: () => void;
}

export function HistoryList({ unit, onOpen, onStart }: Props) {
  const { read, readMore } = usePeriods(unit);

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
