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
import { readTrade } from './journal';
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
  // The read waits its turn too, so that no later command overtakes the deletion.
  const { trade, view } = await runner.exclusively(async (run) => ({
    trade: await readTrade(runner, tradeId),
    view: await run(onTrade(tradeId, (ledger, occasion) => removeTrade(ledger, tradeId, occasion))),
  }));
  await removeFiles(runner, namesOf(trade?.screenshots ?? []));
  return view;
}
