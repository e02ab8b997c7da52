import { lockWordsOf } from '@/domain/lock/accessWords';
import { afterChecklist } from '@/domain/lock/checklist';
import type { NewLock } from '@/domain/lock/newLock';
import { lookAhead } from '@/domain/lock/outlook';
import type { LocalTime } from '@/domain/model';
import { formatTimeAndDay } from '@/domain/time/words';
import type { Session } from '@/services/overview';
import { useLocalTime } from '@/store/useClock';
import { useSession } from '@/store/useOverview';

/** What would keep the apps locked if a checklist that is due were submitted now. */
export const lockAfterChecklist = ({ ledger, today }: Session, localTime: LocalTime) =>
  today.access.refuses.checklist ? null : lookAhead(ledger, localTime, afterChecklist).lock;

/** That lock with its words, or null if submitting opens the apps. */
export function useLockAfterChecklist(): { lock: NewLock; why: string; until: string } | null {
  const localTime = useLocalTime();
  const lock = lockAfterChecklist(
    useSession((session) => session),
    localTime,
  );
  if (!lock) return null;

  const end = formatTimeAndDay(lock.until, localTime);
  const reason = lock.weekNet ? null : lockWordsOf(lock.access, localTime.region)?.reason;
  return {
    lock,
    why: reason ?? lock.warning,
    until: lock.access.endsToday
      ? `With your checklist done, your apps open at ${end}.`
      : `Even with your checklist done, your apps stay locked until ${end}.`,
  };
}
