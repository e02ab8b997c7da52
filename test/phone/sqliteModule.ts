import type { PhoneDatabase } from './database';
import type { AppProcess } from './process';
import { createConnection, type Request } from './sqliteConnection';

type Callback = (result: unknown) => void;

const connections = new Map<string, ReturnType<typeof createConnection>>();

/**
 * Returns the name under which this process opens the phone's database. The library remembers
 * open databases and their queues by name, and here that memory outlives a killed process.
 */
export function connectDatabase(database: PhoneDatabase, process: AppProcess) {
  const name = `${process.id}.db`;
  connections.set(name, createConnection(database, process));
  process.onEnd(() => {
    connections.delete(name);
    database.reconnect();
  });
  return name;
}

/** Stands in for `NativeModules.SQLite`. A process that has ended gets no answer. */
export const sqliteModule = {
  open({ name }: { name: string }, success: Callback, error: Callback) {
    connections.get(name)?.open().then(success, error);
  },
  close({ path }: { path: string }, success: Callback, error: Callback) {
    connections.get(path)?.close().then(success, error);
  },
  delete({ path }: { path: string }, success: Callback, error: Callback) {
    connections.get(path)?.delete().then(success, error);
  },
  backgroundExecuteSqlBatch(
    { dbargs, executes }: { dbargs: { dbname: string }; executes: Request[] },
    success: Callback,
  ) {
    connections.get(dbargs.dbname)?.execute(executes).then(success);
  },
};
