import moment from 'moment-timezone';

import type { Reminder } from '@/domain/model';
import { saveReminder, syncReminders } from '@/services/reminders';
import { createRunner } from '@/services/runner';

import type { Phone } from '../phone/phone';

export const MORNING = {
  id: 'morning',
  time: '08:30',
  weekdays: [1, 2, 3, 4, 5],
  label: 'Morning checklist',
  enabled: true,
};

export const allowEverything = (phone: Phone) =>
  phone.notifications.allow({ notifications: true, exactAlarms: true });

export async function addReminder(phone: Phone, change: Partial<Reminder> = {}) {
  const runner = createRunner(phone.openApp());
  await saveReminder(runner, { ...MORNING, ...change });
  await syncReminders(runner);
  return runner;
}

const onTheWall = (phone: Phone, list: { at: number }[]) =>
  list
    .map(({ at }) => at)
    .sort((a, b) => a - b)
    .map((at) => moment.tz(at, phone.zone()).format('ddd D MMM HH:mm'));

/** "Fri 8 Jan 08:30" and so on, in the zone that the phone is in now. */
export const timesShown = (phone: Phone) => onTheWall(phone, phone.notifications.history());
export const timesSet = (phone: Phone) => onTheWall(phone, phone.notifications.triggers());

export const titlesInShade = (phone: Phone) =>
  phone.notifications.shown().map(({ title }) => title);
