import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { InPlaceOfList } from '@/components/ScreenList';
import { Skeleton, SkeletonBlock, SkeletonFigure, SkeletonRows } from '@/components/Skeleton';
import type { DateRange } from '@/domain/review/journalFilter';
import type { PeriodUnit } from '@/domain/review/periods';
import { usePeriods } from '@/store/queries/history';

import { PeriodList } from './PeriodList';

interface Props {
  unit: PeriodUnit;
  onOpen: (range: DateRange) => void;
  onOpenInsights: () => void;
  onStart: () => void;
}

export function HistoryList({ unit, onOpen, onOpenInsights, onStart }: Props) {
  const { read, readMore } = usePeriods(unit);

  if (read.isError) {
    return (
      <InPlaceOfList>
        <ErrorState title="Your history could not be read" read={read} />
      </InPlaceOfList>
    );
  }
  if (!read.data) {
    return (
      <InPlaceOfList>
        <Skeleton>
          <Card>
            <SkeletonFigure />
            <SkeletonBlock height={220} />
          </Card>
          <Card>
            <SkeletonRows count={3} />
          </Card>
        </Skeleton>
      </InPlaceOfList>
    );
  }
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

  return (
    <PeriodList
      pages={read.data.pages}
      onOpen={onOpen}
      onOpenInsights={onOpenInsights}
      onEndReached={readMore}
    />
  );
}
