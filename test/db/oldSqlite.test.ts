import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import glob from 'fast-glob';
import { Database } from 'sql.js-legacy';
import ts from 'typescript';

import { connect } from '@/db/sqlite/connection';
import { copyIntoMemory } from '@/db/sqlite/memoryCopy';
import { migrate } from '@/db/sqlite/migrate';
import { journalFilters } from '@/db/sqlite/migrations/003-journal';

import { everyRecord, fillEveryTable } from '../../dev/replay/fillEveryTable';
import { sqliteModule } from '../phone/sqliteModule';

// Android 9 has SQLite 3.22, and the simulated phone's is far newer.

const STATEMENT = /^\s*(SELECT|INSERT|REPLACE|UPDATE|DELETE|WITH)\s/;
const PIECE_OF_SQL = /\b(SELECT|FROM|INTO|SET|WHERE|JOIN|BY|NULL|TRUE|FALSE)\b|[ (]\?/;

/** Whole statements are checked as they stand. Add a call here for SQL that is put together. */
async function useRepository() {
  const { phone, repository } = await fillEveryTable();
  const { trades, logCursor, reminders, ...calendar } = await everyRecord(repository);
  const filter = { search: 'nq', result: 'win', range: { from: '2027-01-11', to: '2027-01-17' } };
  await repository.readJournal(filter, null, 10);
  await repository.readJournal(filter, trades[0], 10);
  for (const part of [{ tag: 'a' }, { tag: 'a', search: '' }, { instrument: 'NQ', search: '' }]) {
    await repository.readJournal({ ...filter, ...part }, trades[0], 10);
    await repository.sumMatches({ ...filter, ...part }, 10);
  }
  await repository.sumDays(filter.range);
  // A new database has no trades for its migration to fold.
  await journalFilters(await connect(phone.openApp().databaseName));
  await repository.startStaging();
  await repository.stage(await repository.readBackupDays(filter.range));
  await repository.swapInStaged(calendar, reminders);
  const sync = await repository.readSync();
  await repository.startStaging();
  await repository.saveWithStaged({ ...sync, ledger: null }, { ...sync, ledger: null }, null);
  await repository.readImportedRows([trades[0].id]);
  await repository.save({ ...sync, ledger: {} }, { ...sync, ledger: null });
  await copyIntoMemory(await connect(phone.openApp().databaseName));
  phone.dispose();
}

function textsIn(node: ts.Node): { text: string; isWhole: boolean }[] {
  if (ts.isStringLiteralLike(node))
    return [{ text: node.text, isWhole: STATEMENT.test(node.text) }];
  if (ts.isTemplateLiteralToken(node)) return [{ text: node.text, isWhole: false }];
  return node.getChildren().flatMap(textsIn);
}

const written = glob
  .sync('**/*.ts', { cwd: join(__dirname, '../../src/db'), absolute: true })
  .flatMap((file) =>
    textsIn(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest, true)),
  );

const old = new Database();
const whole = written.filter(({ isWhole }) => isWhole).map(({ text }) => text);
const ran = new Set<string>();

function refusalOf(sql: string) {
  try {
    old.prepare(sql).free();
    return [];
  } catch (error) {
    return [`${error.message}: ${sql}`];
  }
}

// Runs all that the app sent, migrations included, again on the old engine.
beforeAll(async () => {
  const execute = jest.spyOn(sqliteModule, 'backgroundExecuteSqlBatch');
  await useRepository();
  for (const { sql, params } of execute.mock.calls.flatMap(([{ executes }]) => executes)) {
    old.run(sql, params);
    ran.add(sql);
  }
});

it('is SQLite 3.11', () => {
  expect(old.exec('SELECT sqlite_version()')[0].values[0][0]).toMatch(/^3\.11\./);
});

it('accepts every whole statement in src/db', () => {
  // A migration's statement has run already, on tables that are now gone.
  expect(whole.filter((sql) => !ran.has(sql)).flatMap(refusalOf)).toEqual([]);
});

it('has been given every piece of SQL in src/db', () => {
  const checked = [...whole, ...ran].join('\n');
  const pieces = written.map(({ text }) => text).filter((text) => PIECE_OF_SQL.test(text));
  expect(pieces.length).toBeGreaterThan(20);
  expect(pieces.filter((piece) => !checked.includes(piece))).toEqual([]);
});

it('migrates a copy in memory, and leaves the file as it was', async () => {
  const file = readFileSync(join(__dirname, '../fixtures/database/1.0.2.sqlite'));
  const database = new Database(new Uint8Array(file));
  async function query(sql: string, params = []) {
    const rows = [];
    database.each(sql, params, (row) => rows.push(row));
    return rows;
  }
  const batch = async (statements) => statements.forEach((each) => database.run(...each));

  await migrate(await copyIntoMemory({ query, batch }));
  expect(await query('SELECT DISTINCT tags FROM trades')).toEqual([{ tags: '[]' }]);
  expect(file.equals(database.export())).toBe(true);
});

it.each([
  'SELECT * FROM rules WHERE enabled = TRUE',
  'SELECT row_number() OVER () FROM rules',
  'SELECT count(*) FILTER (WHERE enabled) FROM rules',
  'DELETE FROM rules RETURNING id',
  "INSERT INTO checkpoint VALUES ('a', 'b') ON CONFLICT DO NOTHING",
])('refuses %s', (sql) => expect(refusalOf(sql)).toHaveLength(1));
