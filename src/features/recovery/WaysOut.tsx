import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useRestore } from '@/features/backup/useRestore';
import { startAfresh } from '@/services/recovery/recover';
import { useAppStore } from '@/store/appStore';
import { useCommand } from '@/store/useCommand';

import { useRemainsWords } from './useRemainsWords';

export function WaysOut() {
  const { catchUpOrShowFault } = useAppStore();
  const words = useRemainsWords();
  const [isAsking, setAsking] = useState(false);
  const restore = useRestore(() => void catchUpOrShowFault(), words.restore);
  const afresh = useCommand((runner) => startAfresh(runner).then(catchUpOrShowFault), {
    ifFailed: 'A new journal could not be started.',
  });

  function dismiss() {
    setAsking(false);
    afresh.clearError();
  }

  return (
    <>
      <Button
        label="Restore a backup"
        icon="backup-restore"
        busy={restore.busy}
        onPress={restore.start}
      />
      <Button variant="outline" label="Start afresh" onPress={() => setAsking(true)} />
      {restore.dialog}
      <ConfirmDialog
        visible={isAsking}
        title="Start afresh?"
        message={words.afresh}
        confirmLabel="Start"
        busy={afresh.busy}
        error={afresh.error ?? undefined}
        onConfirm={() => void afresh.run()}
        onDismiss={dismiss}
      />
    </>
  );
}
