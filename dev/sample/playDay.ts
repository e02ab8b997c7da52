import { closeByHand } from '@/domain/lock/closing';
import { needsAmounts } from '@/domain/lock/limits';
import { applySettings } from '@/domain/lock/settings';
import { recordTrade } from '@/domain/lock/trades';

import type { Dice } from './dice';
import type { DayPlan, Mishap } from './plan';
import { doChecklist, type SampleSession } from './session';
import { drawTrade, SET_UP } from './trader';

const TRADING_MINUTES = 360;

function attempt(session: SampleSession, dice: Dice) {
  session.blockerLogs('attempt', dice.pick(SET_UP.apps).packageId);
  session.wait(dice.between(2, 25));
}

const AFTER_THE_CLOSE: Partial<Record<Mishap, typeof attempt>> = {
  attempts(session, dice) {
    attempt(session, dice);
    attempt(session, dice);
  },
  switchedOff: (session) => session.blockerLogs('switched_off'),
  restarted(session, dice) {
    session.blockerLogs('stopped');
    session.wait(dice.between(20, 90));
    session.blockerLogs('started');
  },
  stalled: (session) => session.findBlocker('stalled'),
};

function trade(session: SampleSession, dice: Dice, plan: DayPlan, wanted: number) {
  const { date, limits, mishap, isLast } = plan;
  // The total is exact, so what the limits leave no room for is logged after the close.
  const mustCatchUp = isLast || wanted > 2 * limits.maxTradesPerDay;
  const isBehind = limits.firstLossEndsDay && wanted > limits.maxTradesPerDay;
  const isOffForm = mishap === 'attempts' || mishap === 'switchedOff';

  for (let number = 1; number <= wanted; number++) {
    if (session.day().state === 'closed' && !mustCatchUp && dice.chance(0.9)) return;
    const draw = () => drawTrade(dice, `sample-${date}-${number}`, needsAmounts(limits));
    let entry = draw();
    if (isBehind && entry.result === 'loss') entry = draw();
    while (isOffForm && entry.result === 'win') entry = draw();
    session.wait((TRADING_MINUTES / Math.max(wanted, 3)) * (dice.between(20, 100) / 100));
    session.act((ledger, localTime) => recordTrade(ledger, entry, localTime));
  }
}

/** From midnight to the afternoon. `logged` is the number of trades on the days before. */
export function playDay(session: SampleSession, dice: Dice, plan: DayPlan, logged: number) {
  const { limits, mishap } = plan;
  session.wait(dice.between(8 * 60 + 30, 9 * 60 + 10));
  if (mishap === 'early' || mishap === 'peek') attempt(session, dice);
  if (mishap === 'peek') return;

  session.act((ledger, localTime) => applySettings(ledger, { limits }, localTime));
  session.act(doChecklist);
  session.wait(40);
  trade(session, dice, plan, plan.tradesBy - logged);

  const afterTheClose = mishap && AFTER_THE_CLOSE[mishap];
  session.wait(dice.between(3, 30));
  if (session.day().state === 'open' && (afterTheClose || dice.chance(0.3))) {
    session.act(closeByHand);
  }
  session.wait(dice.between(5, 50));
  afterTheClose?.(session, dice);
}
