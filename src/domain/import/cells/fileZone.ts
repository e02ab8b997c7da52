import moment from 'moment-timezone';

import type { Instant } from '../../model';
import { Refusal } from '../../refusal';
import { DAY, HOUR, MINUTE } from '../../time/units';

/** The answer "broker server time": New York plus seven hours, all year. */
export const SERVER_ZONE = 'server';
export const SERVER_CLOCK = { zone: 'America/New_York', hoursAhead: 7 };

/** Turns what a clock showed into an instant. An hour that came twice is taken the first time. */
export type ZoneClock = (clock: number) => Instant;

export function clockIn(name: string): ZoneClock {
  if (name === SERVER_ZONE) {
    const inNewYork = clockIn(SERVER_CLOCK.zone);
    return (clock) => inNewYork(clock - SERVER_CLOCK.hoursAhead * HOUR);
  }
  const zone = moment.tz.zone(name);
  if (!zone) throw new Refusal(`The time zone ${name} is not known. Choose another.`);
  const midnightOffsets = new Map<number, number>();
  const offsetOn = (day: number) => {
    const offset = midnightOffsets.get(day) ?? zone.parse(day * DAY);
    midnightOffsets.set(day, offset);
    return offset;
  };
  return (clock) => {
    const day = Math.floor(clock / DAY);
    const offset = offsetOn(day);
    return clock + (offset === offsetOn(day + 1) ? offset : zone.parse(clock)) * MINUTE;
  };
}
