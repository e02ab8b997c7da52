import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { createStore } from 'zustand';

import { createRunner, type Host } from '@/services/runner';
import { catchUp } from '@/services/session';
import type { Overview } from '@/services/overview';

import { createPreferences, DEFAULT_PREFERENCES } from './preferences';
import { createReads } from './reads';

interface Shown {
  /** Null until the database has been read. */
  overview: Overview | null;
  /** Why the database could not be opened or brought up to date. */
  fault: string | null;
}

/** All the state of one run of the app. */
export function createAppStore(host: Host) {
  const shown = createStore<Shown>(() => ({ overview: null, fault: null }));
  const preferences = createPreferences(host.device.flags);
  const { reads, outdateReads } = createReads();

  const runner = createRunner(host, (overview) => {
    const before = shown.getState().overview;
    // Unchanged parts keep their identity, so only the components that show a change render.
    shown.setState({ overview: replaceEqualDeep(before, overview), fault: null });
    if (before?.session && !overview.session) preferences.setState(DEFAULT_PREFERENCES);
    outdateReads();
  });

  async function catchUpOrShowFault(): Promise<void> {
    try {
      if (!preferences.persist.hasHydrated()) await preferences.persist.rehydrate();
      await catchUp(runner);
    } catch (error) {
      shown.setState({ fault: error instanceof Error ? error.message : String(error) });
    }
  }

  return { runner, shown, preferences, reads, outdateReads, catchUpOrShowFault };
}

export type AppStore = ReturnType<typeof createAppStore>;

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(AppStoreContext);
  if (!store) throw new Error('This component is outside the app.');
  return store;
}

export const useDevice = () => useAppStore().runner.device;
