import type { Today } from '@/domain/lock/today';
import type { DayDate } from '@/domain/model';
import { formatDay } from '@/domain/review/dateWords';
import type { Overview } from '@/services/overview';

interface Save {
  overview: Overview;
  before: Today;
  /** The trading day that the trade went on. */
  date: DayDate;
  isEdit: boolean;
}

const NOT_SAVED_YET = {
  kind: 'info',
  title: 'This trade is not saved yet',
  message: 'It is kept, and it counts. Dawnlatch will save it as soon as it can.',
} as const;

/** Null when the save closed the day, which Home announces. */
export function savedToast({ overview, before, date, isEdit }: Save) {
  if (overview.saveFailure?.hasUnsaved) return NOT_SAVED_YET;
  if (before.access.inSession && !overview.session?.today.access.inSession) return null;
  if (isEdit) return { title: 'Trade updated' };
  const today = before.day.date;
  return { title: date === today ? 'Trade logged' : `Trade added to ${formatDay(date, today)}` };
}
