import type { Amount } from '../model';
import { averageOf, sumAmounts } from '../money/amount';
import { sumTallies } from '../money/tally';
import { winRateOf } from './journalTotals';
import { cleanDaysIn, isWeek, judgedDaysIn, type Period, type PeriodUnit } from './periods';

const CHARTED: Record<PeriodUnit, number> = { day: 14, week: 12 };

export interface ResultPoint {
  period: Period;
  /** The net of this period and the charted ones before it. */
  runningTotal: Amount | null;
}

export interface Results {
  unit: PeriodUnit;
  /** Oldest first. */
  points: ResultPoint[];
  net: Amount | null;
  judgedDays: number;
  cleanDays: number;
  /** The whole percentage of all trades that won. Null with no trades. */
  winRate: number | null;
  averageWin: Amount | null;
  averageLoss: Amount | null;
}

/** The figures of the latest periods, given newest first. */
export function resultsOf(periods: readonly Period[]): Results {
  const unit = periods.some(isWeek) ? 'week' : 'day';
  const charted = periods.slice(0, CHARTED[unit]).reverse();
  const total = sumTallies(charted.map((period) => period.tally));
  let runningTotal: Amount | null = null;
  return {
    unit,
    points: charted.map((period) => {
      runningTotal = sumAmounts([runningTotal, period.tally.net]);
      return { period, runningTotal };
    }),
    net: total.net,
    judgedDays: judgedDaysIn(charted),
    cleanDays: cleanDaysIn(charted),
    winRate: winRateOf(total),
    averageWin: averageOf(total.won, total.pricedWins),
    averageLoss: averageOf(total.lost, total.pricedLosses),
  };
}
