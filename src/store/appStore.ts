import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { createStore } from 'zustand';

import { Damage } from '@/domain/damage';
import { causeOf } from '@/domain/failure';
import { USUAL_PERIOD } from '@/domain/insights/reviewPeriod';
import { NO_FILTER } from '@/domain/review/journalFilter';
import { recordError } from '@/services/errorLog';
import type { Overview } from '@/services/overview';
import { createRunner, type Host } from '@/services/runner';
import { catchUp } from '@/services/session';

import { createClockStore } from './clock';
import { createOverviewStore } from './overview';
import { createPreferencesStore, DEFAULT_PREFERENCES } from './preferences';
import { createQueryClient, invalidateReads } from './queryClient';

/** All the state of one run of the app. */
export function createAppStore(host: Host) {
  const onError = (error: unknown): void => recordError(runner, error);
  const runner = createRunner(host, showOverview, onError);
  const queryClient = createQueryClient(onError);
  const overviewStore = createOverviewStore();
  const clockStore = createClockStore(host.device.clock, overviewStore);
  const preferencesStore = createPreferencesStore(host.device.flags);
  const journalFilterStore = createStore(() => NO_FILTER);
  const reviewPeriodStore = createStore(() => USUAL_PERIOD);
  /** Counts screenshots that failed to copy after their form closed, until the trader is told. */
  const lostScreenshotsStore = createStore(() => ({ count: 0 }));

  function showOverview(overview: Overview): void {
    const before = overviewStore.getState().overview;
    // Unchanged parts keep their identity, so only the components that show a change render.
    overviewStore.setState({ overview: replaceEqualDeep(before, overview), fault: null });
    if (overview.damage) return recordError(runner, overview.damage);
    const wasErased = before?.session && !overview.session;
    if (wasErased) {
      preferencesStore.setState(DEFAULT_PREFERENCES);
      journalFilterStore.setState(NO_FILTER);
      reviewPeriodStore.setState(USUAL_PERIOD, true);
    }
    // A mutation invalidates as it ends, and once is enough.
    if (!queryClient.isMutating()) invalidateReads(queryClient);
  }

  async function catchUpOrShowFault(): Promise<void> {
    try {
      if (!preferencesStore.persist.hasHydrated()) await preferencesStore.persist.rehydrate();
      await catchUp(runner);
    } catch (error) {
      // The runner shows damage by itself.
      if (error instanceof Damage) return;
      recordError(runner, error);
      overviewStore.setState({ fault: causeOf(error) });
    }
  }

  return {
    runner,
    queryClient,
    overviewStore,
    clockStore,
    preferencesStore,
    journalFilterStore,
    reviewPeriodStore,
    lostScreenshotsStore,
    catchUpOrShowFault,
  };
}

export type AppStore = ReturnType<typeof createAppStore>;

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(AppStoreContext);
  if (!store) throw new Error('This component is outside the app.');
  return store;
}

export const useDevice = () => useAppStore().runner.device;
