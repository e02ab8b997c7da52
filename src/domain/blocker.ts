import type { ClockReading, Instant } from './model';

/** `stalled` is enabled but not running; `unreachable` is a bridge that failed or hung. */
export type BlockerHealth = 'running' | 'stalled' | 'off' | 'unreachable';

export const LOG_KINDS = [
  'attempt',
  'covered',
  'visit',
  'answered',
  'tested',
  'clock_changed',
  'started',
  'stopped',
  'switched_off',
] as const;

export interface LogEntry extends ClockReading {
  number: number;
  kind: (typeof LOG_KINDS)[number];
  packageId: string;
  zone: string;
}

// `device/blocker/NativeBlocker.ts` describes the snapshot's fields.

export interface CoverWords {
  look: 'ring' | 'card' | 'plain';
  title: string;
  reason: string;
  countdownLabel: string;
  note: string;
}

export interface SnapshotPeriod {
  wallFrom: Instant | null;
  wallUntil: Instant | null;
  realFrom: Instant | null;
  realUntil: Instant | null;
  words: number | null;
  alsoCovers: string[];
  counts: boolean;
  ringFrom: Instant;
  ringUntil: Instant;
  ringIsReal: boolean;
}

/** All that the accessibility service knows: when to cover which apps, and with what words. */
export interface Snapshot {
  packages: string[];
  newcomers: string[];
  clocks: ClockReading;
  now: Instant;
  words: CoverWords[];
  periods: SnapshotPeriod[];
  lease: { from: Instant; until: Instant; slack: number } | null;
  prompt: {
    after: number;
    startedAt: Instant | null;
    startedIn: string;
    title: string;
    reason: string;
    figure: string;
    caption: string;
  } | null;
  test: { packageId: string; until: Instant; words: number } | null;
  logSeen: number;
  logCursor: number;
}

export interface InstalledApp {
  packageId: string;
  label: string;
  iconUri: string | null;
}
