import type { DayDate } from '@/domain/model';
import { readDayRecord } from '@/services/history';
import type { Runner } from '@/services/runner';

export const dayRecord = (date: DayDate) =>
  [['day record', date], (runner: Runner) => readDayRecord(runner, date)] as const;
