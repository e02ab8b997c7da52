import moment from 'moment-timezone';

import type { DayDate, Instant, ResetSetting, TimeOfDay } from '../model';
import { addDays, DATE_FORMAT } from './dates';

export interface Reset {
  time: TimeOfDay;
  zone: string;
}

export const resetOf = (setting: ResetSetting, phoneZone: string): Reset => ({
  time: setting.resetTime,
  zone: setting.resetZone ?? phoneZone,
});

/** When the clocks of a zone show this date and time. */
export function instantOn(date: DayDate, time: TimeOfDay, zone: string): Instant {
  const onTheWall = moment.utc(Date.parse(`${date}T${time}:00Z`));
  return moment.tz(onTheWall.toArray(), zone).valueOf();
}

/** The calendar's date, whatever the reset. */
export const localDateAt = (at: Instant, zone: string): DayDate =>
  moment.tz(at, zone).format(DATE_FORMAT);

/** A morning reset names the day for the date it starts on; any other, for the date it ends on. */
export const endOfDate = (date: DayDate, { time, zone }: Reset): Instant =>
  instantOn(time < '12:00' ? addDays(date, 1) : date, time, zone);

export const startOfDate = (date: DayDate, reset: Reset): Instant =>
  endOfDate(addDays(date, -1), reset);

/** The date that the clock alone gives. */
export function dateAt(at: Instant, reset: Reset): DayDate {
  let date = localDateAt(at, reset.zone);
  while (at >= endOfDate(date, reset)) date = addDays(date, 1);
  while (at < startOfDate(date, reset)) date = addDays(date, -1);
  return date;
}
