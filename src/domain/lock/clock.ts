import { resetOf } from '../time/reset';
import { byTheHours } from './access';
import { placeEarlierDay } from './placeDay';
import type { ClockReading, Instant } from '../model';
import { addDays, isWithin } from '../time/dates';
import { DAY, SECOND } from '../time/units';
import type { Checkpoint } from './checkpoint';
import { DAYS_AHEAD } from './comingDays';
import { noteEvent } from './events';
import { type Calendar, dayInForce, isClosed, withCheckpoint, withDay, withToday } from './ledger';
import { noteDowntime } from './outages';
import { rollDay } from './rollDay';
import { realTimeBetween, SMALL_MOVES_MS, timeOfReading } from './steadyTime';
import { endStrictIfDue } from './strictMode';

/** The clocks are read a moment apart, so a smaller difference between them is no move. */
const READING_SLACK_MS = SECOND;
/** A clock that is left alone for this long is taken to be right. */
const SETTLES_AFTER_MS = 30 * DAY;

/** The app's time is ignoring a move of the clock that is large enough to mention. */
export const isClockMoved = ({ clockOffset, movedToday }: Checkpoint): boolean =>
  clockOffset !== 0 && movedToday >= SMALL_MOVES_MS;

/** Whether the day in force goes on as it is wherever the clock is moved. */
export const runsOnRealTime = ({ profile, checkpoint }: Calendar): boolean =>
  profile.strict || checkpoint.movedInStrict || checkpoint.clockOffset > 0;

const leadOf = ({ lead, steady }: Checkpoint) =>
  lead && steady - lead.at < SETTLES_AFTER_MS ? lead.by : 0;

/** Drops the empty days after today that only a clock set forward has reached. */
function dropDaysToCome<T extends Calendar>(calendar: T): T {
  const { checkpoint } = calendar;
  const unaided = checkpoint.now + checkpoint.clockOffset - leadOf(checkpoint);
  const days = calendar.days.filter(
    (day) =>
      day.date <= checkpoint.date ||
      day.startsAt <= unaided ||
      day.checklistCompletedAt !== null ||
      day.tally.trades > 0,
  );
  return { ...calendar, days };
}

/** Placed twice, because a day that is dropped no longer holds the end of the one before it. */
const arriveAt = <T extends Calendar>(calendar: T, now: Instant, zone: string): T =>
  rollDay(dropDaysToCome(rollDay(calendar, now, zone)), now, zone);

/** The moment of set-up stays in its own day, or a day off after it would become a trading day. */
function startNextDateAt<T extends Calendar>(calendar: T, at: Instant): T {
  const day = dayInForce(calendar);
  const { profile } = calendar;
  const passesSetUp = isWithin({ startsAt: at, endsAt: day.endsAt }, profile.createdAt);
  const kept = passesSetUp ? { ...calendar, profile: { ...profile, createdAt: at - 1 } } : calendar;
  return withDay(withToday(kept, { endsAt: at }), addDays(day.date, 1), { startsAt: at });
}

/** A day that ignored the clock has run its time, or the clock has come back to it. */
function rejoinClock<T extends Calendar>(calendar: T, zone: string): T {
  const wall = calendar.checkpoint.now + calendar.checkpoint.clockOffset;
  const rejoined = withCheckpoint(calendar, { clockOffset: 0 });
  const endsEarly = runsOnRealTime(calendar) && isWithin(dayInForce(calendar), wall);
  return arriveAt(endsEarly ? startNextDateAt(rejoined, wall) : rejoined, wall, zone);
}

function runFor<T extends Calendar>(calendar: T, length: number): T {
  const { now, steady, reading: last } = calendar.checkpoint;
  // Deadlines are turned into times through the reading, so it must keep up.
  const reading = last && { ...last, wall: last.wall + length, elapsed: last.elapsed + length };
  return withCheckpoint(calendar, { now: now + length, steady: steady + length, reading });
}

/** The start of the day, or of the part of an open day that its hours put it in. */
function startOfStretch(calendar: Calendar): Instant {
  const day = dayInForce(calendar);
  return day.state === 'open' ? byTheHours(day, calendar.checkpoint.now).since : day.startsAt;
}

/** How long a clock that was set back takes to come to where it applies again. */
function timeToComeBack(calendar: Calendar): number {
  const { now, clockOffset } = calendar.checkpoint;
  if (clockOffset === 0 || runsOnRealTime(calendar)) return Infinity;
  return Math.max(0, startOfStretch(calendar) - now - clockOffset);
}

