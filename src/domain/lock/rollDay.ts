import type { DayDate, Instant, LocalTime } from '../model';
import { dayAt } from './dayAt';
import { type Calendar, dayInForce, dayOn, spanInForce, withDay, withCheckpoint } from './ledger';
import { deadlineAfter } from './steadyTime';
import { hasLeft } from './strictMode';

function enterDay<T extends Calendar>(calendar: T, date: DayDate): T {
  const entered = withCheckpoint(calendar, {
    date,
    ticks: [],
    unloggedVisit: null,
    lockEndsAt: null,
  });
  const wasLeftOpen = dayOn(calendar, date).state === 'open';
  return wasLeftOpen ? withDay(entered, date, { state: 'pre_checklist' }) : entered;
}

function applyPending<T extends Calendar>(calendar: T): T {
  const { profile, pending } = calendar;
  if (!pending || dayInForce(calendar).limitsSnapshot) return calendar;
  return { ...calendar, profile: { ...profile, limits: pending.limits }, pending: null };
}

function releaseApps<T extends Calendar>(calendar: T): T {
  if (dayInForce(calendar).state === 'closed') return calendar;
  return { ...calendar, apps: calendar.apps.filter((app) => !hasLeft(calendar, app)) };
}

/** Kept up to date outside strict mode too, so that it can be switched on while closed. */
function timeLock<T extends Calendar>(calendar: T, now: Instant): T {
  const { profile, checkpoint } = calendar;
  if (dayInForce(calendar).state !== 'closed') return calendar;
  if (profile.strict && checkpoint.lockEndsAt !== null) return calendar;
  const left = spanInForce(calendar).endsAt - now;
  return withCheckpoint(calendar, { lockEndsAt: deadlineAfter(checkpoint, now, left) });
}

/** Makes the day that governs `now` the day in force. */
export function rollDay<T extends Calendar>(stored: T, { now, region }: LocalTime): T {
  const { calendar, date, hold } = dayAt(stored, now, region.zone);
  const seen = withCheckpoint(calendar, { hold, seenAt: now });
  const current = date === seen.checkpoint.date ? seen : enterDay(seen, date);
  return timeLock(releaseApps(applyPending(current)), now);
}
