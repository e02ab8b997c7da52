import type { Trade } from '@/domain/model';
import { BEFORE_EVERY_DATE } from '@/domain/review/journalFilter';

import type { JournalReader } from '../repository';
import type { Connection } from './connection';
import { toTags, toTrade, type StoredTradeRow } from './tables/trades';
import { ALL_TRADES, type Condition, type Matches, matchesOf, whereOf } from './tradeMatches';

type JoinedRow = StoredTradeRow & { shotId: string | null; fileUri: string; createdAt: number };

const NO_LIMIT = -1;

const tradesWhere = (...condition: Condition) => ({ ...ALL_TRADES, conditions: [condition] });

async function selectTrades(
  { query }: Connection,
  { from, date, conditions }: Matches,
  limit: number,
): Promise<Trade[]> {
  const { where, params } = whereOf(conditions);
  const rows = await query<JoinedRow>(
    `SELECT page.*, shot.id AS shotId, shot.fileUri, shot.createdAt
     FROM (SELECT trades.* FROM ${from} WHERE ${where}
       ORDER BY ${date} DESC, loggedAt DESC, trades.position DESC LIMIT ?) AS page
     LEFT JOIN screenshots AS shot ON shot.tradeId = page.id
     ORDER BY page.sessionDate DESC, page.loggedAt DESC, page.position DESC, shot.position`,
    [...params, limit],
  );

  const trades = new Map<string, Trade>();
  for (const { shotId, fileUri, createdAt, ...row } of rows) {
    const trade = trades.get(row.id) ?? toTrade(row, []);
    trades.set(row.id, trade);
    if (shotId) trade.screenshots.push({ id: shotId, tradeId: row.id, fileUri, createdAt });
  }
  return [...trades.values()];
}

export const journalReader = (connection: Connection): JournalReader => ({
  readTrade: async (id) =>
    (await selectTrades(connection, tradesWhere('id = ?', id), 1))[0] ?? null,

  async readTradesOn(date) {
    const trades = await selectTrades(connection, tradesWhere('sessionDate = ?', date), NO_LIMIT);
    return trades.sort((a, b) => a.position - b.position);
  },

  readJournal(filter, after, limit) {
    if (!after) return selectTrades(connection, matchesOf(filter), limit);
    const { sessionDate, loggedAt, position } = after;
    const range = { from: filter.range?.from ?? BEFORE_EVERY_DATE, to: sessionDate };
    const matches = matchesOf({ ...filter, range });
    const isEarlier = '(sessionDate < ? OR loggedAt < ? OR (loggedAt = ? AND position < ?))';
    matches.conditions.push([isEarlier, sessionDate, loggedAt, loggedAt, position]);
    return selectTrades(connection, matches, limit);
  },

  async readLatestTrades(upTo, limit) {
    const rows = await connection.query<Pick<StoredTradeRow, 'instrument' | 'direction' | 'tags'>>(
      `SELECT instrument, direction, tags FROM trades WHERE sessionDate <= ?
       ORDER BY sessionDate DESC, position DESC LIMIT ?`,
      [upTo, limit],
    );
    return rows.map((row) => ({ ...row, tags: toTags(row.tags) }));
  },

  async countScreenshots() {
    const [row] = await connection.query<{ n: number }>('SELECT count(*) AS n FROM screenshots');
    return row?.n ?? 0;
  },

  async readScreenshotNames() {
    // One row crosses the bridge, not one for each file. No file's name can hold a slash.
    const [row] = await connection.query<{ names: string | null }>(
      "SELECT group_concat(fileUri, '/') AS names FROM screenshots",
    );
    return row?.names ? row.names.split('/') : [];
  },
});
