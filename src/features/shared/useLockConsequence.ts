import type { Instant } from '@/domain/model';
import { formatTimeAndDay } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';
import { useOverview } from '@/store/useOverview';

import { whyUnguarded } from './isGuarding';

/** Says what a lock until an instant will do: in full, and for where there is little room. */
export function useLockConsequence() {
  const localTime = useLocalTime();
  const hindrance = useOverview(whyUnguarded);

  return (until: Instant) => {
    const end = formatTimeAndDay(until, localTime);
    if (hindrance) {
      const brief = 'Nothing will be covered.';
      return {
        full: `The lock runs until ${end}, but ${hindrance}, so nothing will be covered.`,
        brief,
        advice: '',
      };
    }
    return {
      full: `Your apps lock until ${end}. Close open positions or set their stops first.`,
      brief: `Locks until ${end}.`,
      advice: 'Close open positions or set stops first.',
    };
  };
}
