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
