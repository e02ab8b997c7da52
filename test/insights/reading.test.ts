import { datesOf } from '@/domain/insights/reviewPeriod';
import { NO_FILTER } from '@/domain/review/journalFilter';
import { countTrades, readInsights, readRulesKept } from '@/services/insights';
import { readJournalTotals } from '@/services/journal';
import { catchUp } from '@/services/session';

import { loadSample } from '../../dev/sample/loadSample';
import { checklist, loss, onboard, traderAfter } from '../lock/trader';
import { testPhone } from '../support/testPhone';
import { ZONE } from './support';

const TODAY = '2027-01-07';
const ALL = datesOf('All', TODAY);

/** One day's trades, saved in the reverse of their order in time, and seven at each instant. */
async function journalOf(count) {
  const trader = await traderAfter([onboard(), checklist, loss]);
  trader.phone.database.query(`
    WITH RECURSIVE numbers(n) AS (SELECT 2 UNION ALL SELECT n + 1 FROM numbers WHERE n < ${count})
    INSERT INTO trades (sessionDate, position, result, searchText, id, loggedAt, instrument,
      direction, afterClose, updatedAt)
    SELECT sessionDate, n, result, searchText, n, loggedAt - n / 7, instrument, direction, 0, 0
    FROM numbers, trades`);
  return trader.openApp();
}

function collector(onAdd = () => undefined) {
  const trades = [];
  return { add: (trade) => onAdd(trades.push(trade)), figures: () => trades };
}

test.each([500, 613])('%i trades of one day come once each, in order of time', async (count) => {
  const trades = await countTrades(await journalOf(count), ALL, collector());

  expect(new Set(trades.map(({ position }) => position)).size).toBe(count);
  expect(trades).toHaveLength(count);
  expect(trades).toEqual(
    [...trades].sort((a, b) => a.loggedAt - b.loggedAt || a.position - b.position),
  );
});

test('a command ends while a long count goes on, and an abort stops the count', async () => {
  const runner = await journalOf(10_000);
  const stopping = new AbortController();
  const counter = collector((count) => {
    if (count === 1) void catchUp(runner).then(() => stopping.abort());
  });

  await expect(countTrades(runner, ALL, counter, stopping.signal)).rejects.toThrow('no longer');
  expect(counter.figures().length).toBeLessThan(5000);
});

test('on the sample, each row agrees with the Journal that it opens', async () => {
  const phone = await testPhone();
  const runner = await loadSample(phone, { days: 300 });
  const range = { from: '2026-04-01', to: '2026-12-30' };
  const insights = await readInsights(runner, range, ZONE);
  const rows = [
    [insights, {}],
    ...insights.byInstrument.map((row) => [row, { instrument: row.name }]),
    ...insights.byTag.map((row) => [row, { tag: row.name }]),
  ];

  expect(rows.length).toBeGreaterThan(10);
  for (const [{ trades, wins, net }, filter] of rows) {
    const totals = await readJournalTotals(runner, { ...NO_FILTER, ...filter, range }, TODAY);
    expect(totals).toMatchObject({ trades, wins, net });
  }

  const { length } = await (await runner.repository()).readWrapUps(range);
  const rules = await readRulesKept(runner, range);
  expect(length).toBeGreaterThan(100);
  expect(rules.map(({ kept, notKept }) => kept.days + notKept.days)).toEqual([
    length,
    length,
    length,
  ]);
});
