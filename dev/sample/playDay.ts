import { closeByHand } from '@/domain/lock/closing';
import { isClosed } from '@/domain/lock/ledger';
import { firstLimitMet, needsAmounts } from '@/domain/lock/limits';
import { countTrade, limitUsageOf } from '@/domain/lock/limitUsage';
import { applySettings } from '@/domain/lock/settings';
import { recordTrade, type TradeEntry } from '@/domain/lock/trades';
import type { Limits } from '@/domain/model';

import type { Dice } from './dice';
import type { Habits } from './habits';
import type { DayPlan, Mishap } from './plan';
import { doChecklist, type SampleSession } from './session';
import { drawTrade, SET_UP } from './trader';

const TRADING_MINUTES = 360;
const MINUTES_IN_A_TRADE = 4;
const GIVE_BACK = '100';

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

/** Set only where it takes no trade from the day, so that the journal is the same without it. */
function guardGainsBefore(last: TradeEntry, session: SampleSession, usual: Limits) {
  const limits = { ...usual, giveBack: GIVE_BACK };
  const before = limitUsageOf(session.ledger());
  const after = countTrade(before, last);
  if (
    firstLimitMet(limits, after) &&
    !firstLimitMet(limits, before) &&
    !firstLimitMet(usual, after)
  )
    session.act((ledger, localTime) => applySettings(ledger, { limits }, localTime));
}

function trade(session: SampleSession, dice: Dice, habits: Habits, plan: DayPlan, wanted: number) {
  const { date, limits, mishap, isLast } = plan;
  // The total is exact, so what the limits leave no room for is logged after the close.
  const mustCatchUp = isLast || wanted > 2 * limits.maxTradesPerDay;
  const isBehind = limits.firstLossEndsDay && wanted > limits.maxTradesPerDay;
  const isOffForm = mishap === 'attempts' || mishap === 'switchedOff';

  for (let number = 1; number <= wanted; number++) {
    if (isClosed(session.day()) && !mustCatchUp && dice.chance(0.9)) return;
    const draw = () => drawTrade(dice, `sample-${date}-${number}`, needsAmounts(limits));
    let entry = draw();
    if (isBehind && entry.result === 'loss') entry = draw();
    while (isOffForm && entry.result === 'win') entry = draw();
    const gap = (TRADING_MINUTES / Math.max(wanted, 3)) * (dice.between(20, 100) / 100);
    const held = Math.min(Math.floor(gap), MINUTES_IN_A_TRADE);
    session.wait(gap - held);
    habits.visit(session);
    session.wait(held);
    if (number === wanted && !isClosed(session.day())) guardGainsBefore(entry, session, limits);
    const tags = habits.tagsFor(entry);
    session.act((ledger, localTime) => recordTrade(ledger, { ...entry, tags }, localTime));
    habits.afterTrade(session);
  }
}

/** From midnight to the afternoon. `logged` is the number of trades on the days before. */
export function playDay(
  session: SampleSession,
  dice: Dice,
  habits: Habits,
  plan: DayPlan,
  logged: number,
) {
  const { limits, mishap } = plan;
  session.wait(dice.between(8 * 60 + 30, 9 * 60 + 10));
  if (mishap === 'early' || mishap === 'peek') attempt(session, dice);
  if (mishap === 'peek') return;

  session.act((ledger, localTime) => applySettings(ledger, { limits }, localTime));
  session.act(doChecklist);
  session.wait(40);
  trade(session, dice, habits, plan, plan.tradesBy - logged);

  const afterTheClose = mishap && AFTER_THE_CLOSE[mishap];
  session.wait(dice.between(3, 30) - 2);
  habits.lastLook(session);
  session.wait(2);
  const { closeReason } = session.day();
  const metUsualLimit = closeReason !== null && closeReason !== 'give_back';
  const isDone = !metUsualLimit && (afterTheClose || dice.chance(0.3));
  if (isDone && closeReason === null) session.act(closeByHand);
  session.wait(dice.between(5, 50));
  afterTheClose?.(session, dice);
}
