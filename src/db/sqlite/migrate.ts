import type { Connection, Statement } from './connection';
import { firstRelease } from './migrations/001-first-release';
import { daySearch } from './migrations/002-day-search';
import { tradesByChange } from './migrations/003-backup';
import { importRecords } from './migrations/003-import';
import { journalFilters } from './migrations/003-journal';
import { timedRules } from './migrations/003-timed-rules';
import { wrapUps } from './migrations/003-wrap-ups';

type Steps = (string | Statement)[];

/** Append only: a migration's place in this list is the format version that it makes. */
const MIGRATIONS: ((connection: Connection) => Steps | Promise<Steps>)[] = [
  () => firstRelease,
  () => daySearch,
  async (connection) => [
    ...(await timedRules(connection)),
    ...(await journalFilters(connection)),
    ...importRecords,
    ...tradesByChange,
    ...wrapUps,
  ],
];

/** Zero for a new file. */
export async function readFormat({ query }: Connection): Promise<number> {
  const [row] = await query<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

export async function migrate(connection: Connection): Promise<void> {
  const stored = await readFormat(connection);
  if (stored > MIGRATIONS.length) {
    throw new Error('This data was written by a newer version of Dawnlatch. Update the app.');
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < stored) continue;
    const steps = [...(await migration(connection)), `PRAGMA user_version = ${index + 1}`];
    await connection.batch(steps.map((step) => (typeof step === 'string' ? [step, []] : step)));
  }
}
