import { screen } from '@testing-library/react-native';

import { METATRADER } from '../phone/apps';
import { openDay, trade } from './journalSteps';
import { checkbox, expectNoText, expectText, renderSession } from './sessionSteps';

test.each([
  {
    limit: { lossLimit: '500' },
    item: 'I know my daily loss limit: 500.00',
    result: 'Loss',
    left: ['500.00 left', '319.50 left'],
    warning: 'This reaches your daily loss limit.',
    reason: 'You reached your daily loss limit at 09:00.',
  },
  {
    limit: { maxLosses: 2 },
    item: 'I know my max losses: 2',
    result: 'Loss',
    left: ['2 left', '1 left'],
    warning: 'This is your last allowed loss.',
    reason: 'You reached your max losses at 09:00.',
  },
  {
    limit: { profitTarget: '500' },
    item: 'I stop at my profit target: 500.00',
    result: 'Win',
    left: ['500.00 left', '319.50 left'],
    warning: 'This reaches your profit target.',
    reason: 'You reached your profit target at 09:00.',
  },
])(
  '$limit goes from the checklist to the overlay',
  async ({ limit, item, result, left, warning, reason }) => {
    const app = await renderSession({
      steps: [{ do: 'onboard', apps: [METATRADER], maxTrades: 10, firstLoss: false, ...limit }],
    });
    await app.press('Complete checklist to unlock');
    await app.tickAll();
    expect(checkbox(item)).toBeChecked();
    await app.press('Submit and unlock');
    expectText(left[0]);

    await app.fillTrade(result, '180.50');
    await app.press('Save');
    expectText(left[1]);

    await app.fillTrade(result, '319.50');
    expectText(warning);
    await app.press('Save and lock');
    expectText(reason);
    expect(await app.tryApp(METATRADER)).toMatchObject({ reason });
  },
);

test('a win widens what is left of the loss limit', async () => {
  await renderSession({
    steps: [...openDay({ lossLimit: '500', firstLoss: false }), trade('NQ', 'win', { pnl: '120' })],
  });
  expectText('620.00 left');
  expectText('Includes today’s profit');
});

test('a loss widens what is left to the profit target', async () => {
  await renderSession({
    steps: [
      ...openDay({ profitTarget: '500', firstLoss: false }),
      trade('NQ', 'loss', { pnl: '120' }),
    ],
  });
  expectText('620.00 left');
  expectText('Includes today’s loss');
});

test('with the first loss ending the day, the day’s other loss limits show no room', async () => {
  await renderSession({
    steps: openDay({ maxLosses: 2, lossLimit: '500', giveBack: '300', weeklyLoss: '900' }),
  });
  expect(screen.getByText(/ left$/)).toHaveTextContent('900.00 left');
  expectText('I know my daily loss limit: 500.00');
});

test.each([
  [
    { lossLimit: '500', weeklyLoss: '300' },
    ['-200'],
    '100.00 left',
    'Weekly loss limit comes first',
  ],
  [
    { lossLimit: '500', giveBack: '300' },
    ['400', '-50'],
    '250.00 left',
    'Give-back limit comes first',
  ],
  [{ maxLosses: 4 }, ['10', '-10'], '1 left', 'Max trades per day comes first'],
  [{ giveBack: '300' }, ['-50'], '300.00 left', 'Starts once today is in profit'],
  [{ weeklyLoss: '300' }, ['50'], '350.00 left', 'Includes this week’s profit'],
])('%j after %j has %s', async (limits, amounts, left, note) => {
  const trades = amounts.map((pnl) => trade('NQ', pnl.startsWith('-') ? 'loss' : 'win', { pnl }));
  await renderSession({ steps: [...openDay({ firstLoss: false, ...limits }), ...trades] });
  screen.getAllByText(/ left$/).forEach((gauge) => expect(gauge).toHaveTextContent(left));
  expectText(note);
});

test('today’s rules follow a tighter limit, but not a rule added after the checklist', async () => {
  await renderSession({
    steps: [
      ...openDay({ rules: ['Stops first'] }),
      { do: 'settings', maxTrades: 2 },
      { do: 'addRule', text: 'No news trades' },
    ],
  });
  expectText('I know my max trades: 2');
  expectText('Stops first');
  expectNoText('No news trades');
  expectNoText('Today’s limits');
  expectNoText(/Strict mode/);
});

test('strict mode that has been switched off says when it ends', async () => {
  await renderSession({ steps: [...openDay({ strict: true }), { do: 'settings', strict: false }] });
  expectText('Strict mode is on until 09:00 tomorrow');
});
