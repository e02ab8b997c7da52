import type { Instant } from '../model';
import { type Access, nextTradingStart } from './access';
import type { Calendar } from './ledger';

/** When a lock ends, counting any days off that follow it. */
export const reopeningOf = (calendar: Calendar, access: Access, phoneZone: string): Instant =>
  access.holding && !access.endsToday && access.kind !== 'day_off'
    ? nextTradingStart(calendar, phoneZone)
    : access.until;
