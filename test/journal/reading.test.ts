import { NO_FILTER } from '@/domain/review/journalFilter';
import { journalRows } from '@/domain/review/journalRows';
import { dayHeading, rangeLabel } from '@/domain/review/journalWords';
import { readJournalPage } from '@/services/journal';
import { deleteTrade } from '@/services/trades';

import type { Step } from '../../dev/replay/caseFile';
import { openJournal } from './openJournal';

const win = (instrument, more = {}): Step => ({ do: 'trade', result: 'win', instrument, ...more });
const instruments = (trades) => trades.map(({ instrument }) => instrument);

test.each([
  ['%', ['ES']],
  ['_', []],
  ['eur/usd', ['EUR_USD']],
  ['E_R', []],
  ['\\', ['EUR_USD']],
  ["didn't", ['NQ']],
  ['didn’t', ['NQ']],
  ['"plan"', ['NQ']],
  ["' OR 1=1 --", []],
  ['societe', ['Société Générale']],
  ['GÉNÉRALE', ['Société Générale']],
  ['ЗОЛОТО', ['ES']],
  ['  risked   es ', ['ES']],
])('searching for %j finds %j', async (search, found) => {
  const { runner } = await openJournal([
    win('NQ', { note: 'Didn’t follow the "plan"' }),
    win('ES', { note: 'Risked 0.5%\nзолото' }),
    win('EUR_USD', { note: 'up\\down' }),
    win('Société Générale'),
  ]);
  const { trades } = await readJournalPage(runner, { ...NO_FILTER, search }, null);
  expect(instruments(trades)).toEqual(found);
});

describe('three days of 35 trades', () => {
  const namesOn = (day) => Array.from({ length: 35 }, (_, n) => `D${day}-${n}`);
  const threeDays = [7, 8, 9].flatMap((day): Step[] => [
    ...namesOn(day).map((name) => win(name, { pnl: day })),
    { do: 'wait', until: new Date(Date.UTC(2027, 0, day + 1, 14)).toISOString() },
    { do: 'checklist' },
  ]);

  async function readAll(runner, filter, after = null) {
    const page = await readJournalPage(runner, filter, after);
    return page.next ? [page, ...(await readAll(runner, filter, page.next))] : [page];
  }

  test('pages hold each trade once, under one heading a day with the whole day’s net', async () => {
    const pages = await readAll((await openJournal(threeDays)).runner, NO_FILTER);
    expect(pages.map(({ trades }) => trades.length)).toEqual([50, 50, 5]);
    expect(
      journalRows(pages).map((row) =>
        row.kind === 'day' ? [row.date, row.net] : row.trade.instrument,
      ),
    ).toEqual(
      [9, 8, 7].flatMap((day) => [[`2027-01-0${day}`, `${35 * day}`], ...namesOn(day).reverse()]),
    );
  });

  test('a range holds on later pages, even after the trade that a page ended on is deleted', async () => {
    const { runner } = await openJournal(threeDays);
    const filter = { ...NO_FILTER, range: { from: '2027-01-08', to: '2027-01-09' } };
    const first = await readJournalPage(runner, filter, null);
    await deleteTrade(runner, first.trades[49].id);
    const rest = await readAll(runner, filter, first.next);
    expect(rest.map(({ trades }) => instruments(trades))).toEqual([
      namesOn(8).slice(0, 20).reverse(),
    ]);
  });
});

test('dates name their year only when it is not this one', () => {
  const today = '2027-01-07';
  expect([today, '2027-01-06', '2026-12-31'].map((date) => dayHeading(date, today))).toEqual([
    'Today',
    'Wednesday 6 January',
    'Thursday 31 December 2026',
  ]);
  expect(rangeLabel({ from: '2026-12-28', to: '2027-01-03' }, today)).toBe(
    '28\u00a0Dec – 3\u00a0Jan',
  );
  expect(rangeLabel({ from: '2026-12-21', to: '2026-12-27' }, today)).toBe('21 – 27\u00a0Dec 2026');
  expect(rangeLabel({ from: '2026-11-30', to: '2026-12-06' }, today)).toBe(
    '30\u00a0Nov – 6\u00a0Dec 2026',
  );
});
