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

/** The day for a time that no known day holds. No date is used twice. */
function dayInGap(model, at: number) {
  const before = model.user.days.findLast((day) => day.until <= at);
  const after = model.user.days.find((day) => day.from > at);
  let date = dateByClock(at, ...resetOf(model));
  if (before && date <= before.date) date = plusDays(before.date, 1);
  if (after && date >= after.date) date = plusDays(after.date, -1);

  const eve = plusDays(date, -1);
  const usualStart = Math.min(at, endOf(eve, ...resetOf(model)));
  const from = before?.date === eve ? before.until : Math.max(usualStart, before?.until ?? 0);
  return addDay(model, { date, from, until: endFor(model, date) });
}

export const dayHolding = (model, at: number) =>
  model.user.days.find((day) => contains(day, at)) ?? dayInGap(model, at);

/** The clock's day. One that is not fixed bends to the present reset and zone. */
export function dayByClock(model) {
  const { user, now } = model;
  const day = dayHolding(model, now);
  if (day.limits) return day;

  const date = dateByClock(now, ...resetOf(model));
  const before = user.days[user.days.indexOf(day) - 1];
  const hasTrade = model.trades.some(({ current }) => current?.date === day.date);
  if (date < day.date && date > (before?.date ?? '') && !hasTrade) {
    day.date = date;
    if (before?.date === plusDays(date, -1)) day.from = before.until;
  }
  day.until = Math.max(day.from, endFor(model, day.date));
  return dayHolding(model, now);
}

/** A strict day has run its time while a clock that was set back is still inside it. */
export function startNextDateEarly(model) {
  const { today } = model.user;
  const next = dayDated(model, plusDays(today.date, 1));
  today.until = model.now;
  if (next) next.from = model.now;
}

export function fixToday({ user, seen }) {
  user.today.limits ??= user.limits;
  if (user.today.limits.hours) user.today.zone ??= seen.zone;
}
