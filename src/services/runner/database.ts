import type { Repository } from '@/db/repository';
import { type OpenRepository, openRepository } from '@/db/sqlite/openRepository';
import type { Device } from '@/device/device';
import { Damage } from '@/domain/damage';

import type { Reserve } from './reserve';

/** A database that was never saved to is a new install's, unless something else says otherwise. */
async function refuseIfUsedBefore({ blocker, screenshots }: Device): Promise<void> {
  const wasUsed =
    (await blocker.readSpare()) !== null ||
    (await screenshots.list()).length > 0 ||
    ((await blocker.hasPublished()) && (await blocker.readPackages()).length > 0);
  if (wasUsed) throw new Damage('The database file is missing or empty.');
}

/** The runner's hold on the database. Once damage is met, nothing reaches it until that is settled. */
export function createDatabase(
  name: string,
  device: Device,
  { withRoom }: Reserve,
  onDamage: () => void,
) {
  const { storage } = device;
  let opening: Promise<OpenRepository> | null = null;
  let damage: Damage | null = null;
  /** The most free room that a migration has been tried with. */
  let roomTried: number | null = null;

  function noteDamage(found: Damage) {
    if (damage) return;
    damage = found;
    onDamage();
  }

  function open() {
    if (damage) return Promise.reject(damage);
    const hooks = { withRoom, onDamage: noteDamage, onBlank: () => refuseIfUsedBefore(device) };
    return (opening ??= openRepository(name, hooks).catch((error: unknown) => {
      opening = null;
      throw error;
    }));
  }

  async function close() {
    await (await opening?.catch(() => null))?.close();
    opening = null;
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
      const blank = await openRepository(name, { withRoom, onDamage: noteDamage });
      await fill(blank.repository).finally(blank.close);
      damage = null;
    },
  };
}
