import { screen } from '@testing-library/react-native';

import { METATRADER } from '../phone/apps';
import { DAY } from '../support/testPhone';
import { at, attempt, day, group, loss, renderHistory, rows, win } from './historySteps';
import { button, dialog } from './journalSteps';
import { expectText } from './sessionSteps';

const OVER_NEW_YEAR = [
  day('2026-12-29', win('100')),
  day('2026-12-30', win('50.01')),
  day('2026-12-31', win()),
  day('2027-01-04', loss('80'), attempt()),
  day('2027-01-05', loss('30')),
  day('2027-01-06', { do: 'service', on: false }, loss('999'), { do: 'service', on: true }),
  at('2027-01-07'),
];

const marked = () =>
  group('Calendar')
    .getAllByRole('button', { name: /: / })
    .map(({ props }) => props.accessibilityLabel);

test('acceptance check 9: opening a protected app while closed on day 4 resets the streak', async () => {
  const app = await renderHistory([at('2027-01-03')]);
  await app.press('Home', 'tab');
  for (const streak of [0, 1, 2, 3]) {
    await app.wait(DAY);
    expect(button(`${streak}-day streak`)).toBeOnTheScreen();
    await app.checkIn();
  }
  await app.fillTrade('Loss');
  await app.press('Save and lock');
  expect(button('4-day streak')).toBeOnTheScreen();

  expect(await app.tryApp(METATRADER)).not.toBeNull();

  expect(button('0-day streak')).toBeOnTheScreen();
  await app.press('History', 'tab');
  expect(rows().map((row) => row.split('. ')[1])).toEqual(['Broken', 'Clean', 'Clean', 'Clean']);
  await app.press('0-day streak');
  expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best streak: 3 days')).toBeOnTheScreen();
});

test('Home’s week names each verdict so far, and opens the Streak screen', async () => {
  const app = await renderHistory(OVER_NEW_YEAR);
  await app.press('Home', 'tab');
  await app.press(
    'This week. Monday: Broken. Tuesday: Clean. Wednesday: Unguarded. Thursday: No checklist. Best streak 3',
  );
  expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
});

test('the calendar runs from the first recorded month to this one', async () => {
  const app = await renderHistory(OVER_NEW_YEAR);
  await app.press('1-day streak');
  expect(marked()).toEqual([
    'Monday 4 January: Broken',
    'Tuesday 5 January: Clean',
    'Wednesday 6 January: Unguarded',
  ]);
  expect(button('Later month')).toBeDisabled();

  await app.press('Earlier month');
  expectText('December 2026');
  expect(marked()).toHaveLength(3);
  expect(button('Earlier month')).toBeDisabled();
});

test('a day in the calendar tells its story, and leads to its trades', async () => {
  const app = await renderHistory(OVER_NEW_YEAR);
  await app.press('1-day streak');
  await app.press('Monday 4 January: Broken');
  expect(dialog().getByText('Tried to open MetaTrader 5')).toBeOnTheScreen();

  await app.press('Open in Journal');
  expect(button(/^NQ, /)).toHaveTextContent(/−80\.00/);
});

test('clean and broken days are averaged over those that have an amount', async () => {
  const app = await renderHistory(OVER_NEW_YEAR);
  await app.press('1-day streak');
  expect(screen.getByLabelText('Averages')).toHaveTextContent(
    /Clean days\+40\.003 days with a P&L.*Broken days−80\.001 day with a P&L/,
  );
});

test('the calendar marks no day that only a clock set forward has reached', async () => {
  const setClock = (to) => ({ do: 'setClock', to: `2027-01-${to}-05:00` });
  const app = await renderHistory([
    day('2027-01-04', setClock('07T09:00'), { do: 'checklist' }, setClock('04T09:30')),
  ]);
  await app.press(/-day streak$/);

  expect(group('Calendar').getAllByRole('button', { name: /: Clean$/ })).toHaveLength(1);
});
