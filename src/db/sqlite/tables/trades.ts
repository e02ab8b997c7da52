import type { Screenshot, Trade } from '@/domain/model';
import { foldForSearch } from '@/domain/searchText';

import type { RowOf, Table } from '../table';

export type TradeRow = RowOf<Omit<Trade, 'screenshots'>, 'tags'> & { searchText: string };

export const tradeTable: Table<Trade> = {
  name: 'trades',
  key: 'id',
  toRows: ({ screenshots, ...trade }) => [
    // SQLite folds only ASCII, so the text to search is folded before it is stored.
    {
      ...trade,
      tags: JSON.stringify(trade.tags),
      searchText: foldForSearch(`${trade.instrument} ${trade.note ?? ''}`),
    },
  ],
};

export const screenshotTable: Table<Trade> = {
  name: 'screenshots',
  key: 'tradeId',
  toRows: (trade) => trade.screenshots.map((screenshot, position) => ({ ...screenshot, position })),
};

export const toTrade = ({ searchText, ...row }: TradeRow, screenshots: Screenshot[]): Trade => ({
  ...row,
  tags: JSON.parse(row.tags) as string[],
  afterClose: Boolean(row.afterClose),
  addedLater: Boolean(row.addedLater),
  notLogged: Boolean(row.notLogged),
  screenshots,
});
