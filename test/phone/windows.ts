import { LAUNCHER } from './apps';

/** In density-independent pixels. */
const USUAL_DISPLAY = { width: 390, height: 844 };

export interface PhoneWindow {
  id: number;
  packageId: string;
  bounds: { left: number; top: number; right: number; bottom: number };
}

/** What is on screen: one app, or two in split screen. */
export function createWindows(textScale = 1) {
  let display = USUAL_DISPLAY;
  let screenOn = true;
  let lastId = 0;
  let shown: PhoneWindow[] = [];
  const find = (packageId: string) => shown.find((window) => window.packageId === packageId);

  /** Stacks these apps from the top down. One that is already on screen keeps its window. */
  function show(packages: string[]) {
    const height = Math.floor(display.height / packages.length);
    shown = packages.map((packageId, row) => ({
      id: find(packageId)?.id ?? ++lastId,
      packageId,
      bounds: { left: 0, top: row * height, right: display.width, bottom: (row + 1) * height },
    }));
  }

  function resize(size: typeof USUAL_DISPLAY) {
    display = size;
    show(shown.map(({ packageId }) => packageId));
  }

  show([LAUNCHER]);
  return {
    textScale,
    show,
    resize,
    display: () => ({ left: 0, top: 0, right: display.width, bottom: display.height }),
    isScreenOn: () => screenOn,
    switchScreen(on: boolean) {
      screenOn = on;
    },
    list: () => shown,
    showing: (packageId: string) => find(packageId) !== undefined,
  };
}

export type Windows = ReturnType<typeof createWindows>;
