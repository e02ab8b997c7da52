import { formatTimeIn } from '@/domain/review/dateWords';
import { formatTradeTime } from '@/domain/review/journalWords';
import { skippedResetSentence } from '@/domain/time/skippedResets';
import { formatTimeFromNow } from '@/domain/time/words';

import { regionOf } from '../phone/region';

const instant = (local: string) => Date.parse(`${local}-05:00`);
const at = (local: string, locale = 'en-GB') => ({
  now: instant(local),
  region: regionOf(locale, 'America/New_York'),
});
const spaced = (words: string) => words.replace(/\s/g, ' ');

it.each([
  ['2027-01-12T17:00', 'en-US', '5:00 PM'],
  ['2027-01-13T07:00', 'en-US', '7:00 AM tomorrow'],
  ['2027-01-13T00:00', 'en-US', 'midnight tonight'],
  ['2027-01-11T18:30', 'en-GB', '18:30 yesterday'],
  ['2027-01-14T07:00', 'en-GB', '07:00 Thu 14 Jan'],
  ['2031-01-12T07:00', 'en-GB', '07:00 Sun 12 Jan 2031'],
])('early on 12 January, %s reads in %s as "%s"', (time, locale, words) => {
  expect(spaced(formatTimeFromNow(instant(time), at('2027-01-12T01:00', locale)))).toBe(words);
});

it.each([
  ['2027-01-11T09:30', '09:30'],
  ['2027-01-10T18:30', 'Sun 18:30'],
])('under Monday 11 January, %s reads "%s"', (time, words) => {
  expect(spaced(formatTimeIn('2027-01-11', instant(time), at(time).region))).toBe(words);
});

it.each([
  ['2027-01-11T09:30', '2027-01-11T10:00', 'Today · 09:30'],
  ['2027-01-11T09:30', '2027-01-20T10:00', 'Monday 11 January · 09:30'],
  ['2027-01-10T18:30', '2027-01-10T19:00', 'Today · 18:30 · Monday’s session'],
  ['2027-01-10T18:30', '2027-01-11T10:00', 'Sunday 10 January · 18:30 · Monday’s session'],
])('a trade of Monday’s session, made at %s, reads at %s as "%s"', (time, now, words) => {
  expect(spaced(formatTradeTime('2027-01-11', instant(time), at(now)))).toBe(words);
});

it.each([
  ['07:00', ['2027-01-12T07:00'], ''],
  ['00:00', ['2027-01-13T00:00', '2027-01-14T00:00'], ''],
  ['07:00', ['2027-01-13T07:00'], 'The reset at 07:00 today will be skipped.'],
  ['17:00', ['2027-01-13T00:00', '2027-01-13T17:00'], 'The reset at 17:00 today will be skipped.'],
  [
    '07:00',
    ['2027-01-13T00:00', '2027-01-14T07:00'],
    'The resets at 07:00 today and 07:00 tomorrow will be skipped.',
  ],
])('at 01:00, a reset of %s with days that end at %j says "%s"', (resetTime, ends, words) => {
  const setting = { resetTime, resetZone: null };
  expect(skippedResetSentence(setting, ends.map(instant), at('2027-01-12T01:00'))).toBe(words);
});
