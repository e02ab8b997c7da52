import type { PhoneDatabase } from './database';
import type { AppProcess } from './process';

// This follows SQLitePlugin.java in react-native-sqlite-storage.

export interface Request {
  sql: string;
  params: (string | number | null | undefined)[];
}

const succeeded = (result = {}) => ({ type: 'success', result });
const failed = (error: unknown) => ({
  type: 'error',
  result: { message: (error as Error).message ?? String(error) },
});

const verbOf = ({ sql }: Request) => /\S+/.exec(sql)?.[0].toLowerCase();
const onlyReads = ({ sql }: Request) => /^\s*(select|with|explain|pragma[^=]*$)/i.test(sql);
/** The library puts one of these in front of the statements that it is given. */
const isPreamble = ({ sql }: Request) => sql === 'BEGIN' || sql === 'SELECT 1';

export function createConnection(database: PhoneDatabase, process: AppProcess) {
  function run(request: Request) {
    const { sql, params } = request;
    const verb = verbOf(request);
    if (verb === 'begin' || verb === 'commit' || verb === 'rollback') {
      if (verb === 'rollback') database.inTransaction = false;
      database.query(verb);
      database.inTransaction = verb === 'begin';
      return { rowsAffected: 0 };
    }
    if (!isPreamble(request)) database.counts.statements++;
    if (verb !== 'insert' && verb !== 'update' && verb !== 'delete') {
      const asText = params.map((value) => String(value ?? ''));
      const rows = database.queryOnDisk(sql, asText);
      return rows.length > 0 ? { rows } : {};
    }
    // sql.js would bind a whole number beyond 32 bits as a real.
    const typed = params.map((value) =>
      Number.isSafeInteger(value) ? BigInt(Number(value)) : (value ?? null),
    );
    database.queryOnDisk(sql, typed);
    const rowsAffected = database.rowsChanged();
    if (verb !== 'insert' || rowsAffected === 0) return { rowsAffected };
    return { rowsAffected: 1, ...database.query('SELECT last_insert_rowid() AS insertId')[0] };
  }

  function refuse(request: Request, error: unknown) {
    // The library sends no ROLLBACK after a failed COMMIT: it takes the transaction as ended.
    if (verbOf(request) === 'commit' && database.inTransaction)
      run({ sql: 'ROLLBACK', params: [] });
    return failed(error);
  }

  function answer(request: Request) {
    try {
      return succeeded(run(request));
    } catch (error) {
      return refuse(request, error);
    }
  }

  // As patched, a failed statement stops the rest. The library's JavaScript then rolls back.
  function answerUntilFailure(requests: Request[]) {
    let last: ReturnType<typeof answer> | undefined;
    return requests.map((request) => (last = last?.type === 'error' ? last : answer(request)));
  }

  function execute(requests: Request[]) {
    const statements = requests.filter((request) => !isPreamble(request));
    const name = statements[0]?.sql ?? 'BEGIN';
    const kind = name === 'ROLLBACK' ? 'rollback' : statements.every(onlyReads) ? 'read' : 'write';
    return process
      .call(kind, name, () => {
        if (kind === 'write') database.counts.writes++;
        return answerUntilFailure(requests);
      })
      .catch((error) =>
        requests.map((request) => {
          if (!isPreamble(request)) return refuse(request, error);
          return database.inTransaction ? succeeded() : answer(request);
        }),
      );
  }

  function open() {
    // Only for speed: the file is in memory, and has no other connection.
    database.query('PRAGMA locking_mode = EXCLUSIVE');
    database.query('PRAGMA journal_mode = MEMORY');
    // Android keeps this table in every database, so a corrupt file fails as it is opened.
    database.query('CREATE TABLE IF NOT EXISTS android_metadata (locale TEXT)');
    database.query('SELECT locale FROM android_metadata');
  }

  return {
    execute,
    open: () => process.call('read', 'open', open),
    close: () => process.call('read', 'close', database.reconnect),
    delete: () => process.call('write', 'delete', () => database.load()),
  };
}
