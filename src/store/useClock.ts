import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { Instant, LocalTime } from '@/domain/model';

import { useAppStore } from './appStore';
import { useRegion } from './useOverview';

const ignoreTicks = () => () => undefined;

/** The time. A screen behind another does not render for it, and catches up as it shows. */
export function useNow(pace: 'bySecond' | 'byMinute'): Instant {
  const { clockStore } = useAppStore();
  const subscribe = useIsFocused() ? clockStore.subscribe : ignoreTicks;
  return useSyncExternalStore(subscribe, () => clockStore.getState()[pace]);
}

export function useLocalTime(): LocalTime {
  const now = useNow('byMinute');
  const region = useRegion();
  return { now, region };
}
