import type { BlockerHealth, LogEntry } from '../blocker';
import type { AppChoice, ClockReading, Instant, LocalTime, Region, Span } from '../model';
import { dropStaleTicks } from './checklist';
import type { Checkpoint } from './checkpoint';
import { followClock, rejoinIfBack, timeWithoutReading } from './clock';
import { capDeadlines } from './deadlines';
import { importLog, noteStopped } from './importLog';
import { type Calendar, dayInForce, type Ledger, withCheckpoint, withToday } from './ledger';
import { noteInstalledApps } from './newApps';
import { noteHealth } from './outages';
import { settleDay } from './rollDay';
import { realTimeBetween } from './steadyTime';

/** What the blocker has to tell: its new log entries, and the clocks as read after them. */
export interface BlockerNews {
  entries: LogEntry[];
  /** Its last sign of life, if it is not running. It can log that only once it starts again. */
  stoppedAt: ClockReading | null;
  reading: ClockReading;
}

export interface BlockerReport {
  health: BlockerHealth;
  /** Null when the bridge did not answer. */
  news: BlockerNews | null;
  /** The trading apps that are installed, if they were looked for. */
  tradingApps: AppChoice[] | null;
}

/** From the earliest to the latest instant whose day catching up may need. */
export function timeInPlay(checkpoint: Checkpoint, news: BlockerNews | null, wall: Instant): Span {
  let [startsAt, endsAt] = [Math.min(checkpoint.now, wall), Math.max(checkpoint.now, wall)];
  let last = checkpoint.reading;
  for (const reading of news ? [...news.entries, news.reading] : []) {
    const unmoved = last ? last.wall + realTimeBetween(last, reading) : reading.wall;
    startsAt = Math.min(startsAt, reading.wall, last?.wall ?? wall);
    endsAt = Math.max(endsAt, reading.wall, unmoved);
    last = reading;
  }
  return { startsAt, endsAt };
}

/** Going through a missed log revisits earlier times, which must not undo what was done since. */
function keepProgress(stored: Calendar, calendar: Calendar): Calendar {
  const { missedLog, date, ticks, unloggedVisit } = stored.checkpoint;
  if (!missedLog || date !== calendar.checkpoint.date) return calendar;
  const { state } = dayInForce(stored);
  return withCheckpoint(withToday(calendar, { state }), { ticks, unloggedVisit });
}

/** Runs before every command. `now` is the phone's clock, and the result has the app's time. */
export function catchUpCalendar(
  stored: Calendar,
  news: BlockerNews | null,
  { now, region: { zone } }: LocalTime,
): Calendar {
  if (!news) {
    const unread = { missedLog: true, now: timeWithoutReading(stored, now) };
    return settleDay(withCheckpoint(stored, unread), zone);
  }
  const imported = importLog(stored, news.entries, zone);
  const known = news.stoppedAt ? noteStopped(imported, news.stoppedAt, zone) : imported;
  const followed = followClock(known, news.reading, zone);
  const calendar = withCheckpoint(keepProgress(stored, followed), { missedLog: false });
  return settleDay(capDeadlines(calendar), zone);
}

/** Runs after every command, which may have closed the day, moved the reset or changed a rule. */
export function settle(decided: Ledger, report: BlockerReport, region: Region): Ledger {
  const { health, news, tradingApps } = report;
  // A ledger that this command began has seen no clocks yet.
  const reading = decided.checkpoint.reading ?? news?.reading ?? null;
  const timed = rejoinIfBack(withCheckpoint(decided, { reading }), region.zone);
  const ledger = settleDay(
    tradingApps ? noteInstalledApps(timed, tradingApps) : timed,
    region.zone,
  );
  return noteHealth(dropStaleTicks(ledger, region), health);
}
