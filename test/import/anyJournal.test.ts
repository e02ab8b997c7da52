import fc from 'fast-check';

import { checklist, home, onboard, traderAfter } from '../lock/trader';
import { exportOf, importOn, january, recordsOf, topstep, tradesOf, undo } from './journal';

const NOW = january('13 15:00');
const RUNS = { numRuns: 20, interruptAfterTimeLimit: 100_000 };
const TIMEOUT = 120_000;

// Few enough times and instruments for trades to meet: the last 12 days, in steps of four hours.
const stepsAgo = fc.integer({ min: 0, max: 72 });
const timeOf = (steps: number) => new Date(Date.parse(NOW) - steps * 4 * 3_600_000).toISOString();
const size = fc.integer({ min: 1, max: 5_000_000 }).map((units) => (units / 10_000).toFixed(4));

const loggedTrade = fc.record({
  do: fc.constant('trade'),
  at: stepsAgo.map(timeOf),
  instrument: fc.constantFrom('NQ', 'ES', '0700', '=A1', 'EUR/USD'),
  direction: fc.constantFrom('long', 'short'),
  result: fc.constantFrom('win', 'loss', 'breakeven'),
  pnl: fc.option(size),
  note: fc.constantFrom('', 'a, "b";\nc', '-5 points', 'Größe 📉'),
  tags: fc.subarray(['FOMO', 'a+ setup', '@open']),
});
const journal = fc.array(loggedTrade, { minLength: 1, maxLength: 12 });

const brokerRows = fc
  .array(
    fc.tuple(
      stepsAgo,
      fc.nat(8),
      fc.constantFrom('NQH7', 'ESH7'),
      fc.constantFrom('', '-'),
      size,
      fc.constantFrom('Long', 'Short'),
    ),
    { minLength: 2, maxLength: 30, size: 'max' },
  )
  .map((rows) =>
    rows.map(([closed, held, instrument, sign, amount, side], id) =>
      [id + 1, instrument, timeOf(closed + held), timeOf(closed), sign + amount, side].join(),
    ),
  );

const traderWith = (trades, { settings = {}, ...options } = {}) =>
  traderAfter(
    [onboard({ firstLoss: false, maxTrades: 20, ...settings }), checklist, ...trades, home],
    {
      start: NOW,
      ...options,
    },
  );

const figuresOf = async (trader) => ({
  trades: (await tradesOf(trader))
    .map(({ id, position, updatedAt, ...figures }) => JSON.stringify(figures))
    .sort(),
  weeks: await trader.play({ do: 'history', by: 'week' }),
});

const netOf = (trades) => trades.reduce((sum, { pnl }) => sum + Math.round(pnl * 10_000), 0);

it(
  'an export gives an empty journal the same figures, and adds nothing to its own',
  () =>
    fc.assert(
      fc.asyncProperty(journal, brokerRows, async (trades, rows) => {
        const trader = await traderWith(trades);
        await importOn(trader, topstep(...rows));
        const [csv, figures] = [await exportOf(trader), await figuresOf(trader)];

        const empty = await traderWith([], { locale: 'de-DE' });
        for (const importer of [empty, empty, trader, trader]) {
          await importOn(importer, csv);
          expect(await figuresOf(importer)).toEqual(figures);
        }
      }),
      RUNS,
    ),
  TIMEOUT,
);

it(
  'overlapping files count each row once, and a second import changes nothing',
  () =>
    fc.assert(
      fc.asyncProperty(brokerRows, async (rows) => {
        const trader = await traderWith([]);
        const files = [
          topstep(...rows.slice(0, rows.length / 2)),
          topstep(...rows.slice(1)),
          topstep(...rows),
        ];
        for (const file of files) await importOn(trader, file);
        expect(netOf(await tradesOf(trader))).toBe(
          netOf(rows.map((row) => ({ pnl: row.split(',')[4] }))),
        );

        const before = recordsOf(trader);
        for (const file of files) await importOn(trader, file);
        expect(recordsOf(trader)).toEqual(before);
      }),
      RUNS,
    ),
  TIMEOUT,
);

it(
  'undo restores every record',
  () =>
    fc.assert(
      fc.asyncProperty(journal, brokerRows, fc.boolean(), async (trades, rows, hasImported) => {
        const trader = await traderWith(trades);
        if (hasImported) await importOn(trader, topstep(...rows.slice(0, rows.length / 2)));
        const before = recordsOf(trader);
        await importOn(trader, topstep(...rows));
        expect(recordsOf(trader)).not.toEqual(before);
        await trader.play(undo);
        expect(recordsOf(trader)).toEqual(before);
      }),
      RUNS,
    ),
  TIMEOUT,
);
