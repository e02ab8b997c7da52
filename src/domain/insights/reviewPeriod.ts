import type { DayDate } from '../model';
import { datesLabel } from '../review/journalDates';
import { BEFORE_EVERY_DATE, type DateRange } from '../review/journalFilter';
import { addDays } from '../time/dates';

/** Where each period starts. They all end today. */
const STARTS = {
  '30 days': (today: DayDate) => addDays(today, -29),
  '90 days': (today: DayDate) => addDays(today, -89),
  'This year': (today: DayDate) => `${today.slice(0, 4)}-01-01`,
  All: () => BEFORE_EVERY_DATE,
};

export const NAMED_PERIODS = Object.keys(STARTS) as (keyof typeof STARTS)[];

export type ReviewPeriod = keyof typeof STARTS | DateRange;

export const USUAL_PERIOD: ReviewPeriod = '90 days';

/** Never past today, even if the clock has been put back since the dates were chosen. */
export function datesOf(period: ReviewPeriod, today: DayDate): DateRange {
  if (typeof period === 'string') return { from: STARTS[period](today), to: today };
  return { from: period.from, to: period.to < today ? period.to : today };
}

export const nameOfPeriod = (period: ReviewPeriod, today: DayDate): string =>
  typeof period === 'string' ? period : datesLabel(period, today);
