import fc from 'fast-check';

import { createInsightsCounter } from '@/domain/insights/insights';
import { createTrialCounter } from '@/domain/insights/trial';

export const ZONE = 'America/New_York';

const NO_LIMITS = {
  maxTradesPerDay: 50,
  firstLossEndsDay: false,
  lossLimit: null,
  giveBack: null,
  maxLosses: null,
  profitTarget: null,
};

export function counted(counter, items) {
  items.forEach((item) => counter.add(item));
  return counter.figures();
}

export const insightsOf = (trades, zone = ZONE) => counted(createInsightsCounter(zone), trades);
export const trialOf = (trades, limits) =>
  counted(createTrialCounter({ ...NO_LIMITS, ...limits }), trades);

/** A trade a minute from ten o'clock. Each is an amount, or the fields that differ. */
export const tradesOn = (sessionDate, ...trades) =>
  trades.map((given, index) => {
    const fields = typeof given === 'string' ? { pnl: given } : given;
    return {
      sessionDate,
      position: index + 1,
      loggedAt: Date.parse(`${sessionDate}T10:00-05:00`) + index * 60_000,
      openedAt: null,
      instrument: 'NQ',
      result: ['loss', 'breakeven', 'win'][Math.sign(fields.pnl ?? 0) + 1],
      pnl: null,
      tags: [],
      afterClose: false,
      addedLater: false,
      notLogged: false,
      ...fields,
    };
  });

export const anySize = fc
  .integer({ min: 1, max: 3_000_000 })
  .map((units) => String(units / 10_000));

export const anyOutcome = fc.oneof(
  anySize.map((pnl) => ({ result: 'win', pnl })),
  anySize.map((size) => ({ result: 'loss', pnl: `-${size}` })),
  fc.constantFrom(null, '0', '-2.5').map((pnl) => ({ result: 'breakeven', pnl })),
);
