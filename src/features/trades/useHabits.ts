import { readHabits } from '@/services/journal';
import { useRead } from '@/store/useRead';

export const useHabits = () => useRead(['habits'], readHabits);

/** Holds them, so that Log trade opens with its form in the first frame. */
export function ReadHabitsAhead() {
  useHabits();
  return null;
}
