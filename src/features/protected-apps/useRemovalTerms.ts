import { protectedUntil } from '@/domain/apps/protectedUntil';
import { formatTimeAndDay } from '@/domain/time/words';
import { useOccasion, useView } from '@/store/useView';

interface Terms {
  /** Why it cannot be unticked. */
  lockedReason?: string;
  /** How long it stays protected, now that it is unticked. */
  note?: string;
}

/** What stands between a saved app and leaving the list. Nothing does during onboarding. */
export function useRemovalTerms() {
  const session = useView((view) => view.session);
  const occasion = useOccasion();

  return (packageId: string, checked: boolean): Terms => {
    const saved = session?.ledger.apps.find((app) => app.packageId === packageId);
    if (!session || !saved) return {};
    const { ledger, today } = session;

    if (checked) {
      if (today.day.state !== 'closed' || saved.leavesAt !== null) return {};
      const reopens = formatTimeAndDay(today.endsAt, occasion);
      return { lockedReason: `Your session is closed. You can remove this app after ${reopens}.` };
    }
    const until = protectedUntil(ledger, saved, occasion.now);
    return until === null ? {} : { note: `Protected until ${formatTimeAndDay(until, occasion)}` };
  };
}
