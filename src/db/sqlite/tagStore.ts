import { retagged, tagKey } from '@/domain/tags';

import type { TagStore } from '../repository';
import type { Connection, Statement } from './connection';
import { retagLookups } from './tables/lookups';
import { tagColumns, toTags } from './tables/trades';

// Beside max(), SQLite takes the other columns from the row that has it: a trade of the last day.
const USED_TAGS = `
  SELECT tagKey, uses, tags FROM (
    SELECT tagKey, count(*) AS uses, max(sessionDate) AS sessionDate, position
    FROM trade_tags GROUP BY tagKey)
  CROSS JOIN trades USING (sessionDate, position) ORDER BY uses DESC, tagKey`;

const SETS_WITH_TAG = `
  SELECT DISTINCT tags FROM trade_tags CROSS JOIN trades USING (sessionDate, position)
  WHERE tagKey = ?`;

// As SQL, since there can be more dates than a statement can bind.
const DATES_WITH_TAG = `
  SELECT group_concat(DISTINCT quote(sessionDate)) AS list FROM trade_tags WHERE tagKey = ?`;

// The last condition lets SQLite use the index of tagged trades.
const REPLACE_SET = `UPDATE trades SET tags = ?, tagKeys = ?, tagText = ? WHERE tags = ? AND tags <> '[]'`;

export const tagStore = ({ query, batch }: Connection): TagStore => ({
  async readTags() {
    const rows = await query<{ tagKey: string; uses: number; tags: string }>(USED_TAGS);
    return rows.map((row) => ({
      name: toTags(row.tags).find((tag) => tagKey(tag) === row.tagKey) ?? row.tagKey,
      trades: row.uses,
    }));
  },

  async retag(tag, name) {
    // Thousands of trades share a few sets of tags, and each set takes one statement.
    const [sets, [dates]] = await Promise.all([
      query<{ tags: string }>(SETS_WITH_TAG, [tagKey(tag)]),
      query<{ list: string | null }>(DATES_WITH_TAG, [tagKey(tag)]),
    ]);
    if (!dates?.list) return;
    await batch([
      ...sets.map((set): Statement => {
        const { tags, tagKeys, tagText } = tagColumns(retagged(toTags(set.tags), tag, name));
        return [REPLACE_SET, [tags, tagKeys, tagText, set.tags]];
      }),
      ...retagLookups(dates.list, tagKey(tag), tagKey(name ?? '')),
    ]);
  },
});
