import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { formatTime } from '@/domain/time/words';
import { dismissNudge } from '@/services/session';
import { useCommand } from '@/store/useCommand';
import { useRegion, useSession } from '@/store/useOverview';

/** Asks once the blocker has seen a visit to a protected app since the last trade. */
export function LogNudge({ onLog }: { onLog: () => void }) {
  const visit = useSession(({ ledger }) => ledger.checkpoint.unloggedVisit);
  const region = useRegion();
  const dismiss = useCommand(dismissNudge);
  if (!visit || dismiss.busy) return null;

  return (
    <>
      <RowGroup>
        <Row
          icon="notebook-edit-outline"
          iconTone="caution"
          title="Anything to log?"
          subtitle={`${visit.label}, opened ${formatTime(visit.at, region)}`}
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
