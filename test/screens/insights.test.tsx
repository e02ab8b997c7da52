import { screen } from '@testing-library/react-native';

import * as insights from '@/services/insights';

import { loadSample } from '../../dev/sample/loadSample';
import { at, day, group, loss, renderHistory, win } from './historySteps';
import { renderSession } from './sessionSteps';

const ROOMY = { firstLoss: false, maxTrades: 10 };

const TWO_DAYS = [
  day('2026-12-02', loss('30'), { ...win('250'), instrument: 'ES', tags: ['breakout'] }),
  day('2027-01-05', win('100'), loss('50'), loss('120'), { ...loss('80'), instrument: 'ES' }),
  at('2027-01-10'),
];

async function renderInsights(steps = TWO_DAYS) {
  const app = await renderHistory(steps, ROOMY);
  await app.press(/^Insights/);
  return app;
}

const rowsOf = (card) =>
  group(card)
    .getAllByLabelText(/: /)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
const chart = () => screen.queryByRole('img', { name: /^Chart of the running net/ });

test('the figures follow the period, and a row opens its trades of that period', async () => {
  const app = await renderInsights();
  expect(chart()).toHaveAccessibleName(
    'Chart of the running net over 6 trades. It ends at +70.00. Its deepest fall is 250.00.',
  );
  expect(screen.getByLabelText('Results')).toHaveTextContent(
    /Win rate33%Profit factor1\.25Per trade\+11\.67/,
  );
  expect(rowsOf('What came before')).toEqual([
    'A win: 1 trade, 0% won, net −50.00',
    'A loss: 3 trades, 33% won, net +50.00',
  ]);
  expect(rowsOf('By tag')).toEqual(['breakout: 1 trade, 100% won, net +250.00']);

  await app.press('30 days', 'radio');
  expect(rowsOf('By weekday')).toEqual(['Tuesday: 4 trades, 25% won, net −150.00']);
  expect(screen.queryByLabelText('By tag')).toBeNull();
  await app.press(/^ES: 1 trade/);
  expect(screen.getByLabelText('Totals')).toHaveTextContent(/1 trade.*−80\.00/);

  await app.press('History', 'tab');
  await app.press(/^Insights/);
  expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  await app.press('Choose dates');
  await app.press('Set dates');
  expect(screen.getByRole('radio', { name: /^1 – 10\sJan$/ })).toBeChecked();
  expect(chart()).toHaveAccessibleName(/over 4 trades/);
});

test('with no amounts it goes by win rate, and charts no money', async () => {
  const app = await renderInsights([day('2027-01-05', win(), loss(), win())]);
  expect(chart()).toBeNull();
  expect(rowsOf('By trade of the day')).toEqual([
    'First: 1 trade, 100% won',
    'Second: 1 trade, 0% won',
    'Third: 1 trade, 100% won',
    'Fourth on: No trades',
  ]);

  expect(screen.getByLabelText('Averages')).toHaveTextContent(/Clean days.*1 day, with no P&L/);

  await app.press('Try a rule on these trades');
  await app.press(/^First loss ends the day/, 'switch');
  expect(screen.getByText(/Amounts leave out 3 trades with no P&L\.$/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Add the P&L to your trades to compare the two.')).toBeOnTheScreen();
});

test('with no amounts a money limit is not said to leave out nothing', async () => {
  const steps = [day('2027-01-05', loss(), loss()), { do: 'settings', lossLimit: '1' }];
  const app = await renderInsights([...steps, at('2027-01-10')]);
  await app.press('Try a rule on these trades');
  expect(screen.getByText('Add the P&L to your trades to compare the two.')).toBeOnTheScreen();
});

test('a slow count is not started again by each retry of a blocker that does not answer', async () => {
  const app = await renderHistory(TWO_DAYS, ROOMY);
  void app.phone.faults.inject({ kind: 'bridge', effect: 'fail', times: Infinity });
  await app.wait(4000);
  const count = jest.spyOn(insights, 'readInsights').mockReturnValue(new Promise(() => undefined));
  await app.press(/^Insights/);
  for (let retry = 0; retry < 3; retry++) await app.wait(4000);
  expect(count).toHaveBeenCalledTimes(1);
  count.mockRestore();
});

test('a period with no trades leads to the whole journal', async () => {
  const app = await renderInsights([day('2026-12-02', loss('5'), win()), at('2027-06-01')]);
  expect(screen.queryByText('Try a rule on these trades')).toBeNull();
  await app.press('Show all');
  expect(screen.getByText('Amounts leave out 1 trade with no P&L.')).toBeOnTheScreen();
});

test('a worse rule is told as plainly as a better one, and only Rules saves either', async () => {
  const app = await renderInsights();
  const savedLimits = () =>
    app.phone.database.query('SELECT optionalLimits FROM profile')[0].optionalLimits;
  await app.press('Try a rule on these trades');
  expect(screen.getByText('These rules leave out no trade.')).toBeOnTheScreen();
  expect(screen.getByText(/^This is hindsight on 2 days/)).toBeOnTheScreen();

  await app.press(/^First loss ends the day/, 'switch');
  expect(screen.getByText('You would have been 50.00 worse off.')).toBeOnTheScreen();
  expect(screen.getByLabelText('The result')).toHaveTextContent(/3 of 6Days better1Days worse1/);

  await app.press(/^First loss ends the day/, 'switch');
  await app.press(/^Give-back limit/, 'switch');
  await app.press('Make these my rules');
  expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();
  await app.enter('Give-back limit amount', '100');
  expect(screen.getByText('You would have been 80.00 better off.')).toBeOnTheScreen();

  await app.press('Make these my rules');
  expect(savedLimits()).not.toContain('"giveBack":"100"');
  await app.press('Save');
  expect(savedLimits()).toContain('"giveBack":"100"');
});

test('the count stops when another screen comes in front, and is made on the way back', async () => {
  const app = await renderSession({ prepare: (phone) => loadSample(phone, { trades: 1000 }) });
  await app.press('History', 'tab');
  await app.press(/^Insights/);
  const calls = app.phone.faults.record();
  const piecesRead = () => calls.splice(0).filter(({ name }) => /addedLater/.test(name)).length;

  app.phone.faults.inject({ effect: 'hang', kind: 'read' });
  await app.press('All', 'radio');
  await app.press('Try a rule on these trades');
  await app.onPhone(({ faults }) => faults.release());
  await app.settle();
  expect(screen.getByText(/ of 1,000$/)).toBeOnTheScreen();
  piecesRead();

  await app.press('Back');
  await app.settle();
  expect(piecesRead()).toBeGreaterThan(3);
  expect(chart()).toHaveAccessibleName(/over 1,000 trades/);
});
