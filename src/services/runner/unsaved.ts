import type { Sync } from '@/db/repository';
import type { Blocker } from '@/device/blocker/blocker';

import { readSpare, type Spare } from './spare';

/** What this run of the app knows that the database does not. */
export interface Unsaved {
  /** Changes that are in force, and wait to be saved. */
  spare: Spare | null;
  /**
   * The seal is a file that is deleted when a lock can be written nowhere. `found_broken` means
   * that an earlier run did so, and took what it knew with it.
   */
  seal: 'intact' | 'absent' | 'broken' | 'found_broken';
}

/** What an earlier run left unsaved. Null if the bridge did not say. */
export async function readUnsaved(
  blocker: Blocker,
  sync: Sync,
  profileId?: string,
): Promise<Unsaved | null> {
  try {
    const [spare, isIntact] = await Promise.all([readSpare(blocker), blocker.isSealIntact()]);
    const isAhead =
      spare && spare.revision > sync.revision && spare.ledger.profile.id === profileId;
    const missing = sync.isSealed ? 'found_broken' : 'absent';
    return { spare: isAhead ? spare : null, seal: isIntact ? 'intact' : missing };
  } catch {
    return null;
  }
}

export const makeSeal = (blocker: Blocker): Promise<Unsaved['seal']> =>
  blocker.makeSeal().then(
    () => 'intact',
    () => 'absent',
  );
