import { screen } from '@testing-library/react-native';

import { METATRADER } from '../phone/apps';
import { HOUR } from '../support/testPhone';
import { driveSetting, INTO } from './rulesDriver';

const openResetTime = (steps, options) => driveSetting('Reset time', {}, steps, options);
const dayEnd = async (app) => (await app.tryApp(METATRADER)).until;

test.each([
  ['Futures', '17:00 Chicago', '18:00'],
  ['Forex', '17:00 New York', '17:00'],
  ['FTMO', '00:00 Prague', '18:00'],
  ['Crypto', '00:00 UTC', '19:00'],
])('the %s preset is %s, which is %s in New York', async (preset, words, local) => {
  const app = await openResetTime();
  await app.press(preset, 'radio');
  expect(screen.root).toHaveTextContent(`Each day starts at${local}local time`, { exact: false });
  expect(screen.getByText(`This trading day ends at ${local} today.`)).toBeOnTheScreen();
  expect(screen.getByText(/Takes effect at once/)).toBeOnTheScreen();

  await app.press('Save');
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(await dayEnd(app)).toBe(Date.parse(`2027-01-07T${local}-05:00`));
});

test('any time can be set, in a zone found by its city', async () => {
  const app = await openResetTime();
  await app.press('Time');
  await app.press('Type the time');
  await app.enter('Time', '915');
  await app.press('Set time');
  await app.press('Time zone');
  await app.enter('Search by city', 'Atlantis');
  expect(screen.getByText('No zones found')).toBeOnTheScreen();
  await app.enter('Search by city', 'mumbai ');
  await app.press('Kolkata (Mumbai)', 'radio');
  await app.press('Save');

  expect(screen.getByText('09:15 Kolkata')).toBeOnTheScreen();
  expect(await dayEnd(app)).toBe(Date.parse('2027-01-08T09:15+05:30'));
});

test('a reset that has already passed warns that saving ends today', async () => {
  const app = await openResetTime([], { start: '2027-01-07T20:00-05:00' });
  await app.press('Forex', 'radio');
  expect(screen.getByText(/Saving ends today at once.*until 17:00 tomorrow/)).toBeOnTheScreen();
  await app.press('Save and end today');
  await app.press('Home', 'tab');
  expect(screen.getByText('Friday 8 January')).toBeOnTheScreen();
});

test.each(['open', 'closed'])(
  'while %s, today keeps its end and the next day moves',
  async (state) => {
    const app = await openResetTime(INTO[state]);
    await app.press('Forex', 'radio');
    expect(
      screen.getByText(
        'This trading day ends at 00:00 tomorrow. The reset at 17:00 today will be skipped.',
      ),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/from the next day, which will run until 17:00 tomorrow/),
    ).toBeOnTheScreen();
    await app.press('Save');

    await app.wait(14 * HOUR);
    await app.press('Home', 'tab');
    expect(screen.queryByText('Complete checklist to unlock')).toBeNull();
    await app.wait(HOUR);
    expect(screen.getByText('Complete checklist to unlock')).toBeOnTheScreen();
    expect(await dayEnd(app)).toBe(Date.parse('2027-01-08T17:00-05:00'));
  },
);

test('Back closes the zone list first, and asks before dropping a change', async () => {
  const app = await openResetTime();
  await app.press('Crypto', 'radio');
  await app.press('Time zone');
  await app.back();
  expect(screen.getByRole('radio', { name: 'Crypto' })).toBeChecked();
  await app.back();
  await app.press('Discard');
  expect(screen.getByRole('button', { name: 'Reset time' })).toHaveTextContent(/00:00, local time/);
});
