import Big from 'big.js';

import type { Amount } from '../model';
import { averageOf, toAmount } from '../money/amount';
import type { Counter } from './slices';

/** Of the trades that have an amount. With none, every amount here is null. */
export interface MoneyFigures {
  priced: number;
  net: Amount | null;
  averageTrade: Amount | null;
  /** With two places. Null without a negative amount. */
  profitFactor: string | null;
  /** The size of the running net's largest fall from an earlier peak. */
  drawdown: Amount | null;
}

const ZERO = Big(0);

export function createMoneyCounter(): Counter<Big, MoneyFigures> {
  let [net, lost, peak, drawdown] = [ZERO, ZERO, ZERO, ZERO];
  let priced = 0;

  return {
    add(amount) {
      priced++;
      net = net.plus(amount);
      if (net.gt(peak)) peak = net;
      if (amount.gte(ZERO)) return;
      lost = lost.minus(amount);
      const fall = peak.minus(net);
      if (fall.gt(drawdown)) drawdown = fall;
    },
    figures: () => ({
      priced,
      net: priced ? toAmount(net) : null,
      averageTrade: averageOf(toAmount(net), priced),
      profitFactor: lost.gt(ZERO) ? net.plus(lost).div(lost).toFixed(2) : null,
      drawdown: priced ? toAmount(drawdown) : null,
    }),
  };
}
