import { recordTrade, removeTrade, reviseTrade, type TradeEntry } from '@/domain/lock/trades';

import { onceSetUp } from './command';
import type { Runner } from './runner';

export const logTrade = (runner: Runner, entry: TradeEntry) =>
  runner.run({
    ...onceSetUp((ledger, occasion) => recordTrade(ledger, entry, occasion)),
    tradeId: entry.id,
  });

export const editTrade = (runner: Runner, entry: TradeEntry) =>
  runner.run({
    ...onceSetUp((ledger, occasion) => reviseTrade(ledger, entry, occasion)),
    tradeId: entry.id,
  });

export const deleteTrade = (runner: Runner, tradeId: string) =>
  runner.run({
    ...onceSetUp((ledger, occasion) => removeTrade(ledger, tradeId, occasion)),
    tradeId,
  });
