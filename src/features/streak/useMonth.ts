import type { DayDate } from '@/domain/model';
import { readMonth } from '@/services/history';
import { useRead } from '@/store/useRead';

export const useMonth = (month: DayDate) =>
  useRead(['month', month], (runner) => readMonth(runner, month));
