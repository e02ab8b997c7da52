import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { showToast } from '@/components/Toast';
import { whyNotErase } from '@/domain/lock/erasing';
import { deleteAllData } from '@/services/deleteAllData';
import { useCommand } from '@/store/useCommand';
import { useSession } from '@/store/useOverview';

export function DeleteAllData() {
  const reason = useSession(({ ledger }) => whyNotErase(ledger));
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <RowGroup>
        <Row
          icon="trash-can-outline"
          iconTone="loss"
          title="Delete all data"
          subtitle={reason ?? 'Erase everything and start again'}
          locked={reason !== null}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      {isAsking && <Confirmation onDismiss={() => setAsking(false)} />}
    </>
  );
}

function Confirmation({ onDismiss }: { onDismiss: () => void }) {
  const { run, busy, error } = useCommand(deleteAllData, { ifFailed: 'Nothing was deleted.' });

  async function confirm() {
    if (await run()) showToast({ title: 'All data deleted' });
  }

  return (
    <ConfirmDialog
      visible
      danger
      title="Delete all data?"
      message="Your journal, screenshots, streak, rules and reminders will be erased from this phone, and your apps will no longer be locked. This cannot be undone."
      confirmLabel="Delete everything"
      busy={busy}
      error={error ?? undefined}
      onConfirm={() => void confirm()}
      onDismiss={onDismiss}
    />
  );
}
