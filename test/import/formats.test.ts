import { tradeOf } from '@/domain/import/fileTrade';

import { fixture, fixtureText, read } from './files';

const short = (at: number | null) => (at ? new Date(at).toISOString().slice(5, 19) : '-');
const lines = ({ trades }: ReturnType<typeof read>) =>
  trades.map(
    (t) =>
      `${t.instrument} ${t.direction} ${t.result} ${t.pnl} ${t.costs} ${short(t.openedAt)} ${short(t.closedAt)} x${t.rows.length}`,
  );
const keys = ({ trades }: ReturnType<typeof read>) =>
  trades.flatMap(({ rows }) => rows.map(({ key }) => key));

test.each([
  {
    name: 'topstepx.csv',
    format: 'topstepx',
    asked: [],
    accounts: [],
    currencies: ['USD'],
    trades: [
      'MNQH7 long win 107.52 2.48 01-05T14:35:00 01-05T14:45:00 x2',
      'MNQH7 short loss -61.24 1.24 01-05T15:00:00 01-05T15:04:00 x1',
      'MNQH7 long loss -91.24 1.24 01-05T15:05:00 01-05T15:06:30 x1',
      'MNQH7 long loss -0.24 1.24 01-05T23:30:00 01-05T23:40:00 x1',
    ],
  },
  {
    name: 'tradovate.csv',
    format: 'tradovate',
    asked: ['zone'],
    notes: [expect.stringContaining('no fees')],
    trades: [
      'NQH7 long loss -1200 null 01-05T14:32:00 01-05T14:42:31 x1',
      'MNQH7 short win 92.5 null 01-05T15:07:01 01-05T15:09:01 x2',
    ],
  },
  {
    name: 'ninjatrader-us.csv',
    format: 'ninjatrader',
    asked: ['dayFirst', 'zone'],
    accounts: ['SIM-1', 'SIM-2'],
    currencies: ['$'],
    trades: [
      'MNQ 03-27 short loss -23.8 null 01-05T19:17:55 01-05T19:34:36 x2',
      'MNQ 03-27 short loss -11.9 null 01-05T19:17:55 01-05T19:34:36 x1',
    ],
  },
  {
    name: 'mt5.html',
    format: 'mt5',
    asked: ['zone'],
    accounts: ['1000002'],
    currencies: ['USD'],
    trades: [
      'XAUUSD+ short win 1192.5 7.5 01-04T16:38:33 01-05T16:41:38 x1',
      'EURUSD long loss -53 3 01-06T13:00:00 01-06T13:20:00 x1',
    ],
  },
  {
    name: 'mt5-german.xlsx',
    format: 'mt5',
    asked: ['zone'],
    accounts: ['3000005'],
    currencies: ['EUR'],
    trades: [
      'GER40 long win 77.6 2.5 01-05T14:00:00 01-05T14:45:10 x1',
      'EURUSD short loss -47.92 2.55 01-06T07:00:00 01-07T07:30:00 x1',
    ],
  },
  {
    name: 'mt4.htm',
    format: 'mt4',
    asked: ['zone'],
    accounts: ['20004'],
    currencies: ['EUR'],
    trades: [
      'eurusd long win 1182.25 17.75 01-04T14:30:00 01-05T15:00:00 x1',
      'xauusd short loss -103.5 3.5 01-06T13:00:00 01-06T13:12:30 x1',
    ],
  },
  {
    name: 'ftmo.csv',
    format: 'ftmo',
    asked: ['zone'],
    currencies: [],
    trades: [
      'XAUUSD long win 118.93 1.07 01-05T14:00:00 01-05T14:30:00 x3',
      'EURUSD short loss -105 5 01-06T04:10:00 01-06T04:30:00 x1',
    ],
  },
  {
    name: 'bybit.csv',
    format: 'bybit',
    asked: ['zone'],
    currencies: ['USDT'],
    trades: [
      'BTCUSDT long loss -5.9873 0.9873 01-05T14:36:00 01-05T14:59:00 x1',
      'ETHUSDT short win 16.711 3.289 01-06T02:09:00 01-06T02:21:00 x1',
    ],
  },
  {
    name: 'tradezella.csv',
    format: 'tradezella',
    asked: [],
    accounts: ['Evaluation'],
    trades: [
      'MNQ long loss -247.5 2.5 01-05T17:26:11 01-05T17:58:32 x1',
      'MNQ short win 100 2.5 01-06T14:40:00 01-06T14:50:00 x1',
    ],
  },
  {
    name: 'dawnlatch-1.0.csv',
    format: 'dawnlatch',
    asked: [],
    trades: [
      'ES long breakeven -2.125 null - 01-05T15:00:00 x1',
      '0700 long win null null - 01-06T15:00:00 x1',
      'NQ short loss -1280.1 null - 01-07T00:00:00 x1',
    ],
  },
])('reads $name', ({ name, trades, ...expected }) => {
  const reading = read(fixture(name));
  expect(lines(reading)).toEqual(trades);
  expect(reading).toMatchObject({ unread: [], notes: [], warnings: [], ...expected });
});

