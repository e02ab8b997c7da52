import { contains, countdownOf, dateByClock, endOf, plusDays } from './calendar';
import { checklistOf, countedTrades } from './limits';
import { fixedDayNow, lockNow, readClocks, startNextDayEarly } from './model';

/** A day before its first checklist follows the reset, as far as its stored neighbours allow. */
function floatingDay({ user, now, zone }, stored) {
  const reset = [user.resetTime, user.resetZone ?? zone] as const;
  const before = stored.findLast((day) => day.until <= now);
  const after = stored.find((day) => day.from > now);
  const actual = stored.find((day) => contains(day, now));

  let date = dateByClock(now, ...reset);
  if (before && date <= before.date) {
    date = user.storedDates.includes(actual?.date) ? actual.date : plusDays(before.date, 1);
  }
  if (after && plusDays(date, 1) >= after.date) {
    return { date: plusDays(after.date, -1), from: actual?.from, until: after.from };
  }
  const until = Math.min(endOf(date, ...reset), after?.from ?? Infinity);
  return { date, from: actual?.from, until };
}

function dayInForce(model, stored) {
  const lock = lockNow(model);
  if (lock) return { ...lock, state: 'closed' };
  const { today } = model.user;
  if (today?.state === 'open' && !today.isOver) return today;
  return { ...(fixedDayNow(model) ?? floatingDay(model, stored)), state: 'pre_checklist' };
}

export function verdictOf({ user }, { date, attempts }) {
  const day = user.days.get(date);
  if (attempts.length > 0 || day?.switchedOff) return 'broken';
  if (!day) return 'neutral';
  return day.unguarded ? 'unguarded' : 'clean';
}

function streakOf(model, stored) {
  const runs = stored
    .filter((day) => day.date <= model.user.today.date)
    .map((day) => ({ clean: '+', broken: ' ' })[verdictOf(model, day)] ?? '')
    .join('')
    .split(' ')
    .map((run) => run.length);
  return { streak: runs.at(-1), best: Math.max(...runs) };
}

/** Follows the app coming to the front, and returns what Home must show. */
export function home(model, stored) {
  readClocks(model);
  const { user, now, known, serviceOn } = model;
  if (!user) return { state: 'onboarding' };

  startNextDayEarly(model);
  const { date, state, from, until } = dayInForce(model, stored);
  user.today = { date, state, from, until, seenAt: now, realEnd: known + until - now };
  user.storedDates = stored.map((day) => day.date);

  const day = user.days.get(date);
  if (state === 'closed' && !serviceOn) day.unguarded = true;
  if (state !== 'closed') user.apps = new Map([...user.apps].filter(([, end]) => known < end));

  const limits = day?.limits ?? user.limits;
  return {
    date,
    state,
    reason: day?.reason ?? null,
    used: countedTrades(model, date).length,
    max: limits.maxTrades,
    countdown: countdownOf(until - now),
    checklist: state === 'pre_checklist' ? checklistOf(limits, user.rules) : day.checklist,
    attempts: stored.find((other) => other.date === date)?.attempts.length,
    ...streakOf(model, stored),
    apps: [...user.apps.keys()].sort(),
    blockerWarning: !serviceOn,
  };
}
