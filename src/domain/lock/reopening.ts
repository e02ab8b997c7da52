import type { Instant, Span } from '../model';
import { HOUR } from '../time/units';
import { type Access, nextTradingStart } from './access';
import type { Calendar } from './ledger';

/** The apps will not open again in the day in force, whatever the trader does. */
export const isDoneForToday = ({ holding, endsToday }: Access): boolean => !!holding && !endsToday;

/** When a lock ends, counting any days off that follow it. */
export const reopeningOf = (calendar: Calendar, access: Access, phoneZone: string): Instant =>
  isDoneForToday(access) && access.kind !== 'day_off'
    ? nextTradingStart(calendar, phoneZone)
    : access.until;

/** Time off runs on real time, so a corrected clock can leave its end a little past a reset. */
export const daysOffFollow = (day: Span, reopensAt: Instant): boolean =>
  reopensAt - day.endsAt > HOUR;
