import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { datePresets, datesLabel } from '@/domain/review/journalDates';
import { NO_FILTER } from '@/domain/review/journalFilter';
import { noteExcerpt } from '@/domain/review/journalNote';
import { readJournalPage, readJournalTotals } from '@/services/journal';
import { createRunner } from '@/services/runner';
import { readTags, retag } from '@/services/tags';

import type { Step } from '../../dev/replay/caseFile';
import { DAY, testPhone } from '../support/testPhone';
import { openJournal } from './openJournal';

const TODAY = '2027-01-07';
const win = (instrument, more = {}): Step => ({ do: 'trade', result: 'win', instrument, ...more });
const page = (runner, filter, after = null) =>
  readJournalPage(runner, { ...NO_FILTER, ...filter }, after);
const find = async (runner, filter) => (await page(runner, filter)).trades.map((t) => t.instrument);
const totals = (runner, filter, signal?) =>
  readJournalTotals(runner, { ...NO_FILTER, ...filter }, TODAY, signal);

test('a day is listed by time across pages, under the net of its matches', async () => {
  const minutes = Array.from({ length: 55 }, (_, nth) => (nth * 7) % 55);
  const at = (minute) => `${TODAY}T08:${String(minute).padStart(2, '0')}:00-05:00`;
  const { runner } = await openJournal([
    win('other', { pnl: '1000' }),
    ...minutes.map((minute) => win(`${minute}`, { at: at(minute), pnl: '1', tags: ['a'] })),
  ]);
  const first = await page(runner, { tag: 'A' });
  const second = await page(runner, { tag: 'A' }, first.next);
  expect([...first.trades, ...second.trades].map(({ instrument }) => Number(instrument))).toEqual(
    minutes.sort((a, b) => b - a),
  );
  expect(first.nets).toEqual({ [TODAY]: '55' });
});

test('a tag and an instrument match whole, with or without a search', async () => {
  const { runner } = await openJournal([
    win('EUR/USD', { tags: ['Große News'], note: 'held' }),
    win('eurusd', { tags: ['news', '100%'], note: 'held' }),
    win('EURUSD.m', { tags: ['news flash'], note: 'held' }),
  ]);
  for (const search of ['', 'held']) {
    expect(await find(runner, { search, tag: 'NEWS' })).toEqual(['eurusd']);
    expect(await find(runner, { search, tag: 'GROSSE news' })).toEqual(['EUR/USD']);
    expect(await find(runner, { search, instrument: 'EURUSD' })).toEqual(['eurusd', 'EUR/USD']);
  }
  expect(await find(runner, { search: 'flash held' })).toEqual(['EURUSD.m']);
});

test('totals are exact over more days than one query takes, and stop when they are not wanted', async () => {
  const at = (back) => new Date(Date.parse(`${TODAY}T13:00Z`) - back * DAY).toISOString();
  const { runner } = await openJournal(
    Array.from({ length: 130 }, (_, back) => win('NQ', { at: at(back), pnl: '9999999999.0001' })),
  );
  const all = { trades: 130, wins: 130, losses: 0, net: '1299999999870.013' };
  for (const filter of [{}, { result: 'win' }, { search: 'nq' }]) {
    expect(await totals(runner, filter)).toEqual(all);
  }

  const reading = new AbortController();
  const summing = totals(runner, { result: 'win' }, reading.signal);
  reading.abort();
  await expect(summing).rejects.toThrow('no longer wanted');
});

