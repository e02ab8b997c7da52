import type { DayDate, Instant, Limits, TimeOff } from '../model';
import { addDays, isWithin, weekdayOf } from '../time/dates';
import { resetOf, startOfDate } from '../time/reset';
import { type Calendar, dayInForce, limitsInForce, withCheckpoint } from './ledger';
import { deadlineAfter, timeOf } from './steadyTime';

export const MOST_DAYS_OFF = 14;

/** The time off that is running and ends last. */
export const runningTimeOff = ({ checkpoint }: Calendar): TimeOff | undefined =>
  checkpoint.timeOff
    .filter(({ endsAt }) => endsAt > checkpoint.steady)
    .sort((a, b) => b.endsAt - a.endsAt)[0];

/** Until when the days after today are days off, whatever their weekday. */
export const timeOffEnd = ({ checkpoint }: Calendar): Instant =>
  Math.max(
    ...checkpoint.timeOff
      .filter(({ isLifted }) => !isLifted)
      .map(({ endsAt }) => timeOf(checkpoint, endsAt)),
  );

export const isTradingDate = ({ days }: Limits, date: DayDate): boolean =>
  days?.includes(weekdayOf(date)) ?? true;

function isTradingDay(calendar: Calendar): boolean {
  const day = dayInForce(calendar);
  return (
    isTradingDate(limitsInForce(calendar), day.date) ||
    day.checklistCompletedAt !== null ||
    isWithin(day, calendar.profile.createdAt)
  );
}

/** Why the day in force would be a day off, were it before its checklist. */
export const dayOffCause = (calendar: Calendar): TimeOff['cause'] | 'weekday' | null =>
  runningTimeOff(calendar)?.cause ?? (isTradingDay(calendar) ? null : 'weekday');

/** After a change of clock or reset, time off can end in the middle of a trading day. */
export function resumesTodayAt(calendar: Calendar): Instant | null {
  const running = runningTimeOff(calendar);
  if (!running || !isTradingDay(calendar)) return null;
  const at = timeOf(calendar.checkpoint, running.endsAt);
  return at < dayInForce(calendar).endsAt ? at : null;
}

/** When time off until this date would end: after today's countdown and the days between. */
export function resumesAt(calendar: Calendar, until: DayDate, phoneZone: string): Instant {
  const { date, endsAt } = dayInForce(calendar);
  if (until === addDays(date, 1)) return endsAt;
  return Math.max(endsAt, startOfDate(until, resetOf(calendar.profile, phoneZone)));
}

export function startTimeOff<T extends Calendar>(
  calendar: T,
  terms: Pick<TimeOff, 'cause' | 'until' | 'limit'>,
  phoneZone: string,
): T {
  const { checkpoint } = calendar;
  const length = resumesAt(calendar, terms.until, phoneZone) - checkpoint.now;
  const started = { ...terms, endsAt: deadlineAfter(checkpoint, length), isLifted: false };
  const others = checkpoint.timeOff.filter(({ cause }) => cause !== terms.cause);
  return withCheckpoint(calendar, { timeOff: [...others, started] });
}
