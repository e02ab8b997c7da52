import initSqlJs, { type SqlJsConfig, type SqlValue, type Statement } from 'sql.js';

import type { Disk } from './disk';

export type Row = Record<string, SqlValue>;

let engine: ReturnType<typeof initSqlJs> | undefined;

/** A browser calls this first, to say where the WebAssembly file is served. */
export const loadSqlite = (config?: SqlJsConfig) => (engine ??= initSqlJs(config));

// A PRAGMA can act as it is prepared, so only these are safe to prepare once.
const REUSABLE = /^\s*(select|insert|update|delete|with)\b/i;

const PAGE = 4096;
/** A transaction first copies the pages that it changes. */
const JOURNAL_BYTES = 8 * PAGE;
const NO_PAGE_LIMIT = 2 ** 30;

/** The app's database file, and the one connection to it. */
export async function createDatabase(disk: Disk, bytes?: Uint8Array) {
  const { Database } = await loadSqlite();
  // sql.js may write into the array that it is given.
  const openCopy = (file?: Uint8Array) => new Database(file && new Uint8Array(file));
  const prepared = new Map<string, Statement>();
  let loaded = bytes;
  let sqlite = openCopy(bytes);

  function query(sql: string, params: (SqlValue | bigint)[] = []): Row[] {
    const statement = prepared.get(sql) ?? sqlite.prepare(sql);
    if (REUSABLE.test(sql)) prepared.set(sql, statement);
    try {
      statement.bind(params as SqlValue[]);
      const rows: Row[] = [];
      let columns: string[] | undefined;
      while (statement.step()) {
        const values = statement.get();
        const row: Row = {};
        columns ??= statement.getColumnNames();
        columns.forEach((column, index) => (row[column] = values[index] ?? null));
        rows.push(row);
      }
      return rows;
    } finally {
      if (prepared.has(sql)) statement.reset();
      else statement.free();
    }
  }

  function pageCount(): number {
    try {
      return Number(query('PRAGMA page_count')[0]?.page_count);
    } catch {
      return (loaded?.length ?? 0) / PAGE;
    }
  }
  disk.holds(() => pageCount() * PAGE);

  const writesToFile = (sql: string) =>
    query(`EXPLAIN ${sql}`).some(({ opcode, p1, p2 }) => opcode === 'Transaction' && !p1 && p2);

  /** Runs one of the app's statements in the room that the disk has left. */
  function queryOnDisk(...[sql, params]: Parameters<typeof query>): Row[] {
    const room = disk.free() - JOURNAL_BYTES;
    if (room === Infinity || !writesToFile(sql)) return query(sql, params);
    if (room < 0) throw new Error('database or disk is full');
    query(`PRAGMA max_page_count = ${pageCount() + Math.floor(room / PAGE)}`);
    try {
      return query(sql, params);
    } finally {
      query(`PRAGMA max_page_count = ${NO_PAGE_LIMIT}`);
    }
  }

  /** What closing the connection would undo: its transaction, foreign keys and temporary tables. */
  function reconnect() {
    // SQLite may have rolled back by itself, and a savepoint works either way.
    if (database.inTransaction) sqlite.run('SAVEPOINT any; ROLLBACK');
    database.inTransaction = false;
    sqlite.run(
      'PRAGMA foreign_keys = OFF; PRAGMA temp_store = MEMORY; PRAGMA temp_store = DEFAULT',
    );
  }

  const database = {
    inTransaction: false,
    /** How many statements the app has run, and how many of its calls wrote. */
    counts: { statements: 0, writes: 0 },
    query,
    queryOnDisk,
    reconnect,
    rowsChanged: () => sqlite.getRowsModified(),
    export(): Uint8Array {
      if (database.inTransaction) throw new Error('The app is in the middle of a transaction.');
      try {
        return sqlite.export();
      } catch (error) {
        // sql.js copies a file through SQLite, which can neither read nor write a corrupt one.
        if (loaded) return loaded;
        throw error;
      }
    },
    /** Replaces the file, or with no argument deletes it. */
    load(file?: Uint8Array) {
      database.close();
      database.counts.writes++;
      loaded = file;
      sqlite = openCopy(file);
    },
    close() {
      prepared.clear();
      sqlite.close();
    },
  };
  return database;
}

export type PhoneDatabase = Awaited<ReturnType<typeof createDatabase>>;
