import type { DayDate } from '@/domain/model';
import type { Period, PeriodUnit } from '@/domain/review/periods';
import {
  type HistoryPage,
  readAverageDays,
  readDayDetails,
  readDayPage,
  readMonth,
  readWeekPage,
} from '@/services/history';

import { usePagedRead, useRead } from '../useRead';
import { keys } from './keys';

const PAGE_READERS = { day: readDayPage, week: readWeekPage };

export const usePeriods = (unit: PeriodUnit) =>
  usePagedRead<DayDate, HistoryPage<Period>>(keys.periods(unit), PAGE_READERS[unit]);

export const useDayDetails = (date: DayDate) =>
  useRead(keys.dayDetails(date), (runner) => readDayDetails(runner, date));

export const useMonth = (month: DayDate) =>
  useRead(keys.month(month), (runner) => readMonth(runner, month));

export const useAverageDays = (upTo: DayDate) =>
  useRead(keys.averageDays(upTo), (runner) => readAverageDays(runner, upTo));
