import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Limit } from '@/domain/lock/limitTable';
import type { NewLock } from '@/domain/lock/newLock';
import { LockWarning } from '@/features/shared/LockWarning';

interface Props {
  lock: NewLock | null;
  /** The limit that stopped the last try. Its field may have scrolled out of sight. */
  atFault: Limit | undefined;
  busy: boolean;
  error: string | null;
  onSave: () => void;
}

export function SaveRules({ lock, atFault, busy, error, onSave }: Props) {
  const problem = atFault ? `Not saved yet. Check “${atFault.title}”.` : error;

  return (
    <>
      {!!problem && <Notice kind="error" message={problem} />}
      {lock && !atFault && (
        <LockWarning
          lock={lock}
          cause={lock.limit ? `Today’s trades already meet “${lock.limit.title}”.` : undefined}
        />
      )}
      <Button label={lock ? 'Save and lock' : 'Save'} busy={busy} onPress={onSave} />
    </>
  );
}
