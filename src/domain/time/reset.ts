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

/** A morning reset names the day for the date it starts on; any other, for the date it ends on. */
export function endOfDate(date: DayDate, { time, zone }: Reset): Instant {
  const endsOn = time < '12:00' ? addDays(date, 1) : date;
  const onTheWall = moment.utc(Date.parse(`${endsOn}T${time}:00Z`));
  return moment.tz(onTheWall.toArray(), zone).valueOf();
}

export const startOfDate = (date: DayDate, reset: Reset): Instant =>
  endOfDate(addDays(date, -1), reset);

/** The date that the clock alone gives. */
export function dateAt(at: Instant, reset: Reset): DayDate {
  let date = moment.tz(at, reset.zone).format(DATE_FORMAT);
  while (at >= endOfDate(date, reset)) date = addDays(date, 1);
  while (at < startOfDate(date, reset)) date = addDays(date, -1);
  return date;
}
