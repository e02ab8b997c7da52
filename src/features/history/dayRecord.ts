import type { DayDate } from '@/domain/model';
import { readDayRecord } from '@/services/history';
import type { Runner } from '@/services/runner';
import type { AppStore } from '@/store/appStore';
import { startRead } from '@/store/readFirst';
import { useRead } from '@/store/useRead';

const keyOf = (date: DayDate) => ['day record', date];
const readerOf = (date: DayDate) => (runner: Runner) => readDayRecord(runner, date);

export const useDayRecord = (date: DayDate) => useRead(keyOf(date), readerOf(date));

export const startDayRecord = (store: AppStore, date: DayDate) =>
  startRead(store, keyOf(date), readerOf(date));
