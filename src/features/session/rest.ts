import { closeByHand, nextMonday, takeTimeOff } from '@/domain/lock/closing';
import { type Ledger, savedLimits } from '@/domain/lock/ledger';
import { takeBreak } from '@/domain/lock/pauses';
import { isTradingDate, MOST_DAYS_OFF, resumesAt } from '@/domain/lock/timeOff';
import type { DayDate, LocalTime } from '@/domain/model';
import { formatDay } from '@/domain/review/dateWords';
import { addDays } from '@/domain/time/dates';
import { formatDuration } from '@/domain/time/duration';
import { MINUTE } from '@/domain/time/units';
import type { Overview, Session } from '@/services/overview';
import type { Runner } from '@/services/runner';
import { bookTimeOff, endDay, startBreak } from '@/services/session';

/** A lock that the trader takes by hand: a break of so many minutes, the day, or time off. */
export type Rest = number | 'day' | 'timeOff';

export const USUAL_BREAK = 30;

export interface RestPlan {
  /** The words of the button that starts it. */
  label: string;
  decide: (ledger: Ledger, localTime: LocalTime) => Ledger;
  start: (runner: Runner) => Promise<Overview>;
}

export const describeBreak = (minutes: number): string => formatDuration(minutes * MINUTE);

/** Null for time off with no date left to choose. */
export function planRest(rest: Rest, until: DayDate | undefined, today: DayDate): RestPlan | null {
  if (rest === 'day') return { label: 'End and lock', decide: closeByHand, start: endDay };
  if (rest !== 'timeOff') {
    return {
      label: `Lock for ${describeBreak(rest)}`,
      decide: (ledger) => takeBreak(ledger, rest),
      start: (runner) => startBreak(runner, rest),
    };
  }
  if (!until) return null;
  return {
    label: `Lock until ${formatDay(until, today)}`,
    decide: (ledger, localTime) => takeTimeOff(ledger, until, localTime),
    start: (runner) => bookTimeOff(runner, until),
  };
}

/** The trading days to come back on that would lock the apps for longer than they are now. */
export function timeOffDates({ ledger, today }: Session, zone: string): DayDate[] {
  const dates = Array.from({ length: MOST_DAYS_OFF }, (_, days) =>
    addDays(today.day.date, days + 1),
  ).filter((date) => isTradingDate(savedLimits(ledger), date));
  if (!today.access.holding) return dates;
  // Time off runs on real time, so its end can be a moment to either side of a reset.
  const first = dates.findIndex((date) => resumesAt(ledger, date, zone) > today.reopensAt + MINUTE);
  return first < 0 ? [] : dates.slice(first);
}

/** Next Monday, or the first date after it that can be chosen. */
export const usualReturn = (dates: DayDate[], today: DayDate): DayDate | undefined =>
  dates.find((date) => date >= nextMonday(today));
