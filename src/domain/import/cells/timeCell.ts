import { DAY, HOUR, MINUTE } from '../../time/units';

/** A time as a file gives it. */
export interface WrittenTime {
  /** What the clock showed, counted as if it were in UTC. A date alone is taken at midday. */
  clock: number;
  hasTimeOfDay: boolean;
  hasSeconds: boolean;
  /** Null unless the text settles it. */
  minutesAhead: number | null;
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** Only those with one meaning. CST, PST, IST and BST each name two zones or more. */
const HOURS_AHEAD = new Map(
  Object.entries({
    ...{ Z: 0, UTC: 0, GMT: 0, WET: 0, WEST: 1, CET: 1, CEST: 2, EET: 2, EEST: 3, MSK: 3 },
    ...{ EST: -5, EDT: -4, CDT: -5, MST: -7, MDT: -6, PDT: -7 },
    ...{ SAST: 2, HKT: 8, SGT: 8, JST: 9, KST: 9, AEST: 10, AEDT: 11, NZST: 12, NZDT: 13 },
  }),
);

const TIME_OF_DAY =
  /(?:^|[\sT,;_])(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?(?:\s?([ap])\.?\s?m\b\.?)?/i;
const OFFSET = /^(?:UTC|GMT)?\s?([+\-−])(0?\d|1[0-4])(?::?([0-5]\d))?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/i;
const YEAR_FIRST = /^(\d{4})[-/.年]\s?(\d{1,2})[-/.月]\s?(\d{1,2})[.日]?$/;
const DIGITS_ONLY = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2})[-/.]\s?(\d{1,2})[-/.]\s?(\d{4}|\d\d)\.?$/;
const DAY_AND_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/.\s]*([a-z]{3,9})[-/.,\s]*(\d{4}|\d\d)$/i;
const NAME_AND_DAY = /^([a-z]{3,9})[-/.\s]*(\d{1,2})(?:st|nd|rd|th)?[-/,\s]+(\d{4}|\d\d)$/i;
const SERIAL = /^\d{5}([.,]\d+)?(?= |$)/;
const SINCE_1970 = /^1\d{9}(\d{3})?$/;
const SERIAL_OF_1970 = 25_569;
const SERIAL_OF_2100 = 73_051;
const LONGEST_TIME = 80;

/** Spreadsheets keep a time as days since 1900, and a time of day as a share of one. */
export function serialAsText(days: number, showsHours = false): string | null {
  if (!(days >= 0 && days < SERIAL_OF_2100)) return null;
  const seconds = Math.round(((days - SERIAL_OF_1970) * DAY) / 1000);
  const text = new Date(seconds * 1000).toISOString().replace('T', ' ');
  const isDateAlone = days >= 1 && Number.isInteger(days) && !showsHours;
  return text.slice(days < 1 ? 11 : 0, isDateAlone ? 10 : 19);
}

function midnightOf(yearText = '', month: number, day: number): number | null {
  const year = Number(yearText.padStart(4, '20'));
  if (year < 1971 || year > 2099 || month < 1 || month > 12) return null;
  const midnight = Date.UTC(year, month - 1, day);
  return day >= 1 && midnight < Date.UTC(year, month, 1) ? midnight : null;
}

const monthNamed = (name = '') => MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;

function readDate(text: string, dayFirst: boolean): number | null {
  let parts = YEAR_FIRST.exec(text) ?? DIGITS_ONLY.exec(text);
  if (parts) return midnightOf(parts[1], Number(parts[2]), Number(parts[3]));
  parts = YEAR_LAST.exec(text);
  if (parts) {
    return midnightOf(parts[3], Number(parts[dayFirst ? 2 : 1]), Number(parts[dayFirst ? 1 : 2]));
  }
  parts = DAY_AND_NAME.exec(text);
  if (parts) return midnightOf(parts[3], monthNamed(parts[2]), Number(parts[1]));
  parts = NAME_AND_DAY.exec(text);
  return parts && midnightOf(parts[3], monthNamed(parts[1]), Number(parts[2]));
}

