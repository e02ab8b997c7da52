import { lookAhead } from '@/domain/lock/outlook';
import { resetOutlook } from '@/domain/lock/resetOutlook';
import { applySettings } from '@/domain/lock/settings';
import { removeTrade, withEntry } from '@/domain/lock/trades';
import { catchUp } from '@/services/session';

import { checklist, entry, loss, MIDNIGHT, onboard, traderAfter } from '../lock/trader';
import { HOUR } from '../support/testPhone';

const limits = { firstLoss: false, maxTrades: 4, lossLimit: 70, maxLosses: 2, profitTarget: 100 };

async function viewAfter(steps) {
  const { session, region } = await catchUp((await traderAfter(steps)).openApp());
  const localTime = { now: session.ledger.checkpoint.now + HOUR, region };
  const limitMetBy = (command, argument) =>
    lookAhead(session.ledger, localTime, (ledger, at) => command(ledger, argument, at)).lock?.limit
      .reason;
  return { ...session, localTime, limitMetBy };
}

const thirtyDown = () =>
  viewAfter([onboard(limits), checklist, { do: 'trade', result: 'win', pnl: '50' }, loss]);

it('Home shows what is left of each limit', async () => {
  const { today } = await thirtyDown();
  expect(Object.fromEntries(today.headroom.map(({ limit, left }) => [limit.reason, left]))).toEqual(
    {
      max_trades: '2',
      loss_limit: '40.00',
      max_losses: '1',
      profit_target: '130.00',
    },
  );
});

it.each([
  ['win', '129.99', undefined],
  ['win', '130', 'profit_target'],
  ['loss', '-39.99', 'max_losses'],
  ['loss', '-40', 'loss_limit'],
])('a form holding a %s of %s warns of %s', async (result, pnl, reason) => {
  const { limitMetBy } = await thirtyDown();
  expect(limitMetBy(withEntry, entry('new', result, pnl))).toBe(reason);
});

it('a deletion or a tighter limit that would lock is known beforehand', async () => {
  const { ledger, today, limitMetBy } = await thirtyDown();
  const byMax = (maxTradesPerDay) =>
    limitMetBy(applySettings, { limits: { ...today.limits, maxTradesPerDay } });
  expect(ledger.trades.map(({ id }) => limitMetBy(removeTrade, id))).toEqual([
    'loss_limit',
    undefined,
  ]);
  expect([byMax(2), byMax(3)]).toEqual(['max_trades', undefined]);
});

it("a form that stays open on a strict closed day shows the day's true end", async () => {
  const { ledger, localTime } = await viewAfter([onboard({ strict: true }), checklist, loss]);
  const reset = { resetTime: '17:00', resetZone: null };
  expect(resetOutlook(ledger, reset, localTime).endsAt).toBe(Date.parse(MIDNIGHT));
});
