import type { Ledger } from '@/domain/lock/ledger';
import {
  changeScreenshots,
  recordTrade,
  removeTrade,
  reviseTrade,
  type TradeEntry,
} from '@/domain/lock/trades';
import type { LocalTime, Screenshot } from '@/domain/model';

import { onceSetUp } from './command';
import type { Overview } from './overview';
import type { Runner } from './runner';
import { removeFiles } from './screenshots';

const onTrade = (tradeId: string, decide: (ledger: Ledger, localTime: LocalTime) => Ledger) => ({
  ...onceSetUp(decide),
  tradeId,
});

const namesOf = (screenshots: Screenshot[]) => screenshots.map(({ fileUri }) => fileUri);

/** After a failed save the database still has the files' records. A later sweep takes them. */
const removeUnlessRecorded = (runner: Runner, { saveFailure }: Overview, names: string[]) =>
  removeFiles(runner, saveFailure ? [] : names);

export const logTrade = (runner: Runner, entry: TradeEntry) =>
  runner.run({
    ...onTrade(entry.id, (ledger, localTime) => recordTrade(ledger, entry, localTime)),
    tradeAt: entry.at,
    logsTrade: true,
  });

export async function editTrade(runner: Runner, entry: TradeEntry, dropped: Screenshot[] = []) {
  const names = namesOf(dropped);
  const overview = await runner.run({
    tradeAt: entry.at,
    ...onTrade(entry.id, (ledger, localTime) =>
      changeScreenshots(reviseTrade(ledger, entry, localTime), entry.id, (screenshots) =>
        screenshots.filter(({ fileUri }) => !names.includes(fileUri)),
      ),
    ),
  });
  await removeUnlessRecorded(runner, overview, names);
  return overview;
}

export async function deleteTrade(runner: Runner, tradeId: string) {
  let screenshots: Screenshot[] = [];
  const overview = await runner.run(
    onTrade(tradeId, (ledger, localTime) => {
      screenshots = ledger.trades.find(({ id }) => id === tradeId)?.screenshots ?? [];
      return removeTrade(ledger, tradeId, localTime);
    }),
  );
  await removeUnlessRecorded(runner, overview, namesOf(screenshots));
  return overview;
}
