import type { CloseReason, DaySession, Instant, LocalTime, Region } from '../model';
import { Refusal } from '../refusal';
import { formatTime } from '../time/words';
import { dayInForce, type Ledger, limitsInForce, withDay } from './ledger';
import { firstLimitMet } from './limits';
import { closeWords, type Limit } from './limitTable';
import { limitUsageOf } from './limitUsage';

const close = (ledger: Ledger, closeReason: CloseReason, closedAt: Instant) =>
  withDay(ledger, ledger.checkpoint.date, { state: 'closed', closeReason, closedAt });

/** The limit that closes the open day as the ledger stands. */
export const limitMet = (ledger: Ledger): Limit | null =>
  dayInForce(ledger).state === 'open'
    ? firstLimitMet(limitsInForce(ledger), limitUsageOf(ledger))
    : null;

export function closeIfLimitMet(ledger: Ledger, now: Instant): Ledger {
  const limit = limitMet(ledger);
  return limit ? close(ledger, limit.reason, now) : ledger;
}

export function closeByHand(ledger: Ledger, { now }: LocalTime): Ledger {
  if (dayInForce(ledger).state !== 'open') throw new Refusal('Only an open session can be ended.');
  return close(ledger, 'manual', now);
}

/** "Your first loss ended the day at 10:42." Empty for a day that did not close. */
export const closeSentence = ({ closeReason, closedAt }: DaySession, region: Region): string =>
  closeReason && closedAt !== null
    ? `${closeWords(closeReason).ended} at ${formatTime(closedAt, region)}.`
    : '';
