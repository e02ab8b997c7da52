import type { DayDate } from '../model';
import { calendarDate } from '../time/dates';
import { formatLongDate } from '../time/words';
import { formatDay, formatShortDate } from './dateWords';
import type { DateRange } from './journalFilter';

/** "Today", "Wednesday 6 January" or "Thursday 31 December 2026". */
export function dayHeading(date: DayDate, today: DayDate): string {
  if (date === today) return 'Today';
  const year = date.slice(0, 4);
  return today.startsWith(year) ? formatLongDate(date) : `${formatLongDate(date)} ${year}`;
}

/** "Wed 6 Jan", "4 – 10 Jan" or "28 Dec – 3 Jan". Only the end names its year. */
export function rangeLabel({ from, to }: DateRange, today: DayDate): string {
  if (from === to) return formatDay(from, today);
  const inOneMonth = from.slice(0, 7) === to.slice(0, 7);
  const start = inOneMonth ? calendarDate(from).date() : formatShortDate(from, from);
  return `${start} – ${formatShortDate(to, today)}`;
}
