import { fireEvent, screen, within } from '@testing-library/react-native';

import { addDays } from '@/domain/time/dates';

import { at, attempt, day, group, loss, renderHistory, rows, win } from './historySteps';
import { button, openDay } from './journalSteps';
import { expectNoText, expectText, renderSession } from './sessionSteps';

const TWO_WEEKS = [
  day('2026-12-28', win('0.10'), win('0.20')),
  day('2027-01-03', win('1,250.75'), loss('80'), attempt()),
  day('2027-01-04', { do: 'trade', result: 'breakeven', pnl: '-2.50' }, loss('110')),
  at('2027-01-07'),
];

const chart = () => screen.getByRole('img', { name: /^Chart of net P&L/ });

test('acceptance check 10: Week shows two rows with their trade counts and net P&L', async () => {
  const app = await renderHistory(TWO_WEEKS);
  await app.choose('Week');

  expect(rows()).toEqual([
    '4 – 10 Jan. 2 trades: 0 won, 1 lost, 1 broke even. Net −112.50. 1 of 1 day clean',
    '28 Dec – 3 Jan. 4 trades: 3 won, 1 lost. Net +1,171.05. 1 of 2 days clean',
  ]);
  expect(button(/^4 – 10/)).toHaveTextContent(/2 trades · 0W 1L 1BE.*−112\.50/);
  expect(button(/^28 Dec/)).toHaveTextContent(/4 trades · 3W 1L.*\+1,171\.05/);
});

test('a day’s row gives its figures, close and verdict, and its year if that is another', async () => {
  await renderHistory([...TWO_WEEKS, attempt(), day('2027-01-09')]);

  expect(rows()).toEqual([
    'Today. Clean. No trades. Session open',
    'Thu 7 Jan. Broken. No trades. No checklist. 1 attempt while locked',
    'Mon 4 Jan. Clean. 2 trades: 0 won, 1 lost, 1 broke even. Net −112.50. Closed by first loss',
    'Sun 3 Jan. Broken. 2 trades: 1 won, 1 lost. Net +1,170.75. Closed by first loss. 1 attempt while locked',
    'Mon 28 Dec 2026. Clean. 2 trades: 2 won, 0 lost. Net +0.30. No limit reached',
  ]);
});

test('History is empty until the first checklist, which it offers', async () => {
  const app = await renderHistory([]);
  expectText('No history yet');

  await app.press('Go to the checklist');
  await app.tickAll();
  await app.press('Submit and unlock');
  await app.press('History', 'tab');
  expect(rows()).toEqual(['Today. Clean. No trades. Session open']);
});

test('a row opens the Journal on its day or its week', async () => {
  const app = await renderHistory(TWO_WEEKS);
  const trades = () => screen.getAllByRole('button', { name: /^NQ, / });

  await app.press(/^Sun 3 Jan/);
  expect(trades()).toHaveLength(2);
  expectText('Broken day');

  await app.press('History', 'tab');
  await app.choose('Week');
  await app.press(/^28 Dec/);
  expect(trades()).toHaveLength(4);
  expectNoText('Broken day');
});

test('the chart has a spoken summary, and the period’s figures beneath it', async () => {
  await renderHistory(TWO_WEEKS);

  expect(chart()).toHaveAccessibleName(
    'Chart of net P&L over 3 trading days: 2 up and 1 down. Best: Sun 3 Jan, +1,170.75. ' +
      'Worst: Mon 4 Jan, −112.50. The running total ends at +1,058.55.',
  );
  expect(screen.getByLabelText('Results')).toHaveTextContent(
    /\+1,058\.552 clean days.*Win rate50%Average win\+417\.02Average loss−95\.00$/,
  );
});

test('a trade with no amount counts in the win rate, but not in an average', async () => {
  await renderHistory([day('2027-01-04', win('100'), win(), loss())]);
  expect(screen.getByLabelText('Results')).toHaveTextContent(
    /Win rate67%Average win\+100\.00Average loss—$/,
  );
});

test('with no amounts there is a dash and a hint, not a chart of zeroes', async () => {
  await renderHistory([day('2027-01-04', win(), loss())]);

  expect(group('Results').queryByRole('img')).toBeNull();
  expectText('Add the P&L to your trades, and it is charted here.');
  expect(within(button(/^Today\. .*No amounts/)).getByText('—')).toBeOnTheScreen();
});

test('older rows load as the list is scrolled, and the chart keeps to the latest', async () => {
  const dates = Array.from({ length: 40 }, (_, index) => addDays('2026-12-01', index));
  const app = await renderHistory(dates.map((date) => [at(date), attempt()]));
  const oldest = /^Tue 1 Dec 2026/;
  expect(screen.queryByRole('button', { name: oldest })).toBeNull();

  for (const y of [1000, 1600]) {
    fireEvent.scroll(screen.getByLabelText('Results'), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { height: 2400 },
        layoutMeasurement: { height: 844 },
      },
    });
    await app.settle();
  }
  expect(button(oldest)).toBeOnTheScreen();
  expectText('Net P&L · 14 trading days');
});

test('a failed read says so, and can be tried again', async () => {
  const app = await renderSession({ steps: openDay() });
  app.phone.faults.inject({ kind: 'read', effect: 'fail' });
  await app.press('History', 'tab');
  expectText(/Your history could not be read/);

  await app.press('Try again');
  expect(rows()).toHaveLength(1);
});
