import { deleteAllData } from '@/services/deleteAllData';
import {
  deleteReminder,
  listReminders,
  readDelivery,
  saveReminder,
  syncReminders,
} from '@/services/reminders';
import { createRunner, type Runner } from '@/services/runner';

import { playSteps } from '../support/playSteps';
import { testPhone } from '../support/testPhone';
import { addReminder, allowEverything, MORNING, timesSet } from './support';

// A killed process leaves its timeouts behind.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

const AS_SAVED = ['Fri 8', 'Mon 11', 'Tue 12', 'Wed 13', 'Thu 14'].map((day) => `${day} Jan 08:30`);

async function withMorningReminder() {
  const phone = await testPhone();
  allowEverything(phone);
  await playSteps(phone, [{ do: 'onboard', apps: [] }]);
  return { phone, runner: await addReminder(phone) };
}

const CHANGES: [string, (runner: Runner) => Promise<unknown>, string[]][] = [
  [
    'an edit',
    (runner) => saveReminder(runner, { ...MORNING, time: '10:00', weekdays: [5, 6] }),
    ['Fri 8 Jan 10:00', 'Sat 9 Jan 10:00'],
  ],
  ['switching off', (runner) => saveReminder(runner, { ...MORNING, enabled: false }), []],
  ['deleting', (runner) => deleteReminder(runner, MORNING.id), []],
  ['deleting all data', deleteAllData, []],
];

describe.each(CHANGES)('%s', (_name, change, asChanged) => {
  const finish = (runner: Runner) => change(runner).then(() => readDelivery(runner));

  test.each([
    ['fail', 'before'],
    ['kill', 'before'],
    ['kill', 'after'],
  ] as const)(
    'leaves the stored triggers and no others, given a %s %s any call',
    async (effect, when) => {
      const unbroken = await withMorningReminder();
      const calls = unbroken.phone.faults.record();
      await finish(unbroken.runner);
      expect(timesSet(unbroken.phone)).toEqual(asChanged);

      for (let nth = 1; nth <= calls.length; nth++) {
        const { phone, runner } = await withMorningReminder();
        const struck = phone.faults.inject({ effect, when, nth });
        const finished = Promise.allSettled([finish(runner)]);
        await (effect === 'kill' ? struck : finished);
        phone.kill();

        const next = createRunner(phone.openApp());
        await syncReminders(next);

        const [stored] = await listReminders(next);
        const isUnchanged = stored?.enabled && stored.time === MORNING.time;
        expect(timesSet(phone)).toEqual(isUnchanged ? AS_SAVED : asChanged);
        expect(phone.notifications.triggers().map(({ id }) => id)).toEqual(
          stored?.notificationIds ?? [],
        );
      }
    },
  );
});

test('changes made faster than the phone can schedule them end as the last one', async () => {
  const { phone, runner } = await withMorningReminder();
  const held = phone.faults.inject({ effect: 'hang', name: 'schedule' });

  await saveReminder(runner, { ...MORNING, weekdays: [6, 7] });
  await held;
  await saveReminder(runner, { ...MORNING, weekdays: [1] });
  phone.faults.release();
  await readDelivery(runner);

  expect(timesSet(phone)).toEqual(['Mon 11 Jan 08:30']);
});

test.each([
  [{ weekdays: [] }, 'Choose at least one day.'],
  [{ weekdays: [0] }, 'Choose days from Monday to Sunday.'],
  [{ time: '24:00' }, 'Enter a time as HH:MM, from 00:00 to 23:59.'],
  [{ label: 'x'.repeat(61) }, 'Use at most 60 characters.'],
])('%j is refused beneath the form, and changes nothing', async (change, message) => {
  const { phone, runner } = await withMorningReminder();

  await expect(saveReminder(runner, { ...MORNING, ...change })).rejects.toThrow(message);

  expect(await listReminders(runner)).toMatchObject([MORNING]);
  expect(timesSet(phone)).toEqual(AS_SAVED);
});

test('a pasted label and repeated days are tidied', async () => {
  const { runner } = await withMorningReminder();
  await saveReminder(runner, { ...MORNING, label: ' Check\n the  P&L ', weekdays: [7, 1, 7] });
  expect(await listReminders(runner)).toMatchObject([{ label: 'Check the P&L', weekdays: [1, 7] }]);
});
