import type { Amount, LocalTime, Trade } from '../model';
import { sumTallies } from '../money/tally';
import { termsOf } from './access';
import { type Ledger, tradesOn } from './ledger';
import { inWeekOf } from './limitUsage';
import { applySettings, type SettingsChange } from './settings';
import { changeTrades } from './tradeChanges';
import { lacksAmount } from './trades';

export interface RulesChange extends SettingsChange {
  /** The P&L of trades that were logged without one, by their ids. */
  amounts?: Record<string, Amount | null>;
}

/** The trades that a money limit, switched on now, would take for zero. */
export const tradesLackingAmounts = (ledger: Ledger): Trade[] =>
  termsOf(ledger).inSession
    ? tradesOn(ledger, ledger.checkpoint.date).filter(
        (trade) => !trade.afterClose && lacksAmount(trade),
      )
    : [];

/** How many wins and losses of the week's earlier days have no amount. */
export function uncountedThisWeek({ days, checkpoint }: Ledger): number {
  const isInWeek = inWeekOf(checkpoint.date);
  const earlier = days.filter(({ date }) => isInWeek(date) && date !== checkpoint.date);
  const { wins, losses, pricedWins, pricedLosses } = sumTallies(earlier.map((day) => day.tally));
  return wins + losses - pricedWins - pricedLosses;
}

/** The amounts go in first, so that the new limits are checked against them. */
export function applyRules(
  stored: Ledger,
  { amounts = {}, ...change }: RulesChange,
  localTime: LocalTime,
): Ledger {
  const saved = tradesLackingAmounts(stored).flatMap((trade) => {
    const pnl = amounts[trade.id];
    return pnl ? { ...trade, pnl } : [];
  });
  const ledger = saved.length ? changeTrades(stored, { saved }, localTime.region.zone) : stored;
  return applySettings(ledger, change, localTime);
}
