import { LAUNCHER } from './apps';

/** In density-independent pixels. */
export const DISPLAY = { width: 390, height: 844 };

export interface PhoneWindow {
  id: number;
  packageId: string;
  bounds: { left: number; top: number; right: number; bottom: number };
}

/** What is on screen: one app, or two in split screen. */
export function createWindows() {
  let lastId = 0;
  let shown: PhoneWindow[] = [];
  const find = (packageId: string) => shown.find((window) => window.packageId === packageId);

  /** Stacks these apps from the top down. One that is already on screen keeps its window. */
  function show(packages: string[]) {
    const height = DISPLAY.height / packages.length;
    shown = packages.map((packageId, row) => ({
      id: find(packageId)?.id ?? ++lastId,
      packageId,
      bounds: { left: 0, top: row * height, right: DISPLAY.width, bottom: (row + 1) * height },
    }));
  }

  show([LAUNCHER]);
  return { show, list: () => shown, showing: (packageId: string) => find(packageId) !== undefined };
}

export type Windows = ReturnType<typeof createWindows>;
