import { localTimeOn } from '@/device/device';
import { reminderSchema } from '@/domain/forms/reminderForm';
import type { Reminder } from '@/domain/model';
import { Refusal } from '@/domain/refusal';
import {
  isScheduled,
  MOST_REMINDERS_ON,
  olderCopies,
  planTriggers,
  triggerIdsOf,
} from '@/domain/reminders/triggers';
import { describeNextDay, reminderTitle } from '@/domain/reminders/words';

import { carryOut, inNotificationQueue } from './notificationQueue';
import type { Runner } from './runner';

/** What stands between the trader and their notifications. */
export interface Delivery {
  notifications: boolean;
  /** Android lets the reminders be switched off by themselves. */
  reminders: boolean;
  exactAlarms: boolean;
  /** The ids of reminders that are on, and that the phone has not set as they are saved. */
  unscheduled: string[];
}

export interface ListedReminder extends Reminder {
  /** "today", "tomorrow" or a later day. Part of the read, so that it is kept fresh with it. */
  nextDay: string;
}

const readReminders = async (runner: Runner) => (await runner.repository()).readReminders();

export async function listReminders(runner: Runner): Promise<ListedReminder[]> {
  const reminders = await readReminders(runner);
  const localTime = localTimeOn(runner.device);
  return reminders.map((reminder) => ({
    ...reminder,
    nextDay: describeNextDay(reminder, localTime),
  }));
}

/**
 * Makes the phone's triggers those of the stored reminders, at today's offset from UTC. They are
 * set without permission too, so that they work from the moment that it is given. Never rejects:
 * `readDelivery` tells what is missing, and the next run mends it.
 */
export function syncReminders(runner: Runner, justShown?: string): Promise<void> {
  const { reminders: scheduler, shade } = runner.device;
  return inNotificationQueue(runner.device, async () => {
    const [reminders, waiting] = await Promise.all([
      readReminders(runner),
      shade.waitingTriggers(),
    ]);
    const localTime = localTimeOn(runner.device);
    await carryOut(scheduler, planTriggers(reminders, { waiting, justShown }, localTime));
    const copies = justShown ? olderCopies(justShown, await shade.shownIds()) : [];
    if (copies.length > 0) await shade.dismiss(copies);
  }).catch(() => undefined);
}

/** As it stands once the scheduling under way is done. */
export function readDelivery(runner: Runner): Promise<Delivery> {
  const { notificationAccess, reminders: scheduler, shade } = runner.device;
  return inNotificationQueue(runner.device, async () => {
    const [reminders, waiting, access, permission] = await Promise.all([
      readReminders(runner),
      shade.waitingTriggers(),
      notificationAccess.read(),
      scheduler.permissionStatus(),
    ]);
    const localTime = localTimeOn(runner.device);
    const unscheduled = reminders
      .filter((one) => one.enabled && !isScheduled(one, reminderTitle(one), waiting, localTime))
      .map(({ id }) => id);
    return { ...access, reminders: permission === 'granted', unscheduled };
  });
}

async function refuseUnlessRoomFor(runner: Runner, id: string) {
  const others = (await readReminders(runner)).filter((other) => other.enabled && other.id !== id);
  if (others.length < MOST_REMINDERS_ON) return;
  throw new Refusal(
    `Android limits each app’s alarms and notifications, so ${MOST_REMINDERS_ON} reminders can be on at once. Switch another off first.`,
  );
}

/** Adds the reminder, or replaces the one with its id. Its triggers follow. */
export async function saveReminder(
  runner: Runner,
  { id, enabled, ...entered }: Omit<Reminder, 'notificationIds'>,
): Promise<Reminder> {
  const { data, error } = reminderSchema.safeParse(entered);
  if (error) throw new Refusal(error.issues[0]?.message);
  const notificationIds = enabled ? triggerIdsOf({ ...data, id }) : [];
  const reminder = { ...data, id, enabled, notificationIds };
  await runner.exclusively(async () => {
    if (enabled) await refuseUnlessRoomFor(runner, id);
    await (await runner.repository()).saveReminder(reminder);
  });
  void syncReminders(runner);
  return reminder;
}

export async function deleteReminder(runner: Runner, id: string): Promise<void> {
  await runner.exclusively(async () => (await runner.repository()).deleteReminder(id));
  void syncReminders(runner);
}
