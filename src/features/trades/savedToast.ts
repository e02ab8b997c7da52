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
  locks: boolean;
}

const NOT_SAVED_YET = {
  kind: 'info',
  title: 'This trade is not saved yet',
  message: 'It counts, and Dawnlatch will save it as soon as it can.',
} as const;

/** Null when the save started a lock, which Home announces. */
export function savedToast({ overview, before, date, isEdit, locks }: Save) {
  if (overview.saveFailure?.unsavedTrades) return NOT_SAVED_YET;
  if (locks || overview.session?.today.access.kind !== before.access.kind) return null;
  if (isEdit) return { title: 'Trade updated' };
  const today = before.day.date;
  return { title: date === today ? 'Trade logged' : `Trade added to ${formatDay(date, today)}` };
}
