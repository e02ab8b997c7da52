import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { LostWeek } from '@/domain/lock/lostWeek';
import type { NewLock } from '@/domain/lock/newLock';
import { formatTimeAndDay } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';

import { useLockConsequence } from './useLockConsequence';

interface Question {
  message: string;
  answer: (yes: boolean) => void;
}

/** A typing slip must not cost a week. `confirm` gives true at once for any other lock, or none. */
export function useWeeklyQuestion() {
  const localTime = useLocalTime();
  const consequenceOf = useLockConsequence();
  const [asked, setAsked] = useState<Question | null>(null);

  const ask = (message: string) => new Promise<boolean>((answer) => setAsked({ message, answer }));

  async function confirm(lock: NewLock | null, lostWeek: LostWeek | null = null) {
    if (lock?.weekNet) return ask(`${lock.warning} ${consequenceOf(lock.until).full}`);
    if (!lostWeek) return true;
    const end = formatTimeAndDay(lostWeek.until, localTime);
    return ask(`${lostWeek.warning} At your next checklist or trade, your apps lock until ${end}.`);
  }

  function answer(yes: boolean) {
    setAsked(null);
    asked?.answer(yes);
  }

  const dialog = asked && (
    <ConfirmDialog
      visible
      title="Lock for the rest of the week?"
      message={asked.message}
      confirmLabel="Lock the week"
      dismissLabel="Check the amounts"
      onConfirm={() => answer(true)}
      onDismiss={() => answer(false)}
    />
  );
  return { confirm, dialog };
}
