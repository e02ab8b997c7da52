import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { NewLock } from '@/domain/lock/newLock';

import { useLockConsequence } from './useLockConsequence';

/** A typing slip must not cost a week. `confirm` gives true at once for any other lock, or none. */
export function useWeeklyQuestion() {
  const consequenceOf = useLockConsequence();
  const [asked, setAsked] = useState<{ lock: NewLock; answer: (yes: boolean) => void } | null>(
    null,
  );

  const confirm = async (lock: NewLock | null): Promise<boolean> =>
    !lock?.weekNet || new Promise<boolean>((answer) => setAsked({ lock, answer }));

  function answer(yes: boolean) {
    setAsked(null);
    asked?.answer(yes);
  }

  const dialog = asked && (
    <ConfirmDialog
      visible
      title="Lock for the rest of the week?"
      message={`${asked.lock.warning} ${consequenceOf(asked.lock.until).full}`}
      confirmLabel="Lock the week"
      dismissLabel="Check the amounts"
      onConfirm={() => answer(true)}
      onDismiss={() => answer(false)}
    />
  );
  return { confirm, dialog };
}
