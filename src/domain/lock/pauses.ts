import type { Pause } from '../model';
import { Refusal } from '../refusal';
import { MINUTE } from '../time/units';
import { refuseUnlessAllowed, runningPause, termsOf } from './access';
import { noteEvent } from './events';
import { dayInForce, type Ledger, limitsInForce, tradesOn, withCheckpoint } from './ledger';
import { deadlineAfter } from './steadyTime';

export const BREAK_MINUTES = [15, 30, 60];

/** Where two overlap, the later end holds. */
function startPause(ledger: Ledger, cause: Pause['cause'], minutes: number): Ledger {
  const { checkpoint } = ledger;
  const startedAt = deadlineAfter(checkpoint, 0);
  const running = runningPause(ledger);
  const { date } = running ?? checkpoint;
  const pause = { cause, date, startedAt, endsAt: startedAt + minutes * MINUTE };
  const length = Math.min(minutes * MINUTE, dayInForce(ledger).endsAt - checkpoint.now);
  const noted = noteEvent(ledger, { kind: cause, length });
  return running && running.endsAt >= pause.endsAt ? noted : withCheckpoint(noted, { pause });
}

export function takeBreak(ledger: Ledger, minutes: number): Ledger {
  refuseUnlessAllowed(ledger, 'takeBreak');
  if (!BREAK_MINUTES.includes(minutes)) throw new Refusal('A break is 15, 30 or 60 minutes.');
  return startPause(ledger, 'break', minutes);
}

/** Pauses if one of `newLosses` ends a long enough run of today's losses. Breakevens are skipped. */
export function pauseAfterLosses(ledger: Ledger, newLosses: readonly string[]): Ledger {
  const rule = limitsInForce(ledger).pauseAfter;
  if (!rule || !termsOf(ledger).inSession) return ledger;
  const run = tradesOn(ledger, ledger.checkpoint.date)
    .filter(({ result }) => result !== 'breakeven')
    .slice(-rule.losses);
  const isRun = run.length === rule.losses && run.every(({ result }) => result === 'loss');
  const isNew = newLosses.includes(run.at(-1)?.id ?? '');
  return isRun && isNew ? startPause(ledger, 'losses', rule.minutes) : ledger;
}
