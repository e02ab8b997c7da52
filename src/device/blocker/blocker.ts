import pTimeout from 'p-timeout';
import { z } from 'zod';

import {
  type BlockerHealth,
  type InstalledApp,
  LOG_KINDS,
  type LogEntry,
  type Snapshot,
} from '@/domain/blocker';

import type { Spec } from './NativeBlocker';

/** The native module, with checked values. Every call settles: one that hangs rejects. */
export interface Blocker extends Omit<Spec, 'publish' | 'readLog' | 'health' | 'getConstants'> {
  publish(snapshot: Snapshot): Promise<void>;
  /** Locks without the bridge or free space: the service covers the apps if it has no snapshot. */
  dropSnapshot(): Promise<void>;
  /** This and the next four need neither the bridge nor free space. */
  breakSeal(name: SealName): Promise<void>;
  isSealIntact(name: SealName): Promise<boolean>;
  readSpare(): Promise<string | null>;
  hasSnapshot(): Promise<boolean>;
  /** At any time, by this release or an earlier one. */
  hasPublished(): Promise<boolean>;
  /** Every entry whose number is above `after`. */
  readLog(after: number): Promise<LogEntry[]>;
  listApps(): Promise<InstalledApp[]>;
  health(): Promise<BlockerHealth>;
}

/** Deleting one records a lock that was saved nowhere, or one that the spare lacks. */
type SealName = 'seal' | 'spare-seal';
type FileName = 'snapshot' | 'packages' | 'spare' | SealName;

/** The blocker's folder, reached without its bridge. */
interface Folder {
  /** Null if there is no such file. */
  read(name: FileName): Promise<string | null>;
  delete(name: FileName): Promise<void>;
}

export const BRIDGE_TIMEOUT_MS = 2000;
// The first listing draws every app's icon into a file.
const LISTING_TIMEOUT_MS = 20_000;
/** Few enough to cross the bridge well within its time, however long the log is. */
const ENTRIES_A_CALL = 5000;

const logKind = z.enum(LOG_KINDS);
const serviceHealth = z.enum(['running', 'stalled', 'off']);

const within = async <T>(call: () => Promise<T>, milliseconds = BRIDGE_TIMEOUT_MS): Promise<T> =>
  pTimeout(call(), { milliseconds, message: 'The blocker did not answer.' });

export function createBlocker(native: Spec, folder: Folder): Blocker {
  const has = async (name: FileName) => (await within(() => folder.read(name))) !== null;

  async function readLog(after: number): Promise<LogEntry[]> {
    const read = await within(() => native.readLog(after, ENTRIES_A_CALL));
    const entries = read.map((entry) => ({ ...entry, kind: logKind.parse(entry.kind) }));
    const last = entries[ENTRIES_A_CALL - 1];
    return last ? entries.concat(await readLog(last.number)) : entries;
  }

  return {
    publish: (snapshot) => within(() => native.publish(snapshot)),
    dropSnapshot: () => within(() => folder.delete('snapshot')),
    readLog,
    readLastSignOfLife: () => within(() => native.readLastSignOfLife()),
    readPackages: () => within(() => native.readPackages()),
    writeSpare: (text) => within(() => native.writeSpare(text)),
    readSpare: () => within(() => folder.read('spare')),
    makeSeal: () => within(() => native.makeSeal()),
    breakSeal: (name) => within(() => folder.delete(name)),
    isSealIntact: has,
    hasSnapshot: () => has('snapshot'),
    hasPublished: () => has('packages'),
    readSnapshotState: () => within(() => native.readSnapshotState()),
    readCoverTimings: () => within(() => native.readCoverTimings()),
    readServiceErrors: () => within(() => native.readServiceErrors()),
    eraseRecords: () => within(() => native.eraseRecords()),
    listApps: () => within(() => native.listApps(), LISTING_TIMEOUT_MS),
    findApps: (idParts) => within(() => native.findApps(idParts)),
    openApp: (packageId) => within(() => native.openApp(packageId)),
    health: async () => serviceHealth.parse(await within(() => native.health())),
    readClocks: () => within(() => native.readClocks()),
    openAccessibilitySettings: () => within(() => native.openAccessibilitySettings()),
    openAppInfo: () => within(() => native.openAppInfo()),
    openLauncher: () => within(() => native.openLauncher()),
  };
}
