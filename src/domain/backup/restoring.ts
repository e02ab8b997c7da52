import { type Calendar, dayInForce, spanInForce, type Checkpoint } from '../lock/ledger';
import { whyNotErase } from '../lock/erasing';
import { firstLook } from '../lock/setUp';
import type { DaySession, Instant, LocalTime, Reminder } from '../model';
import { triggerIdsOf } from '../reminders/triggers';
import { isWithin } from '../time/dates';
import { damaged } from './problems';
import type { BackupSettings } from './records';

/** Why restoring is refused, or null if it is allowed. */
export function whyNotRestore(calendar: Calendar): string | null {
  const reason = whyNotErase(calendar);
  if (reason) return reason;
  // A day that the clock left and came back to asks for its checklist again, but keeps its trades.
  const { date, limitsSnapshot } = dayInForce(calendar);
  if (limitsSnapshot) return 'Only before the day’s checklist';
  const isClosedAhead = calendar.days.some((day) => day.state === 'closed' && day.date > date);
  return isClosedAhead ? 'Not while your phone’s clock is before a closed day' : null;
}

export function settingsToBackUp(calendar: Calendar, reminders: Reminder[]): BackupSettings {
  const { profile, pending, rules, apps, checkpoint } = calendar;
  const { date, state } = dayInForce(calendar);
  const millisecondsLeft = spanInForce(calendar).endsAt - checkpoint.seenAt;
  const clocks = { wall: checkpoint.seenAt, steady: checkpoint.steady };
  const lock = state === 'closed' ? { date, millisecondsLeft } : null;
  return { profile, pending, rules, apps, reminders, clocks, lock };
}

/** What remains of the backup's lock. Only the wall clock can say how long ago that was. */
function remainingLock(
  { lock, clocks }: BackupSettings,
  days: DaySession[],
  now: Instant,
): Partial<Checkpoint> | null {
  if (!lock) return null;
  const day = days.find(({ date, state }) => date === lock.date && state === 'closed');
  if (!day) throw damaged(`the closed day of ${lock.date} is missing`);

  const passed = Math.max(0, now - clocks.wall);
  const unserved = Math.min(lock.millisecondsLeft, day.endsAt - day.startsAt) - passed;
  const left = Math.max(unserved, isWithin(day, now) ? day.endsAt - now : 0);
  if (left <= 0) return null;
  return {
    date: day.date,
    hold: { startsAt: now, endsAt: now + left },
    lockEndsAt: clocks.steady + left,
  };
}

/** Never open: today is closed if the backup says so, and otherwise before its checklist. */
export function restoredCalendar(
  settings: BackupSettings,
  days: DaySession[],
  localTime: LocalTime,
): Calendar {
  const { profile, pending, rules, apps, clocks } = settings;
  const look = firstLook(days, profile, localTime);
  const lock = remainingLock(settings, days, localTime.now);
  // Steady time goes on from the backup, so each cooling-off still has the time that it had left.
  const checkpoint = { ...look.checkpoint, steady: clocks.steady, ...lock };
  return { profile, pending, rules, apps, days: lock ? days : look.days, checkpoint };
}

export const restoredReminders = ({ reminders }: BackupSettings): Reminder[] =>
  reminders.map((reminder) => ({
    ...reminder,
    notificationIds: reminder.enabled ? triggerIdsOf(reminder) : [],
  }));
