import type { FlagStorage } from '@/device/device';

import { type Disk, sizeOf } from './disk';
import type { AppProcess } from './process';
import type { Keep } from './storage';

export function createFlags(keep: Keep, disk: Disk) {
  const { values } = keep('flags', { values: new Map<string, string>() });
  disk.holds(() => sizeOf(values.values()));

  return {
    values,
    connect: (process: AppProcess): FlagStorage =>
      process.module('flags', {
        getItem: (key: string) => values.get(key) ?? null,
        setItem(key: string, value: string) {
          disk.needRoomFor(value.length);
          values.set(key, value);
        },
        removeItem: (key: string) => void values.delete(key),
        clear: () => values.clear(),
      }),
  };
}
