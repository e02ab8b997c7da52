import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';

export type SqlValue = string | number | boolean | null;
export type Statement = [sql: string, params: SqlValue[]];

export interface Connection {
  /** Android binds a query's values as text and null as "", so compare them only with columns. */
  query<Row>(sql: string, params?: (string | number)[]): Promise<Row[]>;
  /** All or nothing. The library's transaction() is not: an await inside it commits early. */
  batch(statements: Statement[]): Promise<void>;
}

// The library's published types leave this method out.
interface Database extends SQLiteDatabase {
  sqlBatch(statements: Statement[], done: () => void, fail: (error: Error) => void): void;
}

export async function connect(name: string): Promise<Connection> {
  const database = await new Promise<Database>((resolve, reject) => {
    SQLite.openDatabase({ name }, (opened) => resolve(opened as Database), reject);
  });
  return {
    query: <Row>(sql: string, params: (string | number)[] = []) =>
      new Promise<Row[]>((resolve, reject) => {
        database.executeSql(
          sql,
          params,
          // Outside a transaction the result comes first, whatever the published types say.
          (result) => resolve((result as unknown as SQLite.ResultSet).rows.raw() as Row[]),
          reject,
        );
      }),
    batch: (statements) =>
      new Promise((resolve, reject) => database.sqlBatch(statements, resolve, reject)),
  };
}
