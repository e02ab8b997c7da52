// The oracle is docs/lock-rules.md written a second time. It imports nothing from src/.
import { contains, HOUR, plusDays } from './calendar';

export const createModel = (now: number, zone: string) => ({
  now,
  zone,
  serviceOn: true,
  uptime: HOUR,
  /** Real time, as far as the phone's clocks have let it be known. */
  known: 0,
  lastRead: { now, uptime: HOUR, restartedSince: false },
  /** Every trade ever saved, deleted ones too, so that a step can name the nth. */
  trades: [],
  /** Null before onboarding. */
  user: null,
});

export const newUser = () => ({
  limits: { maxTrades: 3, firstLoss: true, lossLimit: null, maxLosses: null, profitTarget: null },
  resetTime: '00:00',
  resetZone: null,
  rules: [],
  strictUntil: -Infinity,
  /** Each protected app, and the real time until which it is protected. */
  apps: new Map(),
  /** The days that have had a checklist, by date. */
  days: new Map(),
  /** The day in force when the app was last in front. */
  today: null,
  attempts: [],
  storedDates: [],
});

export const isStrict = ({ user, known }) => known < user.strictUntil;

export const fixedDayNow = ({ user, now }) =>
  [...user.days.values()].find((day) => contains(day, now));

/** The app or the service reads the clocks. */
export function readClocks(model) {
  const { now, uptime, lastRead, user } = model;
  const passed = lastRead.restartedSince
    ? Math.max(now - lastRead.now, uptime)
    : uptime - lastRead.uptime;
  model.known += passed;
  model.lastRead = { now, uptime, restartedSince: false };

  const today = user?.today;
  if (today && [now, lastRead.now + passed].some((at) => !contains(today, at))) today.isOver = true;
}

/** Strict mode's time can run out while a clock that was set back is still inside the day. */
const hasRunOut = (model) =>
  model.user.today?.state === 'closed' &&
  isStrict(model) &&
  model.user.today.realEnd <= model.known;

export function startNextDayEarly(model) {
  const { user, now } = model;
  const day = fixedDayNow(model);
  if (!hasRunOut(model) || day?.date !== user.today.date) return;
  day.until = now;
  const next = user.days.get(plusDays(day.date, 1));
  if (next) next.from = now;
}

/** The closed day that governs now, with the interval that it holds for. */
export function lockNow(model) {
  const { now, known, user } = model;
  const { today } = user;
  const byClock = fixedDayNow(model);
  const closedByClock = byClock?.reason ? byClock : null;
  if (today?.state !== 'closed') return closedByClock;

  const day = user.days.get(today.date);
  if (hasRunOut(model)) return closedByClock === day ? null : closedByClock;
  if (isStrict(model)) {
    const until = now + today.realEnd - known;
    return until === day.until ? day : { date: day.date, from: now, until };
  }
  if (closedByClock || now >= day.from) return closedByClock;
  if (now >= today.seenAt) return now < today.until ? today : null;
  return { date: day.date, from: now, until: now + today.until - today.seenAt };
}
