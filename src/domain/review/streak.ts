import type { DayDate, DaySession, Verdict } from '../model';
import { addDays, byDate, mondayOf } from '../time/dates';
import { verdictOf } from './verdict';

/** Lists of marks are in date order. */
export interface Mark {
  date: DayDate;
  verdict: Verdict;
}

export interface Streak {
  current: number;
  best: number;
}

export function streakOf(marks: readonly Mark[], today: DayDate): Streak {
  let [current, best] = [0, 0];
  for (const { date, verdict } of marks) {
    if (date > today) break;
    if (verdict === 'broken') current = 0;
    if (verdict === 'clean') best = Math.max(best, ++current);
  }
  return { current, best };
}

/** Searches from the end, where the days in play nearly always are. */
function indexFrom(marks: readonly Mark[], date: DayDate): number {
  let index = marks.length;
  while ((marks[index - 1]?.date ?? '') >= date) index--;
  return index;
}

/** Monday to Sunday of the week that holds `today`. */
export function weekMarks(marks: readonly Mark[], today: DayDate): Mark[] {
  const monday = mondayOf(today);
  const recent = marks.slice(indexFrom(marks, monday));
  return Array.from({ length: 7 }, (_, offset) => {
    const date = addDays(monday, offset);
    return recent.find((mark) => mark.date === date) ?? { date, verdict: 'neutral' };
  });
}

/** The marks once the days `before` have been replaced by the days `after`. */
export function remark(
  marks: readonly Mark[],
  before: readonly DaySession[],
  after: readonly DaySession[],
): Mark[] {
  const dates = new Set([...before, ...after].map((day) => day.date).sort());
  const [earliest] = dates;
  const cut = earliest ? indexFrom(marks, earliest) : marks.length;
  const untouched = marks.slice(cut).filter((mark) => !dates.has(mark.date));
  const fresh = after.map((day) => ({ date: day.date, verdict: verdictOf(day) }));
  return marks.slice(0, cut).concat([...untouched, ...fresh].sort(byDate));
}
