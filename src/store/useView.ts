import memoizeOne from 'memoize-one';
import { useStore } from 'zustand';

import type { Occasion } from '@/domain/model';
import type { Session, View } from '@/services/view';

import { useAppStore } from './appStore';
import type { Preferences } from './preferences';

/** Select a part of the view, not a new object: the component renders when that part changes. */
export function useView<T>(select: (view: View) => T): T {
  return useStore(useAppStore().shown, ({ view }) => {
    if (!view) throw new Error('No screen is shown before the first view.');
    return select(view);
  });
}

/** For the screens after onboarding. */
export function useSession<T>(select: (session: Session) => T): T {
  return useView(({ session }) => {
    if (!session) throw new Error('This screen needs a profile.');
    return select(session);
  });
}

export const useRegion = () => useView((view) => view.region);

interface Reading extends Occasion {
  view: View | null;
  minute: number;
}

const keepOccasion = memoizeOne(
  ({ now, region }: Reading): Occasion => ({ now, region }),
  ([next]: Reading[], [last]: Reading[]) =>
    next?.view === last?.view && next?.minute === last?.minute,
);

/**
 * The time as of this render, to the minute, and never before the view's. It is one object until
 * either changes, so that what is worked out from it is not worked out on every render.
 */
export function useOccasion(): Occasion {
  // The React Compiler would keep the first reading of the clock.
  'use no memo';
  const { runner, shown } = useAppStore();
  const { view } = shown.getState();
  const now = runner.device.clock.now();
  return keepOccasion({ now, region: useRegion(), view, minute: Math.floor(now / 60_000) });
}

export function usePreference<K extends keyof Preferences>(key: K) {
  const { preferences } = useAppStore();
  const value = useStore(preferences, (stored) => stored[key]);
  const set = (next: Preferences[K]) => void preferences.setState({ [key]: next });
  return [value, set] as const;
}
