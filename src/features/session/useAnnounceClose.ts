import { useEffect } from 'react';

import { showToast } from '@/components/Toast';
import { formatTimeAndDay } from '@/domain/time/words';
import { useAppStore } from '@/store/appStore';

import { isGuarding } from './isGuarding';

/** The toast and the haptic, whichever screen closed the day: Home stays mounted beneath them all. */
export function useAnnounceClose(): void {
  const { shown, runner } = useAppStore();

  useEffect(
    () =>
      shown.subscribe(({ overview }, previous) => {
        const before = previous.overview?.session?.today.day;
        if (!overview?.session || !before || before.state === 'closed') return;
        const { day, endsAt } = overview.session.today;
        if (day.state !== 'closed' || day.date !== before.date) return;

        const { clock, haptics } = runner.device;
        const end = formatTimeAndDay(endsAt, { now: clock.now(), region: overview.region });
        haptics.firm();
        showToast({
          kind: 'locked',
          title: 'Session closed',
          message: isGuarding(overview)
            ? `Your apps are locked until ${end}.`
            : `The new day starts at ${end}.`,
        });
      }),
    [shown, runner],
  );
}
