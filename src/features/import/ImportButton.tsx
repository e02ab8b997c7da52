import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import { countedInFull } from '@/domain/backup/words';
import { countPaired, type ImportPlan } from '@/domain/import/plan/planImport';
import type { NewLock } from '@/domain/lock/newLock';
import { Refusal } from '@/domain/refusal';
import { JobDialog } from '@/features/backup/JobDialog';
import { useJob } from '@/features/backup/useJob';
import { LockWarning } from '@/features/shared/LockWarning';
import { useWeeklyQuestion } from '@/features/shared/useWeeklyQuestion';
import { importTrades } from '@/services/import/importFile';
import { useAppStore } from '@/store/appStore';
import { useRegion } from '@/store/useOverview';

import { IMPORTING } from './jobWords';
import type { PreviewedFile } from './useImport';

interface Props {
  file: PreviewedFile;
  /** The preview is about to be replaced by one with the trader's latest choices. */
  isReplanning: () => boolean;
  onImported: (isLocked: boolean) => void;
  /** The import was refused, so the preview no longer holds. */
  onOutdated: () => void;
}

const countTaken = (plan: ImportPlan) => plan.added.length + countPaired(plan) + plan.updated.size;

/** The limits' own warnings speak of a single trade. */
function causeOf({ weekNet, limit, warning }: NewLock): string {
  if (weekNet) return warning;
  return limit ? 'Today’s trades reach one of your limits.' : 'Today’s losses start a pause.';
}

export function ImportButton({
  file: { chosen, preview },
  isReplanning,
  onImported,
  onOutdated,
}: Props) {
  const { runner } = useAppStore();
  const region = useRegion();
  const job = useJob(IMPORTING);
  const weekly = useWeeklyQuestion();
  const { lock, lostWeek } = preview;
  const label = countTaken(preview) > 0 ? 'Import' : 'Done';

  async function start() {
    if (isReplanning() || !(await weekly.confirm(lock, lostWeek))) return;
    const plan = await job.run((monitor) =>
      importTrades(runner, chosen, preview, monitor).catch((error: unknown) => {
        if (error instanceof Refusal) onOutdated();
        throw error;
      }),
    );
    if (!plan) return;
    const taken = countTaken(plan);
    showToast(
      taken > 0
        ? {
            title: `${countedInFull(taken, 'trade', region)} imported`,
            message: 'You can undo this under Import trades.',
          }
        : { kind: 'info', title: 'Nothing new to import' },
    );
    onImported(plan.lock !== null);
  }

  return (
    <Stack gap="sm">
      {lock && <LockWarning lock={lock} cause={causeOf(lock)} />}
      <Button
        label={lock ? 'Import and lock' : label}
        busy={job.busy}
        disabled={preview.request.trades.length === 0}
        onPress={() => void start()}
      />
      {weekly.dialog}
      <JobDialog job={job} />
    </Stack>
  );
}
