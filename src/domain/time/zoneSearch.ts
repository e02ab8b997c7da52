import memoizeOne from 'memoize-one';
import moment from 'moment-timezone';

import type { Instant } from '../model';
import { foldForSearch } from '../searchText';
import { FIXED_OFFSET, OTHER_NAMES, zoneCity } from './zoneNames';

export interface ZoneMatch {
  zone: string;
  /** The name that was found, when it is not the zone's own. */
  foundAs: string | null;
}

/** "St. John’s" and "stjohns" are one place, and "GMT +02:00" and "UTC+2" one offset. */
const searchKey = (name: string) =>
  foldForSearch(name)
    .replace('−', '-')
    .replace(/[ ._']|-(?=[a-z])/g, '')
    .replace(/^(?:gmt|utc)?([+-])0?(\d*?)(?::?00)?$/, 'utc$1$2');

/** Slow the first time only. */
export const listZoneNames = memoizeOne(() => {
  const places = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  const offsets = moment.tz.names().filter((zone) => FIXED_OFFSET.test(zone));
  const own = [...new Set([...places, 'UTC', ...offsets])]
    .map((zone) => ({ zone, foundAs: null, key: searchKey(zoneCity(zone)) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  const others = Object.entries(OTHER_NAMES).flatMap(([zone, names]) =>
    names.split(', ').map((foundAs) => ({ zone, foundAs, key: searchKey(foundAs) })),
  );
  return [...own, ...others];
});

/** Each zone once: whole names first, then names that start with the text, then the rest. */
export function searchZones(typed: string): ZoneMatch[] {
  // Of "Europe/London" or "London, UK", only the city is wanted.
  const wanted = searchKey(zoneCity(typed.trim()).replace(/,.*/, ''));
  const rank = (key: string) => Number(key !== wanted) + Number(!key.startsWith(wanted));
  const found = listZoneNames()
    .filter(({ key }) => key.includes(wanted))
    .sort((a, b) => rank(a.key) - rank(b.key));

  const matches = new Map<string, ZoneMatch>();
  for (const { zone, foundAs } of found) {
    if (!matches.has(zone)) matches.set(zone, { zone, foundAs });
  }
  return [...matches.values()];
}

/** "UTC−06:00" */
export const formatOffset = (zone: string, at: Instant): string =>
  moment.tz(at, zone).format('[UTC]Z').replace('-', '−');
