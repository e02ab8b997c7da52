import { screen } from '@testing-library/react-native';

import type { Step } from '../../dev/replay/caseFile';
import { button, listed, openDay, renderJournal, trade } from './journalSteps';

const SEARCH = /^Search/;
const TWO_DAYS: Step[] = [
  ...openDay({ firstLoss: false }),
  trade('NQ', 'win', { pnl: '0.10', note: 'Risked 1% at the café' }),
  trade('ES', 'win', { pnl: '0.20', tags: ['Chased', 'news'] }),
  { do: 'wait', until: '2027-01-08T10:42:00-05:00' },
  { do: 'checklist' },
  trade('EURUSD', 'loss', { direction: 'short', tags: ['Chased'] }),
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
    '+0.30',
    'Today',
    '—',
    'Thursday 7 January',
    '+0.30',
  ]);
});

test('search and the result filters narrow the list together', async () => {
  const app = await openJournal();
  await app.filterBy('Result', 'Wins');
  expect(shown()).toEqual(['ES', 'NQ']);
  await app.enter(SEARCH, 'CAFE %');
  expect(shown()).toEqual(['NQ']);
  // The totals, the day's heading and the row.
  expect(screen.getAllByText('+0.10')).toHaveLength(3);
  expect(screen.getByText('café')).toBeVisible();

  await app.filterBy('Result', 'Losses');
  expect(screen.getByText('No trades found')).toBeVisible();
  await app.press('Show all trades');
  expect(shown()).toEqual(['ES', 'EURUSD', 'NQ']);
  expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('');
});

test('a day from History replaces the filter, and its chip removes it for good', async () => {
  const app = await openJournal();
  await app.filterBy('Result', 'Losses');
  await app.press('History', 'tab');
  await app.press(/Thu 7 Jan/);
  expect(button('Result: any')).toBeVisible();
  expect(button('Dates: Thu 7 Jan')).toBeVisible();
  expect(shown()).toEqual(['ES', 'NQ']);

  await app.filterBy('Dates', 'Any date');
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
  app.phone.faults.inject({ effect: 'fail', name: /SELECT page/ });
  await app.press('Journal', 'tab');
  expect(screen.getByText('Your journal could not be read')).toBeVisible();
  await app.press('Try again');
  expect(listed()).toHaveLength(3);
});

const totals = () => screen.getByLabelText('Totals');

test('the totals follow a tag and chosen dates', async () => {
  const app = await openJournal();
  expect(totals()).toHaveTextContent('In all3 tradesWin rate67%Net+0.30');
  await app.filterBy('Tag', /^Chased/);
  expect(totals()).toHaveTextContent('Matches2 tradesWin rate50%Net+0.20');

  await app.filterBy('Dates', 'Choose dates');
  await app.press('Earlier month');
  await app.choose('Wednesday 30 December');
  await app.press('Later year');
  await app.choose('Thursday 7 January');
  await app.press('Set dates');
  expect(shown()).toEqual(['ES']);
  expect(totals()).toHaveTextContent('Matches1 tradeWin rate100%Net+0.20');

  await app.filterBy('Dates', 'Last month');
  expect(button('Dates: December 2026')).toBeVisible();
  expect(shown()).toEqual([]);
});

test('the trades show while the totals are still being added up, or cannot be', async () => {
  const app = await renderJournal({ steps: TWO_DAYS });
  app.phone.faults.inject({ effect: 'hang', name: /sum\(trades\)/ });
  await app.press('Journal', 'tab');
  expect(listed()).toHaveLength(3);
  expect(totals()).toHaveTextContent('In allWin rateNet');

  await app.onPhone((phone) => phone.faults.release());
  app.phone.faults.inject({ effect: 'fail', name: /sum\(trades\)/ });
  await app.filterBy('Result', 'Wins');
  expect(listed()).toHaveLength(2);
  await app.press('Try again');
  expect(totals()).toHaveTextContent(/2 trades/);
});

test('a tag is renamed, merged and deleted, and the filter follows it', async () => {
  const app = await openJournal();
  await app.filterBy('Tag', /^Chased/);
  await app.press('Tag: Chased');
  await app.press('Edit tags');
  await app.press('Rename Chased');
  await app.enter('Name', 'late, early');
  await app.press('Rename');
  expect(screen.getByText('A tag cannot hold a comma.')).toBeOnTheScreen();
  await app.enter('Name', 'NEWS');
  await app.press('Merge');
  expect(app.stored().map(({ tags }) => tags)).toEqual(['[]', '["news"]', '["news"]']);

  await app.back();
  await app.press('Tag: news');
  await app.press('Edit tags');
  await app.press('Delete news');
  await app.press('Delete');
  expect(screen.getByText('No tags')).toBeVisible();
  await app.back();
  expect(shown()).toEqual(['ES', 'EURUSD', 'NQ']);
});

test('a trade on a day after today is marked, and is in no total or default', async () => {
  const app = await openJournal([
    ...openDay(),
    trade('NQ', 'win', { pnl: '10' }),
    { do: 'setClock', to: '2027-01-09T09:00:00-05:00' },
    { do: 'checklist' },
    trade('GC', 'win', { pnl: '500' }),
    { do: 'setClock', to: '2027-01-07T09:30:00-05:00' },
  ]);
  expect(button(/^GC, .*after today$/)).toBeVisible();
  expect(totals()).toHaveTextContent('In all1 tradeWin rate100%Net+10.00');
  await app.filterBy('Result', 'Wins');
  expect(totals()).toHaveTextContent(/1 trade.*\+10\.00/);
  await app.press('Add an earlier trade');
  expect(screen.getByLabelText('Instrument')).toHaveDisplayValue('NQ');
});
