import type { Trade } from '@/domain/model';
import { foldForSearch } from '@/domain/searchText';

import type { JournalReader } from '../repository';
import type { Connection } from './connection';
import { toTrade, type TradeRow } from './tables/trades';

type Condition = [sql: string, ...params: (string | number)[]];
type JoinedRow = TradeRow & { shotId: string | null; fileUri: string; createdAt: number };

const NO_LIMIT = -1;

async function selectTrades(
  { query }: Connection,
  conditions: Condition[],
  limit: number,
): Promise<Trade[]> {
  const where = conditions.map(([sql]) => sql).join(' AND ') || '1';
  const rows = await query<JoinedRow>(
    `SELECT page.*, shot.id AS shotId, shot.fileUri, shot.createdAt
     FROM (SELECT * FROM trades WHERE ${where}
       ORDER BY sessionDate DESC, position DESC LIMIT ?) AS page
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
    const words = foldForSearch(search).split(' ').filter(Boolean);
    // instr() has no wildcards, so % and _ are plain text.
    const conditions = words.map((word): Condition => ['instr(searchText, ?)', word]);
    if (result) conditions.unshift(['result = ?', result]);
    if (range) conditions.push(['sessionDate >= ?', range.from]);
    if (after) {
      const { sessionDate, position } = after;
      conditions.push(['sessionDate <= ?', sessionDate]);
      conditions.push(['(sessionDate < ? OR position < ?)', sessionDate, position]);
    } else if (range) {
      conditions.push(['sessionDate <= ?', range.to]);
    }
    return selectTrades(connection, conditions, limit);
  },
});
