import type { BlockerHealth, LogEntry } from '../blocker';
import type { Occasion, Sighting } from '../model';
import { dropStaleTicks } from './checklist';
import { importLog, noteEvent } from './importLog';
import { hasLapsed } from './lapse';
import { type Calendar, dayInForce, type Ledger, withDay, withWatch } from './ledger';
import { rollDay } from './rollDay';
import { advance } from './steadyTime';
import { capDeadlines, endStrictIfDue } from './strictMode';

/** What the blocker has to tell: its new log entries, and the clocks as read after them. */
export interface BlockerNews {
  entries: LogEntry[];
  sighting: Sighting;
}

export interface BlockerReport {
  health: BlockerHealth;
  /** Null when the bridge did not answer. */
  news: BlockerNews | null;
}

/** Runs before every command. */
export function catchUp(stored: Calendar, news: BlockerNews | null, occasion: Occasion): Calendar {
  if (!news) return rollDay(withWatch(stored, { missedLog: true }), occasion);
  const imported = importLog(stored, news.entries, occasion.region.zone);
  const timed = withWatch(imported, {
    ...advance(imported.watch, news.sighting),
    missedLog: false,
  });
  const calendar = rollDay(endStrictIfDue(capDeadlines(timed)), occasion);

  // A day that was left open needs its checklist again, even if the app never saw it end.
  const { date, state } = dayInForce(calendar);
  const wasLeftOpen = state === 'open' && hasLapsed(stored, [...news.entries, news.sighting]);
  return wasLeftOpen ? withDay(calendar, date, { state: 'pre_checklist' }) : calendar;
}

/** Runs after every command, which may have closed the day, moved the reset or changed a rule. */
export function settle(
  decided: Ledger,
  { health, news }: BlockerReport,
  occasion: Occasion,
): Ledger {
  // Changes nothing but a ledger that this command began, which has seen no clocks yet.
  const timed = news ? withWatch(decided, advance(decided.watch, news.sighting)) : decided;
  const ledger = dropStaleTicks(rollDay(timed, occasion), occasion.region);
  const { date, state } = dayInForce(ledger);
  const isUnguarded = state === 'closed' && (health === 'off' || health === 'stalled');
  if (!isUnguarded) return ledger;
  return noteEvent(ledger, date, { kind: 'found_off', at: occasion.now, appLabel: null });
}
