import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import { openFile } from '@/domain/import/openFile';
import { Refusal } from '@/domain/refusal';

import {
  CSV_FILES,
  fixture,
  fixtureRows,
  fixtureText,
  open,
  read,
  sheetOf,
  workbookOf,
  zipOf,
} from './files';

/** Changes the unpacked size that a zip lists for its first file. */
function claimingSize(zip: Uint8Array, size: number) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + 24);
  return new Uint8Array(bytes);
}

const ftmo = fixtureText('ftmo.csv');
const workbook = workbookOf(fixtureRows('ftmo.csv'));

test.each([
  ['nothing', '', 'is empty'],
  ['a PDF', '%PDF-1.7', 'A PDF'],
  ['a picture', new Uint8Array([0x89, 0x50, 0x4e, 0x47, 0, 0]), 'not text'],
  ['an old workbook', new Uint8Array([0xd0, 0xcf, 0x11, 0xe0]), 'old XLS'],
  ['another zip', zipOf({ 'trades.csv': ftmo }), 'Unzip it'],
  ['half a workbook', workbook.slice(0, 200), 'damaged'],
  ['a workbook that swells past its listed size', claimingSize(workbook, 100), 'damaged'],
  ['a letter', 'Dear trader,\nwell done.', 'no table'],
  ['headings alone', ftmo.slice(0, ftmo.indexOf('\n')), 'no closed trades'],
  [
    'an unclosed quotation',
    fixtureText('topstepx.csv').replace('9001,', '9001,"'),
    'Row 3 never ends',
  ],
  ['half a report', fixtureText('mt4.htm').replace(/200\.00<[^]*/, ''), 'breaks off in row 5'],
  ['too many rows', 'a,b,c\n'.repeat(200_001), '200,000 rows'],
  [
    'Tradovate’s orders',
    'orderId,B/S,Contract,Product,avgPrice\n1,Buy,NQH7,NQ,2',
    'Download the Performance report',
  ],
  [
    'Zerodha’s tradebook',
    'symbol,trade_type,price,order_execution_time\nINFY,buy,1,2027-01-05',
    'Zerodha file lists fills',
  ],
  [
    'Interactive Brokers’ fills',
    'BOF,U1\nSymbol,Buy/Sell,IBCommission,FifoPnlRealized\nA,BUY,-1,0',
    'Interactive Brokers file lists fills',
  ],
  [
    'Binance’s fills',
    'Date(UTC),Pair,Side,Price,Fee\n2027-01-05,BTCUSDT,BUY,1,0',
    'Binance file lists fills',
  ],
  ['anyone’s fills', 'Time,Symbol,Side,Fill price\n2027-01-05,NQ,Buy,1', 'This file lists fills'],
])('refuses %s, and says why', (_, contents, cause) => {
  expect(() => open(contents)).toThrow(
    expect.objectContaining({ name: 'Refusal', message: expect.stringContaining(cause) }),
  );
});

test('past 50 MB, packed or unpacked, refuses before any work', () => {
  const tooMany = 50 * 1024 * 1024 + 1;
  const stored = zipSync({ 'xl/worksheets/sheet1.xml': strToU8('<worksheet/>') }, { level: 0 });
  expect(() => openFile(new Uint8Array(tooMany)).next()).toThrow('50 MB');
  expect(() => openFile(claimingSize(stored, tooMany)).next()).toThrow('50 MB');
});

test.each([
  ['-100.00000000', '#DIV/0!', 'Profit is “#DIV/0!”, which is not an amount.'],
  ['-100.00000000', '', 'Profit is empty.'],
  ['-100.00000000', '1E+20', 'not below ten billion'],
  ['-100.00000000', '-1,100.00', 'more cells'],
  ['0,-5,', '-5,', 'fewer cells'],
  ['2027-01-06 06:30', '2027-02-30 06:30', 'Close is “2027-02-30 06:30:00”, which is not a date'],
  ['2027-01-06 06:30', '2027-13-06 06:30', 'not a date'],
  ['06:30:00', '24:30:00', 'not a date'],
  ['06:30:00', '06:00:00', 'closes before it opens'],
  ['sell', 'hold', 'Type is “hold”'],
  ['EURUSD', '', 'Symbol is empty.'],
  ['EURUSD', 'Soci\ufffdt\ufffd', 'CSV UTF-8'],
  ['100000002', '1E+17', 'cut its id'],
])('lists the row where %s became "%s", and reads the rest', (good, bad, cause) => {
  expect(read(`My trades\n\n${ftmo.replace(good, bad)}`)).toMatchObject({
    trades: [{ pnl: '118.93' }],
    unread: [{ number: 4, cause: expect.stringContaining(cause) }],
  });
});

test('a row with an id counts once, however often it comes', () => {
  const { trades, unread } = read(ftmo + ftmo);
  expect(trades).toEqual(read(ftmo).trades);
  expect(unread[0]).toEqual({ number: 7, cause: 'It repeats row 2.' });
});

describe('a mangled file gives sound trades or a refusal', () => {
  const RUNS = { numRuns: 500 };
  const scraps = fc.string({
    maxLength: 6,
    unit: fc.oneof(
      fc.constantFrom(...'"\'<>/,;.-:()e$0199 \n', '<c>', '<td colspan=', 'constructor', '2027'),
      fc.string({ unit: 'binary', maxLength: 1 }),
    ),
  });
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.noBias(fc.nat(30)), scraps), {
    minLength: 1,
    maxLength: 5,
  });

  function expectSound(contents: Uint8Array | string) {
    let trades;
    try {
      ({ trades } = read(contents));
    } catch (error) {
      if (error instanceof Refusal || String(error).includes('The likely columns')) return;
      throw error;
    }
    const keys = trades.flatMap(({ rows }) => rows.map(({ key }) => key));
    expect(new Set(keys).size).toBe(keys.length);
    for (const { pnl, instrument, openedAt, closedAt } of trades) {
      expect(pnl ?? '0').toMatch(/^-?\d+(\.\d{1,4})?$/);
      expect(instrument).toMatch(/^[^\n]{1,30}$/);
      expect(Number.isSafeInteger(closedAt)).toBe(true);
      expect(closedAt).toBeGreaterThanOrEqual(openedAt ?? 0);
    }
  }

  function spliced(original: Uint8Array, changes: [number, number, string][]) {
    const bytes = [...original];
    for (const [at, length, text] of changes)
      bytes.splice(at % bytes.length, length % 4, ...strToU8(text));
    return new Uint8Array(bytes);
  }

  test('with bytes changed', () => {
    const names = fc.constantFrom(...CSV_FILES, 'mt4.htm', 'mt5.html', 'mt5-german.xlsx');
    fc.assert(
      fc.property(names, edits, (name, changes) => expectSound(spliced(fixture(name), changes))),
      RUNS,
    );
  });

  test('with a sheet’s XML changed', () => {
    const sheet = strToU8(sheetOf(fixtureRows('ftmo.csv')));
    fc.assert(
      fc.property(edits, (changes) =>
        expectSound(
          zipOf({ 'xl/worksheets/sheet1.xml': Buffer.from(spliced(sheet, changes)).toString() }),
        ),
      ),
      RUNS,
    );
  });

  test('with cells changed', () => {
    fc.assert(
      fc.property(fc.constantFrom(...CSV_FILES), edits, (name, changes) => {
        const rows = fixtureRows(name);
        for (const [at, column, text] of changes) {
          const row = rows[at % rows.length] ?? [];
          row[column % row.length] = text;
        }
        expectSound(Papa.unparse(rows));
      }),
      RUNS,
    );
  });
});
