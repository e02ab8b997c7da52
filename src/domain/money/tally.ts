import type { Tally, TradeOutcome } from '../model';
import { sumAmounts } from './amount';

/** The one sum behind Home, the Journal, and History's days and weeks. */
export function sumTallies(tallies: readonly Tally[]): Tally {
  const count = (key: Exclude<keyof Tally, 'net' | 'won' | 'lost'>) =>
    tallies.reduce((sum, tally) => sum + tally[key], 0);
  const money = (key: 'net' | 'won' | 'lost') => sumAmounts(tallies.map((tally) => tally[key]));
  return {
    trades: count('trades'),
    wins: count('wins'),
    losses: count('losses'),
    breakevens: count('breakevens'),
    net: money('net'),
    pricedWins: count('pricedWins'),
    pricedLosses: count('pricedLosses'),
    won: money('won'),
    lost: money('lost'),
  };
}

function tallyOne({ result, pnl }: TradeOutcome): Tally {
  const won = result === 'win' ? pnl : null;
  const lost = result === 'loss' ? pnl : null;
  return {
    trades: 1,
    wins: Number(result === 'win'),
    losses: Number(result === 'loss'),
    breakevens: Number(result === 'breakeven'),
    net: pnl,
    pricedWins: Number(won !== null),
    pricedLosses: Number(lost !== null),
    won,
    lost,
  };
}

export const tallyOf = (trades: readonly TradeOutcome[]): Tally => sumTallies(trades.map(tallyOne));
