import Big from 'big.js';

import type { DayDate, FirstLogged, TradeOutcome } from '../model';
import { addDays, mondayOf } from '../time/dates';
import { dayInForce, type Ledger, tradesOn } from './ledger';

/** A day's trades as the limits count them. */
export interface LimitUsage {
  trades: number;
  losses: number;
  /** The two differ only in strict mode, after an edit or a deletion. */
  lowestNet: Big;
  highestNet: Big;
  /** How far the net is below its peak. Null until it has been above zero. */
  givenBack: Big | null;
  weekNet: Big;
}

const ZERO = Big(0);

export const NO_USAGE: LimitUsage = {
  trades: 0,
  losses: 0,
  lowestNet: ZERO,
  highestNet: ZERO,
  givenBack: null,
  weekNet: ZERO,
};

type TradeVersion = Omit<TradeOutcome, 'id'> | undefined;

const pnlOf = (trade: TradeVersion) => (trade?.pnl ? Big(trade.pnl) : ZERO);

/**
 * Counts the day's next trade. In strict mode it has two versions, and each limit takes the one
 * that brings it nearer. A deleted trade has only its first.
 */
export function countTrade(
  usage: LimitUsage,
  asItStands: TradeVersion,
  asFirstLogged = asItStands,
): LimitUsage {
  const [a, b] = [pnlOf(asItStands), pnlOf(asFirstLogged)];
  const [low, high] = a.lt(b) ? [a, b] : [b, a];
  const highestNet = usage.highestNet.plus(high);
  const fall = usage.givenBack?.minus(low) ?? null;
  const isAtPeak = highestNet.gt(ZERO) && !fall?.gt(ZERO);
  return {
    trades: usage.trades + 1,
    losses:
      usage.losses + Number(asItStands?.result === 'loss' || asFirstLogged?.result === 'loss'),
    lowestNet: usage.lowestNet.plus(low),
    highestNet,
    givenBack: isAtPeak ? ZERO : fall,
    weekNet: usage.weekNet,
  };
}

/** Monday to Sunday, so that a clock set back within the week hides none of its losses. */
export function inWeekOf(today: DayDate): (date: DayDate) => boolean {
  const monday = mondayOf(today);
  const sunday = addDays(monday, 6);
  return (date) => date >= monday && date <= sunday;
}

/** Over all of the week's trades. In strict mode a changed one counts as it was, if that is lower. */
function weekNetOf({ days, trades, profile, checkpoint }: Ledger): Big {
  const isInWeek = inWeekOf(checkpoint.date);
  const week = days.filter((day) => isInWeek(day.date));
  // A day to come is no part of the week's figures, so it can bring the limit only nearer.
  const nets = week.map(({ date, tally }) => {
    const net = Big(tally.net ?? 0);
    return date > checkpoint.date && net.gt(ZERO) ? ZERO : net;
  });
  const shortfalls = new Map<string, Big>();
  for (const original of profile.strict ? week.flatMap((day) => day.firstLogged) : []) {
    const current = trades.find(
      ({ id, sessionDate }) => id === original.id && isInWeek(sessionDate),
    );
    const shortfall = pnlOf(original).minus(pnlOf(current));
    if (shortfall.lt(shortfalls.get(original.id) ?? ZERO)) shortfalls.set(original.id, shortfall);
  }
  return [...nets, ...shortfalls.values()].reduce((sum, amount) => sum.plus(amount), ZERO);
}

export function limitUsageOf(ledger: Ledger): LimitUsage {
  const day = dayInForce(ledger);
  const inSession = (trades: FirstLogged[]) =>
    new Map(trades.filter((trade) => !trade.afterClose).map((trade) => [trade.id, trade]));
  const current = inSession(tradesOn(ledger, day.date));
  const originals = inSession(ledger.profile.strict ? day.firstLogged : []);
  return [...new Map([...originals, ...current]).values()]
    .sort((a, b) => (a.position ?? 0) - (b.position ?? 0))
    .reduce((usage, { id }) => countTrade(usage, current.get(id), originals.get(id)), {
      ...NO_USAGE,
      weekNet: weekNetOf(ledger),
    });
}
