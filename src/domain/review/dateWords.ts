import moment from 'moment-timezone';

import { unbroken } from '../lineBreaks';
import type { DayDate, Instant, Region } from '../model';
import { calendarDate, DATE_FORMAT } from '../time/dates';
import { formatTime } from '../time/words';

/** With the year when that is not today's. */
const dated = (format: string) => (date: DayDate, today: DayDate) =>
  calendarDate(date).format(date.slice(0, 4) === today.slice(0, 4) ? format : `${format} YYYY`);

/** "6 Jan" */
export const formatShortDate = dated(unbroken('D MMM'));

/** "Wed 6 Jan" */
export const formatDay = dated('ddd D MMM');

export const weekdayOfDate = (date: DayDate): string => calendarDate(date).format('dddd');

export const monthName = (date: DayDate): string => calendarDate(date).format('MMMM YYYY');

/** A trading day can span two dates, so a time on the other one names its weekday: "Sun 18:30". */
export function formatTimeIn(date: DayDate, at: Instant, region: Region): string {
  const local = moment.tz(at, region.zone);
  const weekday = local.format(DATE_FORMAT) === date ? '' : local.format('ddd ');
  return weekday + formatTime(at, region);
}
