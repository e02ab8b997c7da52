import type { Statement } from './connection';
import type { Table } from './table';
import { checklistTable, dayTable } from './tables/days';
import { importedRowTable, undoTable } from './tables/imports';
import { screenshotTable, tradeTable } from './tables/trades';
import { wrapUpTable } from './tables/wrapUps';

// Ordinary tables, because SQLite may keep temporary ones in memory.
export const stagedName = (name: string) => `staged_${name}`;
export const staged = <T>(table: Table<T>): Table<T> => ({
  ...table,
  name: stagedName(table.name),
});

/** The live rows that are to go: those of a table that have this value in their key. */
export const removalTable: Table<{ tableName: string; value: string }> = {
  name: stagedName('removals'),
  key: 'value',
  toRows: (removal) => [removal],
};

const COPIED = [
  dayTable,
  checklistTable,
  tradeTable,
  screenshotTable,
  wrapUpTable,
  importedRowTable,
  undoTable,
];

const forEachStaged = (sql: (copy: string, live: string) => string) =>
  COPIED.map(({ name }): Statement => [sql(stagedName(name), name), []]);

export const CREATE_STAGED: Statement[] = [
  ...forEachStaged((copy, live) => `CREATE TABLE ${copy} AS SELECT * FROM ${live} LIMIT 0`),
  [`CREATE TABLE ${removalTable.name} (tableName TEXT, value TEXT)`, []],
];

export const COPY_STAGED = forEachStaged(
  (copy, live) => `INSERT INTO ${live} SELECT * FROM ${copy}`,
);

export const DROP_STAGED: Statement[] = [
  ...forEachStaged((copy) => `DROP TABLE IF EXISTS ${copy}`),
  [`DROP TABLE IF EXISTS ${removalTable.name}`, []],
];
