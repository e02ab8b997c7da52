import { useEffect } from 'react';

import { showToast } from '@/components/Toast';
import { formatTimeAndDay } from '@/domain/time/words';
import type { Session } from '@/services/overview';
import { useAppStore } from '@/store/appStore';

function newsOf(before: Session, { today, ledger }: Session): string | null {
  if (today.day.date !== before.today.day.date) return null;
  const { kind } = today.access;
  if (kind === 'closed' && before.today.access.kind !== 'closed') return 'Session closed';
  const pauseEnd = ledger.checkpoint.pause?.endsAt ?? -Infinity;
  const isNewPause = pauseEnd > (before.ledger.checkpoint.pause?.endsAt ?? -Infinity);
  return kind === 'paused' && isNewPause ? 'Session paused' : null;
}

/** Shows a toast and vibrates as the day closes or pauses. Home calls it, being always mounted. */
export function useAnnounceLock(isGuarding: boolean): void {
  const { overviewStore, clockStore, runner } = useAppStore();

  useEffect(
    () =>
      overviewStore.subscribe(({ overview }, previous) => {
        const before = previous.overview?.session;
        if (!overview?.session || !before) return;
        const title = newsOf(before, overview.session);
        if (!title) return;

        const localTime = { now: clockStore.getState().bySecond, region: overview.region };
        const end = formatTimeAndDay(overview.session.today.reopensAt, localTime);
        runner.device.haptics.firm();
        showToast({
          kind: 'locked',
          title,
          message: isGuarding ? `Your apps are locked until ${end}.` : `Trading resumes at ${end}.`,
        });
      }),
    [overviewStore, clockStore, runner, isGuarding],
  );
}
