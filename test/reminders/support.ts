import moment from 'moment-timezone';

import type { Reminder } from '@/domain/model';
import { afterAlarm } from '@/services/afterAlarm';
import { saveReminder, syncReminders } from '@/services/reminders';
import { createRunner } from '@/services/runner';

import type { Phone } from '../phone/phone';
import { DAY, MINUTE } from '../support/testPhone';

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

/** Each alarm that goes off meanwhile starts the app with no screen, as index.js has it. */
export async function withoutOpening(phone: Phone, happen: () => void) {
  const woken: string[] = [];
  phone.notifications.listenInBackground((id) => woken.push(id));
  happen();
  for (const id of woken) {
    await afterAlarm(createRunner(phone.openApp()), id);
    phone.kill();
  }
}

export async function liveWithoutOpening(phone: Phone, days: number) {
  for (let passed = 0; passed < days * DAY; passed += 30 * MINUTE) {
    await withoutOpening(phone, () => phone.wait(30 * MINUTE));
  }
}
