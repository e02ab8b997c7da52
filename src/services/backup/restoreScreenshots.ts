import type { Device } from '@/device/device';
import { Refusal } from '@/domain/refusal';

import { newId } from '../newId';
import { closing, type TakeChunk } from './files';
import type { Backup } from './openBackup';
import { isCopyOf, unpack } from './zipContents';
import type { ZipEntry } from './zipDirectory';

/** Unpacks a backup's screenshots beside the live ones, and never over one. */
export async function planScreenshots(
  { screenshots }: Device,
  backup: Backup,
  liveNames: string[],
) {
  const recorded = new Set(liveNames);
  const taken = new Set([...recorded, ...(await screenshots.list())]);
  const spareNames = new Map(
    [...taken]
      .filter((name) => backup.screenshots.has(name))
      .map((name) => [name, name.replace(/^[^.]*/, newId())]),
  );

  // A file without a record does not count, since a sweep may be about to delete it.
  async function isHereAlready(name: string, entry: ZipEntry) {
    const file = recorded.has(name) ? await screenshots.open(name) : null;
    return file !== null && closing(file, () => isCopyOf(file, entry));
  }

  /** False if the fault is the backup's. One that is the phone's, such as a full disk, is thrown. */
  async function unpacksWhole(entry: ZipEntry, take: TakeChunk) {
    try {
      await unpack(backup.source, entry, take);
      return true;
    } catch (error) {
      if (error instanceof Refusal) return false;
      throw error;
    }
  }

  /** As `place`, but it writes nothing. */
  async function check(name: string): Promise<string | null> {
    const entry = backup.screenshots.get(name);
    return entry && (await unpacksWhole(entry, () => undefined)) ? name : null;
  }

  return {
    check,
    /** Every name that `place` might write to. */
    names: [...backup.screenshots.keys(), ...spareNames.values()],

    /** Gives the file's name on this phone, or null if the backup has no whole copy. */
    async place(name: string): Promise<string | null> {
      const entry = backup.screenshots.get(name);
      if (!entry) return null;
      // Read all the same: the trader must hear that a backup is damaged while they can make another.
      if (await isHereAlready(name, entry)) return check(name);
      const free = spareNames.get(name) ?? name;
      const file = await screenshots.create(free);
      if (await closing(file, () => unpacksWhole(entry, file.write))) return free;
      await screenshots.remove(free);
      return null;
    },
  };
}
