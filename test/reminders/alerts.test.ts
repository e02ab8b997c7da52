import { hasEnded, MOST_ALERTS, planAlerts } from '@/domain/reminders/alerts';
import { sessionAlertsOf } from '@/domain/reminders/sessionAlerts';
import { setAlerts } from '@/services/alerts';
import { catchUp } from '@/services/session';
import { syncSessionNotice } from '@/services/sessionNotice';

import { checklist, onboard, traderAfter } from '../lock/trader';
import { HOUR, MINUTE, testPhone } from '../support/testPhone';
import {
  addReminder,
  allowEverything,
  timesSet,
  timesShown,
  titlesInShade,
  withoutOpening,
} from './support';

const NOW = Date.parse('2027-01-07T09:00-05:00');

const alertIn = (hours: number, title = `In ${hours}`) => {
  const at = NOW + hours * HOUR;
  return { kind: 'test', title, body: '', at, endsAt: at + 10 * MINUTE };
};

async function withAlerts(alerts) {
  const phone = await testPhone();
  allowEverything(phone);
  const { device } = phone.openApp();
  await setAlerts(device, alerts);
  return { phone, device };
}

test('a new list replaces the last, waiting or shown, and leaves reminders alone', async () => {
  const { phone, device } = await withAlerts([alertIn(1), alertIn(2), alertIn(3)]);
  await addReminder(phone, { weekdays: [5] });
  phone.wait(HOUR);
  expect(titlesInShade(phone)).toEqual(['In 1']);

  await setAlerts(device, [alertIn(3, 'Reworded'), alertIn(4)]);

  expect(titlesInShade(phone)).toEqual([]);
  expect(timesSet(phone)).toEqual(['Thu 7 Jan 12:00', 'Thu 7 Jan 13:00', 'Fri 8 Jan 08:30']);
  phone.wait(2 * HOUR);
  expect(titlesInShade(phone)).toEqual(['Reworded']);
});

test('one that is showing stays until its end, and comes only once', async () => {
  const { phone, device } = await withAlerts([alertIn(1)]);
  phone.wait(HOUR + MINUTE);

  await setAlerts(device, [alertIn(1)]);
  expect(titlesInShade(phone)).toEqual(['In 1']);
  phone.wait(9 * MINUTE);

  expect(titlesInShade(phone)).toEqual([]);
  expect(timesShown(phone)).toEqual(['Thu 7 Jan 10:00']);
});

test('one that the phone refuses stops no other', async () => {
  const { phone, device } = await withAlerts([]);
  void phone.faults.inject({ effect: 'fail', name: 'schedule' });
  await setAlerts(device, [alertIn(1), alertIn(2)]);
  expect(timesSet(phone)).toEqual(['Thu 7 Jan 11:00']);
});

test('of too many, the soonest are set', () => {
  const alerts = Array.from({ length: MOST_ALERTS + 1 }, (_, index) => alertIn(index + 1));
  expect(planAlerts([...alerts].reverse(), [], NOW).toSchedule).toEqual(alerts.slice(0, -1));
});

test('the warning that 1.0.2 left waiting is cancelled', () => {
  expect(hasEnded('reset-warning', NOW)).toBe(true);
  expect(planAlerts([], ['reset-warning', 'session'], NOW).strayIds).toEqual(['reset-warning']);
});

test.each([
  ['next morning', 22 * HOUR, []],
  ['five minutes before the reset', 15 * HOUR - 5 * MINUTE, [expect.stringMatching(/apps lock/)]],
])(
  'a phone that is switched on %s keeps the warning only if it is true',
  async (_, offFor, titles) => {
    const { phone, openApp } = await traderAfter([onboard(), checklist]);
    allowEverything(phone);
    const runner = openApp();
    const { session, region } = await catchUp(runner);
    await syncSessionNotice(runner.device, sessionAlertsOf(session, region, true));
    expect(timesSet(phone)).toEqual(['Thu 7 Jan 23:50']);

    await withoutOpening(phone, () => phone.reboot({ offFor }));

    expect(titlesInShade(phone)).toEqual(titles);
  },
);

test('an end that is not on the day that it shows names its weekday', async () => {
  const evening = { do: 'wait', until: '2027-01-07T18:30:00-05:00' };
  const steps = [onboard({ resetTime: '18:00' }), evening, checklist, { do: 'break', minutes: 15 }];
  const { session, region } = await catchUp((await traderAfter(steps)).openApp());

  expect(sessionAlertsOf(session, region, true).map(({ title, body }) => [title, body])).toEqual([
    [expect.stringMatching(/^Paused until 6:45\sPM ·/), expect.any(String)],
    ['0 / 3 trades', expect.stringMatching(/open until 6:00\sPM on Friday\./)],
    ['Your break is over', expect.stringMatching(/unlocked until 6:00\sPM on Friday\./)],
    [expect.stringMatching(/^Your apps lock at 6:00\sPM$/), expect.any(String)],
  ]);
});
