import Big from 'big.js';

import type { Amount, Trade } from '../model';
import { toAmount } from '../money/amount';
import type { FileTrade } from './fileTrade';
import { between, eachOf, type Work } from './work';

export interface FileSummary {
  net: Amount | null;
  costs: Amount | null;
  currencies: string[];
  /** These three are of the trades that would be added. */
  notLogged: number;
  afterClose: number;
  netAfterClose: Amount | null;
}

function createSum() {
  let sum: Big | null = null;
  return {
    add(amount: Amount | null) {
      if (amount !== null) sum = sum?.plus(amount) ?? Big(amount);
    },
    total: () => sum && toAmount(sum),
  };
}

export function* summaryOf(trades: FileTrade[], added: Trade[]): Work<FileSummary> {
  const [net, costs, netAfterClose] = [createSum(), createSum(), createSum()];
  const currencies = new Set<string>();
  const summing = eachOf(trades, (trade) => {
    net.add(trade.pnl);
    costs.add(trade.costs);
    if (trade.currency) currencies.add(trade.currency);
  });
  yield* between(0, 0.8, summing);

  const marks = { notLogged: 0, afterClose: 0 };
  const counting = eachOf(added, ({ notLogged, afterClose, pnl }) => {
    marks.notLogged += Number(notLogged);
    marks.afterClose += Number(afterClose);
    if (afterClose) netAfterClose.add(pnl);
  });
  yield* between(0.8, 1, counting);
  return {
    ...marks,
    net: net.total(),
    costs: costs.total(),
    netAfterClose: netAfterClose.total(),
    currencies: [...currencies],
  };
}

/** A trade that names no account goes with any. */
export const ofAccounts = (trades: FileTrade[], accounts: ReadonlySet<string>): FileTrade[] =>
  trades.filter(({ account }) => account === null || accounts.has(account));

export function countByAccount(trades: FileTrade[]): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const { account } of trades) counts.set(account, (counts.get(account) ?? 0) + 1);
  return counts;
}
