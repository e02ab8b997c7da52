import { type Blocker, createBlocker } from '@/device/blocker/blocker';
import type { NativeApp, NativeSnapshot } from '@/device/blocker/NativeBlocker';

import { EXEMPT } from './apps';
import { createBlockerService } from './blocker/service';
import type { PhoneClock } from './clock';
import type { AppProcess } from './process';
import type { Keep } from './storage';
import type { Windows } from './windows';

/** What the blocker's native module asks of the rest of the phone. */
interface Shell {
  listApps(): NativeApp[];
  openAccessibilitySettings(): void;
  openAppInfo(): void;
  openLauncher(): void;
}

/** Android's side of the blocker: the switch in Settings, the service's life, and the bridge. */
export function createAccessibility(keep: Keep, clock: PhoneClock, windows: Windows, on: boolean) {
  const state = keep('accessibility', {
    on,
    stalled: false,
    files: {},
    published: null as NativeSnapshot | null,
  });
  const system = {
    clocks: clock.read,
    zone: clock.zone,
    windows: windows.list,
    exempt: EXEMPT,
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
    readLog: () => service.readLog(),
    lastPublished: () => state.published,
    switchTo(next: boolean) {
      if (next === state.on) return;
      bound()?.disconnect({ switchedOff: true });
      respawn({ on: next, stalled: false });
    },
    stall: () => respawn({ stalled: true }),
    revive() {
      if (!service.running()) respawn({ stalled: false });
    },
    shutDown: () => bound()?.disconnect({ switchedOff: false }),
    connect(process: AppProcess, shell: Shell): Blocker {
      const native = process.module('bridge', {
        ...shell,
        publish(snapshot: NativeSnapshot) {
          service.publish(snapshot);
          state.published = snapshot;
        },
        readLog: () => service.readLog(),
        eraseRecords: () => service.eraseRecords(),
        readClocks: clock.read,
        health,
      });
      const deleteSnapshot = () =>
        process.call('file', 'deleteSnapshot', () => service.deleteSnapshot());
      return process.confine(createBlocker(native, deleteSnapshot));
    },
  };
}
