import type { Repository, Stored } from '@/db/repository';
import type { Device } from '@/device/device';
import type { Region } from '@/domain/model';

import { createPublisher } from './publish';
import type { Reserve } from './reserve';
import { spareOf } from './spare';
import type { Unsaved } from './unsaved';

export interface Stores {
  device: Device;
  repository: Repository;
  reserve: Reserve;
}

interface Change {
  before: Stored;
  after: Stored;
  /** What stays in force if a change that is not kept cannot be saved. */
  otherwise: () => Stored;
  /** A lock or a trade stays in force even if it cannot be saved. */
  keeps: 'lock' | 'trade' | null;
  unsaved: Unsaved;
  region: Region;
  hasBridge: boolean;
}

interface Outcome {
  inForce: Stored;
  unsaved: Unsaved;
  isPublished: boolean;
  /** Set if the database refused. */
  failure: { cause: unknown } | null;
}

const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );

async function trySaving({ repository, reserve }: Stores, before: Stored, after: Stored) {
  try {
    await reserve.withRoom(() => repository.save(before, after));
    return null;
  } catch (cause) {
    // A batch can report failure after it has committed.
    const sync = await repository.readSync().catch(() => null);
    return sync?.revision === after.revision ? null : { cause };
  }
}

/** The database must know of a seal at once, since the very next command may have to break it. */
async function makeSeal(stores: Stores, saved: Stored): Promise<Unsaved['seal']> {
  if (!(await succeeds(stores.device.blocker.makeSeal()))) return 'missing';
  await trySaving(stores, saved, { ...saved, isSealed: true });
  return 'intact';
}

/** Saves a command's change and tells the blocker. A failed write withdraws no lock and no trade. */
export async function commit(stores: Stores, change: Change): Promise<Outcome> {
  const { device, reserve } = stores;
  const { before, keeps, unsaved, region, hasBridge } = change;
  const publisher = createPublisher(device.blocker, before, region, hasBridge, reserve.withRoom);
  const spare = spareOf(before, change.after);
  const text = spare ? JSON.stringify(spare) : '';
  const writeSpare = async () =>
    hasBridge && succeeds(reserve.withRoom(() => device.blocker.writeSpare(text)));

  await publisher.beforeSaving(change.after);
  const isSpared = keeps !== null && (await writeSpare());
  const breaksSeal = keeps === 'lock' && !isSpared;
  if (breaksSeal) await succeeds(device.blocker.breakSeal());
  const seal = breaksSeal ? 'missing' : unsaved.seal;
  const after = { ...change.after, isSealed: seal === 'intact' };
  const failure = await trySaving(stores, before, after);

  if (failure) {
    const inForce = keeps ? after : change.otherwise();
    const isPublished = await publisher.notSaved(inForce);
    return { inForce, unsaved: keeps ? { spare, seal } : unsaved, isPublished, failure };
  }

  const [isPublished, hasSpare] = await Promise.all([
    publisher.saved(after),
    isSpared || writeSpare(),
    reserve.takeIfRoom(),
  ]);
  const renewSeal = async () => (hasSpare ? makeSeal(stores, after) : 'missing');
  const left: Unsaved = { spare: null, seal: after.isSealed ? 'intact' : await renewSeal() };
  return { inForce: after, unsaved: left, isPublished, failure };
}
