import { Notice } from '@/components/Notice';
import { useSession } from '@/store/useOverview';

const ONCE_FIXED =
  'Tighter limits apply at once. Looser limits wait until tomorrow. Rule changes start with your next checklist.';

/** Says when changes take effect, as the day stands. */
export function RulesNotice() {
  const { state, limitsSnapshot } = useSession((session) => session.today.day);

  if (state === 'closed') {
    return (
      <Notice
        icon="calendar-arrow-right"
        message="Your session is closed. Changes are saved now and take effect tomorrow."
      />
    );
  }
  if (state === 'open')
    return <Notice kind="info" message={`Your session is open. ${ONCE_FIXED}`} />;
  // After the clock is moved and put back, a day awaits its checklist with its limits fixed.
  if (limitsSnapshot) return <Notice kind="info" message={ONCE_FIXED} />;
  return <Notice kind="info" message="Your session has not started, so changes apply today." />;
}
