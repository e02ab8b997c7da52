import isEqual from 'fast-deep-equal';

import type { Stored } from '@/db/repository';
import type { Blocker } from '@/device/blocker/blocker';
import type { Snapshot } from '@/domain/blocker';
import { termsOf } from '@/domain/lock/access';
import { type Ledger, limitsInForce } from '@/domain/lock/ledger';
import { snapshotOf } from '@/domain/lock/snapshot';
import type { Region } from '@/domain/model';

import type { Reserve } from './reserve';

/** With neither the bridge nor the file system there is nothing left to try. */
export const dropSnapshot = (blocker: Blocker) => blocker.dropSnapshot().catch(() => undefined);

const packagesOf = (ledger: Ledger | null) => ledger?.apps.map((app) => app.packageId) ?? [];

/** Whether the snapshot of `before` would let through what `after` covers, now or later today. */
const wouldLeak = (before: Ledger | null, after: Ledger | null) =>
  !before ||
  !after ||
  termsOf(after).covered ||
  !isEqual(limitsInForce(before).hours, limitsInForce(after).hours);

/** Tells the blocker of one command's changes to what the database held `before`. */
export function createPublisher(
  blocker: Blocker,
  before: Stored,
  region: Region,
  hasBridge = true,
  withRoom: Reserve['withRoom'] = (write) => write(),
) {
  let published: Snapshot | null = null;

  /** Says whether the blocker has it. If it cannot be given a lock, it is locked another way. */
  async function publish(snapshot: Snapshot, { ledger }: Stored): Promise<boolean> {
    if (isEqual(snapshot, published)) return true;
    try {
      if (hasBridge) await withRoom(() => blocker.publish(snapshot));
      published = hasBridge ? snapshot : null;
    } catch {
      published = null;
    }
    if (!published && wouldLeak(before.ledger, ledger)) await dropSnapshot(blocker);
    return published !== null;
  }

  // The service trims its log up to `logCursor`, so that must not run ahead of the database.
  const snapshotFor = (
    { ledger, logCursor: logSeen }: Stored,
    { logCursor }: Stored,
    canSave = true,
  ) => snapshotOf(ledger, { region, logSeen, logCursor, canSave });

  return {
    /** Fails locked: a lock reaches the blocker before the database, and an unlock after it. */
    async beforeSaving(after: Stored): Promise<void> {
      const wasInSession = before.ledger !== null && termsOf(before.ledger).inSession;
      if (!after.ledger || (termsOf(after.ledger).inSession && !wasInSession)) return;
      const packages = [
        ...new Set([before, after].flatMap(({ ledger }) => packagesOf(ledger))),
      ].sort();
      await publish({ ...snapshotFor(after, before), packages }, after);
    },

    async saved(after: Stored): Promise<boolean> {
      const snapshot = snapshotFor(after, after);
      if (hasBridge) return publish(snapshot, after);
      // A bridge that has just failed to answer is not waited for again.
      blocker.publish(snapshot).catch(() => undefined);
      return false;
    },

    notSaved: (inForce: Stored) => publish(snapshotFor(inForce, before, false), inForce),
  };
}
