import type { Sync } from '@/db/repository';
import type { Blocker } from '@/device/blocker/blocker';

import { readSpare, type Spare } from './spare';

/** What this run of the app knows that the database does not. */
export interface Unsaved {
  /** Changes that are in force, and wait to be saved. */
  spare: Spare | null;
  /**
   * The seal is a file that is deleted when a lock can be written nowhere. `found_broken`
   * means that an earlier run did so and saved nothing after, so it took the lock with it.
   */
  seal: 'intact' | 'missing' | 'found_broken';
}

/** From an update until the first save there is no seal, and a deleted snapshot says the same. */
const wasLockLost = async (blocker: Blocker, { isSealed, revision }: Sync) =>
  revision === 0 ? (await blocker.hasPublished()) && !(await blocker.hasSnapshot()) : isSealed;

/** What an earlier run left unsaved. No command can be decided without knowing it. */
export async function readUnsaved(
  blocker: Blocker,
  sync: Sync,
  profileId?: string,
): Promise<Unsaved> {
  const [left, isIntact] = await Promise.all([readSpare(blocker), blocker.isSealIntact('seal')]);
  const isAhead = left && left.revision > sync.revision && left.ledger.profile.id === profileId;
  const spare = isAhead ? left : null;
  if (isIntact) return { spare, seal: 'intact' };
  return { spare, seal: (await wasLockLost(blocker, sync)) ? 'found_broken' : 'missing' };
}
