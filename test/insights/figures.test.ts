import { datesOf } from '@/domain/insights/reviewPeriod';
import { createRulesCounter } from '@/domain/insights/rulesKept';

import { counted, insightsOf, tradesOn, trialOf } from './support';

const [MONDAY, TUESDAY] = ['2027-01-04', '2027-01-05'];

test.each([
  [['-10', '-20.5'], { net: '-30.5', profitFactor: '0.00', drawdown: '30.5' }],
  [['0.1', '0.2'], { net: '0.3', profitFactor: null, drawdown: '0' }],
  [['-50', '200', '-70', '10', '-30'], { net: '60', profitFactor: '1.40', drawdown: '90' }],
  [['100', { result: 'breakeven', pnl: '-3' }], { profitFactor: '33.33', drawdown: '3' }],
  [['30', { result: 'loss' }], { trades: 2, priced: 1, averageTrade: '30', profitFactor: null }],
  [[{ result: 'win' }], { wins: 1, net: null, averageTrade: null, drawdown: null }],
])('the trades %j give %j', (trades, figures) => {
  expect(insightsOf(tradesOn(MONDAY, ...trades))).toMatchObject(figures);
});

test('“after a loss” looks only at the trade just before, on the same day', () => {
  const trades = [...tradesOn(MONDAY, '-1', '0', '4', '-8'), ...tradesOn(TUESDAY, '16')];
  expect(insightsOf(trades)).toMatchObject({
    afterLoss: { trades: 1, net: '0' },
    afterWin: { trades: 1, net: '-8' },
  });
});

test('hours follow the phone’s clocks, and weekdays the trading day', () => {
  const at = (time) => ({ pnl: '1', loggedAt: Date.parse(time) });
  const trades = [
    ...tradesOn('2027-03-08', at('2027-03-07T18:30-05:00')),
    ...tradesOn('2027-03-15', at('2027-03-14T18:30-04:00')),
  ];
  expect(insightsOf(trades)).toMatchObject({
    byHour: [{ key: 18, trades: 2 }],
    byWeekday: [{ key: 1, trades: 2 }],
  });
  expect(insightsOf(trades, 'Asia/Kolkata').byHour.map(({ key }) => key)).toEqual([4, 5]);
});

test('spellings that the Journal takes for one share a row, and a trade is under each tag', () => {
  const { byInstrument, byTag } = insightsOf(
    tradesOn(
      MONDAY,
      { pnl: '1', instrument: 'ES', tags: ['news'] },
      { pnl: '2', instrument: 'eur/usd', tags: ['FOMO', 'fomo'] },
      { pnl: '4', instrument: 'EURUSD', tags: ['Fomo', 'news', 'late'] },
    ),
  );
  const rows = (slices) => slices.map(({ name, trades, net }) => `${name} ${trades} ${net}`);
  expect(rows(byInstrument)).toEqual(['EURUSD 2 6', 'ES 1 1']);
  expect(rows(byTag)).toEqual(['news 2 5', 'Fomo 2 6', 'late 1 4']);
});

test('a long curve is thinned, and keeps its ends, its peak and its trough', () => {
  const amounts = Array.from({ length: 5000 }, () => '1');
  amounts.splice(1234, 3, '90000', '-180000', '90003');
  const { curve } = insightsOf(tradesOn(MONDAY, ...amounts));

  expect(curve.length).toBeLessThan(200);
  expect([curve[0], curve.at(-1)]).toEqual([
    [0, 0],
    [5000, 5000],
  ]);
  expect(curve).toEqual(
    expect.arrayContaining([
      [1235, 91234],
      [1236, -88766],
    ]),
  );
});

test('a rule that would have cost money is counted as plainly as one that pays', () => {
  const trades = [
    ...tradesOn(MONDAY, '-50', '300'),
    ...tradesOn(TUESDAY, '-50', '-70'),
    ...tradesOn('2027-01-06', '-5', '20', '-20', { result: 'win' }),
  ];
  expect(trialOf(trades, { firstLossEndsDay: true })).toMatchObject({
    trades: 8,
    unpriced: 1,
    realNet: '125',
    kept: { trades: 3, net: '-105' },
    difference: '-230',
    days: 3,
    betterDays: 1,
    worseDays: 1,
  });
});

test('a trade that was open when the limit was met is kept, and does not move the close', () => {
  const closedAt = Date.parse(`${MONDAY}T10:00-05:00`);
  const trades = tradesOn(
    MONDAY,
    '-1',
    { pnl: '-2', openedAt: closedAt - 1 },
    { pnl: '4', openedAt: closedAt },
    '8',
    { pnl: '16', openedAt: closedAt - 1 },
  );
  expect(trialOf(trades, { firstLossEndsDay: true })).toMatchObject({
    kept: { trades: 3, net: '13' },
    alreadyOpen: 2,
  });
});

test('a reworded rule keeps its record, and days with no net stay out of its averages', () => {
  const day = (net, wasKept, label) => ({ net, answers: [{ ruleId: 'a', label, wasKept }] });
  const days = [day('100', true, 'Stop'), day(null, true, 'Stop'), day('50', true, 'Stop first')];
  expect(counted(createRulesCounter(), days)).toEqual([
    {
      ruleId: 'a',
      label: 'Stop first',
      kept: { days: 3, average: '75' },
      notKept: { days: 0, average: null },
    },
  ]);
});

test.each([
  ['30 days', '2027-01-31'],
  ['90 days', '2026-12-02'],
  ['This year', '2027-01-01'],
  [{ from: '2027-02-01', to: '2031-01-01' }, '2027-02-01'],
])('the period %j runs from %s to today', (period, from) => {
  expect(datesOf(period, '2027-03-01')).toEqual({ from, to: '2027-03-01' });
});
