import type { DayDate } from '@/domain/model';
import { monthOf } from '@/domain/review/month';
import { readAverageDays, readMonth } from '@/services/history';
import { useRead } from '@/store/useRead';
import { useSession } from '@/store/useOverview';

export const useMonth = (month: DayDate) =>
  useRead(['month', month], (runner) => readMonth(runner, month));

export const useAverageDays = (today: DayDate) =>
  useRead(['average days', today], (runner) => readAverageDays(runner, today));

/** Holds what the Streak screen reads, so that it opens whole in its first frame. */
export function ReadStreakAhead() {
  const today = useSession((session) => session.today.day.date);
  useMonth(monthOf(today));
  useAverageDays(today);
  return null;
}

export function ReadMonthAhead({ month }: { month: DayDate }) {
  useMonth(month);
  return null;
}
