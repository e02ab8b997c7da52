import type { InstalledApp } from '../blocker';
import type { AppChoice } from '../model';
import { foldForSearch } from '../searchText';
import { isTradingApp } from './tradingApps';

/** In the order listed. The long one is last, so that it buries nothing. */
const GROUPS = ['trading', 'uninstalled', 'other'] as const;

export type AppGroup = (typeof GROUPS)[number];

export interface ListedApp extends InstalledApp {
  group: AppGroup;
  searchName: string;
  /** What else it is found by, such as "mt5". */
  otherNames: string;
}

/** Without punctuation, so that "etrade" finds E*TRADE. */
const wordsOf = (text: string) =>
  foldForSearch(text)
    .replace(/[.*'-]/g, '')
    .split(' ');

const ALSO_CALLED = Object.entries({
  ibkr: 'interactivebrokers',
  mt4: 'metatrader4',
  mt5: 'metatrader5',
  thinkorswim: 'tos',
});
const INITIALS = /(?<!\S)\S|[A-Z\d]/g;

/** Its initials, and what traders call it. */
function otherNamesOf(label: string, searchName: string): string {
  const initials = foldForSearch(label.match(INITIALS)?.join('') ?? '');
  const known = ALSO_CALLED.filter(([name]) => searchName.includes(name));
  return [initials, ...known.map(([, other]) => other)].join(' ');
}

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
    .map((app) => {
      const searchName = wordsOf(app.label).join('');
      const otherNames = otherNamesOf(app.label, searchName);
      return { ...app, group: groupOf(app), searchName, otherNames };
    })
    .sort(
      (a, b) =>
        GROUPS.indexOf(a.group) - GROUPS.indexOf(b.group) ||
        Number(savedIds.has(b.packageId)) - Number(savedIds.has(a.packageId)) ||
        Number(a.searchName > b.searchName) - Number(a.searchName < b.searchName),
    );
}

export function searchApps(apps: readonly ListedApp[], query: string): ListedApp[] {
  const words = wordsOf(query);
  return apps.filter(({ searchName, otherNames }) =>
    words.every((word) => searchName.includes(word) || otherNames.includes(word)),
  );
}
