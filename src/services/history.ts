import { createMarksCounter, type MarkedTrades } from '@/domain/insights/marks';
import type { Amount, ChecklistItem, DayDate, DaySession, Verdict } from '@/domain/model';
import { averageOf, sumAmounts } from '@/domain/money/amount';
import type { DateRange } from '@/domain/review/journalFilter';
import { monthRange } from '@/domain/review/month';
import { type Week, weeksOf } from '@/domain/review/periods';
import type { DayVerdict } from '@/domain/review/streak';
import { verdictOf } from '@/domain/review/verdict';
import type { WrapUp } from '@/domain/review/wrapUp';

import { countTrades } from './insights';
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

export interface DayDetails {
  /** Null for a date on which Dawnlatch saw nothing. */
  day: DaySession | null;
  checklist: ChecklistItem[];
  marked: MarkedTrades;
  wrapUp: WrapUp | null;
}

export async function readDayDetails(runner: Runner, date: DayDate): Promise<DayDetails> {
  const repository = await runner.repository();
  const range = { from: date, to: date };
  const [[day = null], checklist, marked, [wrapUp = null]] = await Promise.all([
    repository.readDays(range),
    repository.readChecklist(date),
    countTrades(runner, range, createMarksCounter()),
    repository.readWrapUps(range),
  ]);
  return { day, checklist, marked, wrapUp };
}

export interface MonthRecord {
  /** Its first day. */
  month: DayDate;
  verdicts: DayVerdict[];
  hasEarlier: boolean;
}

export async function readMonth(runner: Runner, month: DayDate): Promise<MonthRecord> {
  const repository = await runner.repository();
  const [days, earlier] = await Promise.all([
    repository.readDays(monthRange(month)),
    repository.readListedDays(month, 1),
  ]);
  const verdicts = days.map((day) => ({ date: day.date, verdict: verdictOf(day) }));
  return { month, verdicts, hasEarlier: earlier.length > 0 };
}

export interface AverageDay {
  verdict: Verdict;
  net: Amount | null;
  days: number;
  /** The days behind the average: those that have an amount. */
  pricedDays: number;
}

/** The average clean day, then the average broken one. */
export async function readAverageDays(runner: Runner, range: DateRange): Promise<AverageDay[]> {
  const repository = await runner.repository();
  async function averageFor(verdict: Verdict): Promise<AverageDay> {
    const { days, nets } = await repository.readNets(verdict, range);
    return {
      verdict,
      net: averageOf(sumAmounts(nets), nets.length),
      days,
      pricedDays: nets.length,
    };
  }
  return Promise.all([averageFor('clean'), averageFor('broken')]);
}
