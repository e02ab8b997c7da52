import { useStore } from 'zustand';

import { useAppStore } from './appStore';
import type { Preferences } from './preferences';

export function usePreference<K extends keyof Preferences>(key: K) {
  const { preferencesStore } = useAppStore();
  const value = useStore(preferencesStore, (stored) => stored[key]);
  const set = (next: Preferences[K]) => void preferencesStore.setState({ [key]: next });
  return [value, set] as const;
}
