import type { JournalFilter } from '@/domain/review/journalFilter';
import { foldForSearch, searchWords } from '@/domain/searchText';
import { tagKey } from '@/domain/tags';

export type Condition = [sql: string, ...params: (string | number)[]];

/** Some of the trades, as the parts of a query. */
export interface Matches {
  from: string;
  /** The date column that SQLite can walk in order, and so stop once it has enough. */
  date: string;
  conditions: Condition[];
}

export const ALL_TRADES = { from: 'trades', date: 'sessionDate' };

/** Starts from the lookup that is likely to skip the most. CROSS JOIN keeps SQLite to that order. */
function sourceOf({ tag, instrument, result }: JournalFilter, isSearch: boolean) {
  const indexed = (index: string) => ({ ...ALL_TRADES, from: `trades INDEXED BY ${index}` });
  if (isSearch) {
    const from = 'day_search CROSS JOIN trades USING (sessionDate)';
    return { from, date: 'day_search.sessionDate' };
  }
  if (tag) {
    const from = 'trade_tags CROSS JOIN trades USING (sessionDate, position)';
    return { from, date: 'trade_tags.sessionDate' };
  }
  if (instrument) return indexed('trades_by_instrument');
  return result ? indexed('trades_by_result') : ALL_TRADES;
}

export function matchesOf(filter: JournalFilter): Matches {
  const { search, result, tag, instrument, range } = filter;
  const words = searchWords(search);
  const isSearch = words.length > 0;
  const source = sourceOf(filter, isSearch);

  const conditions: Condition[] = [];
  if (range) conditions.push([`${source.date} BETWEEN ? AND ?`, range.from, range.to]);
  if (result) conditions.push(['result = ?', result]);
  if (instrument) conditions.push(['instrumentKey = ?', foldForSearch(instrument)]);
  if (tag) {
    const key = tagKey(tag);
    conditions.push(isSearch ? ["instr(',' || tagKeys, ?)", `,${key},`] : ['tagKey = ?', key]);
  }
  // instr() has no wildcards, so % and _ are plain text.
  for (const word of words) {
    conditions.push(['instr(dayText, ?)', word]);
    conditions.push(['(instr(searchText, ?) OR instr(tagText, ?))', word, word]);
  }
  return { ...source, conditions };
}

export const whereOf = (conditions: Condition[]) => ({
  where: conditions.map(([sql]) => sql).join(' AND ') || '1',
  params: conditions.flatMap(([, ...params]) => params),
});
