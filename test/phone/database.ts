import initSqlJs, { type SqlJsConfig, type SqlValue, type Statement } from 'sql.js';

export type Row = Record<string, SqlValue>;

let engine: ReturnType<typeof initSqlJs> | undefined;

/** A browser calls this first, to say where the WebAssembly file is served. */
export const loadSqlite = (config?: SqlJsConfig) => (engine ??= initSqlJs(config));

// A PRAGMA can act as it is prepared, so only these are safe to prepare once.
const REUSABLE = /^\s*(select|insert|update|delete|with)\b/i;

/** The app's database file, and the one connection to it. */
export async function createDatabase(bytes?: Uint8Array) {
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

  /** What closing the connection would undo: its transaction, foreign keys and temporary tables. */
  function reconnect() {
    if (database.inTransaction) query('ROLLBACK');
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
