import { type TurboModule, TurboModuleRegistry } from 'react-native';

// Codegen reads this file, so it holds plain shapes only. Instants are epoch milliseconds.

export type NativeSnapshot = {
  packages: string[];
  /** pre_checklist, open or closed. */
  state: string;
  /** Why the day closed, as the overlay says it. Empty unless closed. */
  reason: string;
  /** The state holds from this instant until just before `validUntil`. */
  validFrom: number;
  validUntil: number;
  /** Where the countdown's ring is empty; it is full at `validUntil`. */
  ringFrom: number;
  /** The resets after `validUntil`, in order. */
  resets: number[];
  /** The last log number that the database holds. */
  logCursor: number;
};

export type NativeLogEntry = {
  number: number;
  /** attempt, visit, clock_changed, started or switched_off. */
  kind: string;
  /** Empty unless an attempt or a visit. */
  packageId: string;
  wall: number;
  elapsed: number;
  boot: number;
  /** The phone's time zone id at that moment. */
  zone: string;
};

export type NativeClocks = { wall: number; elapsed: number; boot: number };

export type NativeApp = { packageId: string; label: string; iconUri: string | null };

export interface Spec extends TurboModule {
  publish(snapshot: NativeSnapshot): Promise<void>;
  readLog(): Promise<NativeLogEntry[]>;
  /** Deletes the log and the cached icons. Numbering goes on from the snapshot's cursor. */
  eraseRecords(): Promise<void>;
  listApps(): Promise<NativeApp[]>;
  /** off, stalled (enabled but not running) or running. */
  health(): Promise<string>;
  readClocks(): Promise<NativeClocks>;
  openAccessibilitySettings(): Promise<void>;
  openAppInfo(): Promise<void>;
  openLauncher(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Blocker');
