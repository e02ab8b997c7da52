import { Notice } from '@/components/Notice';
import type { AccessKind } from '@/domain/lock/accessTable';
import { STATE_SENTENCES } from '@/domain/lock/accessWords';
import { useNextDayStart } from '@/features/shared/useNextDayStart';
import { useSession } from '@/store/useOverview';

/** Says when changes take effect, as the day stands. */
export function RulesNotice() {
  const { kind, defersChanges } = useSession(({ today }) => today.access);
  // Strict mode fixes a day before its checklist, and so does a clock that is moved and put back.
  const isFixed = useSession(({ today }) => today.day.limitsSnapshot !== null);
  const isStrict = useSession(({ ledger }) => ledger.profile.strict);
  const nextDayStart = useNextDayStart();

  const state = STATE_SENTENCES[kind];
  const tighterOnly = `Tighter limits apply at once. Looser limits wait until ${nextDayStart}.`;
  const allWait = `${state} Changes are saved now and wait until ${nextDayStart}.`;
  const messages: Record<AccessKind, string> = {
    checklist: isFixed
      ? `${isStrict ? 'Strict mode is on.' : 'Today’s limits are fixed.'} ${tighterOnly}`
      : 'Your session has not started, so changes apply today.',
    open: `${state} ${tighterOnly}`,
    paused: `${state} No change ends the pause. ${tighterOnly}`,
    day_off: allWait,
    closed: allWait,
  };

  return defersChanges ? (
    <Notice icon="calendar-arrow-right" message={messages[kind]} />
  ) : (
    <Notice kind="info" message={messages[kind]} />
  );
}
