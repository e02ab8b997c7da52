import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { type GroupName, groupOf, type RuleKey, ruleTitle } from '@/domain/forms/ruleGroups';
import type { AccessKind } from '@/domain/lock/accessTable';
import type { NewLock } from '@/domain/lock/newLock';
import { LockWarning } from '@/features/shared/LockWarning';
import { useSession } from '@/store/useOverview';

import type { TurnTo } from './RulePages';

const WHEN_LENGTHENED: Partial<Record<AccessKind, string>> = {
  paused: 'These hours make your pause longer.',
  day_off: 'This adds to your days off.',
  closed: 'This adds to your days off.',
};

/** Why saving the rules would lock, and until when. */
export function RulesLockWarning({ lock }: { lock: NewLock }) {
  const kind = useSession(({ today }) => today.access.kind);
  if (lock.weekNet) return <LockWarning lock={lock} />;
  const lengthened = kind === lock.access.kind ? WHEN_LENGTHENED[kind] : undefined;
  const cause = lock.limit ? `Today’s trades already meet “${lock.limit.title}”.` : lengthened;
  return <LockWarning lock={lock} cause={cause} />;
}

export const saveLabel = (lock: NewLock | null) => (lock ? 'Save and lock' : 'Save');

interface Props {
  page: GroupName | null;
  turnTo: TurnTo;
  lock: NewLock | null;
  /** The rule that stopped the last try. Its field may be out of sight, or on another page. */
  atFault: RuleKey | undefined;
  busy: boolean;
  error: string | null;
  onSave: () => void;
}

export function SaveRules({ page, turnTo, lock, atFault, busy, error, onSave }: Props) {
  const problem = atFault ? `Not saved yet. Check “${ruleTitle(atFault)}”.` : error;
  const faultPage = atFault ? groupOf(atFault) : page;
  const show = { label: 'Show me', onPress: () => turnTo(faultPage) };

  return (
    <>
      {!!problem && (
        <Notice kind="error" message={problem} action={faultPage === page ? undefined : show} />
      )}
      {lock && !atFault && <RulesLockWarning lock={lock} />}
      <Button label={saveLabel(lock)} busy={busy} onPress={onSave} />
    </>
  );
}
