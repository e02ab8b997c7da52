import { Row } from '@/components/Row';
import { whyNotRestore } from '@/domain/backup/restoring';
import { useSession } from '@/store/useOverview';

import { useRestore } from './useRestore';

export function RestoreRow({ onRestored }: { onRestored: () => void }) {
  const reason = useSession(({ ledger }) => whyNotRestore(ledger));
  const { start, busy, dialog } = useRestore(onRestored);

  return (
    <>
      <Row
        icon="backup-restore"
        iconTone={reason ? 'neutral' : 'brand'}
        title="Restore a backup"
        subtitle={reason ?? 'Replaces what is on this phone'}
        locked={reason !== null}
        disabled={busy}
        onPress={start}
      />
      {dialog}
    </>
  );
}
