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

export const insertInto = <T>(table: Table<T>, record: T): Statement[] =>
  table.toRows(record).map((row) => {
    const columns = Object.keys(row);
    const marks = columns.map(() => '?');
    return [`INSERT INTO ${table.name} (${columns}) VALUES (${marks})`, Object.values(row)];
  });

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
    ...missingFrom(before, after).flatMap((record) => insertInto(table, record)),
  ];
}
