import type {
  Checklist,
  DayDate,
  DaySession,
  Limits,
  PendingSettings,
  Profile,
  ProtectedApp,
  Rule,
  Trade,
} from '../model';
import type { Checkpoint } from './checkpoint';

/** The records that decide which day it is. */
export interface Calendar {
  profile: Profile;
  pending: PendingSettings | null;
  rules: Rule[];
  apps: ProtectedApp[];
  /** In date order: the week in force, the latest closed days, and those around each instant in play. */
  days: DaySession[];
  checkpoint: Checkpoint;
}

/** Everything that a command may read or change. Commands return a changed copy. */
export interface Ledger extends Calendar {
  /** In the order saved: all those of the day in force, and of any other day that is in play. */
  trades: Trade[];
  /** The checklist as it was submitted for the day in force. */
  submitted: Checklist;
}

export function dayOn({ days }: Pick<Calendar, 'days'>, date: DayDate): DaySession {
  const day = days.findLast((stored) => stored.date === date);
  if (!day) throw new Error(`The record of ${date} is missing.`);
  return day;
}

export const dayInForce = (calendar: Calendar): DaySession =>
  dayOn(calendar, calendar.checkpoint.date);

export const isClosed = (day: Pick<DaySession, 'state'>): boolean => day.state === 'closed';

export const limitsInForce = (calendar: Calendar): Limits =>
  dayInForce(calendar).limitsSnapshot ?? calendar.profile.limits;

/** The limits last saved, which the next day gets. */
export const savedLimits = (calendar: Calendar): Limits =>
  calendar.pending?.limits ?? calendar.profile.limits;

export const tradesOn = (ledger: Ledger, date: DayDate): Trade[] =>
  ledger.trades.filter((trade) => trade.sessionDate === date);

export const withDay = <T extends Calendar>(
  calendar: T,
  date: DayDate,
  change: Partial<DaySession>,
): T => ({
  ...calendar,
  days: calendar.days.map((day) => (day.date === date ? { ...day, ...change } : day)),
});

export const withToday = <T extends Calendar>(calendar: T, change: Partial<DaySession>): T =>
  withDay(calendar, calendar.checkpoint.date, change);

export const withCheckpoint = <T extends Calendar>(
  calendar: T,
  change: Partial<Checkpoint>,
): T => ({
  ...calendar,
  checkpoint: { ...calendar.checkpoint, ...change },
});
