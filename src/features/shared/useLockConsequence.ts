import type { Instant } from '@/domain/model';
import { formatTimeAndDay } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';
import { useOverview } from '@/store/useOverview';

import { useGuard } from './useGuard';

/** Says what a lock until an instant will do: in full, in two parts, and for little room. */
export function useLockConsequence() {
  const localTime = useLocalTime();
  const { hindrance } = useGuard();
  const isOverForToday = useOverview(
    ({ session }) => !!session?.today.access.holding && !session.today.access.inSession,
  );

  return (until: Instant) => {
    const end = formatTimeAndDay(until, localTime);
    if (hindrance) {
      const outcome = `The lock runs until ${end}, but ${hindrance}, so nothing will be covered.`;
      return { full: outcome, outcome, brief: 'Nothing will be covered.', advice: '' };
    }
    const [outcome, brief] = [`Your apps lock until ${end}.`, `Locks until ${end}.`];
    if (isOverForToday) return { full: outcome, outcome, brief, advice: '' };
    return {
      full: `${outcome} Close open positions or set their stops first.`,
      outcome,
      brief,
      advice: 'Close open positions or set stops first.',
    };
  };
}
