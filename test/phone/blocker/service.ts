// `npm run build:core` compiles this from the Kotlin core and Facade.kt.
import core from '../../../.cache/kotlin/blocker-core.js';
import type {
  NativeClocks,
  NativeCoverTiming,
  NativeLogEntry,
  NativeServiceError,
  NativeSnapshot,
} from '@/device/blocker/NativeBlocker';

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
  timeOfDay(wall: number): string;
  /** The launcher is a window too. */
  windows(): AppWindow[];
  display(): Bounds;
  isScreenOn(): boolean;
  labelOf(packageId: string): string | null;
  hasRoomFor(bytes: number): boolean;
  exempt: string[];
  homes: string[];
  fontScale: number;
}

export interface Cover {
  windowId: number;
  packageId: string;
  bounds: Bounds;
  form: 'full' | 'compact' | 'short' | 'badge' | 'picture_in_picture';
  look: 'ring' | 'card' | 'plain' | 'prompt';
  isPrompt: boolean;
  title: string;
  reason: string;
  note: string;
  countdownLabel: string;
  figure: string;
  caption: string;
  /** The countdown's ends, by the phone's clock. */
  ringFrom: number | null;
  until: number | null;
}

export type BlockerFiles = Record<string, string>;
export type BlockerService = ReturnType<typeof createBlockerService>;

/** Stands in for the Android shell. Like it, this only translates: the Kotlin core decides. */
export function createBlockerService(system: BlockerSystem, files: BlockerFiles = {}) {
  const mailbox = new core.CoreMailbox(system, files);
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
    minutePassed: (): void => guard?.minutePassed(),
    screenSwitched: (): void => guard?.screenSwitched(),
    shuttingDown: (): void => guard?.shuttingDown(),
    /** Taps "Nothing new", if it is there. */
    answerPrompt() {
      const prompt = output.covers.find((cover) => cover.isPrompt);
      if (prompt) guard?.answerPrompt(prompt.packageId);
    },
    /** On the elapsed clock. */
    nextLookAt: () => output.nextLookAt,
    timerFired: look,
    covers: () => output.covers,
    publish(snapshot: NativeSnapshot) {
      mailbox.publish(snapshot);
      look();
    },
    readLog: (after = 0, limit = Infinity): NativeLogEntry[] => mailbox.readLog(after, limit),
    readLastSignOfLife: (): NativeClocks | null => mailbox.readLastSignOfLife(),
    readPackages: (): string[] => [...mailbox.readPackages()],
    writeSpare: (text: string): void => void mailbox.writeSpare(text),
    makeSeal: (): void => void mailbox.makeSeal(),
    readSnapshotState: (): string => mailbox.readSnapshotState(),
    readCoverTimings: (): NativeCoverTiming[] => mailbox.readCoverTimings(),
    readServiceErrors: (): NativeServiceError[] => mailbox.readServiceErrors(),
    /** As the shell does when a callback throws. */
    noteError: (cause: string): void => void mailbox.noteError(cause),
    eraseRecords: (): void => mailbox.eraseRecords(),
    /** As on a phone, the service is not told: it finds out at its next look. */
    deleteFile(name: string) {
      Reflect.deleteProperty(files, name);
    },
  };
}
