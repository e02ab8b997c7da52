import { formatTimeFromNow } from '@/domain/time/words';
import { type SuggesterProps, Suggestion } from '@/features/shared/Suggestion';
import { dismissNudge } from '@/services/session';
import { useLocalTime } from '@/store/useClock';
import { useCommand } from '@/store/useCommand';
import { useSession } from '@/store/useOverview';

/** Asks once the blocker has seen a visit to a protected app since the last trade. */
export function LogNudge({ otherwise, onLog }: SuggesterProps & { onLog: () => void }) {
  const visit = useSession(({ ledger, today }) =>
    today.access.inSession ? ledger.checkpoint.unloggedVisit : null,
  );
  const localTime = useLocalTime();
  const dismiss = useCommand(dismissNudge);
  if (!visit || dismiss.busy) return otherwise;

  return (
    <Suggestion
      icon="notebook-edit-outline"
      iconTone="caution"
      title="Anything to log?"
      subtitle={`${visit.label}, opened ${formatTimeFromNow(visit.at, localTime)}`}
      onPress={onLog}
      dismiss={{ label: 'Nothing to log', onPress: () => void dismiss.run() }}
      error={dismiss.error}
    />
  );
}
