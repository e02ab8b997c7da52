import { memo } from 'react';

import { AmountText } from '@/components/AmountText';
import { IconBadge } from '@/components/IconBadge';
import { Row } from '@/components/Row';
import { formatAmount } from '@/domain/money/amount';
import {
  periodName,
  remarksOn,
  shortTally,
  spokenNet,
  spokenTally,
} from '@/domain/review/historyWords';
import type { DateRange } from '@/domain/review/journalFilter';
import { isWeek, type Period, rangeOf } from '@/domain/review/periods';
import { verdictOf } from '@/domain/review/verdict';
import { useRegion, useSession } from '@/store/useOverview';

import { VERDICT_LOOKS } from './verdictLooks';

/** Amounts count as at least this many characters, so that on a small phone all rows stack alike. */
const LEAST_FIGURE_ROOM = 10;
const CLEAN_WEEK = { name: null, icon: 'check-all', tone: 'brand' } as const;
const MIXED_WEEK = { name: null, icon: 'calendar-week-outline', tone: 'neutral' } as const;

function lookOf(period: Period) {
  if (isWeek(period)) {
    const isClean = period.cleanDays > 0 && period.cleanDays === period.judgedDays;
    return isClean ? CLEAN_WEEK : MIXED_WEEK;
  }
  const verdict = verdictOf(period);
  // The row's own words say why a day has no verdict.
  return verdict === 'neutral' ? { ...VERDICT_LOOKS.neutral, name: null } : VERDICT_LOOKS[verdict];
}

interface Props {
  period: Period;
  onOpen: (range: DateRange) => void;
}

export const PeriodRow = memo(function PeriodRow({ period, onOpen }: Props) {
  const today = useSession((session) => session.today.day.date);
  const region = useRegion();
  const { tally } = period;
  const { name, icon, tone } = lookOf(period);
  const title = periodName(period, today);
  const remarks = remarksOn(period, today);
  const spoken = [
    title,
    name,
    spokenTally(tally),
    tally.trades > 0 && spokenNet(tally.net, region),
    ...remarks,
  ];

  return (
    <Row
      aria-label={spoken.filter(Boolean).join('. ')}
      leading={<IconBadge icon={icon} tone={tone} size={32} />}
      title={title}
      subtitle={[shortTally(tally), ...remarks].join('\n')}
      trailing={<AmountText amount={tally.net} />}
      figure={formatAmount(tally.net, region).padStart(LEAST_FIGURE_ROOM)}
      chevron={false}
      onPress={() => onOpen(rangeOf(period))}
    />
  );
});
