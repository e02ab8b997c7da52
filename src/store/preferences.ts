import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { FlagStorage } from '@/device/device';
import type { DayDate, Instant } from '@/domain/model';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  /** The trader agreed to the accessibility disclosure. */
  disclosureAgreed: boolean;
  exactAlarmsOffered: boolean;
  lockTestPassed: boolean;
  /** Home does not offer the lock test before this day. */
  lockTestPutOffUntil: DayDate | null;
  /** Home offers a morning reminder, as it does after set-up. */
  offersReminder: boolean;
  /** Show the ongoing notification while the session is open. */
  sessionNotice: boolean;
  lastBackupAt: Instant | null;
  /** The start of the day on which Home’s suggestion of a backup was last dismissed. */
  backupDismissedAt: Instant | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  disclosureAgreed: false,
  exactAlarmsOffered: false,
  lockTestPassed: false,
  lockTestPutOffUntil: null,
  offersReminder: false,
  sessionNotice: false,
  lastBackupAt: null,
  backupDismissedAt: null,
};

export const createPreferencesStore = (flags: FlagStorage) =>
  createStore<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      storage: createJSONStorage(() => ({
        ...flags,
        // Nothing waits for this write, and the next one stores every preference again.
        setItem: (key, value) => flags.setItem(key, value).catch(() => undefined),
      })),
      skipHydration: true,
    }),
  );
