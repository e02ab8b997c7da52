import type { Instant, LocalTime, Region } from '@/domain/model';

import type { Blocker } from './blocker/blocker';
import type { Documents } from './documents/documentDevice';
import type { NotificationDevice } from './notifications/notificationDevice';
import type { PictureDevice } from './pictures/pictureDevice';
import type { PhoneSystem } from './system/systemDevice';
import type { Storage } from './storage/storageDevice';

export interface Clock {
  now(): Instant;
  /** Read afresh each time: the trader can travel or change a setting while the app runs. */
  region(): Region;
}

/** Small preferences that no lock depends on. */
export interface FlagStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Haptics {
  light(): void;
  firm(): void;
}

/** Everything that the app asks of the phone, apart from its database. */
export interface Device extends PictureDevice, NotificationDevice {
  clock: Clock;
  blocker: Blocker;
  documents: Documents;
  flags: FlagStorage;
  haptics: Haptics;
  system: PhoneSystem;
  storage: Storage;
}

export const localTimeOn = ({ clock }: Device): LocalTime => ({
  now: clock.now(),
  region: clock.region(),
});
