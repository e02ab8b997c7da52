import moment from 'moment-timezone';

import type { Instant } from '../model';

export const isKnownZone = (zone: string): boolean => moment.tz.zone(zone) !== null;

/** Stands in for a zone that is newer than the bundled data, or is a bare offset. */
export const zoneWithOffset = (minutesBehindUtc: number, at: Instant): string =>
  moment.tz.names().find((name) => moment.tz.zone(name)?.utcOffset(at) === minutesBehindUtc) ??
  'UTC';
