import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import { countedInFull } from '@/domain/backup/words';
import { backUp } from '@/services/backup/backUp';
import { useAppStore } from '@/store/appStore';
import { useRegion } from '@/store/useOverview';
import { usePreference } from '@/store/usePreference';

import { JobDialog } from './JobDialog';
import { BACKING_UP } from './jobWords';
import { useJob } from './useJob';

export function BackUpButton() {
  const { runner } = useAppStore();
  const region = useRegion();
  const [, setLastBackupAt] = usePreference('lastBackupAt');
  const job = useJob(BACKING_UP);

  async function start() {
    const saved = await job.run((monitor) => backUp(runner, monitor));
    if (!saved) return;
    setLastBackupAt(saved.createdAt);
    const { trades, screenshots, missingScreenshots } = saved;
    const message = missingScreenshots
      ? `Without ${countedInFull(missingScreenshots, 'screenshot', region)} that this phone no longer has.`
      : `${countedInFull(trades, 'trade', region)} and ${countedInFull(screenshots, 'screenshot', region)}.`;
    showToast({ title: 'Backup saved', message });
  }

  return (
    <>
      <Button
        label="Back up now"
        icon="tray-arrow-down"
        busy={job.busy}
        onPress={() => void start()}
      />
      <JobDialog job={job} />
    </>
  );
}
