import type { LocalTime, Region } from '../model';
import { Refusal } from '../refusal';
import { dayInForce, type Ledger, withCheckpoint } from './ledger';
import { type LostWeek, lostWeekOf } from './lostWeek';
import { type NewLock, newLockOf } from './newLock';

/** A screen's ledger is from the last command. This runs its time on, within the same day. */
export function asOf(ledger: Ledger, { now }: LocalTime): Ledger {
  const latest = Math.min(now, dayInForce(ledger).endsAt - 1);
  return withCheckpoint(ledger, { now: Math.max(ledger.checkpoint.now, latest) });
}

/** What the trader must be told before a change is saved. */
export interface Outlook {
  lock: NewLock | null;
  lostWeek: LostWeek | null;
}

export const NO_OUTLOOK: Outlook = { lock: null, lostWeek: null };

export const outlookOf = (before: Ledger, after: Ledger, region: Region): Outlook => ({
  lock: newLockOf(before, after, region),
  lostWeek: lostWeekOf(before, after, region),
});

type Decide = (ledger: Ledger, localTime: LocalTime) => Ledger;

/** What a command would do if it ran now, by the command's own function. */
export function lookAhead(stored: Ledger, localTime: LocalTime, decide: Decide): Outlook {
  const ledger = asOf(stored, localTime);
  const { region } = localTime;
  try {
    return outlookOf(ledger, decide(ledger, { now: ledger.checkpoint.now, region }), region);
  } catch (error) {
    if (error instanceof Refusal) return NO_OUTLOOK;
    throw error;
  }
}
