import type { InstalledApp } from '@/domain/blocker';

import { drawIcon } from './appIcons';
import type { Keep } from './storage';

export const DAWNLATCH = 'app.dawnlatch';
export const LAUNCHER = 'com.android.launcher3';
export const SETTINGS = 'com.android.settings';
/** Going to one of these is leaving the app that was on screen. */
export const HOMES = [DAWNLATCH, LAUNCHER];
/** Never offered for protection, and never covered. */
export const EXEMPT = [...HOMES, SETTINGS];

export const METATRADER = 'net.metaquotes.metatrader5';
export const TRADINGVIEW = 'com.tradingview.tradingviewapp';
export const BINANCE = 'com.binance.dev';
/** A made-up package: only its label says that it is a trading app. */
export const TRADOVATE = 'com.example.futures';
export const MESSAGES = 'com.example.messages';

export const DEFAULT_APPS: InstalledApp[] = [
  { packageId: METATRADER, label: 'MetaTrader 5', iconUri: drawIcon('candles', '#2F6FB5') },
  { packageId: TRADINGVIEW, label: 'TradingView', iconUri: drawIcon('line', '#30343F') },
  { packageId: BINANCE, label: 'Binance', iconUri: drawIcon('coin', '#B7860B') },
  { packageId: TRADOVATE, label: 'Tradovate', iconUri: drawIcon('bars', '#5B52D1') },
  { packageId: MESSAGES, label: 'Messages', iconUri: drawIcon('bubble', '#2E9B63') },
  {
    packageId: 'com.example.calendar',
    label: 'Calendar',
    iconUri: drawIcon('calendar', '#D2573F'),
  },
  { packageId: 'com.example.music', label: 'Music', iconUri: drawIcon('music', '#C2477F') },
  { packageId: 'com.example.notes', label: 'Notes', iconUri: drawIcon('page', '#1C8A9B') },
];

export type AppToInstall = Omit<InstalledApp, 'iconUri'> & Partial<InstalledApp>;

const withIcon = (app: AppToInstall): InstalledApp => ({ iconUri: null, ...app });

const appWithId = (packageId: string): AppToInstall =>
  DEFAULT_APPS.find((app) => app.packageId === packageId) ?? { packageId, label: packageId };

export function createApps(keep: Keep, apps: AppToInstall[] = DEFAULT_APPS) {
  const state = keep('apps', { installed: apps.map(withIcon) });
  const without = (packageId: string) =>
    state.installed.filter((app) => app.packageId !== packageId);

  return {
    list: () => state.installed.map((app) => ({ ...app })),
    find: (packageId: string) => state.installed.find((app) => app.packageId === packageId),
    install(appOrId: AppToInstall | string) {
      const app = typeof appOrId === 'string' ? appWithId(appOrId) : appOrId;
      state.installed = [...without(app.packageId), withIcon(app)];
    },
    uninstall(packageId: string) {
      state.installed = without(packageId);
    },
  };
}

export type Apps = ReturnType<typeof createApps>;
