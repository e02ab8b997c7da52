import type { Instant, SessionState, ClockReading } from './model';

/** `stalled` is enabled but not running; `unreachable` is a bridge that failed or hung. */
export type BlockerHealth = 'running' | 'stalled' | 'off' | 'unreachable';

export const LOG_KINDS = ['attempt', 'visit', 'clock_changed', 'started', 'switched_off'] as const;

export interface LogEntry extends ClockReading {
  number: number;
  kind: (typeof LOG_KINDS)[number];
  packageId: string;
  zone: string;
}

/** All that the accessibility service knows of the day. */
export interface Snapshot {
  packages: string[];
  state: SessionState;
  reason: string;
  validFrom: Instant;
  validUntil: Instant;
  ringFrom: Instant;
  resets: Instant[];
  logCursor: number;
}

export interface InstalledApp {
  packageId: string;
  label: string;
  iconUri: string | null;
}
