import moment from 'moment-timezone';

import type { Instant, LocalTime, Reminder, TimeOfDay } from '../model';
import { addDays, DATE_FORMAT } from '../time/dates';
import { HOUR } from '../time/units';

/** An alarm for one weekday of a reminder, and when it next goes off. */
export interface Trigger {
  id: string;
  at: Instant;
}

export interface WaitingTrigger extends Trigger {
  title: string;
}

interface PhoneTriggers {
  waiting: Trigger[];
  /** The id of one that has just gone off, which may still be listed at its old time. */
  justShown?: string | undefined;
}

export type Timing = Pick<Reminder, 'time' | 'weekdays'>;

/**
 * Android allows an app 500 alarms and shows 50 of its notifications. A reminder takes up to seven
 * of the first and one of the second, so this many leave room for the session's alerts.
 */
export const MOST_REMINDERS_ON = 40;

/** How long Android may hold back an alarm that is not exact. */
const LONGEST_DELAY_MS = HOUR;
const ID_PREFIX = 'reminder:';

export const triggerId = (reminderId: string, weekday: number) =>
  `${ID_PREFIX}${reminderId}:${weekday}`;

export const triggerIdsOf = ({ id, weekdays }: Pick<Reminder, 'id' | 'weekdays'>): string[] =>
  weekdays.map((weekday) => triggerId(id, weekday));

export const isReminderTrigger = (id: string): boolean => id.startsWith(ID_PREFIX);

function nextOn(weekday: number, time: TimeOfDay, { now, region }: LocalTime): Instant {
  const today = moment.tz(now, region.zone);
  const inDays = (days: number) =>
    moment.tz(`${addDays(today.format(DATE_FORMAT), days)}T${time}`, region.zone).valueOf();
  const daysAway = (weekday - today.isoWeekday() + 7) % 7;
  const soonest = inDays(daysAway);
  return soonest > now ? soonest : inDays(daysAway + 7);
}

export const triggersOf = ({ id, time, weekdays }: Reminder, localTime: LocalTime): Trigger[] =>
  weekdays.map((weekday) => ({ id: triggerId(id, weekday), at: nextOn(weekday, time, localTime) }));

export const nextFiring = ({ time, weekdays }: Timing, localTime: LocalTime): Instant =>
  Math.min(...weekdays.map((weekday) => nextOn(weekday, time, localTime)));

/** The time of a trigger that is due, and that Android may still be holding back. */
const heldBackOn = (weekday: number, time: TimeOfDay, { now, region }: LocalTime): Instant =>
  nextOn(weekday, time, { now: now - LONGEST_DELAY_MS, region });

/** Whether the phone will show it on each of its days, at its time and with this title. */
export const isScheduled = (
  { id, time, weekdays }: Reminder,
  title: string,
  waiting: WaitingTrigger[],
  localTime: LocalTime,
): boolean =>
  weekdays.every((weekday) => {
    const trigger = waiting.find((other) => other.id === triggerId(id, weekday));
    if (!trigger) return false;
    if (trigger.at <= localTime.now) return trigger.at === heldBackOn(weekday, time, localTime);
    return trigger.at === nextOn(weekday, time, localTime) && trigger.title === title;
  });

/** The same reminder's notifications from other weekdays, which the one just shown replaces. */
export function olderCopies(justShown: string, shownIds: string[]): string[] {
  // Two that arrive together must not take each other away.
  if (!shownIds.includes(justShown)) return [];
  const withoutWeekday = (id: string) => id.slice(0, -1);
  return shownIds.filter(
    (id) => id !== justShown && withoutWeekday(id) === withoutWeekday(justShown),
  );
}

/**
 * What to cancel and schedule so that the phone's triggers are those of `reminders`. A trigger
 * that looks right is set again too: a force stop drops its alarm and leaves it on the list.
 */
export function planTriggers(
  reminders: Reminder[],
  { waiting, justShown }: PhoneTriggers,
  localTime: LocalTime,
) {
  const enabled = reminders.filter((reminder) => reminder.enabled).slice(0, MOST_REMINDERS_ON);
  const wanted = new Set(enabled.flatMap(triggerIdsOf));
  const overdue = waiting.filter(
    ({ id, at }) => wanted.has(id) && id !== justShown && at <= localTime.now,
  );

  // Setting this one again would move it to next week before it has been shown.
  const isRunningLate = ({ id, time }: Reminder, weekday: number) =>
    overdue.some(
      (late) =>
        late.id === triggerId(id, weekday) && late.at === heldBackOn(weekday, time, localTime),
    );

  return {
    strayIds: waiting.map(({ id }) => id).filter((id) => isReminderTrigger(id) && !wanted.has(id)),
    toSchedule: enabled.map((reminder) => ({
      ...reminder,
      weekdays: reminder.weekdays.filter((weekday) => !isRunningLate(reminder, weekday)),
    })),
  };
}
