import { Notice } from '@/components/Notice';
import { formatDay } from '@/domain/review/dateWords';
import { addDays } from '@/domain/time/dates';
import { useSessionBeforeChecklist } from '@/store/queries/history';
import { useSession } from '@/store/useOverview';

/** What the trader left for this checklist, in their last wrap-up. */
export function LineFromLastSession() {
  const today = useSession((session) => session.today.day.date);
  const last = useSessionBeforeChecklist(today).data;
  const line = last?.wrapUp?.forTomorrow;
  if (!line) return null;

  const when = last.date === addDays(today, -1) ? 'yesterday' : formatDay(last.date, today);
  return <Notice kind="info" icon="notebook-edit-outline" lead={`From ${when}:`} message={line} />;
}
