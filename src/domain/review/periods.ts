import type { DayDate, DaySession, Tally } from '../model';
import { sumTallies } from '../money/tally';
import { mondayOf } from '../time/dates';
import { verdictOf } from './verdict';

export interface Week {
  /** Its Monday. */
  date: DayDate;
  tally: Tally;
  days: number;
  cleanDays: number;
}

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
    days: group.days.length,
    cleanDays: group.days.filter((day) => verdictOf(day) === 'clean').length,
  }));
}
