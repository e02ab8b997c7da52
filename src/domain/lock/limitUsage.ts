import Big from 'big.js';

import type { TradeOutcome } from '../model';
import { dayInForce, type Ledger, tradesOn } from './ledger';

/** Today's trades as the limits count them. */
export interface LimitUsage {
  trades: number;
  losses: number;
  /** The two differ only in strict mode, after an edit or a deletion. */
  lowestNet: Big;
  highestNet: Big;
}

const pnlOf = (trade: TradeOutcome | undefined) => Big(trade?.pnl ?? 0);

/** In strict mode each trade counts as it stands or as first logged, whichever is stricter. */
export function limitUsageOf(ledger: Ledger): LimitUsage {
  const day = dayInForce(ledger);
  const current = tradesOn(ledger, day.date).filter((trade) => !trade.afterClose);
  const originals = ledger.profile.strict ? day.firstLogged : [];
  const ids = new Set([...current, ...originals].map((trade) => trade.id));

  const usage = { trades: ids.size, losses: 0, lowestNet: Big(0), highestNet: Big(0) };
  for (const id of ids) {
    const asItStands = current.find((trade) => trade.id === id);
    const asFirstLogged = originals.find((trade) => trade.id === id) ?? asItStands;
    const [a, b] = [pnlOf(asItStands), pnlOf(asFirstLogged)];
    usage.losses += Number(asItStands?.result === 'loss' || asFirstLogged?.result === 'loss');
    usage.lowestNet = usage.lowestNet.plus(a.lt(b) ? a : b);
    usage.highestNet = usage.highestNet.plus(a.gt(b) ? a : b);
  }
  return usage;
}
