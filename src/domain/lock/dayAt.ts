import type { DayDate, DaySession, Instant, Span, SteadyTime } from '../model';
import { addDays, isWithin } from '../time/dates';
import { resetOf } from '../time/reset';
import { type Calendar, dayInForce, spanInForce, withDay, withCheckpoint } from './ledger';
import { placeDay } from './placeDay';

/** The two clocks are read a moment apart; less than this is not a move. */
const CLOCK_SLACK_MS = 1000;

export interface Whereabouts<T> {
  calendar: T;
  date: DayDate;
  hold: Span | null;
}

const held = <T extends Calendar>(calendar: T, hold: Span | null): Whereabouts<T> => ({
  calendar,
  date: calendar.checkpoint.date,
  hold,
});

/** From `at`, for the time that the day had left when the app last saw it. */
const resumedAt = (calendar: Calendar, at: Instant): Span => ({
  startsAt: at,
  endsAt: at + spanInForce(calendar).endsAt - calendar.checkpoint.seenAt,
});

/** The closed date must not reopen, so the next one starts early. */
function endEarly<T extends Calendar>(calendar: T, day: DaySession, at: Instant): T {
  const ended = withDay(calendar, day.date, { endsAt: at });
  return withDay(ended, addDays(day.date, 1), { startsAt: at });
}

function byTheClock<T extends Calendar>(calendar: T, at: Instant, zone: string): Whereabouts<T> {
  const { days, date } = placeDay(calendar.days, at, resetOf(calendar.profile, zone));
  const placed = { ...calendar, days };
  const wasRenamed = !days.some((day) => day.date === calendar.checkpoint.date);
  return { calendar: wasRenamed ? withCheckpoint(placed, { date }) : placed, date, hold: null };
}

/** A clock set back to before the closed day leaves it closed for the time it had left. */
function unlessSetBack<T extends Calendar>(calendar: T, at: Instant, zone: string) {
  const { hold, seenAt } = calendar.checkpoint;
  const span = at < seenAt ? resumedAt(calendar, at) : hold;
  const isBefore = at < dayInForce(calendar).startsAt;
  const isInClosedDay = calendar.days.some((day) => day.state === 'closed' && isWithin(day, at));
  const holds = isBefore && !isInClosedDay && span !== null && isWithin(span, at);
  return holds ? held(calendar, span) : byTheClock(calendar, at, zone);
}

/** In strict mode real time ends the closed day, whatever the clock says. */
function byRealTime<T extends Calendar>(calendar: T, end: SteadyTime, at: Instant, zone: string) {
  const { hold, seenAt, sighting, steady } = calendar.checkpoint;
  if (at !== sighting?.wall) {
    // With no reading of real time the clock may run the countdown, but not end it.
    const isRunning = at >= seenAt && isWithin(spanInForce(calendar), at);
    return held(calendar, isRunning ? hold : resumedAt(calendar, at));
  }

  const day = dayInForce(calendar);
  if (end <= steady) {
    return byTheClock(isWithin(day, at) ? endEarly(calendar, day, at) : calendar, at, zone);
  }
  const endsAt = at + end - steady;
  const clockAgrees = at >= day.startsAt && Math.abs(endsAt - day.endsAt) < CLOCK_SLACK_MS;
  return clockAgrees ? byTheClock(calendar, at, zone) : held(calendar, { startsAt: at, endsAt });
}

/** Which day governs an instant: the closed day in force while it holds, or else the clock's. */
export function dayAt<T extends Calendar>(calendar: T, at: Instant, zone: string): Whereabouts<T> {
  if (dayInForce(calendar).state !== 'closed') return byTheClock(calendar, at, zone);
  const { profile, checkpoint } = calendar;
  return profile.strict && checkpoint.lockEndsAt !== null
    ? byRealTime(calendar, checkpoint.lockEndsAt, at, zone)
    : unlessSetBack(calendar, at, zone);
}
