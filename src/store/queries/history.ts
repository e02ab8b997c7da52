import type { DayDate } from '@/domain/model';
import type { DateRange } from '@/domain/review/journalFilter';
import type { Period, PeriodUnit } from '@/domain/review/periods';
import {
  type HistoryPage,
  readAverageDays,
  readDayDetails,
  readDayPage,
  readMonth,
  readWeekPage,
} from '@/services/history';
import { readLastSession } from '@/services/wrapUps';

import { READ_ONCE, usePagedRead, useRead } from '../useRead';
import { keys } from './keys';

const PAGE_READERS = { day: readDayPage, week: readWeekPage };

export const usePeriods = (unit: PeriodUnit) =>
  usePagedRead<DayDate, HistoryPage<Period>>(keys.periods(unit), PAGE_READERS[unit]);

export const useDayDetails = (date: DayDate) =>
  useRead(keys.dayDetails(date), (runner) => readDayDetails(runner, date));

/** Read afresh for the form: a story on a hidden screen may hold the day as it once was. */
export const useDayToWrapUp = (date: DayDate) =>
  useRead(keys.dayToWrapUp(date), (runner) => readDayDetails(runner, date), READ_ONCE);

export const useMonth = (month: DayDate) =>
  useRead(keys.month(month), (runner) => readMonth(runner, month));

export const useAverageDays = (range: DateRange) =>
  useRead(keys.averageDays(range), (runner) => readAverageDays(runner, range));

/** No tick changes it. */
export const useSessionBeforeChecklist = (today: DayDate) =>
  useRead(
    keys.sessionBeforeChecklist(today),
    (runner) => readLastSession(runner, today),
    READ_ONCE,
  );

export const useLastSession = (upTo: DayDate) =>
  useRead(keys.lastSession(upTo), (runner) => readLastSession(runner, upTo));
