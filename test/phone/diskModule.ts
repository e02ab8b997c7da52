import type { Storage } from '@/device/storage/storageDevice';

import type { PhoneDatabase } from './database';
import type { Disk } from './disk';
import { sourceOf } from './documentsFiles';
import type { AppProcess } from './process';

/** The app's reserve, and the files that it sets aside. */
export const connectStorage = (
  { state, aside, free, needRoomFor }: Disk,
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
      for (const [name, bytes] of screenshots) aside.set(`${folder}/screenshots/${name}`, bytes);
      screenshots.clear();
    },
    listAside: () => [...aside].map(([path, { length }]) => ({ path, size: length })),
    openAside: (path: string) => sourceOf(aside.get(path), process),
    deleteAside: () => aside.clear(),
  });
