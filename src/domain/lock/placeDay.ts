import type { DayDate, DaySession, Instant } from '../model';
import { tallyOf } from '../money/tally';
import { addDays } from '../time/dates';
import { dateAt, endOfDate, type Reset, startOfDate } from '../time/reset';

interface Gap {
  before: DaySession | undefined;
  after: DaySession | undefined;
}

export interface Placement {
  days: DaySession[];
  date: DayDate;
}

function startIn({ before }: Gap, date: DayDate, reset: Reset): Instant {
  if (before && addDays(before.date, 1) === date) return before.endsAt;
  return Math.max(startOfDate(date, reset), before?.endsAt ?? -Infinity);
}

const meetsNext = ({ after }: Gap, date: DayDate) => after?.date === addDays(date, 1);

function endIn(gap: Gap, date: DayDate, reset: Reset): Instant {
  const nextStart = gap.after?.startsAt ?? Infinity;
  return meetsNext(gap, date) ? nextStart : Math.min(endOfDate(date, reset), nextStart);
}

function newDay(gap: Gap, at: Instant, reset: Reset): DaySession {
  let date = dateAt(at, reset);
  if (gap.before && date <= gap.before.date) date = addDays(gap.before.date, 1);
  if (gap.after && date >= gap.after.date) date = addDays(gap.after.date, -1);
  return {
    date,
    startsAt: startIn(gap, date, reset),
    endsAt: endIn(gap, date, reset),
    state: 'pre_checklist',
    checklistCompletedAt: null,
    limitsSnapshot: null,
    hoursZone: null,
    closedAt: null,
    closeReason: null,
    closedApps: [],
    events: [],
    tally: tallyOf([]),
    firstLogged: [],
  };
}

/** Until its checklist fixes it, a day follows the reset time and zone as they are now. */
function refit(day: DaySession, gap: Gap, at: Instant, reset: Reset): DaySession {
  if (day.limitsSnapshot) return day;

  const date = dateAt(at, reset);
  // Its trades are filed under its date, so a day that has any keeps it.
  const isFree = day.tally.trades === 0 && (!gap.before || date > gap.before.date);
  if (date < day.date && isFree) {
    return { ...day, date, startsAt: startIn(gap, date, reset), endsAt: endIn(gap, date, reset) };
  }
  const end = endIn(gap, day.date, reset);
  const endsAt = end > at ? end : Math.min(day.endsAt, at);
  return endsAt === day.endsAt ? day : { ...day, endsAt };
}

function place(stored: readonly DaySession[], at: Instant, reset: Reset, fit: typeof refit) {
  const earlier = stored.filter((day) => day.startsAt <= at);
  const later = stored.slice(earlier.length);
  const after = later[0];
  const latest = earlier.pop();
  const before = latest && fit(latest, { before: earlier.at(-1), after }, at, reset);
  if (before) earlier.push(before);
  if (before && at < before.endsAt) return { days: [...earlier, ...later], date: before.date };
  const day = newDay({ before, after }, at, reset);
  return { days: [...earlier, day, ...later], date: day.date };
}

/**
 * Finds the day that an instant falls in, or makes one that fits between its neighbours.
 * `stored` is in date order, and holds the two days that start by `at` and the one after.
 */
export const placeDay = (stored: readonly DaySession[], at: Instant, reset: Reset): Placement =>
  place(stored, at, reset, refit);

/** As `placeDay`, for an instant that is past: no stored day changes. */
export const placeEarlierDay = (
  stored: readonly DaySession[],
  at: Instant,
  reset: Reset,
): Placement => place(stored, at, reset, (day) => day);
