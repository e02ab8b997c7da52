import type { Haptics } from '@/device/device';

import type { AppProcess } from './process';

export function createHaptics() {
  const felt: (keyof Haptics)[] = [];

  return {
    felt,
    connect(process: AppProcess): Haptics {
      const buzz = (strength: keyof Haptics) => () => {
        if (process.alive()) felt.push(strength);
      };
      return { light: buzz('light'), firm: buzz('firm') };
    },
  };
}
