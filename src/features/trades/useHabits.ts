import { readHabits } from '@/services/journal';
import { useRead } from '@/store/useRead';

export const useHabits = () => useRead(['habits'], readHabits);
