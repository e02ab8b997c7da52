import Big from 'big.js';

import { DEFAULT_LIMITS, firstLimitMet, needsAmounts } from '../lock/limits';
import { LISTED_LIMITS } from '../lock/limitTable';
import { countTrade, NO_USAGE } from '../lock/limitUsage';
import type { Amount, ClosingLimits, DayDate, Instant, Limits } from '../model';
import { sumAmounts, toAmount } from '../money/amount';
import { createCurve, type Curve } from './curve';
import { type Counter, createSlices, outcomeOf, type ReviewedTrade, type Slice } from './slices';

/** The limits that one day's trades are enough to judge. */
export type DailyLimits = Omit<ClosingLimits, 'weeklyLoss'>;

export const DAILY_LIMITS = LISTED_LIMITS.filter(({ key }) => key !== 'weeklyLoss');

export const dailyLimitsOf = (limits: Limits) =>
  Object.fromEntries(DAILY_LIMITS.map(({ key }) => [key, limits[key]])) as DailyLimits;

/** What some limits would have made of past trades. */
export interface Trial {
  trades: number;
  /** The trades that have no amount. */
  unpriced: number;
  hasMoneyLimit: boolean;
  realNet: Amount | null;
  realCurve: Curve;
  kept: Slice;
  keptCurve: Curve;
  /** How many were kept only because they were open when a limit was met. */
  alreadyOpen: number;
  /** What the limits would have added to the net. Negative if they would have cost money. */
  difference: Amount;
  days: number;
  betterDays: number;
  worseDays: number;
}

const startDay = (date: DayDate) => ({
  date,
  usage: NO_USAGE,
  closedAt: null as Instant | null,
  leftOut: Big(0),
});

export function createTrialCounter(daily: DailyLimits): Counter<ReviewedTrade, Trial> {
  const limits = { ...DEFAULT_LIMITS, ...daily };
  const [realCurve, keptCurve] = [createCurve(), createCurve()];
  const slices = createSlices<'kept' | 'leftOut'>();
  const days: ReturnType<typeof startDay>[] = [];
  let [unpriced, alreadyOpen] = [0, 0];

  function add(trade: ReviewedTrade) {
    let day = days.at(-1);
    if (day?.date !== trade.sessionDate) days.push((day = startDay(trade.sessionDate)));
    const outcome = outcomeOf(trade);
    // A lock does not stop a position that is already open.
    const isKept = day.closedAt === null || (trade.openedAt ?? Infinity) < day.closedAt;

    if (day.closedAt === null) {
      day.usage = countTrade(day.usage, trade);
      if (firstLimitMet(limits, day.usage)) day.closedAt = trade.loggedAt;
    } else if (isKept) {
      alreadyOpen++;
    }
    if (!outcome.amount) unpriced++;
    else if (!isKept) day.leftOut = day.leftOut.plus(outcome.amount);
    slices.add(isKept ? 'kept' : 'leftOut', outcome);
    realCurve.add(trade.pnl);
    keptCurve.add(isKept ? trade.pnl : null);
  }

  function figures(): Trial {
    const [kept, leftOut] = [slices.of('kept'), slices.of('leftOut')];
    const signs = days.map((day) => day.leftOut.cmp(0));
    return {
      trades: kept.trades + leftOut.trades,
      unpriced,
      hasMoneyLimit: needsAmounts(limits),
      realNet: sumAmounts([kept.net, leftOut.net]),
      realCurve: realCurve.figures(),
      kept,
      keptCurve: keptCurve.figures(),
      alreadyOpen,
      difference: toAmount(Big(leftOut.net ?? 0).neg()),
      days: days.length,
      betterDays: signs.filter((sign) => sign < 0).length,
      worseDays: signs.filter((sign) => sign > 0).length,
    };
  }

  return { add, figures };
}
