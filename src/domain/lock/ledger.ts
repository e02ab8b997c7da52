import type {
  Checklist,
  DayDate,
  DaySession,
  Instant,
  Limits,
  PendingSettings,
  Profile,
  ProtectedApp,
  Rule,
  ClockReading,
  Span,
  SteadyTime,
  Trade,
} from '../model';

/** What the app remembers of its last look at the phone. */
export interface Checkpoint {
  /** The day in force. */
  date: DayDate;
  seenAt: Instant;
  /** Stands in for a closed day's own interval once the clock has been moved. */
  hold: Span | null;
  /** The latest reading of the phone's clocks, and the steady time at that reading. */
  sighting: ClockReading | null;
  steady: SteadyTime;
  /** When the closed day ends in real time. Strict mode goes by this. */
  lockEndsAt: SteadyTime | null;
  /** The log could not be read, so its next entries may be older than the last command. */
  missedLog: boolean;
  /** The checklist items ticked so far. */
  ticks: string[];
  unloggedVisit: { appLabel: string; at: Instant } | null;
}

/** The records that decide which day it is. */
export interface Calendar {
  profile: Profile;
  pending: PendingSettings | null;
  rules: Rule[];
  apps: ProtectedApp[];
  /** In date order: the day in force, and the stored days around each instant in play. */
  days: DaySession[];
  checkpoint: Checkpoint;
}

/** Everything that a command may read or change. Commands return a changed copy. */
export interface Ledger extends Calendar {
  /** In the order saved: those of the day in force, and of the day of a trade being changed. */
  trades: Trade[];
  /** The checklist as it was submitted for the day in force. */
  submitted: Checklist;
}

export function dayOn(calendar: Calendar, date: DayDate): DaySession {
  const day = calendar.days.find((stored) => stored.date === date);
  if (!day) throw new Error(`The record of ${date} is missing.`);
  return day;
}

export const dayInForce = (calendar: Calendar): DaySession =>
  dayOn(calendar, calendar.checkpoint.date);

export const spanInForce = (calendar: Calendar): Span =>
  calendar.checkpoint.hold ?? dayInForce(calendar);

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

export const withCheckpoint = <T extends Calendar>(
  calendar: T,
  change: Partial<Checkpoint>,
): T => ({
  ...calendar,
  checkpoint: { ...calendar.checkpoint, ...change },
});
