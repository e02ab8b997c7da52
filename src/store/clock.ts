import { createStore } from 'zustand';

import type { Clock } from '@/device/device';
import { MINUTE, SECOND } from '@/domain/time/units';

import type { OverviewStore } from './overview';

const minuteOf = (at: number) => Math.floor(at / MINUTE);

/** The app's time, twice: as of the latest second, and as of the latest minute or command. */
export function createClockStore(clock: Clock, overviewStore: OverviewStore) {
  const offset = () => overviewStore.getState().overview?.session?.ledger.checkpoint.clockOffset;
  const readNow = () => clock.now() - (offset() ?? 0);
  const bothAt = (now: number) => ({ bySecond: now, byMinute: now });
  const store = createStore(() => bothAt(readNow()));

  // The rules would take a time before the overview's for a clock that was set back.
  overviewStore.subscribe(() => store.setState(bothAt(readNow())));

  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = () => clearTimeout(timer);

  /** Ticks at once, and then on each whole second. */
  function start(onTick: (now: number) => void) {
    const now = readNow();
    stop();
    timer = setTimeout(() => start(onTick), SECOND - (now % SECOND));
    store.setState(({ byMinute }) =>
      minuteOf(byMinute) === minuteOf(now) ? { bySecond: now } : bothAt(now),
    );
    onTick(now);
  }

  return { ...store, start, stop };
}
