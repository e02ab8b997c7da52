import { strToU8 } from 'fflate';

import { currencyWarning } from '@/domain/import/words';
import { deleteTrade, editTrade } from '@/services/trades';

import { attach, backupOf, restoreOn } from '../backup/support';
import { checklist, home, onboard, traderAfter } from '../lock/trader';
import { read } from './files';
import {
  exportOf,
  importOn,
  january,
  previewOn,
  recordsOf,
  row,
  topstep,
  tradesOf,
  undo,
  waitUntil,
} from './journal';

const win = (pnl, more = {}) => ({ do: 'trade', result: 'win', pnl, ...more });
const edit = ({ openApp }, trade, change) =>
  editTrade(openApp(), { ...trade, at: null, ...change });

/** Tuesday's steps start at 10:00, after its checklist. It is then Tuesday of the next week. */
const afterTuesday = (...steps) =>
  traderAfter(
    [
      onboard({ firstLoss: false, maxTrades: 10 }),
      checklist,
      waitUntil('05 10:00'),
      ...steps,
      waitUntil('12 09:00'),
      home,
    ],
    { start: january('05 08:00') },
  );

const ONE = row(1, '05 09:40', '05 09:50', 100);

describe('pairing', () => {
  it.each([
    ['one instrument starts with the other', win('500', { instrument: '/n.q' }), 1],
    ['the amounts are a tenth apart', win('90', { instrument: 'Nasdaq' }), 1],
    ['the amounts are further apart', win('89.99', { instrument: 'Nasdaq' }), 0],
    ['the instrument is only punctuation', win('500', { instrument: '?' }), 0],
    ['the directions differ', win('100', { direction: 'short' }), 0],
    ['the results differ', { do: 'trade', result: 'loss', pnl: '100' }, 0],
    ['a breakeven has its instrument', { do: 'trade', result: 'breakeven' }, 1],
    [
      'a breakeven has only its amount',
      { do: 'trade', result: 'breakeven', pnl: '100', instrument: 'ES' },
      0,
    ],
  ])('when %s', async (_, logged, pairs) => {
    const trader = await afterTuesday(logged);
    expect((await importOn(trader, topstep(ONE))).pairs).toHaveLength(pairs);
    expect(await tradesOf(trader)).toHaveLength(2 - pairs);
  });

  it('takes the closest amounts first, and then the closest times', async () => {
    const trader = await afterTuesday(
      win(null, { note: 'by time' }),
      win('210', { note: 'by amount' }),
    );
    await importOn(
      trader,
      topstep(
        row(1, '05 08:10', '05 08:20', 50),
        row(2, '05 09:30', '05 09:35', 70),
        row(3, '05 09:55', '05 09:59', 200),
      ),
    );
    expect((await tradesOf(trader)).map(({ note }) => note)).toEqual([
      null,
      'by time',
      'by amount',
    ]);
  });

  it('keeps what the trader wrote, and takes the broker’s amount and times', async () => {
    const trader = await afterTuesday({
      do: 'trade',
      result: 'breakeven',
      note: 'flat',
      tags: ['calm'],
    });
    await attach(trader, trader.tradeIds[0], [strToU8('chart')]);
    await importOn(trader, topstep(ONE));
    expect(await tradesOf(trader, { tag: 'calm', search: 'flat' })).toMatchObject([
      {
        instrument: 'NQ',
        result: 'breakeven',
        screenshots: [{}],
        pnl: '100',
        openedAt: Date.parse(january('05 09:40')),
        loggedAt: Date.parse(january('05 09:50')),
        notLogged: false,
      },
    ]);
  });

  it('keeps both trades of a parted pair', async () => {
    const trader = await afterTuesday(win('95'));
    await importOn(trader, topstep(ONE), { parted: trader.tradeIds });
    expect(await tradesOf(trader)).toMatchObject([{ pnl: '100', notLogged: true }, { pnl: '95' }]);
  });

  it('never pairs with a trade that a broker’s file has already told of', async () => {
    const trader = await afterTuesday(win('95'));
    await importOn(trader, topstep(ONE));
    expect(
      (await importOn(trader, topstep(row(2, '05 11:00', '05 11:05', 100)))).added,
    ).toHaveLength(1);
  });
});

