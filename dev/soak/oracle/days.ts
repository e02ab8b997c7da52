import { contains, dateByClock, endOf, plusDays } from './calendar';

export const newDay = ({ date, from, until }) => ({
  date,
  from,
  until,
  state: 'pre_checklist',
  reason: null,
  /** Null until the day is fixed. */
  limits: null,
  /** The phone's zone when its hours were fixed. */
  zone: null,
  wasOff: false,
  /** How many items its submitted checklist had. */
  checklist: 0,
  /** Those that were protected while it was closed. */
  apps: new Set(),
  attempts: { least: 0, most: 0 },
  unguardedFor: 0,
  /** What must weigh on its verdict, and what the rules leave open. */
  marks: new Set(),
  possibleMarks: new Set(),
});

export function addDay({ user }, bounds) {
  const day = newDay(bounds);
  user.days = [...user.days, day].sort((a, b) => (a.date < b.date ? -1 : 1));
  return day;
}

export const resetOf = ({ user, seen }) => [user.resetTime, user.resetZone ?? seen.zone] as const;

export const dayDated = ({ user }, date: string) => user.days.find((day) => day.date === date);

/** One day ends exactly where the next date begins, and none overlaps another. */
function endFor(model, date: string) {
  const after = model.user.days.find((day) => day.date > date);
  if (after?.date === plusDays(date, 1)) return after.from;
  return Math.min(endOf(date, ...resetOf(model)), after?.from ?? Infinity);
}

function startFor(model, date: string) {
  const eve = plusDays(date, -1);
  const before = model.user.days.findLast((day) => day.date < date);
  if (before?.date === eve) return before.until;
  return Math.max(endOf(eve, ...resetOf(model)), before?.until ?? -Infinity);
}

/** The day for a time that no known day holds. No date is used twice. */
function dayInGap(model, at: number) {
  const before = model.user.days.findLast((day) => day.until <= at);
  const after = model.user.days.find((day) => day.from > at);
  let date = dateByClock(at, ...resetOf(model));
  if (before && date <= before.date) date = plusDays(before.date, 1);
  if (after && date >= after.date) date = plusDays(after.date, -1);

  return addDay(model, { date, from: startFor(model, date), until: endFor(model, date) });
}

export const dayHolding = (model, at: number) =>
  model.user.days.find((day) => contains(day, at)) ?? dayInGap(model, at);

/** A day that is not fixed follows the present reset and zone. */
function bend(model, day) {
  const { user, now, trades } = model;
  const date = dateByClock(now, ...resetOf(model));
  const between = user.days.filter((other) => other.date >= date && other.date < day.date);
  // A date that went by with nothing in it is still unused.
  const isUnused = !between.some(({ isStored }) => isStored);
  const hasTrade = trades.some(({ current }) => current?.date === day.date);
  if (date < day.date && isUnused && !hasTrade) {
    user.days = user.days.filter((other) => !between.includes(other));
    Object.assign(day, { date, from: startFor(model, date) });
  }
  const end = endFor(model, day.date);
  day.until = end > now ? end : Math.min(day.until, now);
}

export function dayByClock(model) {
  const latest = model.user.days.findLast((day) => day.from <= model.now);
  if (latest && !latest.limits) bend(model, latest);
  return dayHolding(model, model.now);
}

/** A strict day has run its time while a clock that was set back is still inside it. */
export function startNextDateEarly(model) {
  const { today, setUpAt } = model.user;
  const next = dayDated(model, plusDays(today.date, 1));
  // The next date does not become the day of set-up.
  if (contains(today, setUpAt)) model.user.setUpAt = Math.min(setUpAt, model.now - 1);
  today.until = model.now;
  if (next) next.from = model.now;
}

export function fixToday({ user, seen }) {
  user.today.limits ??= user.limits;
  if (user.today.limits.hours) user.today.zone ??= seen.zone;
}
