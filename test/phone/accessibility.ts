import { type Blocker, createBlocker } from '@/device/blocker/blocker';
import type { NativeSnapshot } from '@/device/blocker/NativeBlocker';

import { type Apps, EXEMPT, HOMES } from './apps';
import { type BlockerFiles, createBlockerService } from './blocker/service';
import type { PhoneClock } from './clock';
import { type Disk, sizeOf } from './disk';
import type { AppProcess } from './process';
import type { Keep } from './storage';
import type { Windows } from './windows';

/** What the blocker's native module asks of the rest of the phone. */
interface Shell {
  openApp(packageId: string): void;
  openAccessibilitySettings(): void;
  openAppInfo(): void;
  openLauncher(): void;
}

interface Hardware {
  clock: PhoneClock;
  windows: Windows;
  apps: Apps;
  disk: Disk;
}

/** Android's side of the blocker: the switch in Settings, the service's life, and the bridge. */
export function createAccessibility(
  keep: Keep,
  { clock, windows, apps, disk }: Hardware,
  on: boolean,
) {
  const state = keep('accessibility', {
    on,
    stalled: false,
    files: {} as BlockerFiles,
    published: null as NativeSnapshot | null,
  });
  disk.holds(() => sizeOf(Object.values(state.files)));
  const system = {
    clocks: clock.read,
    zone: clock.zone,
    windows: windows.list,
    timeOfDay: (wall: number) =>
      new Date(wall).toLocaleTimeString(clock.locale, {
        timeZone: clock.zone(),
        timeStyle: 'short',
      }),
    display: windows.display,
    isScreenOn: windows.isScreenOn,
    labelOf: (packageId: string) => apps.find(packageId)?.label ?? null,
    hasRoomFor: disk.hasRoomFor,
    exempt: EXEMPT,
    homes: HOMES,
    fontScale: windows.textScale,
  };

  /** The service's process starts with nothing but its files. */
  function spawn() {
    const fresh = createBlockerService(system, state.files);
    if (state.on && !state.stalled) fresh.connect();
    return fresh;
  }

  let service = spawn();
  const bound = () => (service.running() ? service : undefined);
  const health = () => (service.running() ? 'running' : state.on ? 'stalled' : 'off');

  function respawn(change: Partial<typeof state>) {
    Object.assign(state, change);
    service = spawn();
  }

  clock.addTimer({
    dueIn() {
      const at = bound()?.nextLookAt() ?? null;
      return at === null ? null : at - clock.read().elapsed;
    },
    fire: () => service.timerFired(),
  });

  return {
    files: state.files,
    /** The service, while the system sends it events. */
    bound,
    health,
    noteError: (cause: string) => service.noteError(cause),
    readLog: (after?: number, limit?: number) => service.readLog(after, limit),
    lastPublished: () => state.published,
    switchTo(next: boolean) {
      if (next ? service.running() : !state.on) return;
      bound()?.disconnect({ switchedOff: true });
      respawn({ on: next, stalled: false });
    },
    stall: () => respawn({ stalled: true }),
    revive() {
      if (!service.running()) respawn({ stalled: false });
    },
    shutDown() {
      bound()?.shuttingDown();
      bound()?.disconnect({ switchedOff: false });
    },
    connect(process: AppProcess, shell: Shell): Blocker {
      const native = process.module('bridge', {
        ...shell,
        publish(snapshot: NativeSnapshot) {
          service.publish(snapshot);
          state.published = snapshot;
        },
        readLog: (after: number, limit: number) => service.readLog(after, limit),
        readLastSignOfLife: () => service.readLastSignOfLife(),
        readPackages: () => service.readPackages(),
        writeSpare: (text: string) => service.writeSpare(text),
        makeSeal: () => service.makeSeal(),
        readSnapshotState: () => service.readSnapshotState(),
        readCoverTimings: () => service.readCoverTimings(),
        readServiceErrors: () => service.readServiceErrors(),
        listApps: apps.list,
        findApps: (idParts: string[]) =>
          apps
            .list()
            .filter((app) =>
              idParts.some((part) => app.packageId.toLowerCase().includes(part.toLowerCase())),
            )
            .map((app) => ({ ...app, iconUri: null })),
        eraseRecords: () => service.eraseRecords(),
        readClocks: clock.read,
        health,
      });
      const deleteFile = (name: string) =>
        process.call('file', name === 'snapshot' ? 'deleteSnapshot' : 'deleteSeal', () =>
          service.deleteFile(name),
        );
      const read = (name: string) =>
        process.call('blockerFile', name, () => state.files[name] ?? null);
      return process.confine(createBlocker(native, { read, delete: deleteFile }));
    },
  };
}
