import type { DayDate, DaySession, Verdict } from '../model';
import { addDays, byDate, mondayOf } from '../time/dates';
import { verdictOf } from './verdict';

/** Lists of verdicts are in date order. */
export interface DayVerdict {
  date: DayDate;
  verdict: Verdict;
}

export interface Streak {
  current: number;
  best: number;
}

export function streakOf(verdicts: readonly DayVerdict[], today: DayDate): Streak {
  let [current, best] = [0, 0];
  for (const { date, verdict } of verdicts) {
    if (date > today) break;
    if (verdict === 'broken') current = 0;
    if (verdict === 'clean') best = Math.max(best, ++current);
  }
  return { current, best };
}

/** Searches from the end, where the days in play nearly always are. */
function indexFrom(verdicts: readonly DayVerdict[], date: DayDate): number {
  let index = verdicts.length;
  while ((verdicts[index - 1]?.date ?? '') >= date) index--;
  return index;
}

/** Monday to Sunday of the week that holds `today`. */
export function weekVerdicts(verdicts: readonly DayVerdict[], today: DayDate): DayVerdict[] {
  const monday = mondayOf(today);
  const recent = verdicts.slice(indexFrom(verdicts, monday));
  return Array.from({ length: 7 }, (_, offset) => {
    const date = addDays(monday, offset);
    return recent.find((day) => day.date === date) ?? { date, verdict: 'neutral' };
  });
}

/** The verdicts once the days `before` have been replaced by the days `after`. */
export function replaceVerdicts(
  verdicts: readonly DayVerdict[],
  before: readonly DaySession[],
  after: readonly DaySession[],
): DayVerdict[] {
  const dates = new Set([...before, ...after].map((day) => day.date).sort());
  const [earliest] = dates;
  const cut = earliest ? indexFrom(verdicts, earliest) : verdicts.length;
  const untouched = verdicts.slice(cut).filter((day) => !dates.has(day.date));
  const fresh = after.map((day) => ({ date: day.date, verdict: verdictOf(day) }));
  return verdicts.slice(0, cut).concat([...untouched, ...fresh].sort(byDate));
}
