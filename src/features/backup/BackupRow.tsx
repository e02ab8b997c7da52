import { Row } from '@/components/Row';
import { formatBackupDate } from '@/domain/backup/words';
import { useRegion } from '@/store/useOverview';
import { usePreference } from '@/store/usePreference';

export function BackupRow({ onPress }: { onPress: () => void }) {
  const [at] = usePreference('lastBackupAt');
  const region = useRegion();

  return (
    <Row
      icon="archive-outline"
      title="Backup and export"
      subtitle={at === null ? 'No backup yet' : `Last backup ${formatBackupDate(at, region)}`}
      onPress={onPress}
    />
  );
}
