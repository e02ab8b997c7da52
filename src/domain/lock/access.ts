import type { CloseReason, DaySession, Instant, Pause, Span, TimeOff } from '../model';
import { Refusal } from '../refusal';
import { isWithin } from '../time/dates';
import { ACCESS_TABLE, type AccessKind, type Action, type Terms } from './accessTable';
import { comingDays } from './comingDays';
import { type Calendar, dayInForce, savedLimits } from './ledger';
import { timeOf } from './steadyTime';
import { dayOffCause, isTradingDate, resumesTodayAt, timeOffEnd } from './timeOff';
import { windowsOf } from './tradingHours';

type Situation =
  | { kind: 'checklist' | 'open'; cause: null }
  | { kind: 'paused'; cause: Pause['cause'] | 'hours' }
  | { kind: 'day_off'; cause: TimeOff['cause'] | 'weekday' }
  | { kind: 'closed'; cause: CloseReason };

/** Whether the apps are covered, why, until when, and what is refused meanwhile. */
export type Access = Situation &
  Terms & {
    since: Instant;
    /** When this ends by itself. For a day off, that is the start of the next trading day. */
    until: Instant;
    /** `until` comes before the reset: a pause or a trading window ends. */
    endsToday: boolean;
  };

export const accessFor = (
  situation: Situation,
  since: Instant,
  until: Instant,
  endsToday = false,
): Access => ({ since, until, endsToday, ...situation, ...ACCESS_TABLE[situation.kind] });

/** A clock that is set back to an earlier day does not end it. */
export function runningPause({ checkpoint }: Calendar): Pause | null {
  const { pause, date, steady } = checkpoint;
  return pause && pause.endsAt > steady && date <= pause.date ? pause : null;
}

export function accessKindOf(calendar: Calendar): AccessKind {
  const day = dayInForce(calendar);
  switch (day.state) {
    case 'pre_checklist':
      return dayOffCause(calendar) ? 'day_off' : 'checklist';
    case 'open':
      return runningPause(calendar) ? 'paused' : byTheHours(day, calendar.checkpoint.now).kind;
    case 'closed':
      return 'closed';
  }
}

/** The part of `accessOf` that needs no times worked out. */
export const termsOf = (calendar: Calendar): Terms => ACCESS_TABLE[accessKindOf(calendar)];

/** As `Terms.holding`. A pause also holds on an earlier day that the clock was set back to. */
export const holdingOf = (calendar: Calendar): string | null =>
  termsOf(calendar).holding ?? (runningPause(calendar) && ACCESS_TABLE.paused.holding);

export function refuseUnlessAllowed(calendar: Calendar, action: Action): void {
  const reason = termsOf(calendar).refuses[action];
  if (reason) throw new Refusal(reason);
}

/** An open day at one of its instants, leaving aside any pause after losses or break. */
export function byTheHours(day: DaySession, at: Instant): Access {
  const windows = windowsOf(day);
  const current = windows.find((window) => isWithin(window, at));
  const since = current?.startsAt ?? windows.findLast(({ endsAt }) => endsAt <= at)?.endsAt;
  const until = current?.endsAt ?? windows.find(({ startsAt }) => startsAt > at)?.startsAt;
  return accessFor(
    current ? { kind: 'open', cause: null } : { kind: 'paused', cause: 'hours' },
    since ?? day.startsAt,
    until ?? day.endsAt,
    until !== undefined && until < day.endsAt,
  );
}

function duringPause(calendar: Calendar, { cause, startedAt, endsAt }: Pause): Access {
  const day = dayInForce(calendar);
  const end = Math.min(timeOf(calendar.checkpoint, endsAt), day.endsAt);
  const afterwards = byTheHours(day, end);
  const until = afterwards.covered ? afterwards.until : end;
  const since = timeOf(calendar.checkpoint, startedAt);
  return accessFor({ kind: 'paused', cause }, since, until, until < day.endsAt);
}

export const beforeChecklist = ({ startsAt, endsAt }: Span): Access =>
  accessFor({ kind: 'checklist', cause: null }, startsAt, endsAt);

export const whileClosed = ({ closeReason, closedAt, startsAt, endsAt }: DaySession): Access =>
  accessFor({ kind: 'closed', cause: closeReason ?? 'manual' }, closedAt ?? startsAt, endsAt);

/** When a checklist can next be done, from the end of the day in force or from a later instant. */
export function nextTradingStart(calendar: Calendar, phoneZone: string, from = -Infinity): Instant {
  const { clockOffset } = calendar.checkpoint;
  const earliest = Math.max(from, timeOffEnd(calendar)) + clockOffset;
  const day = comingDays(calendar, phoneZone).find(
    ({ date, endsAt }) => endsAt > earliest && isTradingDate(savedLimits(calendar), date),
  );
  return Math.max(day?.startsAt ?? earliest, earliest) - clockOffset;
}

export function accessOf(calendar: Calendar, phoneZone: string): Access {
  const day = dayInForce(calendar);
  switch (day.state) {
    case 'pre_checklist': {
      const cause = dayOffCause(calendar);
      if (!cause) return beforeChecklist(day);
      const until = resumesTodayAt(calendar) ?? nextTradingStart(calendar, phoneZone);
      return accessFor({ kind: 'day_off', cause }, day.startsAt, until);
    }
    case 'open': {
      const pause = runningPause(calendar);
      return pause ? duringPause(calendar, pause) : byTheHours(day, calendar.checkpoint.now);
    }
    case 'closed':
      return whileClosed(day);
  }
}
