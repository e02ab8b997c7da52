import { strToU8 } from 'fflate';
import Papa from 'papaparse';

import { CSV_HEADINGS, csvRow, csvSeparator, hasSeparator } from '@/domain/backup/csvRows';
import { csvFileName } from '@/domain/backup/words';
import { Refusal } from '@/domain/refusal';
import type { JournalFilter, TradeKey } from '@/domain/review/journalFilter';

import type { Runner } from '../runner';
import type { Monitor } from './monitor';
import { saveDocument } from './saveDocument';

const TRADES_A_WRITE = 250;
const NEWLINE = '\r\n';

/** Gives the number of trades saved, or null if the trader chose no folder. */
export async function exportCsv(
  runner: Runner,
  monitor: Monitor,
  filter: JournalFilter,
): Promise<number | null> {
  const repository = await runner.repository();
  const [first] = await repository.readJournal(filter, null, 1);
  if (!first) throw new Refusal('There are no trades to export.');

  return saveDocument(runner, monitor, csvFileName, async (sink, { region }) => {
    const dialect = { delimiter: csvSeparator(region), newline: NEWLINE, quotes: hasSeparator };
    const lines = (rows: string[][]) => Papa.unparse(rows, dialect) + NEWLINE;
    // Without the byte order mark, Excel does not read the file as UTF-8.
    await sink.write(strToU8(Papa.BYTE_ORDER_MARK + lines([CSV_HEADINGS])));

    const { trades: most } = await repository.countJournal();
    let after: TradeKey | null = null;
    let saved = 0;
    for (;;) {
      const trades = await repository.readJournal(filter, after, TRADES_A_WRITE);
      after = trades.at(-1) ?? null;
      if (!after) return saved;
      await sink.write(strToU8(lines(trades.map((trade) => csvRow(trade, region)))));
      saved += trades.length;
      monitor.advance(saved, most);
    }
  });
}
