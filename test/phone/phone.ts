import mitt from 'mitt';

import type { Device } from '@/device/device';

import { createAccessibility } from './accessibility';
import { type AppToInstall, createApps, DAWNLATCH, EXEMPT, LAUNCHER, SETTINGS } from './apps';
import { type ClockOptions, createClock } from './clock';
import { createDatabase } from './database';
import { createDisk } from './disk';
import { connectStorage } from './diskModule';
import { createDocuments } from './documents';
import { createFaults } from './faults';
import { createFlags } from './flags';
import { createHaptics } from './haptics';
import { createNotifications } from './notifications';
import { createPictures } from './pictures';
import { type AppProcess, createProcess } from './process';
import { connectDatabase } from './sqliteModule';
import { keepIn, type Stored } from './storage';
import { createSystem } from './system';
import { createWindows } from './windows';

const MINUTE = 60_000;

export type ColorScheme = 'light' | 'dark';
export type SettingsPage = 'main' | 'accessibility' | 'appInfo';

export interface PhoneOptions extends ClockOptions {
  serviceOn?: boolean;
  /** Replaces the apps that are installed by default. */
  apps?: AppToInstall[];
  colorScheme?: ColorScheme;
  /** As the blocker sees it. */
  textScale?: number;
  /** An earlier phone's `stored` and database, to carry on from. */
  saved?: { stored: Stored; database: Uint8Array };
}

interface RunningApp {
  process: AppProcess;
  host: { device: Device; databaseName: string };
  /** The link that started the process. */
  link: string | null;
}

