import { planTriggers, triggerId } from '@/domain/reminders/triggers';
import { describeNextDay, describeTiming } from '@/domain/reminders/words';
import { syncReminders } from '@/services/reminders';
import { createRunner } from '@/services/runner';

import { INEXACT_DELAY } from '../phone/notificationsShade';
import type { Phone } from '../phone/phone';
import { regionOf } from '../phone/region';
import { DAY, HOUR, MINUTE, testPhone } from '../support/testPhone';
import { addReminder, allowEverything, liveWithoutOpening, MORNING, timesShown } from './support';

async function phoneWithReminder(start: string, change = {}) {
  const phone = await testPhone({ start });
  allowEverything(phone);
  await addReminder(phone, change);
  phone.kill();
  return phone;
}

const openDawnlatch = (phone: Phone) => syncReminders(createRunner(phone.openApp()));

describe('daylight saving', () => {
  test('a trigger left to itself is an hour out, until the app is next opened', async () => {
    const phone = await phoneWithReminder('2027-03-07T12:00-05:00', { weekdays: [1] });

    phone.wait(9 * DAY);
    await openDawnlatch(phone);
    phone.wait(7 * DAY);

    expect(timesShown(phone)).toEqual(['Mon 8 Mar 08:30', 'Mon 15 Mar 09:30', 'Mon 22 Mar 08:30']);
  });

  test.each([
    [[1], 52],
    [[1, 2, 3, 4, 5, 6, 7], 364],
  ])(
    '08:30 on days %j stays 08:30 for a year in which the app is never opened',
    async (weekdays, count) => {
      const phone = await phoneWithReminder('2027-01-07T09:00-05:00', { weekdays });
      const shown = new Set<string>();

      for (let week = 0; week < 52; week++) {
        await liveWithoutOpening(phone, 7);
        timesShown(phone).forEach((time) => shown.add(time));
      }

      expect(shown.size).toBe(count);
      expect([...shown].filter((time) => !time.endsWith('08:30'))).toEqual([]);
    },
  );

  test('a time that the clocks skip comes an hour later, that day only', async () => {
    const phone = await phoneWithReminder('2027-03-13T12:00-05:00', {
      time: '02:30',
      weekdays: [7],
    });
    await liveWithoutOpening(phone, 8);
    expect(timesShown(phone)).toEqual(['Sun 14 Mar 03:30', 'Sun 21 Mar 02:30']);
  });

  test('a time that the clocks repeat comes once', async () => {
    const phone = await phoneWithReminder('2027-11-06T12:00-04:00', {
      time: '01:30',
      weekdays: [7],
    });
    await liveWithoutOpening(phone, 8);
    expect(timesShown(phone)).toEqual(['Sun 7 Nov 01:30', 'Sun 14 Nov 01:30']);
  });
});

describe('travel', () => {
  test('opening the app moves every reminder to the new zone', async () => {
    const phone = await phoneWithReminder('2027-01-09T09:00-05:00');

    phone.setZone('Asia/Kolkata');
    await openDawnlatch(phone);
    phone.wait(3 * DAY);

    expect(timesShown(phone)).toEqual(['Mon 11 Jan 08:30', 'Tue 12 Jan 08:30']);
  });

  test('without opening it, the first reminder keeps the old zone and moves the rest', async () => {
    const phone = await phoneWithReminder('2027-01-09T09:00-05:00', { weekdays: [1, 2] });

    phone.setZone('Europe/London');
    await liveWithoutOpening(phone, 9);

    expect(timesShown(phone)).toEqual(['Mon 11 Jan 13:30', 'Tue 12 Jan 08:30', 'Mon 18 Jan 08:30']);
  });
});

describe('an alarm that Android is holding back', () => {
  test('still comes if the app is opened meanwhile', async () => {
    const phone = await testPhone({ start: '2027-01-07T08:00-05:00' });
    phone.notifications.allow({ notifications: true });
    await addReminder(phone);

    phone.wait(31 * MINUTE);
    await openDawnlatch(phone);
    phone.wait(INEXACT_DELAY);

    expect(timesShown(phone)).toEqual(['Thu 7 Jan 08:35']);
  });

  test('is not waited for once it has been shown, or after an hour', () => {
    const id = triggerId(MORNING.id, 4);
    const at = Date.parse('2027-01-07T08:30Z');
    const reminder = { ...MORNING, weekdays: [4], notificationIds: [id] };
    const daysSet = (now: number, justShown?: string) =>
      planTriggers(
        [reminder],
        { waiting: [{ id, at }], justShown },
        { now, region: regionOf('en-GB', 'UTC') },
      ).toSchedule[0]?.weekdays;

    expect(daysSet(at + MINUTE)).toEqual([]);
    expect(daysSet(at + MINUTE, id)).toEqual([4]);
    expect(daysSet(at + HOUR)).toEqual([4]);
  });
});

test.each([
  ['09:01', [4], 'Thursdays at 9:01\u00a0AM', 'today'],
  ['09:00', [4], 'Thursdays at 9:00\u00a0AM', 'Thu 14 Jan'],
  ['00:00', [1, 2, 3, 4, 5, 6, 7], 'Every day at 12:00\u00a0AM', 'tomorrow'],
  ['18:00', [6, 7], 'Weekends at 6:00\u00a0PM', 'Saturday'],
  ['18:00', [3, 7], 'Wed, Sun at 6:00\u00a0PM', 'Sunday'],
])('on a Thursday at 09:00, %s on %j reads "%s", next %s', (time, weekdays, words, next) => {
  const region = regionOf('en-US', 'Pacific/Auckland');
  const now = Date.parse('2027-01-07T09:00+13:00');

  expect(describeTiming({ time, weekdays }, region)).toBe(words);
  expect(describeNextDay({ time, weekdays }, { now, region })).toBe(next);
});
