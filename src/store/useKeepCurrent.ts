import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Overview } from '@/services/overview';

import { useAppStore } from './appStore';

/** A service that was just switched on takes a few seconds to be listed as running. */
const HEALTH_RETRY_MS = 3000;

function isOutOfDate({ session, health }: Overview, now: number, caughtUpAt: number): boolean {
  const changesAt = session
    ? Math.min(session.today.day.endsAt, session.today.access.until)
    : Infinity;
  if (now < caughtUpAt || now >= changesAt) return true;
  return (health === 'stalled' || health === 'unreachable') && now - caughtUpAt >= HEALTH_RETRY_MS;
}

/**
 * Runs the clock while the app is in front. Catches up at the start, on each return to the front,
 * and when the day ends on screen.
 */
export function useKeepCurrent(): void {
  const { catchUpOrShowFault, overviewStore, clockStore } = useAppStore();

  useEffect(() => {
    let caughtUpAt = 0;
    let running = 0;

    async function catchUp() {
      running += 1;
      await catchUpOrShowFault();
      running -= 1;
      caughtUpAt = clockStore.getState().bySecond;
    }

    function onTick(now: number) {
      const { overview, fault } = overviewStore.getState();
      if (running > 0 || !overview || fault) return;
      if (isOutOfDate(overview, now, caughtUpAt)) void catchUp();
    }

    function resume() {
      void catchUp();
      clockStore.start(onTick);
    }

    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'active') resume();
      else clockStore.stop();
    });
    resume();

    return () => {
      changes.remove();
      clockStore.stop();
    };
  }, [catchUpOrShowFault, overviewStore, clockStore]);
}
