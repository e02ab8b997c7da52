import type { DayDate } from '../model';
import { addDays, calendarDate, mondayOf } from '../time/dates';
import { monthName } from './dateWords';
import type { DateRange } from './journalFilter';
import { rangeLabel } from './journalWords';
import { monthOf, monthRange } from './month';

const yearOf = (date: DayDate) => date.slice(0, 4);
const yearRange = (date: DayDate) => ({
  from: `${yearOf(date)}-01-01`,
  to: `${yearOf(date)}-12-31`,
});

export const sameRange = (a: DateRange | null, b: DateRange | null): boolean =>
  a?.from === b?.from && a?.to === b?.to;

export const datePresets = (today: DayDate): { label: string; range: DateRange | null }[] => [
  { label: 'Any date', range: null },
  { label: 'This week', range: { from: mondayOf(today), to: addDays(mondayOf(today), 6) } },
  { label: 'This month', range: monthRange(monthOf(today)) },
  { label: 'Last month', range: monthRange(monthOf(today, -1)) },
  { label: 'This year', range: yearRange(today) },
];

/** A whole year or month goes by its name: "2027", "January" or "December 2026". */
export function datesLabel(range: DateRange, today: DayDate): string {
  const { from } = range;
  if (sameRange(range, yearRange(from))) return yearOf(from);
  if (!sameRange(range, monthRange(monthOf(from)))) return rangeLabel(range, today);
  return yearOf(from) === yearOf(today) ? calendarDate(from).format('MMMM') : monthName(from);
}
