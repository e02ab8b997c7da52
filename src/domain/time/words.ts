import moment from 'moment-timezone';

import { capitalised } from '../capitalised';
import { unbroken } from '../lineBreaks';
import type { DayDate, Instant, LocalTime, Region, Span, TimeOfDay } from '../model';
import { calendarDate } from './dates';
import { localDateAt } from './reset';

const TWELVE_HOUR = unbroken('h:mm A');
const TONIGHT = 'midnight tonight';

const timeFormat = (region: Region) => (region.uses24Hour ? 'HH:mm' : TWELVE_HOUR);

/** Only for where the day is plain from what stands beside it; otherwise `formatTimeFromNow`. */
export const formatTime = (at: Instant, region: Region): string =>
  moment.tz(at, region.zone).format(timeFormat(region));

export const formatTimeOfDay = (time: TimeOfDay, region: Region): string =>
  moment.utc(time, 'HH:mm').format(timeFormat(region));

/** "Thursday 7 January" */
export const formatLongDate = (date: DayDate): string => calendarDate(date).format('dddd D MMMM');

/** The date on the phone's calendar, which need not be the trading day's. */
export const calendarDateAt = (at: Instant, { zone }: Region): DayDate => localDateAt(at, zone);

/** For words that are shown unchanged for a span. If that runs past midnight, it names the weekday. */
export function formatTimeThroughout(at: Instant, shown: Span, region: Region): string {
  const { zone } = region;
  const time = formatTime(at, region);
  const isOneDay = localDateAt(shown.startsAt, zone) === localDateAt(shown.endsAt - 1, zone);
  return isOneDay ? time : `${time} on ${moment.tz(at, zone).format('dddd')}`;
}

/** Names the day on the calendar, never the trading day, and its year when that is not this one. */
function formatNear(at: Instant, { now, region }: LocalTime, word: (day: string) => string) {
  const [then, today] = [moment.tz(at, region.zone), moment.tz(now, region.zone)];
  const dated = word(then.year() === today.year() ? 'ddd D MMM' : 'ddd D MMM YYYY');
  return then.calendar(today, {
    sameDay: word('[today]'),
    nextDay: word('[tomorrow]'),
    lastDay: word('[yesterday]'),
    nextWeek: dated,
    lastWeek: dated,
    sameElse: dated,
  });
}

/** For a caption: "Tomorrow, 00:00". */
export function formatWhen(at: Instant, localTime: LocalTime): string {
  const words = formatNear(at, localTime, (day) => `${day}, ${timeFormat(localTime.region)}`);
  return capitalised(words);
}

/** "12:00 AM tomorrow" is easily misread, so twelve o'clock goes by its name. */
function nameTwelveOClock(at: Instant, localTime: LocalTime): string | null {
  const { now, region } = localTime;
  const local = moment.tz(at, region.zone);
  const time = local.format('HH:mm');
  if (time === '12:00') return formatNear(at, localTime, (day) => `[noon] ${day}`);
  if (time !== '00:00') return null;

  const endsDayIn = (days: number) =>
    moment
      .tz(now, region.zone)
      .add(days + 1, 'days')
      .isSame(local, 'day');
  if (endsDayIn(0)) return TONIGHT;
  return endsDayIn(1) ? 'midnight tomorrow night' : null;
}

/** For a sentence, after "until" or "at": "00:00 tomorrow", or "midnight tonight". */
export function formatTimeAndDay(at: Instant, localTime: LocalTime): string {
  const named = localTime.region.uses24Hour ? null : nameTwelveOClock(at, localTime);
  return named ?? formatNear(at, localTime, (day) => `${timeFormat(localTime.region)} ${day}`);
}

/** "17:00" today, and on any other day with that day: "07:00 tomorrow". */
export function formatTimeFromNow(at: Instant, localTime: LocalTime): string {
  const { now, region } = localTime;
  const isToday = calendarDateAt(at, region) === calendarDateAt(now, region);
  return isToday ? formatTime(at, region) : formatTimeAndDay(at, localTime);
}

/** After "from" or "until": "tomorrow" only for a day that starts at midnight tonight. */
export const formatDayStart = (startsAt: Instant, localTime: LocalTime): string =>
  nameTwelveOClock(startsAt, localTime) === TONIGHT
    ? 'tomorrow'
    : formatTimeAndDay(startsAt, localTime);

/** HH:MM:SS, rounded up so that it reads zero only when the time has come. */
export function formatCountdown(milliseconds: number): string {
  const left = moment.duration(Math.max(0, Math.ceil(milliseconds / 1000)), 'seconds');
  return [Math.floor(left.asHours()), left.minutes(), left.seconds()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
