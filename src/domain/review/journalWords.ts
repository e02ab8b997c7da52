import type { DayDate } from '../model';
import { formatLongDate } from '../time/words';
import { formatDay, formatShortDate } from './dateWords';
import type { DateRange } from './journalFilter';

/** "Today", "Wednesday 6 January" or "Thursday 31 December 2026". */
export function dayHeading(date: DayDate, today: DayDate): string {
  if (date === today) return 'Today';
  const year = date.slice(0, 4);
  return today.startsWith(year) ? formatLongDate(date) : `${formatLongDate(date)} ${year}`;
}

/** "Wed 6 Jan" or "4 Jan – 10 Jan". Only the end names its year. */
export const rangeLabel = ({ from, to }: DateRange, today: DayDate): string =>
  from === to
    ? formatDay(from, today)
    : `${formatShortDate(from, from)} – ${formatShortDate(to, today)}`;
