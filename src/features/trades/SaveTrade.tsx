import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { LockWarning } from '@/features/shared/LockWarning';

import type { TradeForm } from './useTradeForm';

/** The form's footer: the button, and above it what saving would do. */
export function SaveTrade({
  form: { limitAhead, failure, today, busy, submit },
}: {
  form: TradeForm;
}) {
  return (
    <>
      {failure !== null && <Notice kind="error" message={failure} />}
      {limitAhead && <LockWarning cause={limitAhead.warning} today={today} />}
      <Button label={limitAhead ? 'Save and lock' : 'Save'} busy={busy} onPress={submit} />
    </>
  );
}
