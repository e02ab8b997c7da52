import { Mutex } from 'async-mutex';

import { perRun } from '../perRun';
import type { Runner } from '../runner';

const lockOf = perRun(() => new Mutex());

async function dropStaged(runner: Runner) {
  const repository = await runner.repository();
  if (await repository.isStaging()) await repository.dropStaged();
}

const clear = (runner: Runner) =>
  Promise.allSettled([runner.device.documents.clearScratch(), dropStaged(runner)]);

/** Lends the scratch folder and the staging tables to one job at a time, and clears up after it. */
export const withScratch = <T>(runner: Runner, job: () => Promise<T>): Promise<T> =>
  lockOf(runner).runExclusive(async () => {
    await clear(runner);
    return job().finally(() => clear(runner));
  });

/** Deletes the copy of the journal that a killed job leaves. Never fails. */
export async function clearIdleScratch(runner: Runner): Promise<void> {
  if (!lockOf(runner).isLocked()) await lockOf(runner).runExclusive(() => clear(runner));
}
