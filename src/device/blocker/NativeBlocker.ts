import { type TurboModule, TurboModuleRegistry } from 'react-native';

// Codegen reads this file, so it holds plain shapes only. Instants are epoch milliseconds.

export type NativeClocks = { wall: number; elapsed: number; boot: number };

/** What a cover says. `{app}` stands for the app's name. An empty text is left out. */
export type NativeWords = {
  /** ring (a large countdown), card (a small one, under `note`) or plain (none). */
  look: string;
  title: string;
  reason: string;
  countdownLabel: string;
  note: string;
};

/**
 * Applies while the phone's clock is in the first range and real time is in the second, each from
 * its start until just before its end. Real time is the snapshot's `now`, run on from its `clocks`.
 */
export type NativePeriod = {
  wallFrom: number | null;
  wallUntil: number | null;
  realFrom: number | null;
  realUntil: number | null;
  /** An index into the snapshot's `words`, or null if the apps are usable. */
  words: number | null;
  /** Apps that have left the list, but that this period still covers. Never logged. */
  alsoCovers: string[];
  /** Whether the trader's opening an app is an attempt. */
  counts: boolean;
  /** The countdown runs from `ringFrom` to `ringUntil`, in real time or by the phone's clock. */
  ringFrom: number;
  ringUntil: number;
  ringIsReal: boolean;
};

/** The apps are usable only until the phone's clock has been outside this range. */
export type NativeLease = {
  from: number;
  until: number;
  /** While clock moves total less than this, time is not taken to have gone back. */
  slack: number;
};

export type NativePrompt = {
  /** Real milliseconds from the timer's start until an arrival is asked. */
  after: number;
  /** In real time; null until the trader has been in a protected app. */
  startedAt: number | null;
  /** The app that they were in then, or empty. */
  startedIn: string;
  title: string;
  /** `{app}` and `{time}` stand for where and when the timer started. */
  reason: string;
  figure: string;
  caption: string;
};

/** Covers one app in any state, until a real time. */
export type NativeTest = { packageId: string; until: number; words: number };

export type NativeSnapshot = {
  packages: string[];
  /** Covered when the packages are, should one be installed. Never logged or prompted. */
  newcomers: string[];
  clocks: NativeClocks;
  now: number;
  words: NativeWords[];
  /** The first that applies decides. With none, the apps are covered and nothing counts. */
  periods: NativePeriod[];
  lease: NativeLease | null;
  prompt: NativePrompt | null;
  test: NativeTest | null;
  /** The last log number that this snapshot takes account of. */
  logSeen: number;
  /** The last log number that the database holds. */
  logCursor: number;
};

export type NativeLogEntry = {
  number: number;
  /** One of LOG_KINDS. */
  kind: string;
  /** Empty unless it is about an app. */
  packageId: string;
  wall: number;
  elapsed: number;
  boot: number;
  /** The phone's time zone id at that moment. */
  zone: string;
};

export type NativeApp = { packageId: string; label: string; iconUri: string | null };

/** `delay` is the milliseconds from Android's event to the cover. */
export type NativeCoverTiming = { packageId: string; wall: number; delay: number };

export type NativeServiceError = { at: number; cause: string };

export interface Spec extends TurboModule {
  publish(snapshot: NativeSnapshot): Promise<void>;
  /** The first `limit` entries whose numbers are above `after`. */
  readLog(after: number, limit: number): Promise<NativeLogEntry[]>;
  /** Null if there is none, or if it was an orderly shutdown. */
  readLastSignOfLife(): Promise<NativeClocks | null>;
  /** The packages last published, even if the snapshot is gone. */
  readPackages(): Promise<string[]>;
  /** Writes the file `spare`, whole or not at all, then `spare-seal`. An empty text deletes `spare`. */
  writeSpare(text: string): Promise<void>;
  /** Makes the empty file `seal`. Deleting it records a lock where nothing can be written. */
  makeSeal(): Promise<void>;
  /** What the service makes of the snapshot now: missing, damaged, covered or open. */
  readSnapshotState(): Promise<string>;
  /** The latest ten, newest first. */
  readCoverTimings(): Promise<NativeCoverTiming[]>;
  /** The latest ten that differ, newest first. */
  readServiceErrors(): Promise<NativeServiceError[]>;
  /** Deletes the log, the timings, the errors and the cached icons. Numbering goes on. */
  eraseRecords(): Promise<void>;
  listApps(): Promise<NativeApp[]>;
  /** The installed apps whose package id contains any of these, without icons. */
  findApps(idParts: string[]): Promise<NativeApp[]>;
  openApp(packageId: string): Promise<void>;
  /** off, stalled (enabled but not running) or running. */
  health(): Promise<string>;
  readClocks(): Promise<NativeClocks>;
  openAccessibilitySettings(): Promise<void>;
  openAppInfo(): Promise<void>;
  openLauncher(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Blocker');
