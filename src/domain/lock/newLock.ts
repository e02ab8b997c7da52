import type { Amount, Instant, Region } from '../model';
import { type Access, accessOf, nextTradingStart } from './access';
import type { Ledger } from './ledger';
import { type Limit, LIMIT_TABLE } from './limitTable';
import { weeklyWarningOf } from './lostWeek';
import { reopeningOf } from './reopening';
import { runningTimeOff } from './timeOff';

/** A lock that a command starts or lengthens. */
export interface NewLock {
  access: Access;
  /** When access returns, which days off put after today's end. */
  until: Instant;
  /** The limit that closes the day. */
  limit: Limit | null;
  /** Set when it meets the weekly loss limit, which must be asked about first. */
  weekNet: Amount | null;
  /** Why, to stand before the time that access returns. Empty for a lock chosen by hand. */
  warning: string;
}

/** Leaves out the trading days, since a change to those starts no lock before the next day. */
const endOf = (ledger: Ledger, { until }: Access, zone: string) =>
  runningTimeOff(ledger) ? nextTradingStart(ledger, zone) : until;

const weeklyEndOf = ({ checkpoint }: Ledger) =>
  checkpoint.timeOff.find(({ cause, isLifted }) => cause === 'weekly_loss' && !isLifted)?.endsAt;

const WARNINGS: Partial<Record<NonNullable<Access['cause']>, string>> = {
  losses: 'This loss starts a pause.',
  hours: 'It is outside your trading hours.',
  weekday: 'This makes today a day off.',
};

/** Compares a ledger with what a command makes of it. Forms call it to warn before they save. */
export function newLockOf(before: Ledger, after: Ledger, region: Region): NewLock | null {
  const [was, access] = [accessOf(before, region.zone), accessOf(after, region.zone)];
  if (!access.holding) return null;
  const isLonger = endOf(after, access, region.zone) > endOf(before, was, region.zone);
  if (was.kind === access.kind && !isLonger) return null;

  const until = reopeningOf(after, access, region.zone);
  const closes = access.kind === 'closed' && was.kind !== 'closed';
  const limit = LIMIT_TABLE.find(({ reason }) => closes && reason === access.cause) ?? null;
  if ([undefined, weeklyEndOf(before)].includes(weeklyEndOf(after))) {
    const warning = limit?.warning ?? (access.cause && WARNINGS[access.cause]) ?? '';
    return { access, until, limit, weekNet: null, warning };
  }
  return { access, until, limit, ...weeklyWarningOf(after, region) };
}
