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
  /** It starts a lock, which stays in force if either the spare or the database takes it. */
  locks: boolean;
  /** A trade, or a lock that ends or pauses a session, stays in force even if neither does. */
  mustHold: boolean;
  unsaved: Unsaved;
  region: Region;
  hasBridge: boolean;
}

interface Committed {
  inForce: Stored;
  unsaved: Unsaved;
  isPublished: boolean;
  /** Set if the database refused. */
  failure: { cause: unknown; isKept: boolean } | null;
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
export async function commit(stores: Stores, change: Change): Promise<Committed> {
  const { device, reserve } = stores;
  const { before, locks, mustHold, unsaved, region, hasBridge } = change;
  const publisher = createPublisher(device.blocker, before, region, hasBridge, reserve.withRoom);
  const spare = spareOf(before, change.after);
  const text = spare ? JSON.stringify(spare) : '';
  const writeSpare = async () =>
    hasBridge && succeeds(reserve.withRoom(() => device.blocker.writeSpare(text)));

  await publisher.beforeSaving(change.after);
  const isSpared = (locks || mustHold) && (await writeSpare());
  const needsDatabase = locks && !isSpared;
  if (needsDatabase) await succeeds(device.blocker.breakSeal('spare-seal'));
  const after = { ...change.after, isSealed: unsaved.seal === 'intact' };
  const refused = await trySaving(stores, before, after);

  if (refused) {
    const isKept = isSpared || mustHold;
    const breaksSeal = needsDatabase && isKept;
    if (breaksSeal) await succeeds(device.blocker.breakSeal('seal'));
    const inForce = isKept ? after : change.otherwise();
    return {
      inForce,
      unsaved: isKept ? { spare, seal: breaksSeal ? 'missing' : unsaved.seal } : unsaved,
      isPublished: await publisher.notSaved(inForce),
      failure: { ...refused, isKept },
    };
  }

  const [isPublished] = await Promise.all([
    publisher.saved(after),
    isSpared || writeSpare(),
    reserve.takeIfRoom(),
  ]);
  const renewSeal = async () => (hasBridge ? makeSeal(stores, after) : 'missing');
  const left: Unsaved = { spare: null, seal: after.isSealed ? 'intact' : await renewSeal() };
  return { inForce: after, unsaved: left, isPublished, failure: null };
}
