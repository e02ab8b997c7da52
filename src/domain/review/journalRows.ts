import type { Amount, DayDate, Trade } from '../model';

export type JournalRow =
  | { kind: 'day'; key: string; date: DayDate; net: Amount | null }
  | { kind: 'trade'; key: string; trade: Trade };

interface Page {
  trades: readonly Trade[];
  nets: Record<DayDate, Amount | null>;
}

/** The trades under one heading a day, even where a day runs over two pages. */
export function journalRows(pages: readonly Page[]): JournalRow[] {
  const rows: JournalRow[] = [];
  let date: DayDate | null = null;
  for (const { trades, nets } of pages) {
    for (const trade of trades) {
      if (trade.sessionDate !== date) {
        date = trade.sessionDate;
        rows.push({ kind: 'day', key: date, date, net: nets[date] ?? null });
      }
      rows.push({ kind: 'trade', key: trade.id, trade });
    }
  }
  return rows;
}
