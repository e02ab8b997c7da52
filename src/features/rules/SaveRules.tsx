import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Limit } from '@/domain/lock/limitTable';
import { LockWarning } from '@/features/shared/LockWarning';
import { useSession } from '@/store/useOverview';

interface Props {
  limitMet: Limit | null;
  /** The limit that stopped the last try. Its field may have scrolled out of sight. */
  atFault: Limit | undefined;
  busy: boolean;
  error: string | null;
  onSave: () => void;
}

export function SaveRules({ limitMet, atFault, busy, error, onSave }: Props) {
  const today = useSession((session) => session.today);
  const problem = atFault ? `Not saved yet. Check “${atFault.title}”.` : error;

  return (
    <>
      {!!problem && <Notice kind="error" message={problem} />}
      {limitMet && !atFault && (
        <LockWarning cause={`Today’s trades already meet “${limitMet.title}”.`} today={today} />
      )}
      <Button label={limitMet ? 'Save and lock' : 'Save'} busy={busy} onPress={onSave} />
    </>
  );
}
