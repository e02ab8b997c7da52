import fc from 'fast-check';
import Papa from 'papaparse';

import { CSV_HEADINGS, csvRow, csvSeparator, hasSeparator } from '@/domain/backup/csvRows';
import type { Trade } from '@/domain/model';

import { regionOf } from '../phone/region';
import { fixture, read } from './files';

test('a file from 1.0 keeps its notes, trading days and marks', () => {
  expect(read(fixture('dawnlatch-1.0.csv')).trades).toMatchObject([
    { note: null, tradingDay: '2027-01-05', afterClose: false },
    { note: '=1+1', tradingDay: '2027-01-06', afterClose: false },
    { note: 'Société "A+";\nheld, too long', tradingDay: '2027-01-07', afterClose: true },
  ]);
});

test('tags, the opening time and "not logged" are read', () => {
  const { trades } = read(
    'Trading day,Opened,Time,Instrument,Direction,Result,P&L,After close,Not logged,Tags,Note\n' +
      `2027-01-05,2027-01-05T09:30:00+05:30,2027-01-05T10:00:00+05:30,ES,long,win,5.00,no,yes,"'+1R, late",`,
  );
  expect(trades).toMatchObject([
    { tags: ['+1R', 'late'], notLogged: true, openedAt: Date.parse('2027-01-05T04:00Z') },
  ]);
});

test('whatever is exported reads back the same', () => {
  const words = fc
    .string({ unit: fc.constantFrom(...'\'"=+-@,;| 07/.é', '📉', 'true', 'Total'), maxLength: 6 })
    .map((text) => text.trim())
    .filter(Boolean);
  const outcomes = fc.constantFrom(
    { result: 'win', pnl: null },
    { result: 'win', pnl: '1.234' },
    { result: 'loss', pnl: '-9999999999.9999' },
    { result: 'breakeven', pnl: '-2.5' },
  );
  const trade = fc
    .tuple(
      outcomes,
      fc.record({
        instrument: words,
        note: fc.option(
          fc.array(words, { minLength: 1, maxLength: 3 }).map((lines) => lines.join('\n')),
        ),
        direction: fc.constantFrom('long', 'short'),
        afterClose: fc.boolean(),
        notLogged: fc.boolean(),
        tags: fc.subarray(['+1R', 'late entry', '0700']),
        openedAt: fc.constant(Date.parse('2027-01-05T14:10:00Z')),
      }),
    )
    .map(([outcome, details]) => ({ ...outcome, ...details }));
  const regions = fc.constantFrom(
    regionOf('en-US', 'America/St_Johns'),
    regionOf('de-DE', 'Europe/Berlin'),
  );
  const loggedAt = Date.parse('2027-01-05T15:00:00Z');
  const shared = { sessionDate: '2027-01-05', loggedAt };

  fc.assert(
    fc.property(fc.array(trade, { minLength: 1 }), regions, (trades, region) => {
      const rows = trades.map((one) => csvRow({ ...shared, ...one } as Trade, region));
      const text = Papa.unparse([CSV_HEADINGS, ...rows], {
        delimiter: csvSeparator(region),
        quotes: hasSeparator,
      });
      expect(read(text, { decimalMark: region.decimalMark }).trades).toMatchObject(
        trades.map((one) => ({ ...one, closedAt: loggedAt })),
      );
    }),
    { numRuns: 300 },
  );
});
