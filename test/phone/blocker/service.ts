// `npm run build:core` compiles this from the Kotlin core and Facade.kt.
import core from '../../../.cache/kotlin/blocker-core.js';
import type { NativeClocks, NativeLogEntry, NativeSnapshot } from '@/device/blocker/NativeBlocker';

/** In density-independent pixels. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface AppWindow {
  id: number;
  packageId: string;
  bounds: Bounds;
  pictureInPicture?: boolean;
}

export interface BlockerSystem {
  clocks(): NativeClocks;
  zone(): string;
  /** The launcher is a window too. None at all means that the screen is off or locked. */
  windows(): AppWindow[];
  exempt: string[];
  fontScale: number;
}

export interface Cover {
  windowId: number;
  packageId: string;
  bounds: Bounds;
  form: 'full' | 'compact' | 'short' | 'badge' | 'picture_in_picture';
  reason: string;
  /** The line beneath the ring. */
  note: string;
  countdownLabel: string;
  ringFrom: number | null;
  until: number | null;
}

export type BlockerFiles = Record<string, string>;
export type BlockerService = ReturnType<typeof createBlockerService>;

/** Stands in for the Android shell. Like it, this only translates: the Kotlin core decides. */
export function createBlockerService(system: BlockerSystem, files: BlockerFiles = {}) {
  const mailbox = new core.CoreMailbox(files);
  const output = { covers: [] as Cover[], nextLookAt: null as number | null };
  let guard = null;

  const look = (): void => guard?.look();

  function disconnect({ switchedOff }: { switchedOff: boolean }) {
    guard?.disconnect(!switchedOff);
    guard = null;
  }

  return {
    connect() {
      disconnect({ switchedOff: false });
      guard = new core.CoreGuard(system, files, output);
      guard.connect();
    },
    disconnect,
    running: () => guard !== null,
    windowsChanged: (packageId: string | null, windowId: number): void =>
      guard?.windowsChanged(packageId, windowId),
    clockChanged: (): void => guard?.clockChanged(),
    zoneChanged: look,
    /** On the elapsed clock. */
    nextLookAt: () => output.nextLookAt,
    timerFired: look,
    covers: () => output.covers,
    publish(snapshot: NativeSnapshot) {
      mailbox.publish(snapshot);
      look();
    },
    readLog: (): NativeLogEntry[] => mailbox.readLog(),
    eraseRecords: (): void => mailbox.eraseLog(),
    /** As on a phone, the service is not told: it finds out at its next look. */
    deleteSnapshot() {
      delete files.snapshot;
    },
  };
}
