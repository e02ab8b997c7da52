import { contains, DAY, instantOf, isoDate, MINUTE, plusDays, weekdayOf } from './calendar';
import { limitsToday } from './model';

export const timeOffEnd = ({ user: { timeOffUntil, weekOff } }) =>
  Math.max(timeOffUntil, weekOff?.until ?? -Infinity);

function isOffByWeekday(model) {
  const { today, setUpAt } = model.user;
  if (today.checklist || contains(today, setUpAt)) return false;
  return limitsToday(model).days?.includes(weekdayOf(today.date)) === false;
}

const isDayOff = (model) => model.real < timeOffEnd(model) || isOffByWeekday(model);

/** Time off that runs under five minutes into a trading day does not make a day off of it. */
export function countsAsDayOff(model) {
  if (accessOf(model) !== 'dayOff') return false;
  const { from, until } = model.user.today;
  const endsAt = model.now + timeOffEnd(model) - model.real;
  return isOffByWeekday(model) || endsAt >= Math.min(from + 5 * MINUTE, until);
}

/** The trading hours in and around a fixed day. */
export function windowsOf({ from, until, limits, zone: phonesZone }) {
  if (!limits?.hours) return [{ from: -Infinity, until }];
  const { windows, zone = phonesZone } = limits.hours;
  const found = [];
  const lastDate = isoDate(until + DAY);
  for (let date = isoDate(from - 2 * DAY); date <= lastDate; date = plusDays(date, 1)) {
    for (const [start, end] of windows) {
      const endsOn = end > start ? date : plusDays(date, 1);
      found.push({ from: instantOf(date, start, zone), until: instantOf(endsOn, end, zone) });
    }
  }
  return found.filter((window) => window.from < window.until);
}

/** A pause ends with its day, but not with a clock set back to an earlier one. */
export const pauseLeft = ({ user: { today, pause }, real }) =>
  pause && today.date <= pause.date ? Math.max(0, pause.until - real) : 0;

/** When an open day next lets the apps be used, which may be now. Null if it does not again. */
export function usableFrom(model) {
  const {
    user: { today },
    now,
  } = model;
  const earliest = now + pauseLeft(model);
  const starts = windowsOf(today)
    .filter((window) => window.until > earliest)
    .map((window) => Math.max(window.from, earliest));
  const first = Math.min(...starts);
  return first < today.until ? first : null;
}

export function accessOf(model) {
  const { state } = model.user.today;
  if (state === 'closed') return 'closed';
  if (state === 'open') return usableFrom(model) === model.now ? 'usable' : 'paused';
  return isDayOff(model) ? 'dayOff' : 'checklist';
}

/** Whether removing an app and deleting all data are refused. */
export const isHeld = (model) =>
  !['usable', 'checklist'].includes(accessOf(model)) || pauseLeft(model) > 0;

/** The least that a closed day, a day off or a pause still has to run. */
export function timeLocked(model) {
  const { user, now, real } = model;
  if (real < timeOffEnd(model)) return timeOffEnd(model) - real;
  return ((user.today.state === 'open' && usableFrom(model)) || user.today.until) - now;
}
