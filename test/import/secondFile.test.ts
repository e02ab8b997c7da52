import { strToU8 } from 'fflate';

import { chooseFile, readChosen } from '@/services/import/importFile';

import { UNWATCHED } from '../backup/support';
import { checklist, home, onboard, traderAfter } from '../lock/trader';
import { fixtureText, read, without } from './files';
import { importOn, january, recordsOf, tradesOf, waitUntil } from './journal';

const ZONE = 'America/New_York';
const lines = (...rows: string[]) => rows.join('\n');
const traderAt = (when: string, ...steps) =>
  traderAfter([onboard(), ...steps, home], { start: january(when) });
const amountsOf = async (trader) => (await tradesOf(trader)).map(({ pnl }) => pnl);

function take(trader, text: string, more = {}) {
  const { columns } = read(text);
  const answers = { columns, zone: ZONE, dayFirst: false, ...more };
  return importOn(trader, strToU8(text), { answers });
}

const ninja = fixtureText('ninjatrader-us.csv');
const SHEET = 'Date,Symbol,Side,P&L';
const OURS = 'Trading day,Time,Instrument,Direction,Result,P&L';

it.each([
  [
    'a sheet numbers each month from 1',
    `Trade ID,${SHEET}`,
    '1,2026-11-02 10:00,ES,Long,50',
    '1,2026-12-01 10:00,ES,Long,-500',
  ],
  [
    'two accounts copy a trade',
    `Account,${SHEET}`,
    'A,2026-11-02 10:00,ES,Long,50',
    'B,2026-11-02 10:00,ES,Long,50',
  ],
  [
    'like trades have their own ids',
    `Ticket,${SHEET}`,
    '1,2026-11-02 10:00,ES,Long,50',
    '2,2026-11-02 10:00,ES,Long,50',
  ],
  [
    'like trades close in one minute',
    SHEET,
    '2026-11-02 10:00:05,ES,Long,50',
    '2026-11-02 10:00:45,ES,Long,50',
  ],
  [
    'our own exports have two trades of one second',
    OURS,
    `2027-01-05,${january('05 23:59')},ES,long,win,50`,
    `2027-01-05,${january('05 23:59')},ES,long,loss,-500`,
  ],
])('keeps both trades when %s', async (_, headings, ...rows) => {
  const trader = await traderAt('12 08:00');
  for (const row of [...rows, ...rows]) await take(trader, lines(headings, row));
  expect((await amountsOf(trader)).sort()).toEqual(rows.map((row) => row.split(',').pop()).sort());
});

it.each([
  ['its seconds', ninja, ninja.replace(/:\d\d PM/g, ' PM')],
  ['its sizes', ninja, without('ninjatrader-us.csv', 'Qty')],
  ['its accounts', fixtureText('tradezella.csv'), without('tradezella.csv', 'Account Name')],
  ['its format’s look', fixtureText('tradezella.csv'), without('tradezella.csv', 'Mistakes')],
  [
    'its report’s account',
    fixtureText('mt4.htm'),
    fixtureText('mt4.htm').replace('Account: 20004', ''),
  ],
  [
    'its ids',
    lines(`Ticket,${SHEET}`, '7,2026-11-02,ES,Long,50'),
    lines(SHEET, '2026-11-02,ES,Long,50'),
  ],
])(
  'a file that has lost %s changes nothing, before or after the whole one',
  async (_, ...files) => {
    for (const [first, second] of [files, [...files].reverse()]) {
      const trader = await traderAt('12 08:00');
      await take(trader, first);
      const before = recordsOf(trader);
      expect(await take(trader, second)).toMatchObject({ added: [], overlaps: false });
      expect(recordsOf(trader)).toEqual(before);
    }
  },
);

it('keeps known rows’ seconds, and so their trades apart, when a later file lacks them', async () => {
  const trader = await traderAt('12 08:00');
  const scalps = lines(
    'symbol,buyFillId,sellFillId,pnl,boughtTimestamp,soldTimestamp',
    'NQ,1,2,$20.00,01/05/2027 09:31:05,01/05/2027 09:31:20',
    'NQ,3,4,$(16.00),01/05/2027 09:31:35,01/05/2027 09:31:55',
  );
  await take(trader, scalps);
  expect((await take(trader, scalps.replace(/(:31):\d\d/g, '$1'))).updated.size).toBe(0);
  expect(await amountsOf(trader)).toEqual(['20', '-16']);
});

it('warns when a file may correct an earlier one, and not when it adds to it', async () => {
  const trader = await traderAt('12 08:00');
  const [first, second] = ['2026-11-02,ES,Long,100', '2026-11-02,ES,Long,7'];
  await take(trader, lines(SHEET, first));
  expect((await take(trader, lines(SHEET, first, second))).overlaps).toBe(false);
  expect((await take(trader, lines(SHEET, '2026-11-02,ES,Long,96.5', second))).overlaps).toBe(true);
});

it('warns when day and month are read otherwise than the last time', async () => {
  const trader = await traderAt('12 08:00');
  await take(trader, ninja.replaceAll('1/5/2027', '11/12/2026'), { dayFirst: true });
  const chosen = await chooseFile(trader.openApp(), UNWATCHED);
  const reading = (dayFirst) =>
    readChosen(
      trader.openApp(),
      { ...chosen, answers: { ...chosen.answers, dayFirst } },
      UNWATCHED,
    );
  expect(await reading(true)).toMatchObject({ warnings: [] });
  expect(await reading(false)).toMatchObject({ warnings: [expect.stringContaining('doubled')] });
});

describe('a file with dates alone', () => {
  const loss = { do: 'trade', result: 'loss', pnl: '80', instrument: 'ES', direction: 'long' };

  it.each([
    [SHEET, '2027-01-12'],
    [`Opened,${SHEET}`, '2027-01-12,2027-01-12'],
  ])('under %s marks nothing as after the close, and moves no trade', async (headings, dates) => {
    const trader = await traderAt('12 09:45', checklist, loss, waitUntil('13 08:00'));
    const file = lines(headings, `${dates},NQ,Short,40`, `${dates},ES,Long,-80`);
    for (const zone of [ZONE, 'America/Chicago']) {
      await take(trader, file, { zone });
      expect(await tradesOf(trader)).toMatchObject([
        { pnl: '-80', afterClose: false, loggedAt: Date.parse(january('12 09:45')) },
        { pnl: '40', afterClose: false },
      ]);
    }
  });

  it('counts today’s loss before midday, and leaves out tomorrow’s', async () => {
    const trader = await traderAt('12 10:45', checklist);
    const file = lines(SHEET, '2027-01-12,ES,Long,-80', '2027-01-13,ES,Long,-5');
    expect(await take(trader, file)).toMatchObject({ added: [{ pnl: '-80' }], future: [{}] });
    expect(await trader.play(home)).toMatchObject({ state: 'closed' });

    await trader.play(waitUntil('12 15:00'));
    expect(await take(trader, file)).toMatchObject({ added: [], updated: new Set() });
  });
});
