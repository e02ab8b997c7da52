import type { DayDate } from '@/domain/model';
import { readDayDetails } from '@/services/history';
import type { Runner } from '@/services/runner';
import type { AppStore } from '@/store/appStore';
import { startRead } from '@/store/readFirst';
import { useRead } from '@/store/useRead';

const keyOf = (date: DayDate) => ['day record', date];
const readerOf = (date: DayDate) => (runner: Runner) => readDayDetails(runner, date);

export const useDayDetails = (date: DayDate) => useRead(keyOf(date), readerOf(date));

export const startDayDetails = (store: AppStore, date: DayDate) =>
  startRead(store, keyOf(date), readerOf(date));
