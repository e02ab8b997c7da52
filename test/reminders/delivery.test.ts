import { MOST_REMINDERS_ON } from '@/domain/reminders/triggers';
import { listReminders, readDelivery, saveReminder, syncReminders } from '@/services/reminders';

import { DAY, MINUTE, testPhone } from '../support/testPhone';
import {
  addReminder,
  allowEverything,
  liveWithoutOpening,
  MORNING,
  titlesInShade,
} from './support';

async function withMorningReminder() {
  const phone = await testPhone();
  allowEverything(phone);
  return { phone, runner: await addReminder(phone) };
}

test.each([{ time: '10:00' }, { time: '08:00' }, { label: 'Lunch' }])(
  'the edit %j is flagged while the phone refuses to schedule it',
  async (change) => {
    const { phone, runner } = await withMorningReminder();

    void phone.faults.inject({ effect: 'fail', name: 'schedule' });
    await saveReminder(runner, { ...MORNING, ...change });
    expect((await readDelivery(runner)).unscheduled).toEqual([MORNING.id]);

    await syncReminders(runner);
    expect((await readDelivery(runner)).unscheduled).toEqual([]);
  },
);

test('a reminder that Android is holding back is not flagged', async () => {
  const phone = await testPhone({ start: '2027-01-07T08:00-05:00' });
  const runner = await addReminder(phone);
  phone.wait(31 * MINUTE);
  expect((await readDelivery(runner)).unscheduled).toEqual([]);
});

test('a week of untapped reminders leaves one copy of each', async () => {
  const { phone } = await withMorningReminder();
  await addReminder(phone, { id: 'evening', time: '18:00', label: 'Log your trades' });
  phone.kill();

  await liveWithoutOpening(phone, 7);

  expect(titlesInShade(phone)).toEqual(['Morning checklist', 'Log your trades']);
});

test('of copies that arrive together, one stays', async () => {
  const { phone, runner } = await withMorningReminder();
  phone.wait(7 * DAY);

  for (const { id } of phone.notifications.history()) await syncReminders(runner, id);

  expect(titlesInShade(phone)).toEqual(['Morning checklist']);
});

describe('with as many reminders on as there can be', () => {
  async function withTheMost() {
    const { phone, runner } = await withMorningReminder();
    for (let n = 1; n < MOST_REMINDERS_ON; n++)
      await saveReminder(runner, { ...MORNING, id: `${n}` });
    await syncReminders(runner);
    return { phone, runner };
  }
  const ANOTHER = { ...MORNING, id: 'another' };

  test('one more is refused with the reason, until one is switched off', async () => {
    const { runner } = await withTheMost();

    await expect(saveReminder(runner, ANOTHER)).rejects.toThrow(/Android limits.*40 reminders/);
    expect(await listReminders(runner)).toHaveLength(MOST_REMINDERS_ON);

    await saveReminder(runner, { ...MORNING, time: '09:00' });
    await saveReminder(runner, { ...ANOTHER, enabled: false });
    await saveReminder(runner, { ...MORNING, enabled: false });
    await saveReminder(runner, ANOTHER);
    expect((await readDelivery(runner)).unscheduled).toEqual([]);
  });

  test('one more from a backup is kept and flagged, and takes no alarm', async () => {
    const { phone, runner } = await withTheMost();
    await (
      await runner.repository()
    ).saveReminder({ ...ANOTHER, time: '23:00', notificationIds: [] });
    await syncReminders(runner);

    expect((await readDelivery(runner)).unscheduled).toEqual([ANOTHER.id]);
    expect(phone.notifications.triggers()).toHaveLength(5 * MOST_REMINDERS_ON);
  });
});