it('marks what was not logged or was opened after the close, and judges no day again', async () => {
  const trader = await afterTuesday({ do: 'endDay' });
  const before = await trader.play(home);
  const file = topstep(
    row(1, '04 09:00', '04 09:05', 5),
    row(2, '05 09:55', '05 10:05', 10),
    row(3, '05 10:30', '05 10:35', -60),
  );
  const { preview, accept } = await previewOn(trader, file);
  expect(preview.summary).toMatchObject({
    net: '-45',
    notLogged: 2,
    afterClose: 1,
    netAfterClose: '-60',
  });
  expect(await tradesOf(trader)).toEqual([]);

  await accept();
  expect(
    (await tradesOf(trader)).map(({ notLogged, afterClose }) => [notLogged, afterClose]),
  ).toEqual([
    [false, false],
    [true, false],
    [true, true],
  ]);
  expect(await trader.play(home)).toEqual(before);
  expect((await trader.play({ do: 'history', by: 'day' })).rows).toMatchObject([
    { verdict: 'clean', reason: 'manual', net: '-50.00' },
    { verdict: 'neutral', net: '5.00' },
  ]);
});

describe('a later file', () => {
  it('leaves an edited trade as it is', async () => {
    const trader = await afterTuesday();
    const { added } = await importOn(trader, topstep(ONE));
    await edit(trader, added[0], {
      instrument: 'ES',
      pnl: '7',
      at: Date.parse('2025-03-03T15:00Z'),
    });
    const before = recordsOf(trader);
    expect((await importOn(trader, topstep(ONE))).known).toHaveLength(1);
    expect(recordsOf(trader)).toEqual(before);
  });

  it.each([
    ['into this week', '10', '11'],
    ['to another earlier day', '05', '06'],
  ])('adds a row to a trade, which moves %s, and undo moves it back', async (_, day, next) => {
    const trader = await afterTuesday();
    const first = row(1, `${day} 23:00`, `${day} 23:30`, 100);
    const { added } = await importOn(trader, topstep(first));
    await attach(trader, added[0].id, [strToU8('chart')]);
    await importOn(trader, topstep(first, row(2, `${day} 23:10`, `${next} 00:30`, -130)));
    expect(await tradesOf(trader)).toMatchObject([
      { sessionDate: `2027-01-${next}`, result: 'loss', pnl: '-30', screenshots: [{}] },
    ]);
    expect((await importOn(trader, topstep(first))).updated.size).toBe(0);

    await trader.play(undo);
    expect(await tradesOf(trader, { search: 'nq' })).toMatchObject([
      { sessionDate: `2027-01-${day}`, result: 'win', pnl: '100', screenshots: [{}] },
    ]);
  });

  it.each([
    [null, ['111']],
    ['mine', ['101', '10']],
  ])('shows two trades to be one, and the second has the note %s', async (note, amounts) => {
    const trader = await afterTuesday();
    const two = [ONE, row(2, '05 10:00', '05 10:50', 10)];
    const { added } = await importOn(trader, topstep(...two));
    await edit(trader, added[1], { note });
    await importOn(trader, topstep(...two, row(3, '05 09:45', '05 10:20', 1)));
    expect((await tradesOf(trader)).map(({ pnl }) => pnl)).toEqual(amounts);

    await trader.play(undo);
    expect((await tradesOf(trader)).map(({ pnl }) => pnl)).toEqual(['100', '10']);
    expect((await importOn(trader, topstep(...two))).known).toHaveLength(2);
  });

  it('corrects the times when its zone is answered differently', async () => {
    const trader = await afterTuesday();
    const file = topstep('1,NQ,2027-01-06 01:00:00,2027-01-06 02:00:00,5,Long');
    await importOn(trader, file, { answers: { zone: 'America/New_York' } });
    await importOn(trader, file, { answers: { zone: 'server' } });
    expect(await tradesOf(trader)).toMatchObject([{ sessionDate: '2027-01-05', notLogged: true }]);
    // The answer is remembered.
    expect((await importOn(trader, file)).updated.size).toBe(0);
  });

  it('leaves a deleted trade out until it is asked for', async () => {
    const trader = await afterTuesday();
    const { added } = await importOn(trader, topstep(ONE));
    await deleteTrade(trader.openApp(), added[0].id);
    expect(await importOn(trader, topstep(ONE))).toMatchObject({ added: [], deleted: [{}] });
    await importOn(trader, topstep(ONE), { bringsBackDeleted: true });
    expect(await tradesOf(trader)).toHaveLength(1);

    await trader.play(undo);
    expect(await importOn(trader, topstep(ONE))).toMatchObject({ added: [], deleted: [{}] });
  });

  it('adds nothing after a restore, and everything after all data is deleted', async () => {
    const trader = await afterTuesday();
    const file = topstep(ONE, row(2, '04 09:00', '04 09:05', '0.123456'));
    await importOn(trader, file);
    const other = await traderAfter([], { start: january('12 10:00') });
    await restoreOn(other, await backupOf(trader));
    expect(await importOn(other, file)).toMatchObject({ added: [], updated: new Set() });

    await other.play({ do: 'deleteAll' });
    await other.play(onboard());
    expect((await importOn(other, file)).added).toHaveLength(2);
  });
});

