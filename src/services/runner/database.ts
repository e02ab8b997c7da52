import type { Repository } from '@/db/repository';
import { asDamage } from '@/db/sqlite/damage';
import { type OpenRepository, openRepository } from '@/db/sqlite/openRepository';
import type { Device } from '@/device/device';
import { Damage } from '@/domain/damage';

import type { Reserve } from './reserve';
import { watchFailures } from './watchFailures';

/** A database that was never saved to is a new install's, unless something else says otherwise. */
async function refuseIfUsedBefore({ blocker, screenshots }: Device): Promise<void> {
  const wasUsed =
    (await blocker.readSpare()) !== null ||
    (await screenshots.list()).length > 0 ||
    ((await blocker.hasPublished()) && (await blocker.readPackages()).length > 0);
  if (wasUsed) throw new Damage('The database file is missing or empty.');
}

// By device: the screens and a background event each have a runner, but SQLite's library gives them
// one connection, which must be migrated once and not closed under the other.
const openings = new WeakMap<Device, Promise<OpenRepository>>();

/** The runner's hold on the database. Once damage is met, nothing reaches it until that is settled. */
export function createDatabase(
  name: string,
  device: Device,
  { withRoom }: Reserve,
  onDamage: () => void,
) {
  const { storage } = device;
  let damage: Damage | null = null;
  /** The most free room that a migration has been tried with. */
  let roomTried: number | null = null;

  function noteAndRethrow(failure: unknown): never {
    const error = asDamage(failure);
    if (error instanceof Damage && !damage) {
      damage = error;
      onDamage();
    }
    throw error;
  }

  const watched = (opening: Promise<OpenRepository>) =>
    opening.then(
      (opened) => ({ ...opened, repository: watchFailures(opened.repository, noteAndRethrow) }),
      noteAndRethrow,
    );

  function startOpening() {
    const opening = openRepository(name, { withRoom, onBlank: () => refuseIfUsedBefore(device) });
    openings.set(device, opening);
    opening.catch(() => openings.delete(device));
    return opening;
  }

  const open = () =>
    damage ? Promise.reject(damage) : watched(openings.get(device) ?? startOpening());

  async function close() {
    await (await openings.get(device)?.catch(() => null))?.close();
    openings.delete(device);
  }

  return {
    repository: async () => (await open()).repository,
    damage: () => damage,
    forgetDamage: () => void (damage = null),

    /** First finishes a migration that had no room, if there is more now. */
    async forWriting(): Promise<Repository> {
      const { repository, isReadOnly } = await open();
      if (!isReadOnly) return repository;
      const room = await storage.freeBytes();
      if (room <= (roomTried ??= room)) return repository;
      roomTried = room;
      await close();
      return (await open()).repository;
    },

    /**
     * Sets the database and the screenshots aside, and starts another. Until `fill` has committed
     * it is blank, which after a kill is found as damage again.
     */
    async replace(folder: string, fill: (blank: Repository) => Promise<void>): Promise<void> {
      await close();
      await withRoom(() => storage.setDatabaseAside(name, folder));
      await withRoom(() => storage.setScreenshotsAside(folder));
      const blank = await watched(openRepository(name, { withRoom }));
      await fill(blank.repository).finally(blank.close);
      damage = null;
    },
  };
}
