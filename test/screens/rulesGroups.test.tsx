import { screen } from '@testing-library/react-native';

import { METATRADER } from '../phone/apps';
import { DAY } from '../support/testPhone';
import { driveSetting, HOURS, INTO, LIMITS, PAUSES, STRICT } from './rulesDriver';
import { expectNoText, expectText } from './sessionSteps';

const openRules = (profile = {}, steps = []) =>
  driveSetting('Rules', { firstLoss: false, ...profile }, steps);
const loss = (pnl) => ({ do: 'trade', instrument: 'NQ', result: 'loss', pnl });

async function setAmount(app, title, amount) {
  await app.press(title, 'switch');
  await app.enter(`${title} amount`, amount);
}

test('what is typed on each page is still there after the others, and one save keeps it all', async () => {
  const app = await openRules();
  await app.enter('Max trades per day', '7');
  await app.press(LIMITS);
  await setAmount(app, 'Give-back limit', '200');
  await app.back();
  await app.press(PAUSES);
  await app.press('Log prompt', 'switch');
  await app.press('Decrease Minutes before it asks');
  await app.press('Back');
  expectText('200.00 given back');
  expectText('A prompt after 25 minutes');

  await app.press(LIMITS);
  expect(screen.getByLabelText('Give-back limit amount')).toHaveDisplayValue('200');
  await app.back();
  await app.back();
  await app.press('Keep editing');
  await app.press(STRICT);
  await app.press('Save');
  await app.back();
  expect(await app.checklist()).toEqual([
    'I know my max trades: 7',
    'I stop if I give back 200.00 from my peak',
    'I log each trade within 25 minutes',
  ]);
});

test('a bad value on another page stops the save, and the message leads to it', async () => {
  const app = await openRules({ promptAfter: 30 });
  await app.press(PAUSES);
  await app.enter('Minutes before it asks', '2');
  await app.back();
  expectText('Check “Log prompt”');
  await app.press('Save');
  await app.press('Show me');
  expectText('Enter a whole number from 5 to 120.');
});

test.each([
  ['before the checklist', {}, [], /has not started, so changes apply today/, 0],
  ['in strict mode', { strict: true }, [], /^Strict mode is on\. Tighter limits apply at once/, 1],
  ['while open', {}, INTO.open, /is open\. Tighter limits apply at once/, 1],
  ['in a pause', {}, [...INTO.open, loss()], /is paused\. No change ends the pause/, 1],
  ['while closed', {}, INTO.closed, /is closed\. Changes are saved now and wait/, 2],
  [
    'on a day off',
    { days: [4] },
    [{ do: 'wait', until: '2027-01-08T09:00:00-05:00' }],
    /^Today is a day off\. Changes are saved now and wait/,
    2,
  ],
])('%s, each page says what applies and what waits', async (_, profile, steps, notice, waiting) => {
  const pauseAfter = { losses: 1, minutes: 15 };
  const app = await openRules({ pauseAfter, ...profile }, steps);
  for (const page of [LIMITS, HOURS]) {
    await app.press(page);
    expectText(notice);
    await app.back();
  }
  await app.press(PAUSES);
  await app.press('Pause after losses', 'switch');
  await app.press('Log prompt', 'switch');
  expectText(notice);
  expect(screen.queryAllByText(/ now, .* from tomorrow$/)).toHaveLength(waiting);
  await app.press('Save');
  expectText(notice);
  expectText(waiting ? /^Now: 15 minutes.*\sFrom tomorrow: A prompt/ : 'A prompt after 30 minutes');
});

test('a weekly limit that the week already meets asks before it locks until Monday', async () => {
  const app = await openRules({}, [...INTO.open, loss('900')]);
  await app.press(LIMITS);
  await setAmount(app, 'Weekly loss limit', '150');
  await app.press('Save and lock');
  await app.press('Check the amounts');
  expect(await app.tryApp(METATRADER)).toBeNull();

  expectText(/Your week comes to −900\.00.*until 00:00 Mon 11 Jan/);
  await app.press('Save and lock');
  await app.press('Lock the week');
  await app.wait(DAY);
  expect((await app.tryApp(METATRADER)).reason).toMatch(/weekly loss limit/);
});

test('limits that the first loss would beat are pointed out, with a way to switch it off', async () => {
  const app = await openRules({ firstLoss: true });
  await app.press(LIMITS);
  expectNoText(/first loss still ends/);
  await app.press('Max losses per day', 'switch');
  await setAmount(app, 'Daily loss limit', '500');
  expectText(/It locks before “Max losses per day” or “Daily loss limit” can\./);
  await app.press('Switch off “First loss”');
  expectNoText(/first loss still ends/);
  await app.saveFromGroup();
  expect(await app.checklist()).toEqual([
    'I know my max trades: 3',
    'I know my daily loss limit: 500.00',
    'I know my max losses: 2',
  ]);
});

test('in an open session, switching off the first loss is said to wait', async () => {
  const app = await openRules({ firstLoss: true, maxLosses: 2 }, INTO.open);
  await app.press('Switch off “First loss”');
  expectText(/That rule is off from tomorrow/);
});

describe('a money limit switched on after two losses with no amount', () => {
  async function untilAsked(profile = {}) {
    const app = await openRules(profile, [...INTO.open, loss(), loss()]);
    await app.press(LIMITS);
    await setAmount(app, 'Daily loss limit', '500');
    await app.press('Save');
    await app.enter('1. NQ loss at 09:00', '120');
    return app;
  }

  test('is not saved without their amounts, and then counts them', async () => {
    const app = await untilAsked();
    await app.pressInDialog('Save');
    expectText('Enter its P&L.');
    await app.enter('2. NQ loss at 09:00', '-80');
    await app.pressInDialog('Save');
    await app.back();
    await app.press('Home', 'tab');
    expectText('300.00 left');
  });

  test.each([false, true])('warns if they meet it (strict mode: %s)', async (strict) => {
    const app = await untilAsked({ strict });
    await app.enter('2. NQ loss at 09:00', '380');
    await app.pressInDialog('Continue');
    expect(screen.getByTestId('dialog')).toHaveTextContent(/Your apps lock until 00:00 tomorrow/);
    expect(await app.tryApp(METATRADER)).toBeNull();
    await app.pressInDialog('Save and lock');
    expect((await app.tryApp(METATRADER)).reason).toMatch(/daily loss limit/);
  });
});

test('the weekly limit says which of the week’s trades it cannot count', async () => {
  const app = await openRules({}, [...INTO.open, loss()]);
  await app.wait(DAY);
  await app.press(LIMITS);
  await setAmount(app, 'Weekly loss limit', '1500');
  expectText(/you logged 1 trade with no P&L/);
});

test('limits proposed by Insights are listed unsaved, and the looser one waits', async () => {
  const app = await openRules({ promptAfter: 30 }, [...INTO.open, loss('50')]);
  await app.back();
  await app.press('History', 'tab');
  await app.press(/^Insights/);
  await app.press('Try a rule on these trades');
  await app.enter('Max trades per day', '6');
  await setAmount(app, 'Daily loss limit', '300');
  await app.press('Make these my rules');
  expectText('From 3 to 6, starting tomorrow');
  expectText('From off to 300.00, starting now');
  expectText('A prompt after 30 minutes');
  await app.back();
  expectText('Discard your changes?');
});
