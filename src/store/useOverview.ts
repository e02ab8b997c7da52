import memoizeOne from 'memoize-one';
import { useStore } from 'zustand';

import type { LocalTime } from '@/domain/model';
import type { Session, Overview } from '@/services/overview';

import { useAppStore } from './appStore';
import type { Preferences } from './preferences';

/** Select a part of the overview, not a new object: the component renders when that part changes. */
export function useOverview<T>(select: (overview: Overview) => T): T {
  return useStore(useAppStore().shown, ({ overview }) => {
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

interface Reading extends LocalTime {
  overview: Overview | null;
  minute: number;
}

const keepLocalTime = memoizeOne(
  ({ now, region }: Reading): LocalTime => ({ now, region }),
  ([next]: Reading[], [last]: Reading[]) =>
    next?.overview === last?.overview && next?.minute === last?.minute,
);

/**
 * The time as of this render, to the minute, and never before the overview's. It is one object until
 * either changes, so that what is worked out from it is not worked out on every render.
 */
export function useLocalTime(): LocalTime {
  // The React Compiler would keep the first reading of the clock.
  'use no memo';
  const { runner, shown } = useAppStore();
  const { overview } = shown.getState();
  const now = runner.device.clock.now();
  return keepLocalTime({ now, region: useRegion(), overview, minute: Math.floor(now / 60_000) });
}

export function usePreference<K extends keyof Preferences>(key: K) {
  const { preferences } = useAppStore();
  const value = useStore(preferences, (stored) => stored[key]);
  const set = (next: Preferences[K]) => void preferences.setState({ [key]: next });
  return [value, set] as const;
}
