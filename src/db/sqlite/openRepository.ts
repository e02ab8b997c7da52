import { isDiskFull } from '@/domain/failure';

import type { Repository } from '../repository';
import { archiveStore } from './archiveStore';
import { connect, type Connection } from './connection';
import { historyReader } from './historyReader';
import { importStore } from './importStore';
import { journalReader } from './journalReader';
import { ledgerStore } from './ledgerStore';
import { copyIntoMemory } from './memoryCopy';
import { migrate, readFormat } from './migrate';
import { reminderStore } from './reminderStore';
import { reviewStore } from './reviewStore';
import { tagStore } from './tagStore';
import { totalsReader } from './totalsReader';

interface Hooks {
  /** Runs a write, and may make room for it. */
  withRoom<T>(write: () => Promise<T>): Promise<T>;
  /** Can refuse a database that was never saved to, by rejecting. */
  onBlank?(): Promise<void>;
}

export interface OpenRepository {
  repository: Repository;
  /** The file had no room for its migration, so this reads a migrated copy in memory. */
  isReadOnly: boolean;
  close(): Promise<void>;
}

const IF_BLANK = 'SELECT 1 FROM sync WHERE revision = 0 AND NOT EXISTS (SELECT 1 FROM profile)';

function repositoryOn(connection: Connection): Repository {
  return {
    ...ledgerStore(connection),
    ...journalReader(connection),
    ...totalsReader(connection),
    ...tagStore(connection),
    ...historyReader(connection),
    ...reviewStore(connection),
    ...reminderStore(connection),
    ...archiveStore(connection),
    ...importStore(connection),
  };
}

/** Gives the connection that the repository is to use. */
async function bringUpToDate(file: Connection, { withRoom }: Hooks): Promise<Connection> {
  try {
    await withRoom(() => migrate(file));
    return file;
  } catch (error) {
    if (!isDiskFull(error)) throw error;
    await migrate(await copyIntoMemory(file));
    return { ...file, batch: () => Promise.reject(error) };
  }
}

export async function openRepository(name: string, hooks: Hooks): Promise<OpenRepository> {
  const file = await hooks.withRoom(() => connect(name));
  try {
    const isNew = (await readFormat(file)) === 0;
    if (isNew) await hooks.onBlank?.();
    const connection = await bringUpToDate(file, hooks);
    if (!isNew && (await connection.query(IF_BLANK)).length > 0) await hooks.onBlank?.();
    const repository = repositoryOn(connection);
    return { repository, isReadOnly: connection !== file, close: file.close };
  } catch (error) {
    await file.close();
    throw error;
  }
}
