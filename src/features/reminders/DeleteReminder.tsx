import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { HeaderButton } from '@/components/HeaderButton';
import type { Reminder } from '@/domain/model';
import { describeTiming, reminderTitle } from '@/domain/reminders/words';
import { deleteReminder } from '@/services/reminders';
import { useCommand } from '@/store/useCommand';
import { useRegion } from '@/store/useOverview';

interface Props {
  reminder: Reminder;
  onDeleted: () => void;
}

export function DeleteReminder({ reminder, onDeleted }: Props) {
  const region = useRegion();
  const [isAsking, setAsking] = useState(false);
  const { run, busy, error } = useCommand(deleteReminder, { ifFailed: 'It was not deleted.' });

  async function confirm() {
    if ((await run(reminder.id)) === null) return;
    setAsking(false);
    onDeleted();
  }

  return (
    <>
      <HeaderButton
        icon="trash-can-outline"
        label="Delete reminder"
        color="loss"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        visible={isAsking}
        title="Delete this reminder?"
        message={`${reminderTitle(reminder)}\n${describeTiming(reminder, region)}`}
        confirmLabel="Delete"
        busy={busy}
        error={error ?? undefined}
        onConfirm={() => void confirm()}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}
