import { protectedUntil } from '@/domain/apps/protectedUntil';
import { STATE_SENTENCES } from '@/domain/lock/accessWords';
import { formatTimeAndDay } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';
import { useOverview } from '@/store/useOverview';

interface Terms {
  /** Why it cannot be unticked. */
  lockedReason?: string;
  /** How long it stays protected, now that it is unticked. */
  note?: string;
}

/** What stands between a saved app and leaving the list. Nothing does during onboarding. */
export function useRemovalTerms() {
  const session = useOverview((overview) => overview.session);
  const localTime = useLocalTime();

  return (packageId: string, checked: boolean): Terms => {
    const saved = session?.ledger.apps.find((app) => app.packageId === packageId);
    if (!session || !saved) return {};
    const { ledger, today } = session;

    if (checked) {
      if (!today.access.holding || saved.leavesAt !== null) return {};
      const reopens = formatTimeAndDay(today.reopensAt, localTime);
      return {
        lockedReason: `${STATE_SENTENCES[today.access.kind]} You can remove this app after ${reopens}.`,
      };
    }
    const until = protectedUntil(ledger, saved, localTime);
    return until === null ? {} : { note: `Protected until ${formatTimeAndDay(until, localTime)}` };
  };
}
