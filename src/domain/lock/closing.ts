import type { Amount, CloseReason, DayDate, LocalTime } from '../model';
import { Refusal } from '../refusal';
import { addDays, mondayOf } from '../time/dates';
import { refuseUnlessAllowed, termsOf } from './access';
import { type Calendar, type Ledger, limitsInForce, withCheckpoint, withToday } from './ledger';
import { firstLimitMet, isMet } from './limits';
import { limitOf } from './limitTable';
import { limitUsageOf } from './limitUsage';
import { keepClosedApps } from './protectedApps';
import { MOST_DAYS_OFF, resumesAt, startTimeOff, timeOffEnd } from './timeOff';

export const WEEKLY_LIMIT = limitOf('weeklyLoss');

export const nextMonday = (date: DayDate): DayDate => addDays(mondayOf(date), 7);

export const takeWeekOff = (ledger: Ledger, limit: Amount | null, phoneZone: string): Ledger =>
  startTimeOff(
    ledger,
    { cause: 'weekly_loss', until: nextMonday(ledger.checkpoint.date), limit },
    phoneZone,
  );

/** Changes nothing unless the session is open or paused. */
export const closeSession = <T extends Calendar>(calendar: T, closeReason: CloseReason): T =>
  termsOf(calendar).inSession
    ? keepClosedApps(
        withToday(calendar, { state: 'closed', closeReason, closedAt: calendar.checkpoint.now }),
      )
    : calendar;

export function closeIfLimitMet(ledger: Ledger, phoneZone: string): Ledger {
  if (!termsOf(ledger).inSession) return ledger;
  const [limits, usage] = [limitsInForce(ledger), limitUsageOf(ledger)];
  const limit = firstLimitMet(limits, usage);
  if (!limit) return ledger;

  const closed = closeSession(ledger, limit.reason);
  return isMet(WEEKLY_LIMIT, limits, usage)
    ? takeWeekOff(closed, limits.weeklyLoss, phoneZone)
    : closed;
}

/** Outside strict mode, a corrected week that no longer meets its limit ends its time off. */
export function reviewWeeklyTimeOff(ledger: Ledger): Ledger {
  const { date } = ledger.checkpoint;
  const timeOff = ledger.checkpoint.timeOff.map((each) => {
    // With the clock in another week, the ledger does not hold the week that met the limit.
    if (each.limit === null || each.until !== nextMonday(date)) return each;
    const limits = { ...limitsInForce(ledger), weeklyLoss: each.limit };

    const isStillMet = isMet(WEEKLY_LIMIT, limits, limitUsageOf(ledger));
    return { ...each, isLifted: !isStillMet && (each.isLifted || !ledger.profile.strict) };
  });
  return withCheckpoint(ledger, { timeOff });
}

export function closeByHand(ledger: Ledger): Ledger {
  refuseUnlessAllowed(ledger, 'endDay');
  return closeSession(ledger, 'manual');
}

/** `until` is the date on which trading resumes. */
export function takeTimeOff(ledger: Ledger, until: DayDate, { region }: LocalTime): Ledger {
  const { date } = ledger.checkpoint;
  if (until <= date || until > addDays(date, MOST_DAYS_OFF)) {
    throw new Refusal(`Choose a date from tomorrow to ${MOST_DAYS_OFF} days after today.`);
  }
  if (resumesAt(ledger, until, region.zone) <= timeOffEnd(ledger)) {
    throw new Refusal('Your time off already runs that long. It can only be lengthened.');
  }
  const terms = { cause: 'time_off', until, limit: null } as const;
  return startTimeOff(closeSession(ledger, 'manual'), terms, region.zone);
}
