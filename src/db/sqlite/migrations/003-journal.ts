import { foldForSearch } from '@/domain/searchText';

import type { Connection } from '../connection';

/** Two values each, and Android binds at most 999 to a statement. */
const TEXTS_A_WRITE = 450;

/** Beyond ASCII, with punctuation inside a word, or with a NUL. lower() will do for any other. */
const NEEDS_FOLDING = `(note GLOB '*[^ -~]*' OR note GLOB '*[^ ][-/_.*''][^ ]*'
  OR instr(CAST(note AS BLOB), x'00'))`;

/**
 * Folds the texts that `source` selects into a table of their own, a page at a time. The trades
 * are not touched yet, and an update that is interrupted goes on where it stopped.
 */
async function foldInto({ query, batch }: Connection, table: string, source: string) {
  await batch([[`CREATE TABLE IF NOT EXISTS ${table} (owner TEXT PRIMARY KEY, folded TEXT)`, []]]);
  const [done] = await query<{ owner: string | null }>(`SELECT max(owner) AS owner FROM ${table}`);
  for (let after = done?.owner ?? ''; ;) {
    const rows = await query<{ owner: string; text: string }>(
      `SELECT * FROM (${source}) WHERE owner > ? ORDER BY owner LIMIT ${TEXTS_A_WRITE}`,
      [after],
    );
    const last = rows.at(-1);
    if (!last) return;
    const values = rows.flatMap(({ owner, text }) => [owner, foldForSearch(text)]);
    await batch([[`INSERT OR IGNORE INTO ${table} VALUES ${rows.map(() => '(?,?)')}`, values]]);
    if (rows.length < TEXTS_A_WRITE) return;
    after = last.owner;
  }
}

const FOLDED_INSTRUMENT = `coalesce(
  (SELECT folded FROM folded_instruments WHERE owner = instrument), lower(instrument))`;
const FOLDED_NOTE = `coalesce((SELECT folded FROM folded_notes WHERE owner = id), lower(note), '')`;

const STEPS = [
  "ALTER TABLE trades ADD instrumentKey TEXT NOT NULL DEFAULT ''",
  "ALTER TABLE trades ADD tagKeys TEXT NOT NULL DEFAULT ''",
  "ALTER TABLE trades ADD tagText TEXT NOT NULL DEFAULT ''",
  `UPDATE trades SET instrumentKey = ${FOLDED_INSTRUMENT},
    searchText = rtrim(${FOLDED_INSTRUMENT} || ' ' || ${FOLDED_NOTE})`,
  'DROP TABLE folded_instruments',
  'DROP TABLE folded_notes',
  `INSERT OR REPLACE INTO day_search SELECT sessionDate, group_concat(substr(searchText, 1), ' ')
    FROM trades GROUP BY sessionDate`,
  'CREATE INDEX trades_by_result ON trades (result, sessionDate)',
  'CREATE INDEX trades_by_instrument ON trades (instrumentKey, sessionDate)',
  "CREATE INDEX tagged_trades ON trades (tags) WHERE tags <> '[]'",
  `CREATE TABLE trade_tags (
    tagKey TEXT NOT NULL,
    sessionDate TEXT NOT NULL,
    position INTEGER NOT NULL,
    PRIMARY KEY (tagKey, sessionDate, position)
  ) WITHOUT ROWID`,
  'CREATE INDEX trade_tags_by_day ON trade_tags (sessionDate)',
];

/** Adds what the Journal's filters need, and folds the stored trades as search now does. */
export async function journalFilters(connection: Connection): Promise<string[]> {
  const instruments = 'SELECT DISTINCT instrument AS owner, instrument AS text FROM trades';
  const notes = `SELECT id AS owner, note AS text FROM trades WHERE ${NEEDS_FOLDING}`;
  await foldInto(connection, 'folded_instruments', instruments);
  await foldInto(connection, 'folded_notes', notes);
  return STEPS;
}
