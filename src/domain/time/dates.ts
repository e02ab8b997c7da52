import moment from 'moment-timezone';

import type { DayDate, Instant, Span } from '../model';

export const DATE_FORMAT = 'YYYY-MM-DD';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A date has no zone; UTC keeps daylight saving out of its arithmetic. */
export const calendarDate = (date: DayDate) => moment.utc(Date.parse(date));

export const addDays = (date: DayDate, days: number): DayDate =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, DATE_FORMAT.length);

export const mondayOf = (date: DayDate): DayDate =>
  calendarDate(date).startOf('isoWeek').format(DATE_FORMAT);

export const isWithin = (span: Span, at: Instant): boolean =>
  span.startsAt <= at && at < span.endsAt;

export const byDate = (a: { date: DayDate }, b: { date: DayDate }): number =>
  Number(a.date > b.date) - Number(a.date < b.date);
