import type { Repository, Stored } from '@/db/repository';
import type { Blocker } from '@/device/blocker/blocker';
import type { Region } from '@/domain/model';

import { createPublisher } from './publish';
import { spareOf, writeSpare } from './spare';
import { makeSeal, type Unsaved } from './unsaved';

interface Change {
  before: Stored;
  after: Stored;
  /** What stays in force if a change that is not kept cannot be saved. */
  otherwise: () => Stored;
  /** A lock or a trade stays in force even if it cannot be saved. */
  keeps: 'lock' | 'trade' | null;
  unsaved: Unsaved | null;
  region: Region;
  hasBridge: boolean;
}

export interface Outcome {
  inForce: Stored;
  unsaved: Unsaved | null;
  isPublished: boolean;
  /** Set if the database refused. */
  failure: { cause: unknown } | null;
}

async function trySaving(
  repository: Repository,
  before: Stored,
  after: Stored,
): Promise<Outcome['failure']> {
  try {
    await repository.save(before, after);
    return null;
  } catch (cause) {
    // A batch can report failure after it has committed.
    const sync = await repository.readSync().catch(() => null);
    return sync?.revision === after.revision ? null : { cause };
  }
}

/** Saves a command's change and tells the blocker. A failed write withdraws no lock and no trade. */
export async function commit(
  repository: Repository,
  blocker: Blocker,
  change: Change,
): Promise<Outcome> {
  const { before, keeps, unsaved, hasBridge } = change;
  const publisher = createPublisher(blocker, before, change.region, hasBridge);
  const seal = hasBridge && unsaved?.seal === 'absent' ? await makeSeal(blocker) : unsaved?.seal;
  const after = { ...change.after, isSealed: seal ? seal !== 'absent' : before.isSealed };
  const spare = spareOf(before, after);

  await publisher.beforeSaving(after);
  const isSpared = keeps !== null && hasBridge && (await writeSpare(blocker, spare));
  const failure = await trySaving(repository, before, after);

  if (!failure) {
    const isBroken = seal === 'broken' || seal === 'found_broken';
    const [isPublished, mended] = await Promise.all([
      publisher.saved(after),
      isBroken ? makeSeal(blocker) : seal,
      hasBridge && !isSpared && writeSpare(blocker, spare),
    ]);
    return {
      inForce: after,
      unsaved: mended ? { spare: null, seal: mended } : null,
      isPublished,
      failure,
    };
  }

  if (!keeps) {
    const inForce = change.otherwise();
    return { inForce, unsaved, isPublished: await publisher.notSaved(inForce), failure };
  }

  const breaksSeal = keeps === 'lock' && !isSpared;
  if (breaksSeal) await blocker.breakSeal().catch(() => undefined);
  const kept: Unsaved = { spare, seal: breaksSeal ? 'broken' : (seal ?? 'absent') };
  return { inForce: after, unsaved: kept, isPublished: await publisher.notSaved(after), failure };
}
