import memoizeOne from 'memoize-one';
import moment from 'moment-timezone';

import type { Instant } from '../model';
import { foldForSearch } from '../searchText';
import countryZones from './countryZones.json';
import { FIXED_OFFSET, OTHER_NAMES, zoneCity } from './zoneNames';

export interface ZoneMatch {
  zone: string;
  /** The name that was found, when it is not the zone's own. */
  foundAs: string | null;
}

const OFFSET = /^(?:gmt|utc)?([-+−–])(\d\d??)(?:[:.](\d{0,2})|(\d\d))?$/i;
const MINUTES_OF_FRACTION: Record<string, string> = { '5': '30', '75': '45' };

/** "GMT +05:30", "+0530" and "UTC+5.5" are one offset. */
function offsetKey(name: string): string | null {
  const [, sign, hours, afterMark, joined] = OFFSET.exec(name.replaceAll(' ', '')) ?? [];
  if (!hours) return null;
  const part = afterMark ?? joined ?? '';
  const minutes = Number(part) ? `:${MINUTES_OF_FRACTION[part] ?? part}` : '';
  return `utc${sign === '+' ? '+' : '-'}${Number(hours)}${minutes}`;
}

/** "St. John’s" and "stjohns" are one place. */
const searchKey = (name: string) =>
  offsetKey(name) ??
  foldForSearch(name).replace('&', 'and').replace(/[ .]/g, '').replace('gmt+', 'utc+');

/** Slow the first time only. */
const listZoneNames = memoizeOne(() => {
  const offsets = moment.tz.names().filter((zone) => FIXED_OFFSET.test(zone));
  const own = [...Object.values(countryZones).flat(), 'UTC', ...offsets]
    .map((zone) => ({ zone, foundAs: null, key: searchKey(zoneCity(zone)) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  const others = Object.entries(OTHER_NAMES).flatMap(([zone, names]) =>
    names.split(', ').map((foundAs) => ({ zone, foundAs, key: searchKey(foundAs) })),
  );
  const countries = Object.entries(countryZones).flatMap(([foundAs, zones]) => {
    const key = searchKey(foundAs);
    return zones.map((zone) => ({ zone, foundAs, key }));
  });
  return [...own, ...others, ...countries];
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
