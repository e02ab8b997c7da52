import moment from 'moment-timezone';

import type { DayDate, Instant, Occasion, Region, TimeOfDay } from '../model';
import { calendarDate } from './dates';

const timeFormat = (region: Region) => (region.uses24Hour ? 'HH:mm' : 'h:mm A');

export const formatTime = (at: Instant, region: Region): string =>
  moment.tz(at, region.zone).format(timeFormat(region));

export const formatTimeOfDay = (time: TimeOfDay, region: Region): string =>
  moment.utc(time, 'HH:mm').format(timeFormat(region));

/** "Thursday 7 January" */
export const formatLongDate = (date: DayDate): string => calendarDate(date).format('dddd D MMMM');

function formatNear(at: Instant, { now, region }: Occasion, word: (day: string) => string) {
  const dated = word('ddd D MMM');
  return moment.tz(at, region.zone).calendar(moment.tz(now, region.zone), {
    sameDay: word('[today]'),
    nextDay: word('[tomorrow]'),
    lastDay: word('[yesterday]'),
    nextWeek: dated,
    lastWeek: dated,
    sameElse: dated,
  });
}

/** For a caption: "Tomorrow, 00:00". */
export function formatWhen(at: Instant, occasion: Occasion): string {
  const words = formatNear(at, occasion, (day) => `${day}, ${timeFormat(occasion.region)}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** For a sentence, after "until" or "at": "00:00 tomorrow". */
export const formatTimeAndDay = (at: Instant, occasion: Occasion): string =>
  formatNear(at, occasion, (day) => `${timeFormat(occasion.region)} ${day}`);

/** HH:MM:SS, rounded up so that it reads zero only when the time has come. */
export function formatCountdown(milliseconds: number): string {
  const left = moment.duration(Math.max(0, Math.ceil(milliseconds / 1000)), 'seconds');
  return [Math.floor(left.asHours()), left.minutes(), left.seconds()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
