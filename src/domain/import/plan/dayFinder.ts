import { placeEarlierDay } from '../../lock/placeDay';
import type { DayDate, DaySession, Instant } from '../../model';
import { type Reset, startOfDate } from '../../time/reset';
import { DAY } from '../../time/units';
import type { FileTrade } from '../fileTrade';

/** Finds the days of thousands of trades, and makes those that are missing. */
export function createDayFinder(stored: readonly DaySession[], reset: Reset, today: DayDate) {
  const days = [...stored];
  const byDate = new Map(days.map((day) => [day.date, day]));

  function on(date: DayDate): DaySession {
    const day = byDate.get(date);
    if (!day) throw new Error(`The record of ${date} is missing.`);
    return day;
  }

  function countStartedBy(instant: Instant): number {
    let low = 0;
    for (let high = days.length; low < high;) {
      const middle = Math.floor((low + high) / 2);
      if ((days[middle]?.startsAt ?? Infinity) <= instant) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function at(instant: Instant): DaySession {
    const next = countStartedBy(instant);
    const latest = days[next - 1];
    if (latest && instant < latest.endsAt) return latest;

    const from = Math.max(0, next - 1);
    const neighbours = days.slice(from, next + 1);
    const placed = placeEarlierDay(neighbours, instant, reset);
    if (byDate.has(placed.date)) return on(placed.date);
    days.splice(from, neighbours.length, ...placed.days);
    placed.days.forEach((day) => byDate.set(day.date, day));
    return on(placed.date);
  }

  /** Our own export names the day, which the reset of the time gave. */
  function of({ tradingDay, closedAt }: Pick<FileTrade, 'tradingDay' | 'closedAt'>): DaySession {
    if (!tradingDay || tradingDay >= today) return at(closedAt);
    if (Math.abs(Date.parse(tradingDay) + DAY / 2 - closedAt) > 2 * DAY) return at(closedAt);
    return byDate.get(tradingDay) ?? at(startOfDate(tradingDay, reset) + DAY / 2);
  }

  return { on, at, of };
}
