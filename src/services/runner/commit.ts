import isEqual from 'fast-deep-equal';

import type { Repository, Stored } from '@/db/repository';
import type { Blocker } from '@/device/blocker/blocker';
import type { Snapshot } from '@/domain/blocker';
import { snapshotOf } from '@/domain/lock/snapshot';
import type { LocalTime } from '@/domain/model';

import { loadLedger } from './loadLedger';

/** With neither the bridge nor the file system there is nothing left to try. */
const dropSnapshot = (blocker: Blocker) => blocker.dropSnapshot().catch(() => undefined);

/** Says whether the blocker took it. If it did not take a lock, it is locked another way. */
async function publish(blocker: Blocker, snapshot: Snapshot): Promise<boolean> {
  try {
    await blocker.publish(snapshot);
    return true;
  } catch {
    if (snapshot.state !== 'open') await dropSnapshot(blocker);
    return false;
  }
}

/** The stricter of the old state and the new, or null if the new one locks nothing more. */
function guardFor(before: Stored, next: Snapshot): Snapshot | null {
  const protectedBefore = before.ledger?.apps.map((app) => app.packageId) ?? [];
  const packages = [...new Set([...protectedBefore, ...next.packages])].sort();
  if (next.state === 'open' && packages.length === protectedBefore.length) return null;
  // The service trims its log up to the cursor, so that must not run ahead of the database.
  return { ...next, packages, logCursor: before.logCursor };
}

/**
 * Fails locked: a lock reaches the blocker before the database, and an unlock after it.
 * Says whether the blocker has the saved state.
 */
export async function commit(
  repository: Repository,
  blocker: Blocker,
  change: { before: Stored; after: Stored; localTime: LocalTime },
): Promise<boolean> {
  const { before, after, localTime } = change;
  const next = snapshotOf(after.ledger, after.logCursor, localTime);
  const guard = guardFor(before, next);
  const isGuarded = guard !== null && (await publish(blocker, guard));
  await repository.save(before, after);
  return (isGuarded && isEqual(guard, next)) || publish(blocker, next);
}

/** As `commit`, for a bridge that has just failed to answer: nothing waits for it again. */
export async function commitWithoutBridge(
  ...[repository, blocker, { before, after, localTime }]: Parameters<typeof commit>
): Promise<boolean> {
  const next = snapshotOf(after.ledger, after.logCursor, localTime);
  if (next.state !== 'open') await dropSnapshot(blocker);
  await repository.save(before, after);
  void publish(blocker, next);
  return false;
}

/** After a failure the blocker follows the database, and locks if that cannot be read. */
export async function republish(
  openRepository: () => Promise<Repository>,
  blocker: Blocker,
  localTime: LocalTime,
): Promise<void> {
  try {
    const { stored } = await loadLedger(await openRepository(), null, localTime);
    await publish(blocker, snapshotOf(stored.ledger, stored.logCursor, localTime));
  } catch {
    await dropSnapshot(blocker);
  }
}
