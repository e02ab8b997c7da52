import type { Storage } from '@/device/storage/storageDevice';
import { isDiskFull } from '@/domain/failure';

export const RESERVE_BYTES = 4_000_000;
/** Taking the reserve must not be what fills the disk. */
const ROOM_TO_TAKE = 3 * RESERVE_BYTES;

/** Room that is kept back, so that the day can go on when the disk fills. */
export function createReserve(storage: Storage) {
  let state: 'unknown' | 'held' | 'spent' = 'unknown';

  async function take() {
    if ((await storage.reserveBytes()) >= RESERVE_BYTES) return 'held';
    if ((await storage.freeBytes()) < ROOM_TO_TAKE) return 'spent';
    await storage.writeReserve(RESERVE_BYTES);
    return 'held';
  }

  return {
    isSpent: () => state === 'spent',

    /** If `write` finds the disk full, gives up the reserve and tries it again. */
    async withRoom<T>(write: () => Promise<T>): Promise<T> {
      try {
        return await write();
      } catch (error) {
        if (!isDiskFull(error) || !(await storage.deleteReserve().catch(() => false))) throw error;
        state = 'spent';
        return write();
      }
    },

    /** Never rejects. */
    async takeIfRoom(): Promise<void> {
      if (state !== 'held') state = await take().catch(() => state);
    },
  };
}

export type Reserve = ReturnType<typeof createReserve>;
