import fc from 'fast-check';

import { DEFAULT_LIMITS } from '@/domain/lock/limits';
import { startLedger } from '@/domain/lock/setUp';
import { recordTrade } from '@/domain/lock/trades';
import { sumAmounts } from '@/domain/money/amount';
import { tallyOf } from '@/domain/money/tally';
import { addDays } from '@/domain/time/dates';

import { createSession, doChecklist } from '../../dev/sample/session';
import { SET_UP } from '../../dev/sample/trader';
import { anyOutcome, anySize, insightsOf, tradesOn, trialOf, ZONE } from './support';

const region = { zone: ZONE, locale: 'en-US', decimalMark: '.', groupMark: ',', currency: null };
const daysOf = (trade) => fc.array(fc.array(trade, { maxLength: 9 }), { maxLength: 9 });

const sumOf = (slices) => ({
  trades: slices.reduce((sum, { trades }) => sum + trades, 0),
  wins: slices.reduce((sum, { wins }) => sum + wins, 0),
  net: sumAmounts(slices.map(({ net }) => net)),
});

test('the breakdowns by trade, hour, weekday and instrument each sum to the total', () => {
  const anyTrade = fc
    .tuple(
      anyOutcome,
      fc.record({
        instrument: fc.oneof(
          fc.constantFrom('NQ', 'nq', '__proto__'),
          fc.string({ unit: 'grapheme' }),
        ),
        loggedAt: fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) }),
      }),
    )
    .map(([outcome, rest]) => ({ ...outcome, ...rest }));
  const anyZone = fc.constantFrom(ZONE, 'Asia/Kathmandu', 'Australia/Lord_Howe');

  fc.assert(
    fc.property(daysOf(anyTrade), anyZone, (days, zone) => {
      const trades = days.flatMap((day, index) => tradesOn(addDays('2027-01-04', index), ...day));
      const insights = insightsOf(trades, zone);
      const { byNumber, byHour, byWeekday, byInstrument } = insights;
      for (const slices of [[insights], byNumber, byHour, byWeekday, byInstrument])
        expect(sumOf(slices)).toEqual(sumOf([tallyOf(trades)]));
    }),
    { numRuns: 200 },
  );
});

/** Logs every trade under the real lock, which marks those that it would have stopped. */
function loggedUnder(limits, days) {
  const morningOf = (index) => ({
    now: Date.parse(`${addDays('2027-01-04', index)}T14:00Z`),
    region,
  });
  const setUp = { ...SET_UP, limits: { ...DEFAULT_LIMITS, ...limits } };
  let ledger = startLedger('profile', setUp, morningOf(0));
  for (const [index, outcomes] of days.entries()) {
    const session = createSession(ledger, morningOf(index));
    session.act(doChecklist);
    for (const [number, outcome] of outcomes.entries()) {
      const entry = { ...outcome, id: `${index}-${number}`, instrument: 'NQ', tags: [], at: null };
      session.wait(5);
      session.act((current, localTime) => recordTrade(current, entry, localTime));
    }
    ledger = session.ledger();
  }
  return [...ledger.trades].sort((a, b) => a.loggedAt - b.loggedAt);
}

test('trying a rule keeps exactly the trades that the real lock lets through', () => {
  const anyLimits = fc.record({
    maxTradesPerDay: fc.integer({ min: 1, max: 12 }),
    firstLossEndsDay: fc.constantFrom(false, false, false, true),
    lossLimit: fc.option(anySize, { freq: 2 }),
    giveBack: fc.option(anySize, { freq: 2 }),
    maxLosses: fc.option(fc.integer({ min: 1, max: 4 }), { freq: 2 }),
    profitTarget: fc.option(anySize, { freq: 2 }),
  });

  fc.assert(
    fc.property(anyLimits, daysOf(anyOutcome), (limits, days) => {
      const trades = loggedUnder(limits, days);
      // A trade is kept when it adds one to the count of those before it.
      const keptOf = (count) => trialOf(trades.slice(0, count), limits).kept.trades;
      const kept = trades.filter((_, index) => keptOf(index + 1) > keptOf(index));
      const letThrough = trades.filter(({ afterClose }) => !afterClose);

      expect(kept.map(({ id }) => id)).toEqual(letThrough.map(({ id }) => id));
      expect(trialOf(trades, limits).kept).toEqual(sumOf([tallyOf(letThrough)]));
    }),
    { numRuns: 100 },
  );
});
