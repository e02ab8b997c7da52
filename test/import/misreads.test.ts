import { currencyWarning } from '@/domain/import/words';
import { parseAmount } from '@/domain/money/parseAmount';

import { fixtureText, questionOf, read, without, workbookOf } from './files';

const table = (...dates: string[]) =>
  ['Closed,Symbol,Side,Net', ...dates.map((date, at) => `${date},ES,Long,${at + 1}`)].join('\n');
const closings = (contents, answers = {}) =>
  read(contents, { zone: 'UTC', ...answers }).trades.map(({ closedAt }) =>
    new Date(closedAt).toISOString().slice(0, 16),
  );

const dateCell = (time: string) =>
  `<c s="1"><v>${Date.parse(`${time}Z`) / 86_400_000 + 25_569}</v></c>`;
const workbook = (...dates: string[]) =>
  workbookOf(
    [['Closed', 'Symbol', 'Side', 'Net'], ...dates.map((date) => [date, 'ES', 'Long', '5'])],
    {
      'xl/styles.xml':
        '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    },
  );

describe('dates', () => {
  test('that a spreadsheet took for dates only where it could swap them are refused', () => {
    const text = '12/14/2026 09:42:00';
    expect(() => read(workbook(dateCell('2026-03-12T09:42'), text))).toThrow('day and month');
    expect(closings(workbook(dateCell('2026-12-13T09:42'), text))).toHaveLength(2);
  });

  test('that may start with a short year are asked about', () => {
    const file = table('26-11-05 10:00', '26-12-18 10:00');
    expect(read(file).asked).toContain('yearFirst');
    expect(closings(file)).toEqual(['2026-11-05T10:00', '2026-12-18T10:00']);
    expect(closings(file, { yearFirst: false })).toEqual(['2005-11-26T10:00', '2018-12-26T10:00']);
  });

  test.each([[['21/12/26', '22/12/26']], [['05/01/27']], [['26/12/2026']]])(
    'such as %j are not',
    (dates) => expect(read(table(...dates)).asked).not.toContain('yearFirst'),
  );

  test('at midnight have a time, unless the whole column is at midnight', () => {
    const midnight = dateCell('2027-01-06T00:00');
    expect(closings(workbook(midnight, dateCell('2027-01-06T00:01')))[0]).toBe('2027-01-06T00:00');
    expect(closings(workbook(midnight))).toEqual(['2027-01-06T12:00']);
    expect(closings(table('2027-01-06 00:00:00'))).toEqual(['2027-01-06T12:00']);
  });

  test('with no time keep each day’s order when the newest is first', () => {
    const { trades, notes } = read(table('2027-01-06', '2027-01-06', '2027-01-05', '2027-01-05'));
    expect(trades.map(({ pnl }) => pnl)).toEqual(['4', '3', '2', '1']);
    expect(notes).toEqual([expect.stringContaining('guess')]);
  });
});

test('lost seconds are warned of where they may change the trades', () => {
  const scalps = (...times: string[][]) =>
    [
      'Instrument,Market pos.,Entry time,Exit time,Profit',
      ...times.map(([from, to]) => `MNQ,Long,2027-01-05 ${from},2027-01-05 ${to},$5`),
    ].join('\n');
  const warningsOf = (...times: string[][]) => read(scalps(...times)).warnings;
  expect(warningsOf(['9:31', '9:31'], ['9:31', '9:31'])).toEqual([
    expect.stringContaining('seconds'),
  ]);
  expect(warningsOf(['9:31', '9:35'], ['9:35', '9:40'])).toHaveLength(1);
  expect(warningsOf(['9:31', '9:35'], ['9:31', '9:40'], ['9:41', '9:41'])).toEqual([]);
  expect(warningsOf(['9:31:00', '9:35:00'], ['9:35:00', '9:40:00'])).toEqual([]);
});

test('ids that a spreadsheet rounded are listed, but not one that happens to be round', () => {
  const ftmo = fixtureText('ftmo.csv');
  const cause = expect.stringContaining('cut its id');
  expect(read(ftmo.replace(/77[78],/g, '000,')).unread).toMatchObject([{ cause }, { cause }]);
  expect(read(ftmo.replace('777,', '000,')).unread).toEqual([]);
});

test('NinjaTrader’s profit stays net with the entry time hidden', () => {
  expect(read(without('ninjatrader-us.csv', 'Entry time'))).toMatchObject({
    trades: [{ pnl: '-23.8' }, { pnl: '-11.9' }],
    warnings: [expect.stringContaining('Entry time')],
  });
});

test('a trader’s own sheet is not taken for TradeZella’s', () => {
  const sheet =
    'Symbol,Side,Close Date,Close Time,Net P&L,Notes,Tags\nES,Long,2026-11-02,10:00,100,calm,orb';
  expect(questionOf(sheet)?.about).toBe('columns');
  expect(read(sheet).trades).toMatchObject([{ note: 'calm', tags: ['orb'] }]);
});

describe('a currency', () => {
  test.each([
    ['Net', '-91 zł', ['zł']],
    ['Net', 'THB 91', ['THB']],
    ['Net', '₺91', ['₺']],
    ['Net', 'US$91', ['$']],
    ['Net DKK', '91', ['DKK']],
    ['P/L', '0E-8', []],
  ])('under %s in %s is %j', (heading, amount, currencies) => {
    const file = `Closed,Symbol,Side,${heading}\n2027-01-05,ES,Long,${amount}`;
    expect(read(file).currencies).toEqual(currencies);
  });

  test('known by its sign is warned of only in a journal of another', () => {
    expect(currencyWarning(['zł'], 'USD')).toContain('zł');
    expect(currencyWarning(['zł'], 'PLN')).toBeNull();
  });

  test.each(['80 грн', '80 грн.', '80 тг'])('can be typed as in %s', (typed) =>
    expect(parseAmount(typed, { decimalMark: ',' })).toEqual({ amount: '80' }),
  );
});
