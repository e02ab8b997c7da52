import { DAY } from '@/domain/time/units';
import { type SuggesterProps, Suggestion } from '@/features/shared/Suggestion';
import { hasTradesToBackUp, TRADES_WORTH_A_BACKUP } from '@/services/backup/journalSize';
import { keys } from '@/store/queries/keys';
import { useSession } from '@/store/useOverview';
import { usePreference } from '@/store/usePreference';
import { useRead } from '@/store/useRead';

const QUIET_FOR = 31 * DAY;

type Props = SuggesterProps & { onOpen: () => void };

function IfWorthIt({ otherwise, onOpen, onDismiss }: Props & { onDismiss: () => void }) {
  const [since] = usePreference('lastBackupAt');
  const isDue = useRead(keys.backupDue(since), (runner) => hasTradesToBackUp(runner, since));
  if (isDue.isPending || isDue.isPlaceholderData) return null;
  if (!isDue.data) return otherwise;

  return (
    <Suggestion
      icon="archive-outline"
      title="Back up your journal"
      subtitle={`${TRADES_WORTH_A_BACKUP}+ trades are in no backup`}
      onPress={onOpen}
      dismiss={{ label: 'Not this month', onPress: onDismiss }}
    />
  );
}

export function BackupSuggestion(props: Props) {
  const [dismissedAt, dismissAt] = usePreference('backupDismissedAt');
  const dayStart = useSession(({ today }) => today.day.startsAt);
  // A clock that was years ahead must not silence it for years.
  if (dismissedAt !== null && Math.abs(dayStart - dismissedAt) < QUIET_FOR) return props.otherwise;
  return <IfWorthIt {...props} onDismiss={() => dismissAt(dayStart)} />;
}
