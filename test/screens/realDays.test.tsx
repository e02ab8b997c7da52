import { screen } from '@testing-library/react-native';

import { METATRADER } from '../phone/apps';
import { HOUR } from '../support/testPhone';
import { drive, driveSetting, INTO } from './rulesDriver';

const FOREX = { resetTime: '17:00', resetZone: 'America/New_York' };
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

const onSundayEvening = (...steps) =>
  drive({
    start: '2027-01-10T18:30-05:00',
    steps: [{ do: 'onboard', apps: [METATRADER], ...FOREX }, ...INTO.open, ...steps],
  });

test('Home names the day of the lock and of a visit, as midnight passes', async () => {
  const app = await onSundayEvening();
  await app.tryApp(METATRADER);
  expectText('Locks at 17:00 tomorrow');
  await app.wait(6 * HOUR);
  expectText('Locks at 17:00');
  expectText(/opened 18:30 yesterday/);
});

test('a trade on Sunday evening reads as Sunday’s, in Monday’s session', async () => {
  const app = await onSundayEvening({ do: 'trade', result: 'win', instrument: 'NQ' });
  await app.wait(12 * HOUR);
  await app.press(/^NQ.*Sun 18:30/);
  expectText('Sunday 10 January · 18:30 · Monday’s session');
});

test.each([
  ['open', /Looser limits wait until 17:00 today/],
  ['closed', /saved now and wait until 17:00 today/],
])('while %s, a change that waits for an afternoon reset says so', async (state, notice) => {
  const app = await driveSetting('Rules', FOREX, INTO[state]);
  expectText(notice);
  await app.enter('Max trades per day', '10');
  expectText('3 now, 10 from 17:00 today');
  await app.press('Save');
  expectText(/Changes wait for 17:00 today/);
});

test('the reset form says when a reset will be skipped', async () => {
  const steps = [...INTO.open, { do: 'wait', until: '2027-01-08T01:00:00-05:00' }];
  const app = await driveSetting('Reset time', {}, steps);
  expect(screen.queryByText(/skipped/)).toBeNull();
  await app.press('Time');
  await app.press('Type the time');
  await app.enter('Time', '700');
  await app.press('Set time');
  expectText('This trading day ends at 07:00 tomorrow. The reset at 07:00 today will be skipped.');
  await app.press('Save');
  expect((await app.tryApp(METATRADER)).until).toBe(Date.parse('2027-01-09T07:00-05:00'));
});
