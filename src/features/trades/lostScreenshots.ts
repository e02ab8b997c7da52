import { createStore } from 'zustand';

import { perRun } from '@/services/perRun';

/** How many screenshots failed to copy after their form had closed, until the trader is told. */
export const lostScreenshots = perRun(() => createStore(() => ({ count: 0 })));