test('TradeZella’s mistakes become tags', () => {
  expect(read(fixture('tradezella.csv')).trades.map(({ tags }) => tags)).toEqual([
    ['chased', 'moved stop'],
    [],
  ]);
});

test('within one second, Tradovate’s lower fill id is the entry', () => {
  const at = '01/05/2027 09:32:00';
  const { trades } = read(
    `symbol,buyFillId,sellFillId,pnl,boughtTimestamp,soldTimestamp\nNQ,100,99,$1.00,${at},${at}\nES,99,100,$1.00,${at},${at}`,
  );
  expect(trades.map(({ direction }) => direction)).toEqual(['short', 'long']);
});

test('a row that opens just as a trade closes starts another, and older TopstepX files read', () => {
  const row = (id: number, from: string, to: string) =>
    `${id},NQ,Long,01/05/2027 ${from} +00:00,01/05/2027 ${to} +00:00,10,1`;
  const file = [
    'Id,ContractName,Type,EnteredAt,ExitedAt,PnL,Fees',
    row(4, '10:30', '10:40'),
    row(3, '10:20', '10:25'),
    row(2, '10:05', '10:10'),
    row(1, '10:00', '10:30'),
  ];
  expect(read(file.join('\n')).trades.map(({ pnl }) => pnl)).toEqual(['27', '9']);
});

test('NinjaTrader profits with no currency sign get a word of care', () => {
  expect(read(fixtureText('ninjatrader-us.csv').replaceAll('$', '')).notes).toEqual([
    expect.stringContaining('not points'),
  ]);
});

describe('keys, which are stored and so must never change', () => {
  test('an id stays text', () => {
    expect(keys(read(fixture('ftmo.csv')))).toEqual([
      'ftmo||100000001100000778|1',
      'ftmo||100000001100000777|1',
      'ftmo||100000001|1',
      'ftmo||100000002|1',
    ]);
    expect(keys(read(fixture('mt5.html')))[0]).toBe('mt5|1000002|7001|1');
    expect(keys(read(fixture('tradovate.csv')))[0]).toBe('tradovate||500000000011|500000000023|1');
  });

  test.each(['UTC', 'Asia/Tokyo'])('like rows with no id are numbered, the same in %s', (zone) => {
    const rest = 'MNQ 03-27|short||1|21000|21005|1799158675|1799159676';
    expect(keys(read(fixture('ninjatrader-us.csv'), { zone }))).toEqual([
      `ninjatrader|SIM-1|${rest}|1`,
      `ninjatrader|SIM-1|${rest}|2`,
      `ninjatrader|SIM-2|${rest}|1`,
    ]);
  });

  test('a later file adds a row to a known one', () => {
    const known = read(fixture('topstepx.csv')).trades[3]?.rows ?? [];
    const later = read(fixture('topstepx-later.csv')).trades[1]?.rows ?? [];
    expect(later.slice(0, 1)).toEqual(known);
    expect(tradeOf([...later.slice(1), ...known])).toMatchObject({
      pnl: '28.52',
      result: 'win',
      openedAt: Date.parse('2027-01-05T23:30Z'),
      closedAt: Date.parse('2027-01-05T23:50Z'),
    });
  });
});

test.each([
  [['0.00003', '0.00002'], '0.0001', 'win'],
  [['-0.00003', '-0.00002'], '-0.0001', 'loss'],
  [['-0.00004'], '0', 'breakeven'],
])('rows of %j are summed, then rounded to %s', (nets, pnl, result) => {
  const rows = nets.map((net) => ({ key: net, net, costs: null, openedAt: null, closedAt: 1 }));
  expect(tradeOf(rows)).toMatchObject({ pnl, result });
});

test('a report’s rows read the same however they are marked up, and not from a comment', () => {
  const report = fixtureText('mt4.htm');
  const plain = read(report);
  expect(read(report.replaceAll('</td>', '<i></i></TD>'))).toEqual(plain);
  expect(read(report.replace(/<tr.*>6002<.*\s+.*>6003<.*/, '<!-- $& -->')).trades).toEqual(
    plain.trades.slice(0, 1),
  );
});
