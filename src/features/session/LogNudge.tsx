import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { formatTimeFromNow } from '@/domain/time/words';
import { dismissNudge } from '@/services/session';
import { useLocalTime } from '@/store/useClock';
import { useCommand } from '@/store/useCommand';
import { useSession } from '@/store/useOverview';

/** Asks once the blocker has seen a visit to a protected app since the last trade. */
export function LogNudge({ onLog }: { onLog: () => void }) {
  const visit = useSession(({ ledger }) => ledger.checkpoint.unloggedVisit);
  const localTime = useLocalTime();
  const dismiss = useCommand(dismissNudge);
  if (!visit || dismiss.busy) return null;

  return (
    <>
      <RowGroup>
        <Row
          icon="notebook-edit-outline"
          iconTone="caution"
          title="Anything to log?"
          subtitle={`${visit.label}, opened ${formatTimeFromNow(visit.at, localTime)}`}
          onPress={onLog}
          control={
            <IconButton icon="close" label="Nothing to log" onPress={() => void dismiss.run()} />
          }
        />
      </RowGroup>
      {!!dismiss.error && <Notice kind="error" message={dismiss.error} />}
    </>
  );
}
