import moment from 'moment-timezone';

import { OTHER_NAMES, zoneCity } from '@/domain/time/zoneNames';
import { formatOffset, searchZones } from '@/domain/time/zoneSearch';

test.each([
  [' NEW  york', 'America/New_York'],
  ['newyork', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['est', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['Zürich', 'Europe/Zurich'],
  ['St. John’s', 'America/St_Johns'],
  ['port au prince', 'America/Port-au-Prince'],
  ['London, UK', 'Europe/London'],
  ['lon', 'Europe/London'],
  ['frankfurt', 'Europe/Berlin'],
  ['delhi', 'Asia/Kolkata'],
  ['kiev', 'Europe/Kyiv'],
  ['utc', 'UTC'],
  ['gmt', 'UTC'],
  ['GMT+2', 'Etc/GMT-2'],
  ['utc +03:00', 'Etc/GMT-3'],
  ['+10', 'Etc/GMT-10'],
  ['UTC−5', 'Etc/GMT+5'],
  ['GMT+0', 'UTC'],
  ['utc-00:00', 'UTC'],
  ['GMT-3', 'Etc/GMT+3'],
  ['UTC+1', 'Etc/GMT-1'],
  ['UTC+5:30', 'Asia/Kolkata'],
  ['+0530', 'Asia/Kolkata'],
  ['gmt +5.5', 'Asia/Kolkata'],
  ['UTC+5:4', 'Asia/Kathmandu'],
  ['SGT', 'Asia/Singapore'],
  ['IST', 'Asia/Kolkata'],
  ['Spain', 'Europe/Madrid'],
  ['Australia', 'Australia/Sydney'],
  ['Canada', 'America/Toronto'],
  ['USA', 'America/New_York'],
  ['Norway', 'Europe/Oslo'],
  ['Turkey', 'Europe/Istanbul'],
  ['cote d’ivoire', 'Africa/Abidjan'],
  ['Trinidad and Tobago', 'America/Port_of_Spain'],
])('"%s" finds %s first', (typed, zone) => {
  expect(searchZones(typed)[0].zone).toBe(zone);
});

test('a fixed offset is named with the sign that people use', () => {
  expect([zoneCity('Etc/GMT-2'), formatOffset('Etc/GMT-2', 0)]).toEqual(['UTC+2', 'UTC+02:00']);
});

test('each zone is listed once, and every other name belongs to one of them', () => {
  const all = searchZones('');
  const zones = all.filter(({ foundAs }) => !foundAs).map(({ zone }) => zone);
  expect(new Set(zones).size).toBe(all.length);
  expect(zones).toEqual(expect.arrayContaining(Object.keys(OTHER_NAMES)));
});

const zonesFound = (typed: string) => searchZones(typed).map(({ zone }) => zone);
const PLACES = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));

test('every place in the database is listed', () => {
  expect(zonesFound('')).toEqual(expect.arrayContaining(PLACES));
});

test('a country finds all its own zones, and none that it only shares a time with', () => {
  expect(zonesFound('Canada')).toEqual(expect.arrayContaining(['America/Vancouver']));
  expect(zonesFound('Canada')).not.toContain('America/Panama');
  expect(zonesFound('Australia')).not.toContain('Asia/Tokyo');
});

test('every offset and abbreviation in use finds first a zone that uses it', () => {
  const namesOf = (zone: string) =>
    ['2027-01-15', '2027-07-15'].flatMap((date) =>
      moment
        .tz(date, zone)
        .format('z Z')
        .match(/[a-z]+|.\d+:\d+/gi),
    );
  const missed = [...new Set(PLACES.flatMap(namesOf))].filter((name) => {
    const [first] = zonesFound(name);
    return name !== 'GMT' && !(first && namesOf(first).includes(name));
  });
  expect(missed).toEqual([]);
});
