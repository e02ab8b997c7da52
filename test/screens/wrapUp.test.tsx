import { screen } from '@testing-library/react-native';

import { METATRADER } from '../phone/apps';
import { DAY, HOUR } from '../support/testPhone';
import { at, group, loss, win } from './historySteps';
import { openDay } from './journalSteps';
import { expectNoText, expectText, HOURS, renderSession } from './sessionSteps';

const STOP = 'I set my stop first';
const LINE = 'One thing for tomorrow (optional)';
const offer = () => screen.queryByRole('button', { name: /^Wrap up/ });

const renderAfter = (...steps) =>
  renderSession({
    steps: [{ do: 'onboard', apps: [METATRADER], rules: [STOP] }, { do: 'checklist' }, ...steps],
  });

test('a wrap-up reaches the next checklist, the day’s story and Insights', async () => {
  const app = await renderAfter({ do: 'launch', app: METATRADER }, win('240'), loss('85.50'));
  await app.press(/^Wrap up the day/);
  for (const figure of ['2 of 3', '1 time', '+154.50'])
    expect(group('The day’s figures').getByText(figure)).toBeOnTheScreen();
  await app.press('Did not', 'radio');
  await app.enter(LINE, '  Stop first,\nthen the entry. ');
  await app.press('Done');
  expect(offer()).toBeNull();

  await app.wait(DAY);
  await app.press('Complete checklist to unlock');
  expect(screen.getByText('From yesterday: Stop first, then the entry.')).toBeOnTheScreen();
  await app.press('Back');

  await app.press('History', 'tab');
  await app.press(/^Thu 7 Jan\. Clean/);
  expect(screen.getByText(`Not kept: ${STOP}`)).toBeOnTheScreen();
  await app.press('Edit the wrap-up');
  await app.press('Kept', 'radio');
  await app.press('Done');
  expect(screen.getByText(`Kept: ${STOP}`)).toBeOnTheScreen();
  expect(screen.getByText('For tomorrow: Stop first, then the entry.')).toBeOnTheScreen();

  await app.press('History', 'tab');
  await app.press(/^Insights/);
  expect(screen.getByLabelText('Your own rules')).toHaveTextContent(
    /Kept on 1 day\+154\.50Not kept on 0/,
  );
});

test('the next morning still offers it, and a skip is remembered', async () => {
  const app = await renderAfter(win('10'), at('2027-01-08'));
  expect(offer()).toHaveTextContent(/Wrap up Thursday/);
  await app.press('Skip the wrap-up');
  await app.restart();
  expect(offer()).toBeNull();
});

test('it takes the place of today’s rules once the last trading window has ended', async () => {
  const app = await renderSession({ steps: openDay({ hours: HOURS }) });
  await app.wait(3 * HOUR);
  expect(offer()).toBeNull();
  await app.wait(3 * HOUR);
  expect(offer()).toHaveTextContent(/Wrap up the day/);
  expectNoText('Today’s rules');

  await app.press('History', 'tab');
  await app.press(/^Today\. Clean/);
  expectText('Wrap up this day');
});

test('it shows once the test of the lock is put off', async () => {
  const app = await renderSession({
    steps: [...openDay(), loss('10')],
    prepare: (phone) => phone.flags.values.delete('preferences'),
  });
  await app.press('Test it later');
  expect(offer()).toHaveTextContent(/Wrap up the day/);
});

test.each([
  ['in the session', [win('10')]],
  ['once the next session has begun', [loss('10'), at('2027-01-08'), { do: 'checklist' }]],
  ['a week later', [loss('10'), at('2027-01-14')]],
])('there is no offer %s', async (_, steps) => {
  await renderAfter(...steps);
  expect(offer()).toBeNull();
});

test('a line that is too long, or a failed save, is told and loses nothing', async () => {
  const app = await renderAfter(loss('10'));
  await app.press(/^Wrap up the day/);
  await app.enter(LINE, 'x'.repeat(141));
  await app.press('Done');
  expect(screen.getByText('Use at most 140 characters.')).toBeOnTheScreen();

  await app.enter(LINE, 'Wait');
  app.phone.faults.inject({ effect: 'fail', kind: 'write' });
  await app.press('Done');
  expect(screen.getByRole('alert')).toHaveTextContent(/not saved/);
  await app.press('Back');
  await app.press('Keep editing');
  await app.press('Done');
  expect(app.phone.database.query('SELECT answers, forTomorrow FROM wrap_ups')).toEqual([
    { answers: '[]', forTomorrow: 'Wait' },
  ]);
});
