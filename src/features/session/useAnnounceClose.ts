import { useEffect } from 'react';

import { showToast } from '@/components/Toast';
import { formatTimeAndDay } from '@/domain/time/words';
import { useAppStore } from '@/store/appStore';

import { isGuarding } from '@/features/shared/isGuarding';

/** Shows a toast and vibrates when the day closes. Home calls it, since it is always mounted. */
export function useAnnounceClose(): void {
  const { overviewStore, clockStore, runner } = useAppStore();

  useEffect(
    () =>
      overviewStore.subscribe(({ overview }, previous) => {
        const before = previous.overview?.session?.today.day;
        if (!overview?.session || !before || before.state === 'closed') return;
        const { day } = overview.session.today;
        if (day.state !== 'closed' || day.date !== before.date) return;

        const now = clockStore.getState().bySecond;
        const end = formatTimeAndDay(day.endsAt, { now, region: overview.region });
        runner.device.haptics.firm();
        showToast({
          kind: 'locked',
          title: 'Session closed',
          message: isGuarding(overview)
            ? `Your apps are locked until ${end}.`
            : `The new day starts at ${end}.`,
        });
      }),
    [overviewStore, clockStore, runner],
  );
}
