import fc from 'fast-check';
import moment from 'moment-timezone';

import { clockIn } from '@/domain/import/cells/fileZone';
import { matchProblem } from '@/domain/import/matching';

import { fixture, fixtureText, open, questionOf, read, sheetOf, workbookOf } from './files';

const table = (...rows: string[]) => ['Symbol;Side;Closed;P&L', ...rows].join('\n');
const MATCHED = { columns: { instrument: 0, direction: 1, closed: 2, net: 3 } };
const closings = ({ trades }: ReturnType<typeof read>) =>
  trades.map(({ closedAt }) => new Date(closedAt).toISOString().slice(0, 19));
const amounts = ({ trades }: ReturnType<typeof read>) => trades.map(({ pnl }) => pnl);

describe('the zone', () => {
  test('is asked with a likely answer, and a trade as each answer reads it', () => {
    const question = questionOf(fixture('mt5.html'));
    if (question?.about !== 'zone') throw new Error('No zone was asked for.');
    expect(question.likely).toBe('server');
    expect(question.sample('server')?.closedAt).toBe(Date.parse('2027-01-05T16:41:38Z'));
    expect(question.sample('Asia/Tokyo')?.closedAt).toBe(Date.parse('2027-01-05T09:41:38Z'));
  });

  test('of a server follows New York’s summer time, not Europe’s', () => {
    const file = table('NQ;buy;2026-03-06 12:00;1', 'NQ;buy;2026-03-10 12:00;1');
    expect(closings(read(file, { zone: 'server' }))).toEqual([
      '2026-03-06T10:00:00',
      '2026-03-10T09:00:00',
    ]);
  });

  test('is asked when an abbreviation has two meanings, and a stated one outranks an answer', () => {
    expect(questionOf(fixtureText('tradezella.csv').replaceAll('EST', 'CST'))?.about).toBe('zone');
    expect(read(fixture('tradezella.csv'), { zone: 'Asia/Tokyo' })).toEqual(
      read(fixture('tradezella.csv')),
    );
  });

  test('gives moment’s instants around a change of the clocks', () => {
    const changes = fc.constantFrom(
      ['America/New_York', '2026-03-08'],
      ['Europe/Paris', '2026-10-25'],
      ['America/Santiago', '2026-09-06'],
      ['Australia/Lord_Howe', '2026-04-05'],
    );
    fc.assert(
      fc.property(changes, fc.integer({ min: -20, max: 100 }), ([zone, day], quarters) => {
        const clock = Date.parse(day) + quarters * 15 * 60_000;
        expect(clockIn(zone)(clock)).toBe(
          +moment.tz(new Date(clock).toISOString().slice(0, 19), zone),
        );
      }),
    );
  });

  test('lets a trade close in the hour that comes twice', () => {
    expect(
      closings(read('Symbol,Side,Opened,Closed,P&L\nBTC,buy,2026-11-01 01:50,2026-11-01 01:10,5')),
    ).toEqual(['2026-11-01T06:10:00']);
  });
});

describe('day against month', () => {
  test('is asked, and the likely order keeps trades out of the future', () => {
    const question = questionOf(table('NQ;buy;05/01/2027 10:00 UTC;1'), MATCHED);
    if (question?.about !== 'dayFirst') throw new Error('No order was asked for.');
    expect(question.likely).toBe(true);
    expect(question.sample(false)?.closedAt).toBe(Date.parse('2027-05-01T10:00Z'));
  });

  test('is settled by any date in the file, whatever was answered before', () => {
    const file = table('NQ;buy;05/01/2026 10:00Z;1', 'NQ;buy;13/01/2026 10:00Z;1');
    expect(closings(read(file, { dayFirst: false }))).toEqual([
      '2026-01-05T10:00:00',
      '2026-01-13T10:00:00',
    ]);
  });

  test('is asked when a date goes against the format’s own order', () => {
    expect(questionOf(fixtureText('topstepx.csv').replace('01/05/2027', '13/01/2027'))?.about).toBe(
      'dayFirst',
    );
  });
});

test('1,250 is asked about unless another figure shows the decimal mark', () => {
  const row = 'NQ;buy;2027-01-05 10:00Z;';
  expect(questionOf(table(`${row}1,250`), MATCHED)?.about).toBe('decimalMark');
  expect(amounts(read(table(`${row}1,250`), { decimalMark: ',' }))).toEqual(['1.25']);
  expect(amounts(read(table(`${row}1,250`, `${row}3,5`), { decimalMark: '.' }))).toEqual([
    '1.25',
    '3.5',
  ]);
  expect(amounts(read(table(`${row}1,250`, `${row}3.5`), { decimalMark: ',' }))).toEqual([
    '1250',
    '3.5',
  ]);
});