test('a renamed tag is found only by its new name, on every day, and a failure renames none', async () => {
  const { phone, runner } = await openJournal([
    win('ES', { tags: ['FOMO', 'it’s "A"'], at: '2026-11-02T10:00:00-05:00' }),
    win('NQ', { tags: ['fomo'] }),
    win('CL', { note: 'no fomo' }),
  ]);
  phone.faults.inject({ effect: 'fail', name: /^UPDATE trades/ });
  await expect(retag(runner, 'Fomo', 'Chased')).rejects.toBeDefined();
  expect(await find(runner, { tag: 'fomo' })).toEqual(['NQ', 'ES']);

  const { session } = await retag(runner, 'Fomo', 'Chased');
  expect(session.today.trades[1].tags).toEqual(['Chased']);
  expect(await readTags(runner)).toEqual([
    { name: 'Chased', trades: 2 },
    { name: 'it’s "A"', trades: 1 },
  ]);
  expect(await find(runner, { search: 'chased' })).toEqual(['NQ', 'ES']);
  expect(await find(runner, { search: 'fomo' })).toEqual(['CL']);
});

test.each([
  ['News', [{ name: 'News', trades: 3 }]],
  [null, [{ name: 'News', trades: 2 }]],
])('a tag that becomes %s leaves each trade counted once', async (name, tags) => {
  const tagged = [['fomo', 'News'], ['fomo'], ['News']].map((each) => win('ES', { tags: each }));
  const { runner } = await openJournal(tagged);
  await retag(runner, 'fomo', name);
  expect(await readTags(runner)).toEqual(tags);
  expect(await find(runner, { tag: 'fomo' })).toEqual([]);
});

test('renaming a tag writes nothing for the days without it', async () => {
  async function rowsWritten(...between) {
    const { phone, runner } = await openJournal([
      win('ES', { tags: ['fomo'], at: '2026-11-02T10:00:00-05:00' }),
      ...between,
      win('NQ', { tags: ['fomo'] }),
    ]);
    const written = () => Number(phone.database.query('SELECT total_changes() AS n')[0].n);
    const before = written();
    await retag(runner, 'fomo', 'chased');
    return written() - before;
  }
  const untouched = win('CL', { tags: ['news'], at: '2026-12-01T10:00:00-05:00' });
  expect(await rowsWritten(untouched)).toBe(await rowsWritten());
});

test('trades stored by 1.0.2 are found as search now folds, though the update is interrupted', async () => {
  const phone = await testPhone();
  const { database } = phone;
  database.load(readFileSync(join(__dirname, '../fixtures/database/1.0.2.sqlite')));
  const notes = ['Große Lücke', 'złoto', 'ΚΟΣΤΟΣ', 'Like GBP/JPY', 'Plain WORDS.'];
  for (let nth = 0; nth < 1000; nth++) {
    database.query(
      `INSERT INTO trades VALUES ('2027-01-04', ?1, 'win', lower('EUR/USD ' || ?2), 'old' || ?1, 0,
        'EUR/USD', 'long', NULL, ?2, 0, 0)`,
      [nth, notes[nth % notes.length]],
    );
  }
  const killed = phone.faults.inject({ effect: 'kill', name: /INTO folded_notes/, nth: 2 });
  void createRunner(phone.openApp()).repository();
  await killed;

  const runner = createRunner(phone.openApp());
  for (const search of ['grosse lucke', 'zloto', 'ΚΟΣ', 'gbpjpy', 'eurusd plain words']) {
    expect([search, (await totals(runner, { search })).trades]).toEqual([search, 200]);
  }
  expect((await totals(runner, { instrument: 'EURUSD' })).trades).toBe(1000);
});

test.each([
  ['First line\nsecond', '', 'First line'],
  ['First line\nChased it, angry', 'chased', '[Chased] it, angry'],
  [
    'Missed the first move and then chased the Große one',
    'grosse chased',
    '…and then [chased] the [Große] one',
  ],
  ['Only the instrument matches', 'nq', 'Only the instrument matches'],
])('the note %j, in a search for %j, shows as %j', (note, search, shown) => {
  const parts = noteExcerpt(note, search).map(({ text, isMatch }) =>
    isMatch ? `[${text}]` : text,
  );
  expect(parts.join('')).toBe(shown);
});

test('the ready-made dates go by their names', () => {
  const labels = datePresets(TODAY).map(({ range }) => range && datesLabel(range, TODAY));
  expect(labels).toEqual([null, '4 – 10\u00a0Jan', 'January', 'December 2026', '2027']);
});
