import type { DayDate } from '@/domain/model';
import type { Period, PeriodUnit } from '@/domain/review/periods';
import { type HistoryPage, readDayPage, readWeekPage } from '@/services/history';
import { usePagedRead } from '@/store/useRead';

const READERS = { day: readDayPage, week: readWeekPage };

export const usePeriods = (unit: PeriodUnit) =>
  usePagedRead<DayDate, HistoryPage<Period>>(['history', unit], READERS[unit]);

/** Holds both units, so that a switch between them shows in the first frame. */
export function ReadPeriodsAhead() {
  usePeriods('day');
  usePeriods('week');
  return null;
}
