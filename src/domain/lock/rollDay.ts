import type { DayDate, Instant } from '../model';
import { resetOf } from '../time/reset';
import { accessKindOf, holdingOf } from './access';
import { noteOnce } from './events';
import { fixDay } from './fixDay';
import { type Calendar, dayInForce, limitsInForce, withCheckpoint, withToday } from './ledger';
import { placeDay } from './placeDay';
import { keepClosedApps } from './protectedApps';
import { SMALL_MOVES_MS } from './steadyTime';
import { hasLeft } from './strictMode';
import { resumesTodayAt } from './timeOff';

/** A day that was left open needs its checklist again. */
export const withoutSession = <T extends Calendar>(calendar: T): T =>
  dayInForce(calendar).state === 'open'
    ? withToday(calendar, { state: 'pre_checklist' })
    : calendar;

function enterDay<T extends Calendar>(calendar: T, date: DayDate): T {
  const { timeOff, steady } = calendar.checkpoint;
  return withoutSession(
    withCheckpoint(calendar, {
      date,
      ticks: [],
      unloggedVisit: null,
      movedToday: 0,
      movedInStrict: false,
      timeOff: timeOff.filter(({ endsAt, isLifted }) => endsAt > steady && !isLifted),
    }),
  );
}

function toClocksDay<T extends Calendar>(calendar: T, at: Instant, zone: string): T {
  const { days, date } = placeDay(calendar.days, at, resetOf(calendar.profile, zone));
  const placed = { ...calendar, days };
  const wasRenamed = !days.some((day) => day.date === calendar.checkpoint.date);
  if (wasRenamed) return withCheckpoint(placed, { date });
  return date === calendar.checkpoint.date ? placed : enterDay(placed, date);
}

function applyPending<T extends Calendar>(calendar: T): T {
  const { profile, pending } = calendar;
  if (!pending || dayInForce(calendar).limitsSnapshot) return calendar;
  return { ...calendar, profile: { ...profile, limits: pending.limits }, pending: null };
}

/** Time off runs on real time, so a corrected clock can leave a moment of it in the day of return. */
const isDayOfReturn = (calendar: Calendar) =>
  (resumesTodayAt(calendar) ?? Infinity) < dayInForce(calendar).startsAt + SMALL_MOVES_MS;

/** A strict day and a day off do not wait for a checklist to fix them. */
function fixEarly<T extends Calendar>(calendar: T, zone: string): T {
  const isOff = accessKindOf(calendar) === 'day_off' && !isDayOfReturn(calendar);
  if (!isOff && !calendar.profile.strict) return calendar;
  const fixed = fixDay(calendar, limitsInForce(calendar), zone);
  return isOff ? noteOnce(fixed, { kind: 'day_off' }) : fixed;
}

const releaseApps = <T extends Calendar>(calendar: T): T =>
  holdingOf(calendar)
    ? calendar
    : { ...calendar, apps: calendar.apps.filter((app) => !hasLeft(calendar, app)) };

/** Makes the day that governs the app's time `now` the day in force. */
export function rollDay<T extends Calendar>(stored: T, now: Instant, zone: string): T {
  const { clockOffset, movedInStrict } = stored.checkpoint;
  const seen = withCheckpoint(stored, { now, zone });
  const current =
    clockOffset === 0
      ? toClocksDay(seen, now, zone)
      : withCheckpoint(seen, { movedInStrict: movedInStrict || seen.profile.strict });
  return keepClosedApps(fixEarly(applyPending(current), zone));
}

/** As `rollDay`, for when Dawnlatch itself is open: only then does an unticked app leave the list. */
export const settleDay = <T extends Calendar>(calendar: T, zone: string): T =>
  releaseApps(rollDay(calendar, calendar.checkpoint.now, zone));
