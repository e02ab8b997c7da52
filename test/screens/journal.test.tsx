import { screen } from '@testing-library/react-native';

import type { Step } from '../../dev/replay/caseFile';
import { button, listed, openDay, radio, renderJournal, trade } from './journalSteps';

const SEARCH = 'Search instrument or note';
const TWO_DAYS: Step[] = [
  ...openDay({ firstLoss: false }),
  trade('NQ', 'win', { pnl: '0.10', note: 'Risked 1% at the café' }),
  trade('ES', 'win', { pnl: '0.20' }),
  { do: 'wait', until: '2027-01-08T10:42:00-05:00' },
  { do: 'checklist' },
  trade('EURUSD', 'loss', { direction: 'short' }),
];

// The list reuses its rows, so after a change their order in the tree is not that on screen.
const shown = () => listed().sort();

async function openJournal(steps = TWO_DAYS) {
  const app = await renderJournal({ steps });
  await app.press('Journal', 'tab');
  return app;
}

test('an empty journal says so, and leads to Log Trade', async () => {
  const app = await openJournal(openDay());
  expect(screen.getByText('No trades logged yet.')).toBeVisible();
  await app.press('Log your first trade');
  expect(screen.getByLabelText('Instrument')).toBeVisible();
});

test('trades are newest first, under their day and its net', async () => {
  await openJournal();
  expect(listed()).toEqual(['EURUSD', 'ES', 'NQ']);
  expect(button('EURUSD, Short, Loss, 10:42 AM')).toBeVisible();
  const headings = screen.getAllByText(/^(Today|Thursday 7 January|—|\+0\.30)$/);
  expect(headings.map(({ props }) => props.children)).toEqual([
    'Today',
    '—',
    'Thursday 7 January',
    '+0.30',
  ]);
});

test('search and the result filters narrow the list together', async () => {
  const app = await openJournal();
  await app.choose('Wins');
  expect(shown()).toEqual(['ES', 'NQ']);
  await app.enter(SEARCH, 'CAFE %');
  expect(shown()).toEqual(['NQ']);
  expect(screen.getByText('+0.30')).toBeVisible();

  await app.choose('Losses');
  expect(screen.getByText('No trades found')).toBeVisible();
  await app.press('Show all trades');
  expect(shown()).toEqual(['ES', 'EURUSD', 'NQ']);
  expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('');
});

test('a day from History replaces the filter, and its chip removes it for good', async () => {
  const app = await openJournal();
  await app.choose('Losses');
  await app.press('History', 'tab');
  await app.press(/Thu 7 Jan/);
  expect(radio('All')).toBeChecked();
  expect(shown()).toEqual(['ES', 'NQ']);

  await app.press('Remove date filter: Thu 7 Jan');
  await app.press('Home', 'tab');
  await app.press('Journal', 'tab');
  expect(shown()).toEqual(['ES', 'EURUSD', 'NQ']);
});

test('a day without trades still tells its story', async () => {
  const app = await renderJournal({ steps: [...openDay(), { do: 'endDay' }] });
  await app.press('History', 'tab');
  await app.press(/Ended by you/);
  expect(screen.getByText('No trades on this day')).toBeVisible();
  expect(screen.getByText(/ended (by you|your day)/i)).toBeVisible();
});

test('a journal that cannot be read offers another try', async () => {
  const app = await renderJournal({ steps: TWO_DAYS });
  app.phone.faults.inject({ effect: 'fail', name: /SELECT date, net/ });
  await app.press('Journal', 'tab');
  expect(screen.getByText('Your journal could not be read')).toBeVisible();
  await app.press('Try again');
  expect(listed()).toHaveLength(3);
});
