import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { showToast } from '@/components/Toast';
import { formatCount } from '@/domain/money/amount';
import { JobDialog } from '@/features/backup/JobDialog';
import { SAVING_ASIDE } from '@/features/backup/jobWords';
import { useJob } from '@/features/backup/useJob';
import { deleteAside, readAsideBytes, saveAside } from '@/services/recovery/aside';
import { useAppStore } from '@/store/appStore';
import { keys } from '@/store/queries/keys';
import { useCommand } from '@/store/useCommand';
import { useRegion } from '@/store/useOverview';
import { useRead } from '@/store/useRead';

/** Nothing unless a damaged database has been set aside. */
export function AsideSection() {
  const { runner } = useAppStore();
  const region = useRegion();
  const bytes = useRead(keys.aside, readAsideBytes).data ?? null;
  const job = useJob(SAVING_ASIDE);
  const deletion = useCommand(deleteAside, { ifFailed: 'They were not deleted.' });
  const [isAsking, setAsking] = useState(false);
  if (bytes === null) return null;

  async function save() {
    const isSaved = await job.run((monitor) => saveAside(runner, monitor));
    if (isSaved)
      showToast({ title: 'Damaged files saved', message: 'You can now delete them here.' });
  }

  return (
    <Section label="Set aside after damage">
      <RowGroup>
        <Row
          icon="folder-zip-outline"
          title="Save the damaged files"
          subtitle="The old journal file and its screenshots"
          disabled={job.busy}
          onPress={() => void save()}
        />
        <Row
          icon="delete-outline"
          iconTone="loss"
          title="Delete the damaged files"
          subtitle={`Frees about ${formatCount(Math.max(1, Math.round(bytes / 1e6)), region)} MB`}
          disabled={job.busy}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      <JobDialog job={job} />
      <ConfirmDialog
        danger
        visible={isAsking}
        title="Delete the damaged files?"
        message="They may hold trades and screenshots that are in no backup. Your journal is not touched. This cannot be undone."
        confirmLabel="Delete"
        busy={deletion.busy}
        error={deletion.error ?? undefined}
        onConfirm={() => void deletion.run()}
        onDismiss={() => setAsking(false)}
      />
    </Section>
  );
}
