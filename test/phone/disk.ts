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
    state,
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
  };
}

export type Disk = ReturnType<typeof createDisk>;
