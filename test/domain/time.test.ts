import { addDays, mondayOf } from '@/domain/time/dates';
import { dateAt, endOfDate } from '@/domain/time/reset';
import { formatCountdown, formatTimeAndDay } from '@/domain/time/words';
import { zoneWithOffset } from '@/domain/time/zones';

import { regionOf } from '../phone/region';

it.each([
  ['2027-01-12', '00:00', 'Asia/Kathmandu', '2027-01-13T00:00+05:45'],
  ['2027-01-12', '11:59', 'Pacific/Kiritimati', '2027-01-13T11:59+14:00'],
  ['2027-01-12', '12:00', 'Pacific/Pago_Pago', '2027-01-12T12:00-11:00'],
  // Skipped by daylight saving.
  ['2027-03-13', '02:00', 'America/New_York', '2027-03-14T03:00-04:00'],
  ['2027-03-13', '02:30', 'America/New_York', '2027-03-14T03:30-04:00'],
  ['2027-03-27', '01:30', 'Europe/London', '2027-03-28T02:30+01:00'],
  ['2027-10-02', '02:30', 'Australia/Sydney', '2027-10-03T03:30+11:00'],
  ['2027-09-04', '00:00', 'America/Santiago', '2027-09-05T01:00-03:00'],
  // Repeated by it.
  ['2027-11-06', '01:30', 'America/New_York', '2027-11-07T01:30-04:00'],
  ['2027-10-30', '01:00', 'Europe/London', '2027-10-31T01:00+01:00'],
  ['2027-04-03', '02:30', 'Australia/Sydney', '2027-04-04T02:30+11:00'],
  ['2027-04-03', '23:30', 'America/Santiago', '2027-04-03T23:30-03:00'],
])('%s with a reset at %s in %s ends at %s', (date, time, zone, end) => {
  const at = Date.parse(end);
  const next = addDays(date, 1);
  expect(endOfDate(date, { time, zone })).toBe(at);
  const around = [-1, 0, 45 * 60_000].map((offset) => dateAt(at + offset, { time, zone }));
  expect(around).toEqual([date, next, next]);
});

it.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
  ['2026-12-31', 35, '2027-02-04'],
  ['1970-01-01', -1, '1969-12-31'],
])('%s and %i days is %s', (date, days, sum) => expect(addDays(date, days)).toBe(sum));

it.each([
  ['2027-01-03', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
])('the week of %s starts on %s', (date, monday) => expect(mondayOf(date)).toBe(monday));

it.each([
  [-5000, '00:00:00'],
  [0, '00:00:00'],
  [1, '00:00:01'],
  [3_599_001, '01:00:00'],
  [88_200_000, '24:30:00'],
])('%i ms counts down as %s', (left, text) => expect(formatCountdown(left)).toBe(text));

it.each([
  ['2027-01-12T23:30-05:00', 'en-US', '11:30\u00a0PM today'],
  ['2027-01-13T00:00-05:00', 'en-US', 'midnight tonight'],
  ['2027-01-13T00:01-05:00', 'en-US', '12:01\u00a0AM tomorrow'],
  ['2027-01-13T12:00-05:00', 'en-US', 'noon tomorrow'],
  ['2027-01-14T00:00-05:00', 'en-US', 'midnight tomorrow night'],
  ['2027-01-15T00:00-05:00', 'en-US', '12:00\u00a0AM Fri 15 Jan'],
  ['2027-01-12T00:00-05:00', 'en-US', '12:00\u00a0AM today'],
  ['2027-01-13T00:00-05:00', 'en-GB', '00:00 tomorrow'],
  ['2027-01-14T00:00-05:00', 'en-GB', '00:00 Thu 14 Jan'],
])('late on 12 January, %s reads in %s as "%s"', (at, locale, words) => {
  const now = Date.parse('2027-01-12T22:00-05:00');
  const region = regionOf(locale, 'America/New_York');
  expect(formatTimeAndDay(Date.parse(at), { now, region })).toBe(words);
});

it('a zone known only by its offset gets its reset at that offset', () => {
  const zone = zoneWithOffset(-330, Date.parse('2027-01-12'));
  expect(endOfDate('2027-01-12', { time: '17:00', zone })).toBe(
    Date.parse('2027-01-12T17:00+05:30'),
  );
});
