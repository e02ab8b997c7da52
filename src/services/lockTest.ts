import { TimeoutError } from 'p-timeout';

import { endLockTest, startLockTest } from '@/domain/lock/lockTest';
import { Refusal } from '@/domain/refusal';

import { onceSetUp } from './command';
import type { Runner } from './runner';
import { catchUp } from './session';

export interface LockTestResult {
  appLabel: string;
  /** Unknown when the blocker's log could not be read. */
  outcome: 'covered' | 'uncovered' | 'unknown';
}

/** One that cannot be ended runs out within the minute. */
const endTest = (runner: Runner) => runner.run(onceSetUp(endLockTest)).catch(() => undefined);

/** Opens the app only once the blocker has the test, since otherwise that would be an attempt. */
export async function testLock(runner: Runner, packageId: string): Promise<void> {
  const { health } = await runner.run(onceSetUp((ledger) => startLockTest(ledger, packageId)));
  try {
    if (health === 'unreachable')
      throw new Refusal('The blocker did not answer, so the test did not start. Try again.');
    if (health !== 'running') throw new Refusal('Get the blocker running first, then test it.');
    await runner.device.blocker.openApp(packageId);
  } catch (error) {
    // An app that is slow to open may still arrive, and must find the test in force.
    if (!(error instanceof TimeoutError)) await endTest(runner);
    throw error;
  }
}

/** Null if no test was running. */
export async function finishLockTest(runner: Runner): Promise<LockTestResult | null> {
  const ledger = (await catchUp(runner)).session?.ledger;
  const test = ledger?.checkpoint.lockTest;
  if (!test) return null;

  await endTest(runner);
  const withoutCover = ledger.checkpoint.missedLog ? 'unknown' : 'uncovered';
  return {
    appLabel: ledger.apps.find((app) => app.packageId === test.packageId)?.label ?? 'The app',
    outcome: test.wasCovered ? 'covered' : withoutCover,
  };
}
