import pTimeout from 'p-timeout';
import { z } from 'zod';

import {
  type BlockerHealth,
  type InstalledApp,
  LOG_KINDS,
  type LogEntry,
  type Snapshot,
} from '@/domain/blocker';
import type { ClockReading } from '@/domain/model';

import type { Spec } from './NativeBlocker';

/** Every call settles: one that the bridge leaves hanging rejects. */
export interface Blocker {
  publish(snapshot: Snapshot): Promise<void>;
  /** Locks without the bridge: the service reads a missing snapshot as closed. */
  dropSnapshot(): Promise<void>;
  readLog(): Promise<LogEntry[]>;
  eraseRecords(): Promise<void>;
  listApps(): Promise<InstalledApp[]>;
  health(): Promise<BlockerHealth>;
  readClocks(): Promise<ClockReading>;
  openAccessibilitySettings(): Promise<void>;
  openAppInfo(): Promise<void>;
  openLauncher(): Promise<void>;
}

export const BRIDGE_TIMEOUT_MS = 2000;
// The first listing draws every app's icon into a file.
const LISTING_TIMEOUT_MS = 20_000;

const logKind = z.enum(LOG_KINDS);
const serviceHealth = z.enum(['running', 'stalled', 'off']);

const within = async <T>(call: () => Promise<T>, milliseconds = BRIDGE_TIMEOUT_MS): Promise<T> =>
  pTimeout(call(), { milliseconds, message: 'The blocker did not answer.' });

export function createBlocker(native: Spec, deleteSnapshotFile: () => Promise<void>): Blocker {
  return {
    publish: (snapshot) => within(() => native.publish(snapshot)),
    dropSnapshot: () => within(deleteSnapshotFile),
    async readLog() {
      const entries = await within(() => native.readLog());
      return entries.map((entry) => ({ ...entry, kind: logKind.parse(entry.kind) }));
    },
    eraseRecords: () => within(() => native.eraseRecords()),
    listApps: () => within(() => native.listApps(), LISTING_TIMEOUT_MS),
    health: async () => serviceHealth.parse(await within(() => native.health())),
    readClocks: () => within(() => native.readClocks()),
    openAccessibilitySettings: () => within(() => native.openAccessibilitySettings()),
    openAppInfo: () => within(() => native.openAppInfo()),
    openLauncher: () => within(() => native.openLauncher()),
  };
}
