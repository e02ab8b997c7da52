import { Database } from 'sql.js-legacy';

import { daySearch } from '@/db/sqlite/migrations/002-day-search';
import { NO_FILTER } from '@/domain/review/journalFilter';
import { foldForSearch } from '@/domain/searchText';

import type { Step } from '../../dev/replay/caseFile';
import { openJournal } from './openJournal';

const win = (instrument, note): Step => ({ do: 'trade', result: 'win', instrument, note });
const twoDays: Step[] = [
  win('NQ', 'chased the open'),
  win('ES', 'waited'),
  { do: 'wait', until: '2027-01-08T14:00:00Z' },
  { do: 'checklist' },
  win('CL', 'waited for the open'),
  win('GC', 'waited again'),
];

async function journalAfter(...steps: Step[]) {
  const { phone, runner } = await openJournal([...twoDays, ...steps]);
  const { readJournal } = await runner.repository();
  const read = (filter, after = null, limit = 10) =>
    readJournal({ ...NO_FILTER, ...filter }, after, limit);
  const find = async (...asked) => (await read(...asked)).map(({ instrument }) => instrument);
  return { phone, read, find };
}

test('every word must be in one trade, not just somewhere in its day', async () => {
  const { find } = await journalAfter();
  expect(await find({ search: 'open waited' })).toEqual(['CL']);
});

test('a search keeps to its dates, and goes on from the end of a page', async () => {
  const { read, find } = await journalAfter();
  const [newest] = await read({ search: 'waited' }, null, 1);
  expect(await find({ search: 'waited' }, newest)).toEqual(['CL', 'ES']);
  const range = { from: '2027-01-07', to: '2027-01-07' };
  expect(await find({ search: 'waited', range })).toEqual(['ES']);
});

test('an earlier day’s trade is found by what it was edited to', async () => {
  const { find } = await journalAfter({ do: 'editTrade', n: 1, note: 'revenge' });
  expect(await find({ search: 'revenge' })).toEqual(['NQ']);
  expect(await find({ search: 'chased' })).toEqual([]);
  expect(await find({ search: 'waited' })).toEqual(['GC', 'CL', 'ES']);
});

test('a deleted trade’s words are not kept, and its neighbours’ are', async () => {
  const deletions = [1, 3, 4].map((n): Step => ({ do: 'deleteTrade', n }));
  const { phone } = await journalAfter(...deletions);
  expect(phone.database.query('SELECT * FROM day_search')).toEqual([
    { sessionDate: '2027-01-07', dayText: 'es waited' },
  ]);
});

describe('a NUL in a pasted note', () => {
  test('is stored for search as a space', () => expect(foldForSearch('a\0b')).toBe('a b'));

  test('hides no other trade when an old SQLite gathers the days of an earlier release', () => {
    const old = new Database();
    old.run('CREATE TABLE trades (sessionDate, searchText)');
    old.run("INSERT INTO trades VALUES ('day', 'nq' || char(0) || 'x'), ('day', 'es')");
    for (const sql of daySearch) old.run(sql);
    const dayTexts = () => old.exec('SELECT dayText FROM day_search')[0].values;
    expect(dayTexts()).toEqual([['nq es']]);
  });
});