export async function createPhone(options: PhoneOptions) {
  const stored = options.saved?.stored ?? {};
  const keep = keepIn(stored);
  const events = mitt<{ change: undefined; tick: undefined; link: string }>();
  const changed = () => events.emit('change');

  const disk = createDisk(keep);
  const database = await createDatabase(disk, options.saved?.database);
  const clock = createClock(keep, options);
  const apps = createApps(keep, options.apps);
  const windows = createWindows(options.textScale);
  const accessibility = createAccessibility(
    keep,
    { clock, windows, apps, disk },
    options.serviceOn ?? true,
  );
  const faults = createFaults();
  const display = keep('display', { colorScheme: options.colorScheme ?? 'light' });
  // Each of these is a member of the phone, and of the device below.
  const parts = {
    documents: createDocuments(disk, changed),
    flags: createFlags(keep, disk),
    haptics: createHaptics(),
    system: createSystem(changed),
    pictures: createPictures(keep, disk, changed),
    notifications: createNotifications(keep, { clock, changed, openApp, openSettings }),
  };

  const deviceFor = (process: AppProcess): Device => ({
    clock: { now: clock.now, region: clock.region },
    blocker: accessibility.connect(process, {
      openApp: (packageId) => show(packageId),
      openAccessibilitySettings: () => openSettings('accessibility'),
      openAppInfo: () => openSettings('appInfo'),
      openLauncher: goHome,
    }),
    documents: parts.documents.connect(process),
    flags: parts.flags.connect(process),
    haptics: parts.haptics.connect(process),
    system: parts.system.connect(process),
    storage: connectStorage(disk, process, database, parts.pictures.files),
    ...parts.pictures.connect(process),
    ...parts.notifications.connect(process),
  });

  let app: RunningApp | undefined;
  let settings = { pages: [] as SettingsPage[], openedFrom: LAUNCHER };
  let interrupted = [LAUNCHER];
  let lastMinuteTick = clock.now();

  /** Something that the trader does, which whoever draws the phone must hear of. */
  const action =
    <Args extends unknown[]>(run: (...args: Args) => void) =>
    (...args: Args) => {
      run(...args);
      changed();
    };

  function startApp(link: string | null = null) {
    if (app) return app;
    const process = createProcess({ faults, kill, changed });
    const host = { device: deviceFor(process), databaseName: connectDatabase(database, process) };
    return (app = { process, host, link });
  }

  const show = action((...packages: string[]) => {
    const missing = packages.find((id) => !EXEMPT.includes(id) && !apps.find(id));
    if (missing) throw new Error(`${missing} is not installed.`);
    switchScreen(true);
    if (packages.includes(DAWNLATCH)) startApp();
    if (!packages.includes(SETTINGS)) settings = { pages: ['main'], openedFrom: LAUNCHER };
    const arriving = packages.filter((id) => !windows.showing(id));
    if (arriving.length === 0 && packages.length === windows.list().length) return;
    windows.show(packages);
    announceWindows();
  });

  function announceWindows() {
    for (const { packageId, id } of windows.list()) {
      accessibility.bound()?.windowsChanged(packageId, id);
    }
  }

  function switchScreen(on: boolean) {
    if (on === windows.isScreenOn()) return;
    windows.switchScreen(on);
    accessibility.bound()?.screenSwitched();
  }

  function tickMinute() {
    lastMinuteTick = clock.now();
    accessibility.bound()?.minutePassed();
  }

  const goHome = () => show(LAUNCHER);

  function closeWindow(packageId: string) {
    if (!windows.showing(packageId)) return;
    show(windows.list().find((other) => other.packageId !== packageId)?.packageId ?? LAUNCHER);
  }

  /** Brings Dawnlatch to the front, as its icon or a link does. */
  function openApp(link?: string) {
    const wasRunning = app !== undefined;
    const { host } = startApp(link);
    show(DAWNLATCH);
    if (link && wasRunning) events.emit('link', link);
    return host;
  }

  function openSettings(page: SettingsPage) {
    if (windows.showing(SETTINGS)) settings.pages.push(page);
    else
      settings = { pages: [page], openedFrom: windows.showing(DAWNLATCH) ? DAWNLATCH : LAUNCHER };
    show(SETTINGS);
  }

  const kill = action(() => {
    app?.process.end();
    app = undefined;
    closeWindow(DAWNLATCH);
  });

  return {
    ...parts,
    events,
    stored,
    faults,
    disk,

    app: () => app,
    /** Starts the process with no window, as an alarm does. */
    startApp,
    openApp,
    kill,
    goHome,
    launch: (packageId: string) => show(packageId),
    splitScreen: (top: string, bottom: string) => show(top, bottom),
    /** Brings an app over whatever is on screen, as a call or an alarm comes. */
    interrupt(packageId: string) {
      interrupted = windows.list().map((window) => window.packageId);
      show(packageId);
    },
    endInterruption: () => show(...interrupted),
    /** There is no lock screen, so on is also unlocked. Showing any app switches it on. */
    switchScreen: action(switchScreen),
    isScreenOn: windows.isScreenOn,
    openSettings,
    settingsPage: () => settings.pages.at(-1) ?? 'main',
    /** Back, when the app in front has no use for it. */
    leave() {
      if (!windows.showing(SETTINGS)) return goHome();
      settings.pages.pop();
      show(settings.pages.length > 0 ? SETTINGS : settings.openedFrom);
    },
    resize: action((width: number, height: number) => {
      windows.resize({ width, height });
      announceWindows();
    }),
    windows: windows.list,
    showing: windows.showing,
    covers: () => accessibility.bound()?.covers() ?? [],
    pressOverlayButton: (link = 'dawnlatch://home') => openApp(link),
    answerPrompt: action(() => accessibility.bound()?.answerPrompt()),

    apps: apps.list,
    install: action(apps.install),
    uninstall: action((packageId: string) => {
      closeWindow(packageId);
      apps.uninstall(packageId);
    }),

    locale: clock.locale,
    now: clock.now,
    clocks: clock.read,
    zone: clock.zone,
    /** Only the last of a wait's minute ticks is sent, since each overwrites the one before. */
    wait: action((milliseconds: number) => {
      clock.wait(milliseconds);
      tickMinute();
    }),
    /** Fires the timers that `realTime` has made due. */
    tick() {
      clock.wait(0);
      if (Math.abs(clock.now() - lastMinuteTick) >= MINUTE) tickMinute();
      events.emit('tick');
    },
    setClock: action((wall: number) => {
      clock.set(wall);
      accessibility.bound()?.clockChanged();
      clock.wait(0);
    }),
    setZone: action((zone: string) => {
      clock.setZone(zone);
      accessibility.bound()?.clockChanged();
    }),
    colorScheme: () => display.colorScheme,
    setColorScheme: action((scheme: ColorScheme) => (display.colorScheme = scheme)),

    switchService: action(accessibility.switchTo),
    stallService: action(accessibility.stall),
    reviveService: action(accessibility.revive),
    service: {
      noteError: accessibility.noteError,
      health: accessibility.health,
      files: accessibility.files,
      readLog: accessibility.readLog,
      lastPublished: accessibility.lastPublished,
    },

    reboot: action(({ offFor = 0 }: { offFor?: number } = {}) => {
      accessibility.shutDown();
      kill();
      goHome();
      clock.restart(offFor);
      accessibility.revive();
      clock.wait(0);
    }),

    database: {
      query: database.query,
      export: database.export,
      /** Replaces or deletes the file, which ends the app's process first. */
      load(bytes?: Uint8Array) {
        kill();
        database.load(bytes);
      },
      statementCount: () => database.counts.statements,
      writeCount: () => database.counts.writes,
      inTransaction: () => database.inTransaction,
    },

    dispose() {
      events.all.clear();
      app?.process.end();
      app = undefined;
      database.close();
    },
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
