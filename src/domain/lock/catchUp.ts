import type { BlockerHealth, LogEntry } from '../blocker';
import type { LocalTime, ClockReading } from '../model';
import { dropStaleTicks } from './checklist';
import { importLog, noteEvent } from './importLog';
import { hasLapsed } from './lapse';
import { type Calendar, dayInForce, type Ledger, withDay, withCheckpoint } from './ledger';
import { rollDay } from './rollDay';
import { advance } from './steadyTime';
import { capDeadlines, endStrictIfDue } from './strictMode';

/** What the blocker has to tell: its new log entries, and the clocks as read after them. */
export interface BlockerNews {
  entries: LogEntry[];
  sighting: ClockReading;
}

export interface BlockerReport {
  health: BlockerHealth;
  /** Null when the bridge did not answer. */
  news: BlockerNews | null;
}

/** Runs before every command. */
export function catchUpCalendar(
  stored: Calendar,
  news: BlockerNews | null,
  localTime: LocalTime,
): Calendar {
  if (!news) return rollDay(withCheckpoint(stored, { missedLog: true }), localTime);
  const imported = importLog(stored, news.entries, localTime.region.zone);
  const timed = withCheckpoint(imported, {
    ...advance(imported.checkpoint, news.sighting),
    missedLog: false,
  });
  const calendar = rollDay(endStrictIfDue(capDeadlines(timed)), localTime);

  // A day that was left open needs its checklist again, even if the app never saw it end.
  const { date, state } = dayInForce(calendar);
  const wasLeftOpen = state === 'open' && hasLapsed(stored, [...news.entries, news.sighting]);
  return wasLeftOpen ? withDay(calendar, date, { state: 'pre_checklist' }) : calendar;
}

/** Runs after every command, which may have closed the day, moved the reset or changed a rule. */
export function settle(
  decided: Ledger,
  { health, news }: BlockerReport,
  localTime: LocalTime,
): Ledger {
  // Changes nothing but a ledger that this command began, which has seen no clocks yet.
  const timed = news
    ? withCheckpoint(decided, advance(decided.checkpoint, news.sighting))
    : decided;
  const ledger = dropStaleTicks(rollDay(timed, localTime), localTime.region);
  const { date, state } = dayInForce(ledger);
  const isUnguarded = state === 'closed' && (health === 'off' || health === 'stalled');
  if (!isUnguarded) return ledger;
  return noteEvent(ledger, date, { kind: 'found_off', at: localTime.now, appLabel: null });
}
