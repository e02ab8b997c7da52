import type { DayDate, DaySession, Tally } from '../model';
import { sumTallies } from '../money/tally';
import { addDays, mondayOf } from '../time/dates';
import type { DateRange } from './journalFilter';
import { verdictOf } from './verdict';

export interface Week {
  /** Its Monday. */
  date: DayDate;
  tally: Tally;
  /** Those with a verdict. A day off, or one that only has trades, is not among them. */
  judgedDays: number;
  cleanDays: number;
}

/** A row of History, and a bar of its chart. */
export type Period = DaySession | Week;
export type PeriodUnit = 'day' | 'week';

export const isWeek = (period: Period): period is Week => 'cleanDays' in period;

export const rangeOf = (period: Period): DateRange => ({
  from: period.date,
  to: isWeek(period) ? addDays(period.date, 6) : period.date,
});

export const cleanDaysIn = (periods: readonly Period[]): number =>
  periods.reduce(
    (sum, period) =>
      sum + (isWeek(period) ? period.cleanDays : Number(verdictOf(period) === 'clean')),
    0,
  );

export const judgedDaysIn = (periods: readonly Period[]): number =>
  periods.reduce(
    (sum, period) =>
      sum + (isWeek(period) ? period.judgedDays : Number(verdictOf(period) !== 'neutral')),
    0,
  );

/** Groups days, newest first, into their weeks. */
export function weeksOf(days: readonly DaySession[]): Week[] {
  const groups: { date: DayDate; days: DaySession[] }[] = [];
  for (const day of days) {
    const group = groups.at(-1);
    if (group && day.date >= group.date) group.days.push(day);
    else groups.push({ date: mondayOf(day.date), days: [day] });
  }
  return groups.map((group) => ({
    date: group.date,
    tally: sumTallies(group.days.map((day) => day.tally)),
    judgedDays: judgedDaysIn(group.days),
    cleanDays: cleanDaysIn(group.days),
  }));
}
