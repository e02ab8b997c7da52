import type { Amount, DayDate, Trade } from '@/domain/model';
import { searchWords } from '@/domain/searchText';

import type { JournalReader } from '../repository';
import type { Connection } from './connection';
import { toTrade, type TradeRow } from './tables/trades';

type Condition = [sql: string, ...params: (string | number)[]];
type JoinedRow = TradeRow & { shotId: string | null; fileUri: string; createdAt: number };

const NO_LIMIT = -1;

const EVERY_DAY = { from: 'trades', date: 'sessionDate' };
// CROSS JOIN makes SQLite go by the days, so it skips whole ones and stops when the page is full.
const SEARCHED_DAYS = {
  from: 'day_search CROSS JOIN trades USING (sessionDate)',
  date: 'day_search.sessionDate',
};

async function selectTrades(
  { query }: Connection,
  conditions: Condition[],
  limit: number,
  { from, date } = EVERY_DAY,
): Promise<Trade[]> {
  const where = conditions.map(([sql]) => sql).join(' AND ') || '1';
  const rows = await query<JoinedRow>(
    `SELECT page.*, shot.id AS shotId, shot.fileUri, shot.createdAt
     FROM (SELECT trades.* FROM ${from} WHERE ${where}
       ORDER BY ${date} DESC, position DESC LIMIT ?) AS page
     LEFT JOIN screenshots AS shot ON shot.tradeId = page.id
     ORDER BY page.sessionDate DESC, page.position DESC, shot.position`,
    [...conditions.flatMap(([, ...params]) => params), limit],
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
  readTrade: async (id) => (await selectTrades(connection, [['id = ?', id]], 1))[0] ?? null,

  readTradesOn: async (date) =>
    (await selectTrades(connection, [['sessionDate = ?', date]], NO_LIMIT)).reverse(),

  readJournal({ search, result, range }, after, limit) {
    const words = searchWords(search);
    // instr() has no wildcards, so % and _ are plain text.
    const conditions = words.flatMap((word): Condition[] => [
      ['instr(dayText, ?)', word],
      ['instr(searchText, ?)', word],
    ]);
    if (result) conditions.unshift(['result = ?', result]);
    if (range) conditions.push(['sessionDate >= ?', range.from]);
    if (after) {
      const { sessionDate, position } = after;
      conditions.push(['sessionDate <= ?', sessionDate]);
      conditions.push(['(sessionDate < ? OR position < ?)', sessionDate, position]);
    } else if (range) {
      conditions.push(['sessionDate <= ?', range.to]);
    }
    return selectTrades(connection, conditions, limit, words.length ? SEARCHED_DAYS : EVERY_DAY);
  },

  readLatestTrades: (limit) =>
    connection.query(
      'SELECT instrument, direction FROM trades ORDER BY sessionDate DESC, position DESC LIMIT ?',
      [limit],
    ),

  async readDayNets(dates) {
    const days = await connection.query<{ date: DayDate; net: Amount | null }>(
      `SELECT date, net FROM day_sessions WHERE date IN (${dates.map(() => '?')})`,
      dates,
    );
    return Object.fromEntries(days.map(({ date, net }) => [date, net]));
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
