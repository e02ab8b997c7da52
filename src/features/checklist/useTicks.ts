import { useState } from 'react';

import { failureMessage } from '@/domain/failure';
import { itemKey } from '@/domain/lock/checklist';
import { recordError } from '@/services/errorLog';
import { tickItem } from '@/services/session';
import { useAppStore } from '@/store/appStore';
import { useSession } from '@/store/useOverview';

interface Tick {
  key: string;
  checked: boolean;
}

/** The checklist with each tap shown at once. The runner saves them in the order tapped. */
export function useTicks() {
  const { runner } = useAppStore();
  const saved = useSession(({ today }) => today.checklist);
  const [unsaved, setUnsaved] = useState<Tick[]>([]);
  const [error, setError] = useState<string | null>(null);

  const tick = async (key: string, checked: boolean) => {
    const tapped = { key, checked };
    runner.device.haptics.light();
    setUnsaved((earlier) => [tapped, ...earlier]);
    setError(null);
    try {
      await tickItem(runner, key, checked);
    } catch (failure) {
      recordError(runner, failure);
      setError(failureMessage(failure));
    }
    setUnsaved((ticks) => ticks.filter((other) => other !== tapped));
  };

  const items = saved.map((item) => {
    const key = itemKey(item);
    return { ...item, key, ...unsaved.find((tapped) => tapped.key === key) };
  });
  return { items, tick, error };
}
