import type { Ledger } from '@/domain/lock/ledger';
import {
  changeScreenshots,
  recordTrade,
  removeTrade,
  reviseTrade,
  type TradeEntry,
} from '@/domain/lock/trades';
import type { Occasion, Screenshot } from '@/domain/model';

import { onceSetUp } from './command';
import type { Runner } from './runner';
import { removeFiles } from './screenshots';

const onTrade = (tradeId: string, decide: (ledger: Ledger, occasion: Occasion) => Ledger) => ({
  ...onceSetUp(decide),
  tradeId,
});

const namesOf = (screenshots: Screenshot[]) => screenshots.map(({ fileUri }) => fileUri);

export const logTrade = (runner: Runner, entry: TradeEntry) =>
  runner.run(onTrade(entry.id, (ledger, occasion) => recordTrade(ledger, entry, occasion)));

export async function editTrade(runner: Runner, entry: TradeEntry, dropped: Screenshot[] = []) {
  const names = namesOf(dropped);
  const view = await runner.run(
    onTrade(entry.id, (ledger, occasion) =>
      changeScreenshots(reviseTrade(ledger, entry, occasion), entry.id, (screenshots) =>
        screenshots.filter(({ fileUri }) => !names.includes(fileUri)),
      ),
    ),
  );
  await removeFiles(runner, names);
  return view;
}

export async function deleteTrade(runner: Runner, tradeId: string) {
  let screenshots: Screenshot[] = [];
  const view = await runner.run(
    onTrade(tradeId, (ledger, occasion) => {
      screenshots = ledger.trades.find(({ id }) => id === tradeId)?.screenshots ?? [];
      return removeTrade(ledger, tradeId, occasion);
    }),
  );
  await removeFiles(runner, namesOf(screenshots));
  return view;
}
