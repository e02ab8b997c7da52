import type { Repository } from '../repository';
import { archiveStore } from './archiveStore';
import { connect } from './connection';
import { historyReader } from './historyReader';
import { importStore } from './importStore';
import { journalReader } from './journalReader';
import { ledgerStore } from './ledgerStore';
import { migrate } from './migrate';
import { reminderStore } from './reminderStore';
import { tagStore } from './tagStore';
import { totalsReader } from './totalsReader';

export async function openRepository(name: string): Promise<Repository> {
  const connection = await connect(name);
  await migrate(connection);
  return {
    ...ledgerStore(connection),
    ...journalReader(connection),
    ...totalsReader(connection),
    ...tagStore(connection),
    ...historyReader(connection),
    ...reminderStore(connection),
    ...archiveStore(connection),
    ...importStore(connection),
  };
}
