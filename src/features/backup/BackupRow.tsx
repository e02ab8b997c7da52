import { Row } from '@/components/Row';
import { formatBackupDate } from '@/domain/backup/words';
import { usePreference, useRegion } from '@/store/useOverview';

import { useJournalSize } from './useJournalSize';

export function BackupRow({ onPress }: { onPress: () => void }) {
  const [at] = usePreference('lastBackupAt');
  const region = useRegion();
  // Held here, so that the screen opens with its figures.
  useJournalSize();

  return (
    <Row
      icon="archive-outline"
      title="Backup and export"
      subtitle={at === null ? 'No backup yet' : `Last backup ${formatBackupDate(at, region)}`}
      onPress={onPress}
    />
  );
}
