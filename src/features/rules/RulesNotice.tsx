import { Notice } from '@/components/Notice';
import { useNextDayStart } from '@/features/shared/useNextDayStart';
import { useSession } from '@/store/useOverview';

/** Says when changes take effect, as the day stands. */
export function RulesNotice() {
  const { state, limitsSnapshot } = useSession((session) => session.today.day);
  const nextDayStart = useNextDayStart();
  const onceFixed = `Tighter limits apply at once. Looser limits wait until ${nextDayStart}. Rule changes start with your next checklist.`;

  if (state === 'closed') {
    return (
      <Notice
        icon="calendar-arrow-right"
        message={`Your session is closed. Changes are saved now and wait until ${nextDayStart}.`}
      />
    );
  }
  if (state === 'open')
    return <Notice kind="info" message={`Your session is open. ${onceFixed}`} />;
  // After the clock is moved and put back, a day awaits its checklist with its limits fixed.
  if (limitsSnapshot) return <Notice kind="info" message={onceFixed} />;
  return <Notice kind="info" message="Your session has not started, so changes apply today." />;
}
