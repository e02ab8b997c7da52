import { useEffect } from 'react';
import { AppState } from 'react-native';

import { hasPhoneChanged } from '@/services/phoneWatch';
import type { Overview } from '@/services/overview';

import { useAppStore } from './appStore';

const LOOK_EVERY_MS = 3000;

const changesAt = ({ session }: Overview) =>
  session ? Math.min(session.today.day.endsAt, session.today.access.until) : Infinity;

/** Only a whole command can mend these. */
const needsRetry = ({ health, saveFailure }: Overview) => health === 'unreachable' || !!saveFailure;

/**
 * Runs the clock while the app is in front. Catches up at the start, on each return to the front,
 * when a day or a pause ends on screen, and when a look at the phone finds a change.
 */
export function useKeepCurrent(): void {
  const { catchUpOrShowFault, overviewStore, clockStore, queryClient, runner } = useAppStore();

  useEffect(() => {
    let lookedAt = 0;
    let running = 0;

    async function catchUp() {
      running += 1;
      await catchUpOrShowFault();
      running -= 1;
      lookedAt = clockStore.getState().bySecond;
    }

    async function onTick(now: number) {
      const { overview, fault } = overviewStore.getState();
      if (running > 0 || !overview || fault) return;
      if (now >= changesAt(overview)) return catchUp();
      if (now >= lookedAt && now < lookedAt + LOOK_EVERY_MS) return;
      // A command starts every read again, so under retries a long one would never end.
      if (needsRetry(overview) && queryClient.isFetching()) return;
      lookedAt = now;
      if (needsRetry(overview) || (await hasPhoneChanged(runner.device, overview))) await catchUp();
    }

    function resume() {
      void catchUp();
      clockStore.start((now) => void onTick(now));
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
  }, [catchUpOrShowFault, overviewStore, clockStore, queryClient, runner]);
}
