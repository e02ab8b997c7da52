import { ConfirmDialog } from '@/components/ConfirmDialog';
import { countedInFull } from '@/domain/backup/words';
import type { BackupSummary } from '@/services/backup/restore';
import { useRegion } from '@/store/useOverview';

interface Props {
  summary: BackupSummary;
  onAnswer: (isConfirmed: boolean) => void;
}

/** Asked when the backup has been unpacked, and before anything is replaced. */
export function RestoreWithoutScreenshots({ summary: { unreadableScreenshots }, onAnswer }: Props) {
  const screenshots = countedInFull(unreadableScreenshots, 'screenshot', useRegion());
  const subject = unreadableScreenshots === 1 ? 'It is' : 'They are';

  return (
    <ConfirmDialog
      visible
      title={`Restore without ${screenshots}?`}
      message={`${subject} damaged or missing in this backup. Every trade is whole, and so is everything else. Nothing on this phone has changed yet.`}
      confirmLabel="Restore the rest"
      onDismiss={() => onAnswer(false)}
      onConfirm={() => onAnswer(true)}
    />
  );
}
