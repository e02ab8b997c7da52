import type { Tally } from '../model';
import { sumAmounts } from '../money/amount';

/** Of the trades that a filter matches. */
export type JournalTotals = Pick<Tally, 'trades' | 'wins' | 'losses' | 'net'>;

export const NO_TOTALS: JournalTotals = { trades: 0, wins: 0, losses: 0, net: null };

export const addTotals = (a: JournalTotals, b: JournalTotals): JournalTotals => ({
  trades: a.trades + b.trades,
  wins: a.wins + b.wins,
  losses: a.losses + b.losses,
  net: sumAmounts([a.net, b.net]),
});

/** The whole percentage of all trades that won. Null with no trades. */
export const winRateOf = ({ trades, wins }: Pick<Tally, 'trades' | 'wins'>): number | null =>
  trades ? Math.round((100 * wins) / trades) : null;
