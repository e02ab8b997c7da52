import type { DayDate } from '@/domain/model';

import type { Statement } from '../connection';

// Two tables that are made from the trades, only to find them quickly. `day_search` holds a day's
// trades as one text, so that a search opens only the days that hold its words. `trade_tags` has
// a row for each tag of each trade.

const clearing = (table: string, where: string) => `DELETE FROM ${table} WHERE ${where}`;

const renewingSearch = (where: string) => [
  clearing('day_search', where),
  // Format 1 could store a NUL, at which an older group_concat() ends. substr() stops before it.
  `INSERT INTO day_search
   SELECT sessionDate, group_concat(rtrim(substr(searchText, 1) || ' ' || tagText), ' ')
   FROM trades WHERE ${where} GROUP BY sessionDate`,
];

const renewing = (where: string) => [
  ...renewingSearch(where),
  clearing('trade_tags', where),
  `INSERT INTO trade_tags
   WITH RECURSIVE split(tagKey, rest, sessionDate, position) AS (
     SELECT '', tagKeys, sessionDate, position FROM trades WHERE ${where} AND tagKeys <> ''
     UNION ALL
     SELECT substr(rest, 1, instr(rest, ',') - 1), substr(rest, instr(rest, ',') + 1),
       sessionDate, position
     FROM split WHERE instr(rest, ','))
   SELECT tagKey, sessionDate, position FROM split WHERE tagKey <> ''`,
];

const statements = (sqls: string[], params: DayDate[] = []) =>
  sqls.map((sql): Statement => [sql, params]);

const EVERY_DAY = '1';

export const CLEAR_LOOKUPS = statements(
  ['day_search', 'trade_tags'].map((table) => clearing(table, EVERY_DAY)),
);
export const RENEW_ALL_LOOKUPS = statements(renewing(EVERY_DAY));

/** Follows a change to some days' trades, in the same batch. `dates` is SQL that lists them. */
export const renewLookups = (dates: string, params: DayDate[] = []): Statement[] =>
  statements(renewing(`sessionDate IN (${dates})`), params);

/** Follows the renaming of a tag, or with an empty new key its removal, and leaves other tags' rows be. */
export const retagLookups = (dates: string, key: string, newKey: string): Statement[] => [
  ...statements(renewingSearch(`sessionDate IN (${dates})`)),
  newKey === ''
    ? [clearing('trade_tags', 'tagKey = ?'), [key]]
    : ['UPDATE OR REPLACE trade_tags SET tagKey = ? WHERE tagKey = ?', [newKey, key]],
];