/** A command can take away the edge that a correction was being ignored for. */
export const rejoinIfBack = <T extends Calendar>(calendar: T, zone: string): T =>
  timeToComeBack(calendar) === 0 ? rejoinClock(calendar, zone) : calendar;

/** Skips to the start of the next stored day, or of the one in which `length` runs out. */
function skipDays<T extends Calendar>(calendar: T, length: number, zone: string): T {
  const { now, date } = calendar.checkpoint;
  const { days } = placeEarlierDay(calendar.days, now + length, resetOf(calendar.profile, zone));
  const next = days.find((day) => day.date > date);
  return runFor(calendar, Math.max(0, (next?.startsAt ?? now) - now));
}

/** Lets real time pass with the clock untouched. While the blocker is down, each day is visited. */
function passTime<T extends Calendar>(stored: T, length: number, zone: string): T {
  const until = stored.checkpoint.steady + length;
  let calendar = withCheckpoint(stored, { now: timeOfReading(stored.checkpoint) });
  for (let days = 0; ; days++) {
    const left = until - calendar.checkpoint.steady;
    const leftOfDay = Math.max(0, dayInForce(calendar).endsAt - calendar.checkpoint.now);
    const toNextChange = Math.min(leftOfDay, timeToComeBack(calendar));
    const step = Math.min(left, toNextChange);
    calendar = endStrictIfDue(runFor(noteDowntime(calendar, step, zone), step));
    if (left < toNextChange) return calendar;

    if (calendar.checkpoint.clockOffset !== 0) {
      calendar = rejoinClock(calendar, zone);
    } else {
      const visitsNext = calendar.checkpoint.blockerDown !== null && days < DAYS_AHEAD;
      if (!visitsNext) calendar = endStrictIfDue(skipDays(calendar, left - step, zone));
      calendar = rollDay(calendar, calendar.checkpoint.now, zone);
    }
  }
}

/** Whether the day in force goes on as it was, now that the clock has been moved to `wall`. */
const ignoresMoveTo = (calendar: Calendar, wall: Instant, isSmall: boolean): boolean =>
  runsOnRealTime(calendar) ||
  ((isSmall || isClosed(dayInForce(calendar))) && wall < startOfStretch(calendar));

function takeMove<T extends Calendar>(calendar: T, wall: Instant, by: number, zone: string): T {
  const { checkpoint } = calendar;
  const movedToday = checkpoint.movedToday + Math.abs(by);
  const isSmall = movedToday < SMALL_MOVES_MS;
  const noted = isSmall ? calendar : noteEvent(calendar, { kind: 'clock_moved', length: by });
  const apart = ignoresMoveTo(calendar, wall, isSmall) ? wall - checkpoint.now : 0;
  const clockOffset = Math.abs(apart) < READING_SLACK_MS ? 0 : apart;
  const lead = { by: leadOf(checkpoint) + by, at: checkpoint.steady };
  const moved = withCheckpoint(noted, { clockOffset, movedToday, ...(!isSmall && { lead }) });
  return arriveAt(moved, wall - clockOffset, zone);
}

/** Brings the calendar to a new reading: first the real time that passed, then any move. */
export function followClock<T extends Calendar>(
  stored: T,
  { wall, elapsed, boot }: ClockReading,
  zone: string,
): T {
  const reading = { wall, elapsed, boot };
  const { reading: last, zone: lastZone } = stored.checkpoint;
  if (!last) {
    const now = wall - stored.checkpoint.clockOffset;
    return rollDay(withCheckpoint(stored, { reading }), now, zone);
  }

  const passed = passTime(stored, realTimeBetween(last, reading), lastZone ?? zone);
  const calendar = withCheckpoint(passed, { reading });
  const { now, clockOffset } = calendar.checkpoint;
  const move = wall - clockOffset - now;
  if (Math.abs(move) >= READING_SLACK_MS) return takeMove(calendar, wall, move, zone);

  const day = dayInForce(calendar);
  const timed = withCheckpoint(calendar, { now: wall - clockOffset });
  // Placing a day is slow, and a long log has many readings in each.
  const isSameDay = zone === lastZone && isWithin(day, timed.checkpoint.now);
  return isSameDay ? timed : rollDay(timed, timed.checkpoint.now, zone);
}

/** With no reading of real time the phone's clock may run a held day's countdown, but not end it. */
export function timeWithoutReading(calendar: Calendar, wall: Instant): Instant {
  const { now: last, clockOffset } = calendar.checkpoint;
  const now = wall - clockOffset;
  if (clockOffset === 0 && !ignoresMoveTo(calendar, wall, false)) return now;
  return now >= last && now < dayInForce(calendar).endsAt ? now : last;
}
