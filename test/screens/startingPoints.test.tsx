import { screen } from '@testing-library/react-native';

import { allowEverything } from '../reminders/support';
import { drive, HOURS, LIMITS, PAUSES } from './rulesDriver';
import { expectNoText, expectText } from './sessionSteps';

const FIRST_LOSS = 'I accept the first loss ends the day';

async function begin(type, options = {}) {
  const app = await drive({ prepare: allowEverything, ...options });
  await app.press('Set my rules');
  await app.press(type, 'radio');
  return app;
}

async function finish(app, stepsLeft = 3) {
  for (let step = 0; step < stepsLeft; step++) await app.press('Continue');
  await app.press('Save');
}

const CAUTIOUS = [
  ['3 trades a day', 'The first loss ends the day', 'Ask me what to log after 30 minutes'],
  ['I know my max trades: 3', FIRST_LOSS, 'I log each trade within 30 minutes'],
];

test.each([
  [
    'Prop / challenge',
    [
      '5 trades a day',
      '2 losses end the day, not the first loss',
      'Pause 15 minutes after each loss',
      'Weekdays only',
      'Ask for my daily loss limit and market',
      'Ask me what to log after 20 minutes',
    ],
    [
      'I know my max trades: 5',
      'I know my max losses: 2',
      'I know my trading days: Weekdays',
      'I step away for 15 minutes after each loss',
      'I log each trade within 20 minutes',
    ],
  ],
  [
    'Scalper',
    [
      '12 trades a day',
      '4 losses end the day, not the first loss',
      'Pause 15 minutes after 2 losses in a row',
      'Ask me what to log after 20 minutes',
    ],
    [
      'I know my max trades: 12',
      'I know my max losses: 4',
      'I step away for 15 minutes after 2 losses in a row',
      'I log each trade within 20 minutes',
    ],
  ],
  [
    'Swing',
    [
      '5 trades a day',
      '3 losses end the day, not the first loss',
      'Ask me what to log after 120 minutes',
    ],
    ['I know my max trades: 5', 'I know my max losses: 3', 'I log each trade within 120 minutes'],
  ],
  ['Personal', ...CAUTIOUS],
  ['Other', ...CAUTIOUS],
])('%s: the card lists what one tap sets', async (type, lines, checklist) => {
  const app = await begin(type);
  lines.forEach((line) => expectText(line));
  await app.press('Use these');
  await finish(app);
  expect(await app.checklist()).toEqual(checklist);
});

test('looking at the cards changes nothing, and one that was taken can be taken back', async () => {
  const app = await begin('Swing');
  await app.press('Use these');
  await app.press('Reset all limits');
  await app.press('Scalper', 'radio');
  await finish(app);
  expect(await app.checklist()).toEqual(['I know my max trades: 3', FIRST_LOSS]);
});

test('a second card lists what it switches off', async () => {
  const app = await begin('Prop / challenge');
  await app.press('Use these');
  await app.press('Personal', 'radio');
  expect(screen.getAllByText(/goes off$/)).toHaveLength(3);
  await app.press('Use these');
  await finish(app);
  expect(await app.checklist()).toEqual(CAUTIOUS[1]);
});

test('a prop trader is asked for the daily loss limit and the market, which survive a kill', async () => {
  const app = await begin('Prop / challenge', { locale: 'de-DE' });
  await app.press('Use these');
  await app.enter('Your daily loss limit', '5%');
  expectText(/not an amount/);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await app.enter('Your daily loss limit', '1,125');
  await app.press('Futures', 'radio');
  await app.restart();
  expectText('17:00 Chicago');
  await finish(app);
  expect(await app.checklist()).toContain('I know my daily loss limit: 1,125');
});

test('every rule of a starting point can be changed within set-up', async () => {
  const app = await begin('Scalper');
  await app.press('Use these');
  await app.press(LIMITS);
  await app.press('Max losses per day', 'switch');
  await app.press('Weekly loss limit', 'switch');
  await app.press('Done');
  expectText('Enter an amount above zero.');
  await app.enter('Weekly loss limit amount', '1500');
  await app.press('Done');
  await app.press(PAUSES);
  await app.press('Increase Minutes to pause');
  await app.press('Log prompt', 'switch');
  await app.back();
  await app.press(HOURS);
  await app.press('Saturday', 'checkbox');
  await app.press('Sunday', 'checkbox');
  await app.press('Done');
  await app.press('Continue');
  await app.press('I trade only in my chosen hours');
  await app.press('Add a window');
  await app.press('Add');
  await app.press('Done');
  await finish(app, 2);
  expect(await app.checklist()).toEqual([
    'I know my max trades: 12',
    'I know my weekly loss limit: 1,500.00',
    'I trade only from 09:30 to 11:30',
    'I know my trading days: Weekdays',
    'I step away for 20 minutes after 2 losses in a row',
  ]);
});

test('a starting point with a pause asks for notifications', async () => {
  const app = await begin('Scalper', { prepare: undefined });
  await app.press('Use these');
  await app.onPhone((phone) => phone.notifications.answer(true));
  expectText('Get warnings on the minute?');
});

test('a draft that 1.0.2 stored opens where it was left', async () => {
  const draft = {
    traderType: 'scalper',
    limits: {
      maxTradesPerDay: 8,
      firstLossEndsDay: false,
      lossLimit: null,
      maxLosses: null,
      profitTarget: null,
    },
    rules: [{ id: 'r1', text: 'I trade only in my chosen hours', enabled: true }],
    strict: false,
    reset: { resetTime: '00:00', resetZone: null },
    step: 'rules',
    apps: [],
    typedRule: '',
  };
  const app = await drive({
    prepare: (phone) => phone.flags.values.set('setUpDraft', JSON.stringify(draft)),
  });
  await finish(app, 2);
  expect(await app.checklist()).toEqual(['I know my max trades: 8', draft.rules[0].text]);
});

test.each([
  ['taken', ['Add a morning reminder', 'Save']],
  ['turned down', ['No reminder']],
])('after set-up Home offers a morning reminder, until it is %s', async (_, presses) => {
  const app = await begin('Other');
  await finish(app);
  for (const name of presses) await app.press(name);
  expectNoText('Add a morning reminder');
  await app.restart();
  expectText('Complete checklist to unlock');
  expectNoText('Add a morning reminder');
});

test('the offer of a reminder waits while a session is under way', async () => {
  const app = await begin('Other');
  await finish(app);
  await app.press('Complete checklist to unlock');
  for (const item of ['I know my max trades: 3', FIRST_LOSS]) await app.press(item, 'checkbox');
  await app.press(/^Submit/);
  expectNoText('Add a morning reminder');
  for (const name of ['End my day', /^End and /, 'Skip the wrap-up']) await app.press(name);
  expectText('Add a morning reminder');
});
