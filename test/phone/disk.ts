import type { Storage } from '@/device/storage/storageDevice';

import type { PhoneDatabase } from './database';
import { sourceOf } from './documentsFiles';
import type { AppProcess } from './process';
import type { Keep } from './storage';

export const sizeOf = (files: Iterable<{ length: number }>) =>
  [...files].reduce((bytes, file) => bytes + file.length, 0);

/** The room that all the app's files share. It has no end until `leaveFree` gives it a size. */
export function createDisk(keep: Keep) {
  const state = keep('disk', { size: Infinity, reserve: 0, aside: new Map<string, Uint8Array>() });
  const { aside } = state;
  const holders = [() => state.reserve + sizeOf(aside.values())];

  const used = () => holders.reduce((bytes, held) => bytes + held(), 0);
  const free = () => (state.size === Infinity ? Infinity : Math.max(0, state.size - used()));
  /** Even an empty file needs some. */
  const hasRoomFor = (bytes: number) => Math.max(1, bytes) <= free();

  function needRoomFor(bytes: number) {
    if (!hasRoomFor(bytes)) throw new Error('ENOSPC (No space left on device)');
  }

  return {
    aside,
    free,
    hasRoomFor,
    needRoomFor,
    reserve: () => state.reserve,
    /** Counts a part's files against the disk. */
    holds: (bytes: () => number) => void holders.push(bytes),
    /** Other apps take or give back room until this much is left. Deleting a file makes more. */
    leaveFree: (bytes: number) => void (state.size = used() + bytes),
    /** Other apps take all the room, and whatever is deleted too. */
    fillUp: () => void (state.size = 0),

    connect: (
      process: AppProcess,
      database: PhoneDatabase,
      screenshots: Map<string, Uint8Array>,
    ): Storage =>
      process.module('storage', {
        freeBytes: free,
        reserveBytes: () => state.reserve,
        writeReserve(bytes: number) {
          needRoomFor(bytes - state.reserve);
          state.reserve = bytes;
        },
        deleteReserve() {
          const wasHeld = state.reserve > 0;
          state.reserve = 0;
          return wasHeld;
        },
        setDatabaseAside(_name: string, folder: string) {
          needRoomFor(0);
          aside.set(`${folder}/dawnlatch.db`, database.export().slice());
          database.load();
        },
        setScreenshotsAside(folder: string) {
          for (const [name, bytes] of screenshots)
            aside.set(`${folder}/screenshots/${name}`, bytes);
          screenshots.clear();
        },
        listAside: () => [...aside].map(([path, { length }]) => ({ path, size: length })),
        openAside: (path: string) => sourceOf(aside.get(path), process),
        deleteAside: () => aside.clear(),
      }),
  };
}

export type Disk = ReturnType<typeof createDisk>;