it('does not double or undo an edit made after our own export', async () => {
  const trader = await afterTuesday(win('95'), win('95'));
  await importOn(trader, topstep(ONE));
  const csv = await exportOf(trader);
  await trader.play({ do: 'editTrade', n: 2, pnl: '400' });
  expect((await importOn(trader, csv)).known).toHaveLength(2);

  await importOn(trader, topstep(ONE, row(2, '05 09:41', '05 09:51', 1)));
  expect((await tradesOf(trader)).map(({ pnl }) => pnl)).toEqual(['101', '400']);
});

describe('undo', () => {
  it('keeps a trade that has gained a note or a picture, and an amount that was edited', async () => {
    const trader = await afterTuesday(win('95'));
    const file = topstep(ONE, ...[1, 2, 3].map((n) => row(n + 1, `06 1${n}:00`, `06 1${n}:05`, n)));
    const { added } = await importOn(trader, file);
    await edit(trader, added[0], { note: 'mine' });
    await attach(trader, added[1].id, [strToU8('chart')]);
    await trader.play({ do: 'editTrade', n: 1, pnl: '99' });

    await trader.play(undo);
    expect(await tradesOf(trader)).toMatchObject([
      { pnl: '99', loggedAt: Date.parse(january('05 10:00')), openedAt: null },
      { note: 'mine' },
      { screenshots: [{}] },
    ]);
    expect(await trader.play(undo)).toMatchObject({ refused: true });
    expect(await importOn(trader, file)).toMatchObject({
      added: [{}],
      pairs: [{}],
      known: [{}, {}],
    });
  });
});

it('holds tags to the form’s limits, and says so', async () => {
  const trader = await afterTuesday();
  const tags = `a,A,${'b'.repeat(40)},c,d,e,f`;
  const csv = `Trading day,Time,Instrument,Direction,Result,P&L,Tags\n2027-01-04,${january('04 09:00')},NQ,long,win,1,"${tags}"`;
  await importOn(trader, strToU8(csv));
  expect((await tradesOf(trader))[0].tags).toEqual(['a', 'b'.repeat(30), 'c', 'd', 'e']);
  expect(read(csv).notes).toEqual([expect.stringContaining('shortened')]);
});

it('refuses a trade whose rows sum to more than a backup can hold', async () => {
  const rows = [1, 2].map((id) => row(id, '05 09:40', '05 09:50', 9e9));
  await expect(importOn(await afterTuesday(), topstep(...rows))).rejects.toThrow('ten billion');
});

it.each([
  [['USD'], 'USD', false],
  [['$'], 'CAD', false],
  [['$'], 'EUR', true],
  [['USDT'], 'USD', true],
  [['EUR'], null, false],
  [['$', 'USD'], null, false],
  [['USDT', 'BTC'], null, true],
  [[], 'EUR', false],
])('a file in %j, for a journal in %s, warns: %s', (inFile, journals, warns) =>
  expect(currencyWarning(inFile, journals) !== null).toBe(warns),
);
