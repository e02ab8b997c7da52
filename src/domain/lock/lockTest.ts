import { Refusal } from '../refusal';
import { MINUTE } from '../time/units';
import { type Ledger, withCheckpoint } from './ledger';
import { isProtected } from './protectedApps';
import { deadlineAfter } from './steadyTime';

export const LOCK_TEST_MS = MINUTE;

/** For that long the app is covered in any state, and opening it counts for nothing. */
export function startLockTest(ledger: Ledger, packageId: string): Ledger {
  if (!isProtected(ledger, packageId)) throw new Refusal('That app is no longer protected.');
  const endsAt = deadlineAfter(ledger.checkpoint, LOCK_TEST_MS);
  return withCheckpoint(ledger, { lockTest: { packageId, endsAt, wasCovered: false } });
}

export const endLockTest = (ledger: Ledger): Ledger => withCheckpoint(ledger, { lockTest: null });
