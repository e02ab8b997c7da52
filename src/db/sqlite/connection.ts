import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';

export type SqlValue = string | number | boolean | null;
export type Statement = [sql: string, params: SqlValue[]];

export interface Connection {
  /**
   * Queries that are waiting together cross to native code in one call.
   * Android binds their values as text and null as "", so compare them only with columns.
   */
  query<Row>(sql: string, params?: (string | number)[]): Promise<Row[]>;
  /** All or nothing. The library's transaction() is not: an await inside it commits early. */
  batch(statements: Statement[]): Promise<void>;
  /** Waits for what is under way. Never rejects: the library forgets a database that fails to close. */
  close(): Promise<void>;
}

// The library's published types leave this method out.
interface Database extends SQLiteDatabase {
  sqlBatch(statements: Statement[], done: () => void, fail: (error: Error) => void): void;
}

interface Query {
  sql: string;
  params: SqlValue[];
  resolve(rows: unknown[]): void;
  reject(error: unknown): void;
}

export async function connect(name: string): Promise<Connection> {
  const database = await new Promise<Database>((resolve, reject) => {
    SQLite.openDatabase({ name }, (opened) => resolve(opened as Database), reject);
  });
  let waiting: Query[] | null = null;
  const underWay = new Set<Promise<unknown>>();

  function track<T>(start: (resolve: (value: T) => void, reject: Query['reject']) => void) {
    const work = new Promise<T>(start);
    underWay.add(work);
    return work.finally(() => underWay.delete(work));
  }

  function send(queries: Query[]) {
    function admitNoMore() {
      if (waiting === queries) waiting = null;
    }
    database.readTransaction(
      (transaction) => {
        admitNoMore();
        for (const { sql, params } of queries) {
          transaction.executeSql(sql, params, (_, { rows }) =>
            queries.shift()?.resolve(rows.raw()),
          );
        }
      },
      // They are answered in order, and a failure stops the rest.
      (error) => {
        admitNoMore();
        queries.shift()?.reject(error);
        if (queries.length > 0) send(queries);
      },
    );
  }

  return {
    query: <Row>(sql: string, params: (string | number)[] = []) =>
      track<Row[]>((resolve, reject) => {
        const query: Query = { sql, params, resolve: (rows) => resolve(rows as Row[]), reject };
        if (waiting) waiting.push(query);
        else send((waiting = [query]));
      }),
    batch(statements) {
      // A later query must see what this writes.
      waiting = null;
      return track((resolve, reject) => database.sqlBatch(statements, resolve, reject));
    },
    async close() {
      while (underWay.size > 0) await Promise.allSettled([...underWay]);
      await new Promise((done) => database.close(() => done(null), done));
    },
  };
}
