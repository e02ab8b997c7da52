import fc from 'fast-check';
import Papa from 'papaparse';

import { csvRow } from '@/domain/backup/csvRows';
import { NO_FILTER } from '@/domain/review/journalFilter';
import { exportCsv } from '@/services/backup/exportCsv';

import { checklist, onboard, traderAfter } from '../lock/trader';
import { UNWATCHED } from './support';

async function csvOf(trades, { filter = {}, ...options } = {}) {
  const steps = trades.map((trade) => ({ do: 'trade', result: 'win', instrument: 'NQ', ...trade }));
  const { phone, openApp } = await traderAfter([onboard(), checklist, ...steps], options);
  phone.documents.alwaysChoose();
  await exportCsv(openApp(), UNWATCHED, { ...NO_FILTER, ...filter });
  return Buffer.from([...phone.documents.saved.values()][0]).toString();
}

const column = (csv: string, name: string) =>
  Papa.parse(csv, { header: true, skipEmptyLines: true, delimiter: ',', newline: '\r\n' })
    .data.map((row) => row[name])
    .reverse();

it('writes UTF-8 with a byte order mark, newest first', async () => {
  const csv = await csvOf([
    { result: 'loss', pnl: '1,280.1', direction: 'short', note: 'Société "A+";\nheld, too long' },
    { result: 'breakeven', pnl: '', tags: ['late', 'FTMO 100k'] },
  ]);
  expect(csv.split('\r\n')).toEqual([
    '\uFEFFTrading day,Time,Instrument,Direction,Result,P&L,After close,Note,Tags,Opened,Added later,Not logged',
    '2027-01-07,2027-01-07T09:00:00-05:00,NQ,long,breakeven,,yes,,"late, FTMO 100k",,no,no',
    '2027-01-07,2027-01-07T09:00:00-05:00,NQ,short,loss,-1280.10,no,"Société ""A+"";\nheld, too long",,,no,no',
    '',
  ]);
});

it('uses semicolons where the comma is the decimal mark', async () => {
  const csv = await csvOf([{ result: 'loss', pnl: '1.280,125' }], {
    locale: 'de-DE',
    zone: 'Europe/Berlin',
  });
  expect(csv).toContain('2027-01-07;2027-01-07T15:00:00+01:00;NQ;long;loss;"-1280,125";no;');
});

it('keeps as text what a spreadsheet would take for a formula or a number', async () => {
  const risky = [
    '=1+1',
    '+2R',
    '-80',
    '@open',
    '=1+1\nsecond line',
    '0700',
    '1/2',
    '1E5',
    '50%',
    'TRUE',
    'MAR25',
  ];
  const plain = ['6E', '2R win', 'a=b', 'one\n=two'];
  const csv = await csvOf([...risky, ...plain].map((text) => ({ instrument: text, note: text })));
  const expected = [...risky.map((text) => `'${text}`), ...plain];
  expect(column(csv, 'Instrument')).toEqual(expected);
  expect(column(csv, 'Note')).toEqual(expected);
});

it('keeps any note whole, over more than one page of trades', async () => {
  const unit = fc.constantFrom('"', ',', ';', '\n', '\r\n', '\t', '=', 'é', '📉');
  const notes = fc
    .sample(fc.string({ unit }), { numRuns: 260, seed: 1 })
    .map((text) => `a${text}z`);
  expect(column(await csvOf(notes.map((note) => ({ note }))), 'Note')).toEqual(notes);
});

it('follows a filter, and saves no empty file', async () => {
  const trades = [{ note: 'gold rush' }, { note: 'oil' }, { result: 'loss', note: 'gold' }];
  expect(
    column(await csvOf(trades, { filter: { search: 'GOLD', result: 'win' } }), 'Note'),
  ).toEqual(['gold rush']);
  await expect(csvOf(trades, { filter: { search: 'corn' } })).rejects.toThrow(
    'no trades to export',
  );
});

it.each([
  ['America/New_York', '2027-11-07T01:30:00-04:00'],
  ['America/New_York', '2027-11-07T01:30:00-05:00'],
  ['America/St_Johns', '2027-01-07T23:59:59-03:30'],
  ['Asia/Kathmandu', '2027-01-07T00:00:00+05:45'],
  ['Europe/London', '2027-01-07T12:00:00+00:00'],
])('gives a time in %s as %s', (zone, time) => {
  const trade = {
    loggedAt: Date.parse(time),
    instrument: 'NQ',
    tags: [],
    openedAt: null,
    pnl: null,
  };
  expect(csvRow(trade, { zone })[1]).toBe(time);
});
