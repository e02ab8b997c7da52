import moment from 'moment-timezone';

import type { DayDate, Instant, Span } from '../model';
import { DAY } from './units';

export const DATE_FORMAT = 'YYYY-MM-DD';

/** A date has no zone; UTC keeps daylight saving out of its arithmetic. */
export const calendarDate = (date: DayDate) => moment.utc(Date.parse(date));

export const addDays = (date: DayDate, days: number): DayDate =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, DATE_FORMAT.length);

export const mondayOf = (date: DayDate): DayDate =>
  calendarDate(date).startOf('isoWeek').format(DATE_FORMAT);

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date: DayDate): number => new Date(date).getUTCDay() || 7;

export const isWithin = (span: Span, at: Instant): boolean =>
  span.startsAt <= at && at < span.endsAt;

export const byDate = (a: { date: DayDate }, b: { date: DayDate }): number =>
  Number(a.date > b.date) - Number(a.date < b.date);
