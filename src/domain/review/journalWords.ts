import type { DayDate } from '../model';
import { calendarDate } from '../time/dates';
import { formatLongDate } from '../time/words';
import type { DateRange } from './journalFilter';

const yearOf = (date: DayDate) => date.slice(0, 4);
const yearUnlessThis = (date: DayDate, today: DayDate) =>
  yearOf(date) === yearOf(today) ? '' : ` ${yearOf(date)}`;

/** "Today", "Wednesday 6 January" or "Thursday 31 December 2026". */
export const dayHeading = (date: DayDate, today: DayDate): string =>
  date === today ? 'Today' : formatLongDate(date) + yearUnlessThis(date, today);

/** "Wed 6 Jan" or "4 Jan – 10 Jan". */
export function rangeLabel({ from, to }: DateRange, today: DayDate): string {
  const start = calendarDate(from).format(from === to ? 'ddd' : 'D MMM [–]');
  return `${start} ${calendarDate(to).format('D MMM')}${yearUnlessThis(to, today)}`;
}
