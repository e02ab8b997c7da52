import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { formatDay } from '@/domain/review/dateWords';
import { LockWarning } from '@/features/shared/LockWarning';

import type { TradeForm } from './useTradeForm';

function labelOf({ lock, isMovedBack, date, today }: TradeForm): string {
  if (lock) return lock.access.inSession ? 'Save and pause' : 'Save and lock';
  return isMovedBack ? `Save on ${formatDay(date, today.day.date)}` : 'Save';
}

/** The form's footer: the button, and above it what saving would do. */
export function SaveTrade({ form }: { form: TradeForm }) {
  const { lock, failure, busy, submit, isMovedBack } = form;
  const leavesLimitMet = isMovedBack && lock?.weekNet === null;

  return (
    <>
      {failure !== null && <Notice kind="error" message={failure} />}
      {lock && (
        <LockWarning
          lock={lock}
          cause={leavesLimitMet ? 'Without this trade, today meets one of your limits.' : undefined}
        />
      )}
      <Button label={labelOf(form)} busy={busy} onPress={submit} />
    </>
  );
}
