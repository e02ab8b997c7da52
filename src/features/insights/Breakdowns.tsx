import type { Insights } from '@/domain/insights/insights';
import type { DateRange, JournalFilter } from '@/domain/review/journalFilter';
import { formatTimeOfDay } from '@/domain/time/words';
import { weekdayName } from '@/domain/reminders/words';
import { AverageDays } from '@/features/streak/AverageDays';
import { useRegion } from '@/store/useOverview';

import { Breakdown } from './Breakdown';
import { RulesKeptCard } from './RulesKeptCard';

const ORDINALS = ['First', 'Second', 'Third'];

interface Props {
  insights: Insights;
  range: DateRange;
  onOpenTrades: (filter: Partial<JournalFilter>) => void;
}

export function Breakdowns({ insights, range, onOpenTrades }: Props) {
  const region = useRegion();
  const { byNumber, afterWin, afterLoss, byHour, byWeekday, marked } = insights;
  const outside = [
    { ...marked.afterClose, name: 'After close' },
    { ...marked.notLogged, name: 'Not logged' },
  ].filter(({ trades }) => trades > 0);

  return (
    <>
      <Breakdown
        title="By trade of the day"
        slices={byNumber.map((slice, index) => ({
          ...slice,
          name: ORDINALS[index] ?? 'Fourth on',
        }))}
      />
      <Breakdown
        title="What came before"
        slices={[
          { ...afterWin, name: 'A win' },
          { ...afterLoss, name: 'A loss' },
        ]}
        note="The next trade on the same day."
      />
      <Breakdown
        title="Outside your rules"
        slices={outside}
        note={outside.length > 1 && 'A trade can be in both.'}
      />
      <AverageDays range={range} hidesIfEmpty />
      <RulesKeptCard range={range} />
      <Breakdown
        title="By hour"
        slices={byHour.map((hour) => ({
          ...hour,
          name: formatTimeOfDay(`${hour.key}:00`, region),
        }))}
        note="By each trade’s time in the Journal."
      />
      <Breakdown
        title="By weekday"
        slices={byWeekday.map((weekday) => ({ ...weekday, name: weekdayName(weekday.key) }))}
      />
      <Breakdown
        title="By instrument"
        slices={insights.byInstrument}
        startsShort
        onOpen={(instrument) => onOpenTrades({ instrument })}
      />
      <Breakdown
        title="By tag"
        slices={insights.byTag}
        note="A trade counts under each of its tags."
        startsShort
        onOpen={(tag) => onOpenTrades({ tag })}
      />
    </>
  );
}
