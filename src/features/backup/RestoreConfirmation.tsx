import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { isStillClosed } from '@/domain/backup/stillClosed';
import { countedInFull, formatBackupDate } from '@/domain/backup/words';
import { counted } from '@/domain/counted';
import { formatTime } from '@/domain/time/words';
import type { BackupSummary } from '@/services/backup/restore';
import { useJournalSize } from '@/store/queries/journal';
import { useNow } from '@/store/useClock';
import { useRegion, useOverview } from '@/store/useOverview';

import { BlockerFirst } from './BlockerFirst';
import { JournalSizeFigures } from './JournalSizeFigures';

interface Props {
  summary: BackupSummary;
  /** What becomes of a damaged database, and of what outlived it. */
  overDamage: string | undefined;
  onAnswer: (isConfirmed: boolean) => void;
}

export function RestoreConfirmation({ summary, overDamage, onAnswer }: Props) {
  const { manifest, settings } = summary;
  const region = useRegion();
  const now = useNow('byMinute');
  const replaces = useOverview(({ session }) => session !== null);
  const trades = useJournalSize()?.trades;
  const { createdAt } = manifest;
  const { rules, apps, reminders, profile } = settings;
  const included = trades ? `, including its ${countedInFull(trades, 'trade', region)}` : '';

  return (
    <Dialog
      visible
      title="Restore this backup?"
      onDismiss={() => onAnswer(false)}
      action={{
        label: replaces ? 'Replace' : 'Restore',
        variant: replaces ? 'danger' : 'action',
        onPress: () => onAnswer(true),
      }}
    >
      {replaces && (
        <Text color="inkSoft">{`It replaces everything in Dawnlatch on this phone${included}. This cannot be undone.`}</Text>
      )}
      {!!overDamage && <Text color="inkSoft">{overDamage}</Text>}
      {(profile.strict || isStillClosed(settings, now)) && <BlockerFirst strict={profile.strict} />}
      {profile.strict && !overDamage && (
        <Notice
          icon="lock-outline"
          message="Strict mode is on in this backup, and applies at once."
        />
      )}
      <Card>
        <Text variant="bodyStrong">{`${formatBackupDate(createdAt, region)}, ${formatTime(createdAt, region)}`}</Text>
        <JournalSizeFigures journalSize={manifest} />
        {!overDamage && (
          <Text variant="caption" color="inkSoft">
            {`With your limits, ${counted(rules.length, 'rule')}, ${counted(apps.length, 'protected app')} and ${counted(reminders.length, 'reminder')}.`}
          </Text>
        )}
      </Card>
    </Dialog>
  );
}