describe('another table', () => {
  const other =
    'Order ID,Symbol,Opening direction,Closing time,Swap,Commission,Gross AUD,Net AUD,Balance AUD\nA1,CADJPY,Buy,17/12/2026 01:54:32.633,-1.25,-4.50,-300.00,-305.75,9000';

  test('has its columns guessed, and shows a trade for any match', () => {
    const question = questionOf(other);
    if (question?.about !== 'columns') throw new Error('No columns were asked for.');
    expect(question.likely).toEqual({
      id: 0,
      instrument: 1,
      direction: 2,
      closed: 3,
      swap: 4,
      commission: 5,
      gross: 6,
      net: 7,
    });
    expect(question.sample(question.likely)).toMatchObject({
      pnl: '-305.75',
      costs: '5.75',
      currency: 'AUD',
    });
    expect(question.sample({ ...question.likely, net: 8 })?.pnl).toBe('9000');
    expect(question.sample({})).toBeNull();
  });

  test('is remembered by its headings', () => {
    expect(open(other.replace('CADJPY', 'NQ')).answersKey).toBe(open(other).answersKey);
    expect(open(other.replace('Swap,Commission', 'Commission,Swap')).answersKey).not.toBe(
      open(other).answersKey,
    );
  });

  test('needs a whole match', () => {
    const columns = { instrument: 1, direction: 2, closed: 3 };
    expect(matchProblem(columns)).toMatch('P&L');
    expect(matchProblem({ ...columns, net: 3 })).toMatch('only once');
    expect(questionOf(other, { columns })?.about).toBe('columns');
  });

  test.each([
    [2, -1],
    [-2, 1],
  ])('takes commissions of %d as costs, and one of %d as a rebate', (cost, rebate) => {
    const rows = [cost, cost, rebate].map(
      (commission) => `NQ,buy,2027-01-05 10:00,10,${commission}`,
    );
    expect(amounts(read(['Symbol,Side,Closed,Profit,Commission', ...rows].join('\n')))).toEqual([
      '8',
      '8',
      '11',
    ]);
  });

  test('may be a trader’s own sheet, with dates alone and losses with no sign', () => {
    const reading = read('Date,Ticker,Long/Short,Result,P/L\n5 Jan 2027,AAPL,L,Loss,€50');
    expect(reading).toMatchObject({
      trades: [{ pnl: '-50' }],
      currencies: ['EUR'],
      notes: [expect.stringContaining('midday')],
    });
    expect(closings(reading)).toEqual(['2027-01-05T17:00:00']);
  });

  test.each([
    ['0', 46392],
    ['1', 44930],
  ])('may be a workbook with real dates and formulas (date1904=%s)', (flag, day) => {
    const workbook = workbookOf(
      [
        ['Symbol', 'Side', 'Date', 'Time', 'Net'],
        [
          '<c t="inlineStr"><is><r><t>M&amp;</t></r><r><t>M</t></r><rPh><t>em</t></rPh></is></c>',
          'buy',
          `<c s="1"><v>${day}</v></c>`,
          '<c s="2"><v>0.39583333333</v></c>',
          '<c><f>A9-B9</f><v>1.2339999999999999</v></c>',
        ],
      ],
      {
        'xl/workbook.xml': `<workbook><workbookPr date1904="${flag}"/></workbook>`,
        'xl/styles.xml':
          '<styleSheet><numFmt numFmtId="164" formatCode="hh:mm"/><cellStyleXfs><xf numFmtId="0"/></cellStyleXfs><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>',
      },
    );
    const reading = read(workbook, { zone: 'UTC', decimalMark: ',' });
    expect(reading.trades).toMatchObject([{ instrument: 'M&M', pnl: '1.234' }]);
    expect(closings(reading)).toEqual(['2027-01-05T09:30:00']);
  });

  test('may have a sheet for each month, after a cover', () => {
    const month = (date: string) =>
      sheetOf([
        ['Symbol', 'Side', 'Date', 'Net'],
        ['NQ', 'buy', date, '5'],
      ]);
    const workbook = workbookOf([['My', 'trading', 'year']], {
      'xl/worksheets/sheet2.xml': month('2026-11-02'),
      'xl/worksheets/sheet3.xml': month('2026-12-01'),
    });
    expect(amounts(read(workbook))).toEqual(['5', '5']);
    expect(read(workbook).notes).toContainEqual(expect.stringContaining('2 sheets'));
  });

  test('may have one date for both of a trade’s times', () => {
    const { trades } = read('Date,Symbol,Side,Entry time,Exit time,Net\n46392,NQ,buy,9:30,9:45,5', {
      zone: 'UTC',
    });
    expect(trades).toMatchObject([
      { openedAt: Date.parse('2027-01-05T09:30Z'), closedAt: Date.parse('2027-01-05T09:45Z') },
    ]);
  });
});
