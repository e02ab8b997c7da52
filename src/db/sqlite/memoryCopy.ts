import type { Connection, Statement } from './connection';

const asTemporary = (sql: string) => sql.replace(/^CREATE TABLE/, 'CREATE TEMP TABLE');

const SCHEMA = `SELECT type, name, sql FROM sqlite_master
  WHERE sql IS NOT NULL AND name <> 'android_metadata' ORDER BY type = 'index'`;

/**
 * Hides every table behind a temporary copy, which SQLite looks for first and keeps in memory.
 * Until the connection is closed, what is written through the result leaves the file alone.
 */
export async function copyIntoMemory(connection: Connection): Promise<Connection> {
  const batch = (statements: Statement[]) =>
    connection.batch(
      statements
        .filter(([sql]) => !sql.startsWith('PRAGMA'))
        .map(([sql, params]) => [asTemporary(sql), params]),
    );

  await connection.query('PRAGMA temp_store = MEMORY');
  const schema = await connection.query<{ type: string; name: string; sql: string }>(SCHEMA);
  const steps = schema.flatMap(({ type, name, sql }) =>
    type === 'table' ? [sql, `INSERT INTO temp.${name} SELECT * FROM main.${name}`] : [sql],
  );
  await batch(steps.map((sql) => [sql, []]));
  return { ...connection, batch };
}
