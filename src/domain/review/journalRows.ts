import type { Amount, DayDate, Trade } from '../model';

export type JournalRow =
  | { kind: 'day'; key: string; date: DayDate; net: Amount | null }
  | { kind: 'trade'; key: string; trade: Trade; first: boolean; last: boolean };

interface Page {
  trades: readonly Trade[];
  nets: Record<DayDate, Amount | null>;
}

/** The trades under one heading a day, even where a day runs over two pages. */
export function journalRows(pages: readonly Page[]): JournalRow[] {
  const rows: JournalRow[] = [];
  for (const { trades, nets } of pages) {
    for (const trade of trades) {
      const date = trade.sessionDate;
      const above = rows.at(-1);
      const first = above?.kind !== 'trade' || above.trade.sessionDate !== date;
      if (first) rows.push({ kind: 'day', key: date, date, net: nets[date] ?? null });
      else above.last = false;
      rows.push({ kind: 'trade', key: trade.id, trade, first, last: true });
    }
  }
  return rows;
}
