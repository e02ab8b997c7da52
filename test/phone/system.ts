import type { PhoneSystem } from '@/device/system/systemDevice';

import type { AppProcess } from './process';

export function createSystem(changed: () => void) {
  let sharing: string | null = null;

  return {
    /** The text on the share sheet, while that is open. */
    sharing: () => sharing,
    closeShareSheet() {
      sharing = null;
      changed();
    },
    connect: (process: AppProcess): PhoneSystem => ({
      readBuild: () => ({ make: 'Simulated phone', android: '14 (API 34)' }),
      ...process.module('system', { share: (text: string) => void (sharing = text) }),
    }),
  };
}
