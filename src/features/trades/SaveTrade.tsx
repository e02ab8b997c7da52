import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { LockWarning } from '@/features/shared/LockWarning';

import type { TradeForm } from './useTradeForm';

/** The form's footer: the button, and above it what saving would do. */
export function SaveTrade({ form: { lock, failure, busy, submit } }: { form: TradeForm }) {
  return (
    <>
      {failure !== null && <Notice kind="error" message={failure} />}
      {lock && <LockWarning lock={lock} />}
      <Button label={lock ? 'Save and lock' : 'Save'} busy={busy} onPress={submit} />
    </>
  );
}
