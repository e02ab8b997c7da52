import { useStore } from 'zustand';

import type { Session, Overview } from '@/services/overview';

import { useAppStore } from './appStore';

/** Select a part of the overview, not a new object: the component renders when that part changes. */
export function useOverview<T>(select: (overview: Overview) => T): T {
  return useStore(useAppStore().overviewStore, ({ overview }) => {
    if (!overview) throw new Error('No screen is shown before the first overview.');
    return select(overview);
  });
}

/** For the screens after onboarding. */
export function useSession<T>(select: (session: Session) => T): T {
  return useOverview(({ session }) => {
    if (!session) throw new Error('This screen needs a profile.');
    return select(session);
  });
}

export const useRegion = () => useOverview((overview) => overview.region);
