import type { InstalledApp } from '../blocker';
import type { AppChoice } from '../lock/protectedApps';
import { foldForSearch } from '../searchText';
import { isTradingApp } from './tradingApps';

/** In the order listed. The long one is last, so that it buries nothing. */
const GROUPS = ['trading', 'uninstalled', 'other'] as const;

export type AppGroup = (typeof GROUPS)[number];

export interface ListedApp extends InstalledApp {
  group: AppGroup;
  searchName: string;
}

/** Without punctuation, so that "etrade" finds E*TRADE. */
const wordsOf = (text: string) =>
  foldForSearch(text)
    .replace(/[.*'-]/g, '')
    .split(' ');

/** What the picker offers: by group, then those already protected, then by name. */
export function listApps(
  installed: readonly InstalledApp[],
  saved: readonly AppChoice[],
): ListedApp[] {
  const installedIds = new Set(installed.map((app) => app.packageId));
  const savedIds = new Set(saved.map((app) => app.packageId));
  const uninstalled = saved
    .filter((app) => !installedIds.has(app.packageId))
    .map(({ packageId, label }) => ({ packageId, label, iconUri: null }));

  function groupOf(app: InstalledApp): AppGroup {
    if (!installedIds.has(app.packageId)) return 'uninstalled';
    return isTradingApp(app) ? 'trading' : 'other';
  }

  return [...installed, ...uninstalled]
    .map((app) => ({ ...app, group: groupOf(app), searchName: wordsOf(app.label).join('') }))
    .sort(
      (a, b) =>
        GROUPS.indexOf(a.group) - GROUPS.indexOf(b.group) ||
        Number(savedIds.has(b.packageId)) - Number(savedIds.has(a.packageId)) ||
        Number(a.searchName > b.searchName) - Number(a.searchName < b.searchName),
    );
}

export function searchApps(apps: readonly ListedApp[], query: string): ListedApp[] {
  const words = wordsOf(query);
  return apps.filter((app) => words.every((word) => app.searchName.includes(word)));
}
