import type { Limits } from '../model';
import { type Calendar, dayInForce, withToday } from './ledger';

/** Gives the day in force limits of its own. From then on no reset or zone moves it, or its hours. */
export const fixDay = <T extends Calendar>(calendar: T, limits: Limits, phoneZone: string): T =>
  withToday(calendar, {
    limitsSnapshot: limits,
    hoursZone: limits.hours && (dayInForce(calendar).hoursZone ?? phoneZone),
  });
