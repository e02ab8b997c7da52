import type { DayDate, DaySession } from '@/domain/model';
import { type Week, weeksOf } from '@/domain/review/periods';

import type { Runner } from './runner';

const DAYS_A_PAGE = 30;
const WEEKS_A_PAGE = 12;

export interface HistoryPage<Row> {
  /** Newest first. */
  rows: Row[];
  /** Where the next page starts; null on the last one. */
  next: DayDate | null;
}

function pageOf<Row extends { date: DayDate }>(read: Row[], size: number): HistoryPage<Row> {
  const rows = read.slice(0, size);
  return { rows, next: read.length > size ? (rows.at(-1)?.date ?? null) : null };
}

export async function readDayPage(
  runner: Runner,
  before: DayDate | null,
): Promise<HistoryPage<DaySession>> {
  const repository = await runner.repository();
  return pageOf(await repository.readListedDays(before, DAYS_A_PAGE + 1), DAYS_A_PAGE);
}

export async function readWeekPage(
  runner: Runner,
  before: DayDate | null,
): Promise<HistoryPage<Week>> {
  const repository = await runner.repository();
  // One day more than the page can hold, so that each week on it is whole.
  const days = await repository.readListedDays(before, WEEKS_A_PAGE * 7 + 1);
  return pageOf(weeksOf(days), WEEKS_A_PAGE);
}
