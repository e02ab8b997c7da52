import type { Screenshot, Trade } from '@/domain/model';
import { foldForSearch } from '@/domain/searchText';
import { distinctTags, tagKey } from '@/domain/tags';

import type { RowOf, Table } from '../table';

/** SQLite folds only ASCII, so what is searched and filtered by is folded before it is stored. */
type FoldedColumns = Record<'searchText' | 'instrumentKey' | 'tagKeys' | 'tagText', string>;

export type StoredTradeRow = RowOf<Omit<Trade, 'screenshots'>, 'tags'> & FoldedColumns;

export const tagColumns = (tags: string[]) => ({
  tags: JSON.stringify(tags),
  tagKeys: distinctTags(tags).reduce((keys, tag) => `${keys}${tagKey(tag)},`, ''),
  tagText: foldForSearch(tags.join(' ')),
});

export const toTags = (column: string) => JSON.parse(column) as string[];

export const tradeTable: Table<Trade> = {
  name: 'trades',
  key: 'id',
  toRows: ({ screenshots, ...trade }) => [
    {
      ...trade,
      ...tagColumns(trade.tags),
      searchText: foldForSearch(`${trade.instrument} ${trade.note ?? ''}`),
      instrumentKey: foldForSearch(trade.instrument),
    },
  ],
};

export const screenshotTable: Table<Trade> = {
  name: 'screenshots',
  key: 'tradeId',
  toRows: (trade) => trade.screenshots.map((screenshot, position) => ({ ...screenshot, position })),
};

export const toTrade = (
  { searchText, instrumentKey, tagKeys, tagText, ...row }: StoredTradeRow,
  screenshots: Screenshot[],
): Trade => ({
  ...row,
  tags: toTags(row.tags),
  afterClose: Boolean(row.afterClose),
  addedLater: Boolean(row.addedLater),
  notLogged: Boolean(row.notLogged),
  screenshots,
});
