import type { DayDate } from '@/domain/model';

import type { Statement } from '../connection';

// A day's trades as one text, so that a search opens only the days that hold its words.

// Format 1 could store a NUL, at which an older group_concat() ends. substr() stops before it.
const GATHER = `INSERT INTO day_search
  SELECT sessionDate, group_concat(substr(searchText, 1), ' ') FROM trades`;

export const CLEAR_DAY_SEARCH: Statement = ['DELETE FROM day_search', []];
export const FILL_DAY_SEARCH: Statement = [`${GATHER} GROUP BY sessionDate`, []];

/** Follows a change to the day's trades, in the same batch. */
export const renewDaySearch = (date: DayDate): Statement[] => [
  ['DELETE FROM day_search WHERE sessionDate = ?', [date]],
  [`${GATHER} WHERE sessionDate = ? GROUP BY sessionDate`, [date]],
];
