import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ReadFailure } from '@/components/ReadFailure';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { showToast } from '@/components/Toast';
import { countedInFull } from '@/domain/backup/words';
import { describeUndo } from '@/domain/import/words';
import { formatWhen } from '@/domain/time/words';
import { JobDialog } from '@/features/backup/JobDialog';
import { useJob } from '@/features/backup/useJob';
import { useLockConsequence } from '@/features/shared/useLockConsequence';
import { previewUndo, undoImport, type UndoPreview } from '@/services/import/undoImport';
import { useAppStore } from '@/store/appStore';
import { useLastImport } from '@/store/queries/imports';
import { useLocalTime } from '@/store/useClock';
import { useSession } from '@/store/useOverview';

import { UNDOING } from './jobWords';
import { whenSlow } from './whenSlow';

export function LatestImport({ onLocked }: { onLocked: () => void }) {
  const { runner } = useAppStore();
  const localTime = useLocalTime();
  const consequenceOf = useLockConsequence();
  const caveat = useSession(({ today, ledger }) => {
    if (today.access.holding) return 'Undoing it does not unlock your apps.';
    return ledger.profile.strict
      ? 'In strict mode, this week’s still count towards your limits.'
      : '';
  });
  const read = useLastImport();
  const job = useJob(UNDOING);
  const [asked, setAsked] = useState<UndoPreview | null>(null);
  const { region } = localTime;
  const last = read.data;

  const ask = async () =>
    setAsked(await job.run((monitor) => previewUndo(runner, whenSlow(monitor))));

  async function undo(preview: UndoPreview) {
    setAsked(null);
    const undone = await job.run((monitor) => undoImport(runner, preview, monitor));
    if (undone?.lock) onLocked();
    else if (undone) showToast({ title: 'Import undone' });
  }

  const effectOf = ({ lock }: UndoPreview) =>
    lock ? `${lock.warning} ${consequenceOf(lock.until).full}` : caveat;

  return (
    <>
      {read.isError && <ReadFailure subject="The latest import" read={read} />}
      {last && (
        <RowGroup>
          <Row
            icon="undo-variant"
            title="Undo the latest import"
            subtitle={[
              last.source,
              countedInFull(last.added + last.revised, 'trade', region),
              formatWhen(last.at, localTime),
            ].join(' · ')}
            onPress={() => void ask()}
          />
        </RowGroup>
      )}
      {asked && (
        <ConfirmDialog
          visible
          danger
          title="Undo this import?"
          message={`${describeUndo(asked, region)}\n\n${effectOf(asked)}`.trim()}
          confirmLabel={asked.lock ? 'Undo and lock' : 'Undo'}
          onConfirm={() => void undo(asked)}
          onDismiss={() => setAsked(null)}
        />
      )}
      <JobDialog job={job} />
    </>
  );
}
