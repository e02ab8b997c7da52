import { runningPause } from '../lock/access';
import type { Checkpoint } from '../lock/checkpoint';
import { capDeadlines } from '../lock/deadlines';
import { whyNotErase } from '../lock/erasing';
import { type Calendar, dayInForce, isClosed } from '../lock/ledger';
import { withoutSession } from '../lock/rollDay';
import { firstDay } from '../lock/setUp';
import type { DaySession, Instant, LocalTime, Reminder, TimeOff } from '../model';
import { triggerIdsOf } from '../reminders/triggers';
import { addDays, isWithin } from '../time/dates';
import { resetOf, startOfDate } from '../time/reset';
import { damaged } from './problems';
import type { BackupSettings } from './records';

/** Why restoring is refused, or null if it is allowed. */
export function whyNotRestore(calendar: Calendar): string | null {
  // A day that the clock left and came back to asks for its checklist again, but keeps its trades.
  const hasBegun = dayInForce(calendar).checklistCompletedAt !== null;
  return whyNotErase(calendar) ?? (hasBegun ? 'Only before the day’s checklist' : null);
}

export function settingsToBackUp(calendar: Calendar, reminders: Reminder[]): BackupSettings {
  const { profile, pending, rules, apps, checkpoint } = calendar;
  const { now, clockOffset, steady, timeOff } = checkpoint;
  const day = dayInForce(calendar);
  return {
    ...{ profile, pending, rules, apps, reminders },
    clocks: { wall: now + clockOffset, steady },
    lock: isClosed(day) ? { date: day.date, millisecondsLeft: day.endsAt - now } : null,
    pause: runningPause(calendar),
    // Time off that is lifted ends with today.
    timeOff: timeOff.map((each) =>
      each.isLifted ? { ...each, until: addDays(day.date, 1) } : each,
    ),
  };
}

/** Only the phone's clock can say how long ago the backup was made. */
const ageOf = ({ clocks }: BackupSettings, now: Instant) => Math.max(0, now - clocks.wall);

/** Keeps the backup's closed day in force for what remains of its lock. */
function remainingLock(
  settings: BackupSettings,
  days: DaySession[],
  now: Instant,
): Partial<Checkpoint> | null {
  const { lock } = settings;
  if (!lock) return null;
  const day = days.find((other) => other.date === lock.date && isClosed(other));
  if (!day) throw damaged(`the closed day of ${lock.date} is missing`);

  const unserved =
    Math.min(lock.millisecondsLeft, day.endsAt - day.startsAt) - ageOf(settings, now);
  const left = Math.max(unserved, isWithin(day, now) ? day.endsAt - now : 0);
  if (left <= 0) return null;
  const clockOffset = now + left - day.endsAt;
  return { date: day.date, now: now - clockOffset, clockOffset, movedToday: Math.abs(clockOffset) };
}

/** Never past its date, and never longer than it had left. */
function remainingTimeOff(
  { timeOff, clocks, profile }: BackupSettings,
  { now, region }: LocalTime,
): TimeOff[] {
  const untilDate = (date: string) => startOfDate(date, resetOf(profile, region.zone)) - now;
  return timeOff
    .map((each) => ({
      ...each,
      endsAt: Math.min(each.endsAt, clocks.steady + untilDate(each.until)),
    }))
    .filter(({ endsAt }) => endsAt > clocks.steady);
}

/** Never open: today is closed if the backup says so, and otherwise before its checklist. */
export function restoredCalendar(
  settings: BackupSettings,
  days: DaySession[],
  localTime: LocalTime,
): Calendar {
  const { profile, pending, rules, apps, clocks, pause } = settings;
  const { now } = localTime;
  const first = firstDay(days, profile, localTime);
  const lock = remainingLock(settings, days, now);
  const checkpoint: Checkpoint = {
    ...first.checkpoint,
    // Steady time goes on from the backup, so each cooling-off still has the time that it had left.
    steady: clocks.steady,
    // On a phone whose clock is behind, the backup's days were not reached by setting it forward.
    lead: now < clocks.wall ? { by: now - clocks.wall, at: clocks.steady } : null,
    pause: pause && {
      ...pause,
      endsAt: pause.endsAt - ageOf(settings, now),
      startedAt: pause.startedAt - ageOf(settings, now),
    },
    timeOff: remainingTimeOff(settings, localTime),
    ...lock,
  };
  const calendar = { profile, pending, rules, apps, days: lock ? days : first.days, checkpoint };
  return capDeadlines(withoutSession(calendar));
}

export const restoredReminders = ({ reminders }: BackupSettings): Reminder[] =>
  reminders.map((reminder) => ({
    ...reminder,
    notificationIds: reminder.enabled ? triggerIdsOf(reminder) : [],
  }));
