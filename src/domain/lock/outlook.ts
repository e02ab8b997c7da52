import type { LocalTime } from '../model';
import { Refusal } from '../refusal';
import { dayInForce, type Ledger, withCheckpoint } from './ledger';
import { type NewLock, newLockOf } from './newLock';

/** A screen's ledger is from the last command. This runs its time on, within the same day. */
export function asOf(ledger: Ledger, { now }: LocalTime): Ledger {
  const latest = Math.min(now, dayInForce(ledger).endsAt - 1);
  return withCheckpoint(ledger, { now: Math.max(ledger.checkpoint.now, latest) });
}

/** The lock that a command would start if it ran now, by the command's own function. */
export function lockAhead(
  stored: Ledger,
  localTime: LocalTime,
  decide: (ledger: Ledger, localTime: LocalTime) => Ledger,
): NewLock | null {
  const ledger = asOf(stored, localTime);
  const { region } = localTime;
  try {
    return newLockOf(ledger, decide(ledger, { now: ledger.checkpoint.now, region }), region);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}
