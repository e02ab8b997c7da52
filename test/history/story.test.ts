import { remarksOn, spanEnds } from '@/domain/review/historyWords';
import { tradingRemarks } from '@/domain/review/remarks';
import { resultsOf } from '@/domain/review/results';
import { storyOf } from '@/domain/review/story';
import { readDayDetails, readDayPage, readWeekPage } from '@/services/history';
import { catchUp } from '@/services/session';

import { checklist, home, onboard, traderAfter } from '../lock/trader';
import { METATRADER, TRADINGVIEW } from '../phone/apps';

const THURSDAY = '2027-01-07';
const instant = (time, date = THURSDAY) => `${date}T${time}-05:00`;
const at = (time, date?) => ({ do: 'wait', until: instant(time, date) });
const open = (app = METATRADER) => ({ do: 'launch', app, answer: true });
const trade = (result, pnl, more = {}) => ({ do: 'trade', result, pnl, ...more });
const endDay = { do: 'endDay' };

async function tell(trader, date = THURSDAY) {
  const { region } = await catchUp(trader.openApp());
  const { day, marked } = await readDayDetails(trader.openApp(), date);
  const { title, happenings } = storyOf(day, false);
  const wordsOf = (lines) => lines.map(({ words }) => words);
  return {
    title,
    happenings: wordsOf(happenings),
    remarks: wordsOf(tradingRemarks(day, marked, true, region)),
  };
}

test('the story has visits, answers, pauses, an outage and a move of the clock', async () => {
  const settings = { firstLoss: false, promptAfter: 20, pauseAfter: { losses: 1, minutes: 15 } };
  const trader = await traderAfter([
    onboard({ apps: [METATRADER, TRADINGVIEW], ...settings }),
    ...[checklist, at('09:30'), open(), at('09:32'), open(TRADINGVIEW), at('09:35'), open()],
    ...[at('09:40'), trade('loss', '50'), at('09:45'), open(), at('09:50'), open()],
    ...[at('10:00'), open(), at('10:30'), open(), at('11:00'), { do: 'break', minutes: 30 }],
    ...[
      at('12:00'),
      endDay,
      at('13:00'),
      { do: 'stall' },
      at('13:45'),
      { do: 'service', on: true },
    ],
    ...[at('14:00'), { do: 'setClock', to: instant('16:00') }],
  ]);

  expect(await tell(trader)).toEqual({
    title: 'Unguarded day',
    remarks: [],
    happenings: [
      'Checklist done',
      'Opened MetaTrader 5 twice',
      'Opened TradingView',
      'Paused for 15 minutes after a loss',
      'Kept out of MetaTrader 5 twice',
      'Opened MetaTrader 5 twice',
      'Had nothing new to log',
      'Took a break of 30 minutes',
      'You ended your day',
      'The blocker was not running for 45 minutes',
      'The clock was moved forward by 2 hours',
    ],
  });
});

test.each([
  [[endDay], ['No trades. Sitting out is part of trading too.']],
  [
    [open(), at('10:00'), open(), endDay],
    ['You opened your trading apps twice, and logged nothing.'],
  ],
  [[open(), trade('win', '5'), endDay], []],
  [[endDay, open()], []],
  [
    [trade('loss', '5'), trade('loss', '70'), trade('win', '')],
    ['2 trades after the close: −70.00'],
  ],
  [
    [open(), at('08:00', '2027-01-08'), trade('win', '40', { at: instant('10:00') })],
    ['You opened your trading apps once, and logged nothing.', '1 trade added later: +40.00'],
  ],
])('after %j the story remarks %j', async (steps, remarks) => {
  expect(await tell(await traderAfter([onboard(), checklist, ...steps]))).toMatchObject({
    remarks,
  });
});

test('trades that only a broker’s file told of are named, and are no log', async () => {
  const trader = await traderAfter([onboard(), checklist, open(), trade('win', '30')]);
  trader.phone.database.query('UPDATE trades SET notLogged = 1');
  expect((await tell(trader)).remarks).toEqual([
    'You opened your trading apps once, and logged nothing.',
    '1 trade not logged: +30.00',
  ]);
});

test('days without a verdict are listed for their trades, and do not count against the week', async () => {
  const [saturday, sunday] = ['2027-01-09', '2027-01-10'];
  const trader = await traderAfter([
    ...[onboard({ days: [1, 2, 3, 4, 5] }), checklist],
    ...[trade('win', '1', { at: instant('10:00', '2026-12-30') })],
    ...[at('10:00', saturday), trade('win', '2'), at('10:00', sunday), home],
  ]);
  const days = (await readDayPage(trader.openApp(), null)).rows;
  const weeks = (await readWeekPage(trader.openApp(), null)).rows;
  const remarks = (rows) => rows.flatMap((row) => remarksOn(row, sunday));

  expect(remarks(days)).toEqual(['Day off', 'No limit reached', 'No checklist']);
  expect(remarks(weeks)).toEqual(['1 of 1 day clean', 'No checklists']);
  expect(spanEnds(resultsOf(weeks), sunday).join('|')).toMatch(/^28\sDec – 3\sJan\|This week$/);
  expect(await tell(trader, saturday)).toMatchObject({
    title: 'Day off',
    remarks: ['1 trade on your day off: +2.00'],
  });
});

test('a day that a clock set forward reached is in no row and no figure until it comes', async () => {
  const trader = await traderAfter([
    ...[onboard(), checklist, trade('win', '10')],
    ...[{ do: 'setClock', to: instant('09:00', '2027-01-09') }, checklist, trade('win', '500')],
    { do: 'setClock', to: instant('09:30') },
  ]);
  const netsBy = async (by) =>
    (await trader.play({ do: 'history', by })).rows.map(({ net }) => net);

  expect([await netsBy('day'), await netsBy('week')]).toEqual([['10.00'], ['10.00']]);
  expect(await trader.play({ do: 'insights' })).toMatchObject({ net: '10.00' });
  expect(await trader.play({ do: 'tryRule' })).toMatchObject({ net: '10.00' });
  await trader.play(at('12:00', '2027-01-09'));
  expect(await netsBy('week')).toEqual(['510.00']);
});

test('a day of visits and no log says so in its row, and keeps the count from the app’s name', async () => {
  const visits = [open(), at('10:00'), open(), at('11:00'), open()];
  const friday = '2027-01-08';
  const trader = await traderAfter([onboard(), checklist, ...visits, at('08:00', friday), home]);
  const [row] = (await readDayPage(trader.openApp(), null)).rows;

  expect(remarksOn(row, friday)).toEqual(['Broker opened 3 times']);
  expect((await tell(trader)).happenings).toContain('Opened MetaTrader 5 (3\u00a0times)');
});

test('a clean day does not claim that apps opened in a pause were left alone', async () => {
  const steps = [onboard(), checklist, { do: 'break', minutes: 15 }, open(), home];
  const { day } = await readDayDetails((await traderAfter(steps)).openApp(), THURSDAY);

  expect(storyOf(day, false)).toMatchObject({
    verdict: 'clean',
    reason: 'You did your checklist, and nothing that was covered counts against you.',
  });
});
