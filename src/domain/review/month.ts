import type { DayDate } from '../model';
import { addDays, calendarDate, DATE_FORMAT, mondayOf } from '../time/dates';
import type { DateRange } from './journalFilter';

/** A month goes by its first day. */
export const monthOf = (date: DayDate, monthsLater = 0): DayDate =>
  calendarDate(date).startOf('month').add(monthsLater, 'months').format(DATE_FORMAT);

export const monthRange = (month: DayDate): DateRange => ({
  from: month,
  to: addDays(monthOf(month, 1), -1),
});

/** The month's weeks, Monday to Sunday, with null for a day of another month. */
export function monthGrid(month: DayDate): (DayDate | null)[][] {
  const { from, to } = monthRange(month);
  const weeks: DayDate[][] = [];
  for (let monday = mondayOf(from); monday <= to; monday = addDays(monday, 7)) {
    weeks.push(Array.from({ length: 7 }, (_, offset) => addDays(monday, offset)));
  }
  return weeks.map((week) => week.map((date) => (from <= date && date <= to ? date : null)));
}
