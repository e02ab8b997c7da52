import type { DayDate, DaySession, Instant, Span } from '../model';
import { addDays, isWithin } from '../time/dates';
import { resetOf } from '../time/reset';
import { type Calendar, dayInForce, spanInForce, withDay, withWatch } from './ledger';
import { placeDay } from './placeDay';

/** The two clocks are read a moment apart; less than this is not a move. */
const CLOCK_SLACK_MS = 1000;

export interface Whereabouts<T> {
  calendar: T;
  date: DayDate;
  hold: Span | null;
}

/** Where real time ends the closed day in strict mode, if the clock now says otherwise. */
function strictEnd({ profile, watch }: Calendar, day: DaySession, at: Instant): Instant | null {
  if (!profile.strict || watch.lockEndsAt === null) return null;
  const endsAt = at + watch.lockEndsAt - watch.steady;
  return Math.abs(endsAt - day.endsAt) < CLOCK_SLACK_MS ? null : endsAt;
}

/** A clock set back to before the closed day leaves it closed for the time it had left. */
function holdAfterSetBack(calendar: Calendar, day: DaySession, at: Instant): Span | null {
  const { hold, seenAt } = calendar.watch;
  if (calendar.days.some((other) => other.state === 'closed' && isWithin(other, at))) return null;
  const wasSetBack = at < day.startsAt && at < seenAt;
  const left = spanInForce(calendar).endsAt - seenAt;
  const span = wasSetBack ? { startsAt: at, endsAt: at + left } : hold;
  return span && isWithin(span, at) ? span : null;
}

/** The closed date must not reopen, so the next one starts early. */
function endEarly<T extends Calendar>(calendar: T, day: DaySession, at: Instant): T {
  const ended = withDay(calendar, day.date, { endsAt: at });
  return withDay(ended, addDays(day.date, 1), { startsAt: at });
}

function byTheClock<T extends Calendar>(calendar: T, at: Instant, zone: string): Whereabouts<T> {
  const { days, date } = placeDay(calendar.days, at, resetOf(calendar.profile, zone));
  const placed = { ...calendar, days };
  const wasRenamed = !days.some((day) => day.date === calendar.watch.date);
  return { calendar: wasRenamed ? withWatch(placed, { date }) : placed, date, hold: null };
}

/** Which day governs an instant: the closed day in force while it holds, or else the clock's. */
export function dayAt<T extends Calendar>(calendar: T, at: Instant, zone: string): Whereabouts<T> {
  const day = dayInForce(calendar);
  if (day.state !== 'closed') return byTheClock(calendar, at, zone);

  const endsAt = strictEnd(calendar, day, at);
  if (endsAt !== null && endsAt <= at) {
    return byTheClock(isWithin(day, at) ? endEarly(calendar, day, at) : calendar, at, zone);
  }
  const hold = endsAt === null ? holdAfterSetBack(calendar, day, at) : { startsAt: at, endsAt };
  return hold ? { calendar, date: day.date, hold } : byTheClock(calendar, at, zone);
}
