import memoizeOne from 'memoize-one';

import type { DayDate, Instant, Span, TimeOfDay } from '../model';
import { addDays } from '../time/dates';
import { dateAt, endOfDate, resetOf } from '../time/reset';
import { type Calendar, dayInForce } from './ledger';

/** How long the cover keeps its countdown while Dawnlatch is not opened. */
export const DAYS_AHEAD = 35;

export interface ComingDay extends Span {
  date: DayDate;
}

const daysFrom = memoizeOne((start: Instant, after: DayDate, time: TimeOfDay, zone: string) => {
  const byClock = dateAt(start, { time, zone });
  const first = byClock > after ? byClock : addDays(after, 1);
  const days: ComingDay[] = [];
  while (days.length < DAYS_AHEAD) {
    const date = addDays(first, days.length);
    const startsAt = days.at(-1)?.endsAt ?? start;
    days.push({ date, startsAt, endsAt: endOfDate(date, { time, zone }) });
  }
  return days;
});

/** The days that follow the day in force, by the phone's clock. */
export function comingDays(calendar: Calendar, phoneZone: string): ComingDay[] {
  const { time, zone } = resetOf(calendar.profile, phoneZone);
  const { date, startsAt, endsAt } = dayInForce(calendar);
  const start = endsAt + calendar.checkpoint.clockOffset;
  // A clock that will still be before this day gives an earlier date.
  return daysFrom(start, start < startsAt ? '' : date, time, zone);
}
