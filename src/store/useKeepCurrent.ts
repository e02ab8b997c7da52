import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Overview } from '@/services/overview';

import type { AppStore } from './appStore';

const LOOK_EVERY_MS = 1000;
/** A service that was just switched on takes a few seconds to be listed as running. */
const HEALTH_RETRY_MS = 3000;

function isOutOfDate({ session, health }: Overview, now: number, lookedAt: number): boolean {
  if (now < lookedAt || (session && now >= session.today.endsAt)) return true;
  return (health === 'stalled' || health === 'unreachable') && now - lookedAt >= HEALTH_RETRY_MS;
}

/** Catches up at the start, on each return to the front, and when the day ends on screen. */
export function useKeepCurrent({ catchUpOrShowFault, shown, runner }: AppStore): void {
  useEffect(() => {
    const { clock } = runner.device;
    let lookedAt = clock.now();
    let looks = 0;

    async function look() {
      looks += 1;
      await catchUpOrShowFault();
      looks -= 1;
      lookedAt = clock.now();
    }

    const timer = setInterval(() => {
      const { overview, fault } = shown.getState();
      if (looks > 0 || !overview || fault || AppState.currentState === 'background') return;
      if (isOutOfDate(overview, clock.now(), lookedAt)) void look();
    }, LOOK_EVERY_MS);
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void look();
    });
    void look();

    return () => {
      clearInterval(timer);
      returns.remove();
    };
  }, [catchUpOrShowFault, shown, runner]);
}
