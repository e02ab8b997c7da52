import type { Amount, Instant, Region } from '../model';
import { formatAmount, toAmount } from '../money/amount';
import { nextTradingStart, termsOf } from './access';
import { takeWeekOff, WEEKLY_LIMIT } from './closing';
import { type Ledger, limitsInForce, savedLimits } from './ledger';
import { isMet } from './limits';
import { limitUsageOf } from './limitUsage';

/** A change that meets the weekly loss limit, which will lock when it is next checked. */
export interface LostWeek {
  weekNet: Amount;
  warning: string;
  until: Instant;
}

export function weeklyWarningOf(ledger: Ledger, region: Region): Omit<LostWeek, 'until'> {
  const weekNet = toAmount(limitUsageOf(ledger).weekNet);
  const net = formatAmount(weekNet, region);
  return { weekNet, warning: `Your week comes to ${net}, which meets your weekly loss limit.` };
}

/**
 * A trade after the close or on an earlier day starts no lock. It must be asked about all the same,
 * since strict mode goes on counting it once it is corrected.
 */
export function lostWeekOf(before: Ledger, after: Ledger, region: Region): LostWeek | null {
  const { defersChanges: isOverForToday } = termsOf(after);
  const limits = isOverForToday ? savedLimits(after) : limitsInForce(after);
  const meetsLimit = (ledger: Ledger) => isMet(WEEKLY_LIMIT, limits, limitUsageOf(ledger));
  if (!meetsLimit(after) || meetsLimit(before)) return null;

  const until = nextTradingStart(takeWeekOff(after, limits.weeklyLoss, region.zone), region.zone);
  const costsNoDay = isOverForToday && until <= nextTradingStart(after, region.zone);
  return costsNoDay ? null : { ...weeklyWarningOf(after, region), until };
}
