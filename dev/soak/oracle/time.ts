import { countsAsDayOff, timeOffEnd, windowsOf } from './access';
import { keepApps } from './apps';
import { contains, DAY, MINUTE } from './calendar';
import { dayByClock, fixToday, startNextDateEarly } from './days';
import { isStrict } from './model';
import { judgeBlocker } from './verdicts';

const CLOCK_TRUSTED_AFTER = 30 * DAY;

const edgesOf = ({ from, until }) => [from, until];

export const isOnlyCorrected = ({ user }) => user.movedToday < 5 * MINUTE;

const netOfMoves = ({ user: { moves }, real }) =>
  real - moves.at < CLOCK_TRUSTED_AFTER ? moves.net : 0;

/** The day's start, or the latest edge of an open day's hours. A correction undoes neither. */
function lastEdge({ user: { today }, now }) {
  const edges = today.state === 'open' ? windowsOf(today).flatMap(edgesOf) : [];
  return Math.max(today.from, ...edges.filter((edge) => edge <= now));
}

function ignoresClock(model) {
  const { today, movedInStrict } = model.user;
  if (movedInStrict) return true;
  return model.seen.clock < lastEdge(model) && (today.state === 'closed' || isOnlyCorrected(model));
}

function dropDaysToCome(model) {
  const { user, seen, trades } = model;
  const unmovedClock = seen.clock - netOfMoves(model);
  const isUsed = (day) => day.checklist || trades.some(({ current }) => current?.date === day.date);
  user.days = user.days.filter(
    (day) => day.date <= user.today.date || day.from <= unmovedClock || isUsed(day),
  );
}

function enter({ user }, day) {
  if (day === user.today) return;
  if (user.today?.state === 'open') user.today.state = 'pre_checklist';
  if (user.weekOff?.isForgiven) user.weekOff = null;
  Object.assign(user, { today: day, movedToday: 0, movedInStrict: false, unguardedFor: 0 });
}

/** Decides which day is in force, and what the time is in it. */
export function settle(model) {
  const { user, seen } = model;
  user.movedInStrict ||= isStrict(model) && model.now !== seen.clock;
  const wasApart = model.now !== seen.clock;
  const hasRunOut = model.now >= user.today?.until;
  if (!user.today || hasRunOut || !ignoresClock(model)) {
    model.now = seen.clock;
    if (hasRunOut) user.knownDays.push(user.today);
    if (hasRunOut && user.movedInStrict && contains(user.today, model.now))
      startNextDateEarly(model);
    enter(model, dayByClock(model));
  }

  if (wasApart) user.today.isStored = true;
  user.today.wasOff ||= countsAsDayOff(model);
  if (isStrict(model) || user.today.wasOff) fixToday(model);
  keepApps(model);
  if (!wasApart) return;
  dropDaysToCome(model);
  // Without those days, today may end at another time.
  if (model.now === seen.clock) settle(model);
}

/** How long it is until something next happens by itself. */
export function timeToNextEdge(model) {
  const { user, now, real, seen } = model;
  const byClock = [user.today, ...windowsOf(user.today)].flatMap(edgesOf);
  const byRealTime = [user.strictUntil, user.pause?.until, timeOffEnd(model)];
  const waits = [
    ...byClock.map((at) => at - now),
    ...byRealTime.map((at) => at - real),
    lastEdge(model) - seen.clock,
  ];
  return Math.min(...waits.filter((wait) => wait > 0));
}

function liveThrough(model, length: number) {
  for (let left = length; left > 0;) {
    const stretch = Math.min(left, timeToNextEdge(model));
    judgeBlocker(model, stretch, length - left);
    model.real += stretch;
    model.now += stretch;
    model.seen.clock += stretch;
    left -= stretch;
    settle(model);
  }
}

/** A day that came and went with nothing in it leaves no record. */
function forgetEmptyDays({ user }) {
  user.days = user.days.filter((day) => day === user.today || day.isStored);
}

function noteMove(model, by: number) {
  const { user, real } = model;
  user.movedToday += Math.abs(by);
  if (!isOnlyCorrected(model)) user.moves = { net: netOfMoves(model) + by, at: real };
  user.movedSinceOpened = true;
}

/** Lives through the time since the clocks were last read. */
export function passTime(model) {
  const { seen, phone } = model;
  const { clock, uptime, boot } = phone;
  liveThrough(
    model,
    boot === seen.boot ? uptime - seen.uptime : Math.max(clock - seen.clock, uptime),
  );
  Object.assign(seen, { uptime, boot });
  forgetEmptyDays(model);
}

/** The app or the service records the clocks. A move that nothing saw counts as made now. */
export function readClocks(model) {
  const { seen, user } = model;
  const { clock, zone, uptime, boot } = model.phone;
  if (user) {
    passTime(model);
    user.today.isStored = true;
    if (clock !== seen.clock) noteMove(model, clock - seen.clock);
  }
  model.seen = { clock, zone, uptime, boot };
  if (!user) return;
  settle(model);
  user.today.isStored = true;
}
