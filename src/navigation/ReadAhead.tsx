import { monthOf } from '@/domain/review/month';
import { useMonth } from '@/features/streak/useMonth';
import { useHabits } from '@/features/trades/useHabits';
import { useSession } from '@/store/useView';

/** Holds what Log trade and Streak read, so that each opens whole in its first frame. */
export function ReadAhead() {
  useHabits();
  useMonth(useSession(({ today }) => monthOf(today.day.date, 0)));
  return null;
}