function sinceMidnight(time: RegExpExecArray): number | null {
  const hour = Number(time[1]);
  const minute = Number(time[2]);
  const seconds = Number(`${time[3] ?? 0}.${time[4] ?? 0}`);
  const half = time[5]?.toLowerCase();
  if (hour > (half ? 12 : 23) || minute > 59 || seconds >= 60) return null;
  const hours = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return hours * HOUR + minute * MINUTE + Math.round(seconds * 1000);
}

function minutesAheadIn(zone: string): number | null {
  const hours = HOURS_AHEAD.get(zone);
  if (hours !== undefined) return hours * 60;
  const offset = OFFSET.exec(zone);
  return offset && (offset[1] === '+' ? 1 : -1) * (Number(offset[2]) * 60 + Number(offset[3] ?? 0));
}

function takeApart(text: string) {
  const time = TIME_OF_DAY.exec(text);
  const before = time ? text.slice(0, time.index) : text;
  const after = time ? text.slice(time.index + time[0].length).trim() : '';
  // Bybit puts the time before the date.
  const date = (before || after)
    .replace(WEEKDAY, '')
    .replace(/(,|\sat)$/, '')
    .trim();
  return { date, time, zone: before ? after.replace(/[()]/g, '').toUpperCase() : '' };
}

/** Null if the text is no date, or one that the calendar lacks. */
export function readTime(text: string, dayFirst: boolean): WrittenTime | null {
  if (text.length > LONGEST_TIME) return null;
  if (SINCE_1970.test(text)) {
    const clock = Number(text.padEnd(13, '0'));
    return { clock, hasTimeOfDay: true, hasSeconds: true, minutesAhead: 0 };
  }
  const spelled = text.replace(
    SERIAL,
    (days) => serialAsText(Number(days.replace(',', '.'))) ?? days,
  );
  const { date, time, zone } = takeApart(spelled);
  const midnight = readDate(date, dayFirst);
  const elapsed = time ? sinceMidnight(time) : DAY / 2;
  const minutesAhead = minutesAheadIn(zone);
  const hasStrayText = minutesAhead === null && !/^([A-Z]{1,4}T)?$/.test(zone);
  if (midnight === null || elapsed === null || hasStrayText) return null;
  const hasSeconds = time?.[3] !== undefined;
  return { clock: midnight + elapsed, hasTimeOfDay: time !== null, hasSeconds, minutesAhead };
}

export const withoutMidnight = (text: string): string =>
  text.replace(/[\sT](0?0:00(:00)?|12:00(:00)?\s?AM)$/i, '');

/** For a date that starts with a year of two digits. */
export const withCentury = (text: string): string =>
  text.replace(/(?<![\d:])\d\d[-/.]\s?\d\d?[-/.]\s?\d/, '20$&');

/** Most files start with a whole year, and are spared being taken apart. */
const numbersOf = (text: string) =>
  /^\d{4}/.test(text) ? null : YEAR_LAST.exec(takeApart(text).date);

/** Of a date in figures that does not start with a whole year. */
export function outerNumbersOf(text: string): { first: number; last: number } | null {
  const parts = numbersOf(text);
  return parts && { first: Number(parts[1]), last: Number(parts[3]) };
}

export type DateOrder = 'dayFirst' | 'monthFirst' | 'either';

/** What one date shows of a file's order. Null if the order makes no difference to it. */
export function dateOrderOf(text: string): DateOrder | null {
  const parts = numbersOf(text);
  if (!parts) return null;
  const asDayFirst = midnightOf(parts[3], Number(parts[2]), Number(parts[1]));
  const asMonthFirst = midnightOf(parts[3], Number(parts[1]), Number(parts[2]));
  if (asDayFirst === asMonthFirst) return null;
  if (asDayFirst === null) return 'monthFirst';
  return asMonthFirst === null ? 'dayFirst' : 'either';
}
