import { fixtureText, read, sheetOf, zipOf } from './files';

const sheets = (...tables: string[][]) =>
  zipOf(
    Object.fromEntries(
      tables.map((lines, at) => [
        `xl/worksheets/sheet${at + 1}.xml`,
        sheetOf(lines.map((line) => line.split(/,(?! )/))),
      ]),
    ),
  );

const HEADINGS = 'Date,Symbol,Side,P&L';
const NOVEMBER = '2026-11-02,ES,Long,100';
const DECEMBER = '2026-12-02,ES,Long,-900';
const LEFT_OUT = [expect.stringContaining('other columns')];

describe('a row that did not split into columns is listed', () => {
  const [headings, first, second] = fixtureText('topstepx.csv').split(/\r?\n/);

  test.each([
    ['in quotes', `"${second}"`],
    ['with another separator', second.replaceAll(',', ';')],
    ['with another separator and a decimal comma', second.replaceAll(',', ';').replace('.', ',')],
  ])('%s', (_, row) => {
    expect(read([headings, first, row].join('\n')).unread).toEqual([
      { number: 3, cause: expect.stringContaining('not split') },
    ]);
  });

  test('or warned of, above the headings', () => {
    const lines = [HEADINGS, NOVEMBER].map((line) => line.replaceAll(',', ';'));
    expect(read([...lines, HEADINGS, DECEMBER, DECEMBER].join('\n')).warnings).toEqual(LEFT_OUT);
  });
});

describe('a workbook', () => {
  test('is read whole when a sheet has a column more', () => {
    expect(
      read(sheets([HEADINGS, NOVEMBER], [`Notes,${HEADINGS}`, `late,${DECEMBER}`])),
    ).toMatchObject({ trades: [{ pnl: '100' }, { pnl: '-900', note: 'late' }], warnings: [] });
  });

  test('warns of a sheet with other columns', () => {
    const reading = read(sheets([HEADINGS, NOVEMBER], ['Date,Symbol,Side,Outcome', DECEMBER]));
    expect(reading).toMatchObject({ trades: [{ pnl: '100' }], warnings: LEFT_OUT });
  });

  test('gives each MetaTrader report its own account, and none its orders', () => {
    const report = (account: number, profit: number) => [
      `Account:,${account} (USD, Demo, demo, Hedge)`,
      'Time,Position,Symbol,Type,Volume,Price,S / L,T / P,Time,Price,Commission,Swap,Profit',
      `2026.11.02 10:00:00,1,EURUSD,buy,1,1.1,,,2026.11.02 11:00:00,1.2,0,0,${profit}`,
      'Open Time,Order,Symbol,Type,Volume,Price,S / L,T / P,Time,State,Comment',
      '2026.11.02 10:00:00,1,EURUSD,buy,1,1.1,,,2026.11.02 10:00:00,filled',
    ];
    const [first, second] = [report(11, 100), report(22, -900)];
    for (const workbook of [sheets(first, second), sheets([...first, ...second])]) {
      expect(read(workbook)).toMatchObject({
        trades: [
          { account: '11', pnl: '100' },
          { account: '22', pnl: '-900' },
        ],
        unread: [],
        warnings: [],
      });
    }
  });

  test('counts a trade once that is on two sheets', () => {
    const all = [HEADINGS, NOVEMBER, NOVEMBER, DECEMBER];
    expect(read(sheets([HEADINGS, NOVEMBER], all))).toMatchObject({
      trades: [{ pnl: '100' }, { pnl: '100' }, { pnl: '-900' }],
      unread: [{ number: 2, cause: 'It repeats row 2 of another sheet.' }],
    });
  });
});

describe('exports joined in one file', () => {
  test.each(['ninjatrader-us.csv', 'bybit.csv'])('count each row of %s once', (name) => {
    const text = fixtureText(name);
    expect(read(text + text).trades).toEqual(read(text).trades);
    expect(read(text + text).unread[0]?.cause).toBe('It repeats row 2.');
  });

  test('count a row once whose amount the second has changed', () => {
    const text = fixtureText('ftmo.csv');
    const { trades, unread } = read(text + text.replace('-100.0', '-101.0'));
    expect(trades).toEqual(read(text).trades);
    expect(unread[0]?.cause).toContain('other figures');
  });

  test('are each read under their own headings', () => {
    const lines = [`${HEADINGS},Qty`, `${NOVEMBER},1`, 'Date,Symbol,Side,Qty,P&L'];
    const rows = ['2,-900', '2,-1,900', '-5'].map((end) => `2026-12-02,ES,Long,${end}`);
    expect(read([...lines, ...rows].join('\n'))).toMatchObject({
      trades: [{ pnl: '100' }, { pnl: '-900' }],
      unread: [{ number: 5 }, { number: 6 }],
    });
  });
});
