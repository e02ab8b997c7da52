import moment from 'moment-timezone';

import type { Instant } from '../model';
import { MINUTE } from './units';

/** Tells the hour of the day, from 0 to 23, far more quickly than a moment for each instant. */
export function hoursIn(zoneName: string): (at: Instant) => number {
  const zone = moment.tz.zone(zoneName);
  return (at) => new Date(at - (zone?.utcOffset(at) ?? 0) * MINUTE).getUTCHours();
}
