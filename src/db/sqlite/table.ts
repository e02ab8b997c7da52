import isEqual from 'fast-deep-equal';

import type { SqlValue, Statement } from './connection';

/** How SQLite hands a record back: booleans as numbers, and the keys in `Json` as text. */
export type RowOf<T, Json extends keyof T = never> = {
  [K in keyof T]: K extends Json ? string : T[K] extends boolean ? number : T[K];
};

/** Rows that share the key are written and deleted together. */
export interface Table<T> {
  name: string;
  key: string;
  toRows(record: T): Record<string, SqlValue>[];
}

/** The most that SQLite 3.22 takes in one statement. */
const MOST = { values: 999, rows: 500 };

/** Many rows to a statement, since each statement is a piece of work for the bridge. */
export function insertAll<T>(table: Table<T>, records: readonly T[]): Statement[] {
  const rows = records.flatMap((record) => table.toRows(record));
  const columns = Object.keys(rows[0] ?? {});
  const marks = `(${columns.map(() => '?')})`;
  const size = Math.min(MOST.rows, Math.floor(MOST.values / columns.length));
  const statements: Statement[] = [];
  for (let done = 0; done < rows.length; done += size) {
    const some = rows.slice(done, done + size);
    const values: SqlValue[] = [];
    for (const row of some) for (const column of columns) values.push(row[column] ?? null);
    statements.push([
      `INSERT INTO ${table.name} (${columns}) VALUES ${some.map(() => marks)}`,
      values,
    ]);
  }
  return statements;
}

export const deleteFrom = <T>(table: Table<T>, key: SqlValue): Statement => [
  `DELETE FROM ${table.name} WHERE ${table.key} = ?`,
  [key],
];

/** Those of `records` that `others` does not hold as they are. */
export const missingFrom = <T>(others: readonly T[], records: readonly T[]): T[] =>
  records.filter(
    (record) => !others.includes(record) && !others.some((other) => isEqual(other, record)),
  );

/** The statements that turn the records `before` into the records `after`. */
export function changesTo<T>(
  table: Table<T>,
  before: readonly T[],
  after: readonly T[],
): Statement[] {
  const gone = missingFrom(after, before).flatMap((record) => table.toRows(record));
  const keys = new Set(gone.map((row) => row[table.key] ?? null));
  return [
    ...[...keys].map((key) => deleteFrom(table, key)),
    ...insertAll(table, missingFrom(before, after)),
  ];
}
