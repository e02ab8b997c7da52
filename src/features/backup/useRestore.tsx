import { useEffect, useState } from 'react';

import { showToast } from '@/components/Toast';
import { formatBackupDate } from '@/domain/backup/words';
import { type BackupSummary, restore } from '@/services/backup/restore';
import { restoreOverDamage } from '@/services/recovery/recover';
import { useAppStore } from '@/store/appStore';
import { useAskPermission } from '@/store/queries/reminders';
import { useRegion } from '@/store/useOverview';
import { usePreference } from '@/store/usePreference';

import { JobDialog } from './JobDialog';
import { RECOVERING, RESTORING } from './jobWords';
import { RestoreConfirmation } from './RestoreConfirmation';
import { RestoreWithoutScreenshots } from './RestoreWithoutScreenshots';
import { useJob } from './useJob';

interface Question {
  summary: BackupSummary;
  onAnswer: (isConfirmed: boolean) => void;
}

/**
 * The whole restore, from the file picker on. Render `dialog`. With a damaged database, `overDamage`
 * says what becomes of what is on the phone.
 */
export function useRestore(onRestored?: () => void, overDamage?: string) {
  const { runner } = useAppStore();
  const region = useRegion();
  const [, setLastBackupAt] = usePreference('lastBackupAt');
  const [question, setQuestion] = useState<Question | null>(null);
  const job = useJob(overDamage ? RECOVERING : RESTORING);
  const askPermission = useAskPermission();

  // Leaving the screen is a no.
  useEffect(() => () => question?.onAnswer(false), [question]);

  const ask = (summary: BackupSummary) =>
    new Promise<boolean>((onAnswer) => setQuestion({ summary, onAnswer })).finally(() =>
      setQuestion(null),
    );

  async function start() {
    const service = overDamage ? restoreOverDamage : restore;
    const restored = await job.run((monitor) => service(runner, monitor, ask));
    if (!restored) return;
    setLastBackupAt(restored.createdAt);
    const date = formatBackupDate(restored.createdAt, region);
    showToast({ title: 'Backup restored', message: `Your journal is as it was on ${date}.` });
    onRestored?.();
    if (restored.hasRemindersOn) await askPermission();
  }

  const confirmation = (asked: Question) =>
    asked.summary.unreadableScreenshots > 0 ? (
      <RestoreWithoutScreenshots {...asked} />
    ) : (
      <RestoreConfirmation {...asked} overDamage={overDamage} />
    );

  return {
    start: () => void start(),
    busy: job.busy,
    dialog: question ? confirmation(question) : <JobDialog job={job} />,
  };
}
