import { createStore } from 'zustand';

import type { Overview } from '@/services/overview';

interface OverviewState {
  /** Null until the database has been read. */
  overview: Overview | null;
  /** Why the database could not be opened or brought up to date. */
  fault: string | null;
}

export const createOverviewStore = () =>
  createStore<OverviewState>(() => ({ overview: null, fault: null }));

export type OverviewStore = ReturnType<typeof createOverviewStore>;
