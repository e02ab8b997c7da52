import type { DayDate, LocalTime, Screenshot, Trade } from '../model';
import { tallyOf } from '../money/tally';
import { Refusal } from '../refusal';
import { closeIfLimitMet, limitMet } from './closing';
import {
  dayInForce,
  type Ledger,
  limitsInForce,
  tradesOn,
  withDay,
  withCheckpoint,
} from './ledger';
import { needsAmounts } from './limits';
import type { Limit } from './limitTable';

/** What the trader enters. The form makes the id, so that saving twice makes one trade. */
export type TradeEntry = Pick<Trade, 'id' | 'instrument' | 'direction' | 'result' | 'pnl' | 'note'>;

export const AMOUNT_NEEDED = 'Enter the amount: your loss limit or profit target counts it.';

export const lacksAmount = ({ result, pnl }: Pick<Trade, 'result' | 'pnl'>): boolean =>
  result !== 'breakeven' && pnl === null;

const findTrade = (ledger: Ledger, id: string) => ledger.trades.find((trade) => trade.id === id);

function storedTrade(ledger: Ledger, id: string): Trade {
  const trade = findTrade(ledger, id);
  if (!trade) throw new Refusal('That trade is no longer in your journal.');
  return trade;
}

function withTrades(ledger: Ledger, date: DayDate, trades: Trade[]): Ledger {
  const changed = { ...ledger, trades };
  return withDay(changed, date, { tally: tallyOf(tradesOn(changed, date)) });
}

function keepFirstLogged(ledger: Ledger, { id, result, pnl, ...trade }: Trade): Ledger {
  const { date, firstLogged } = dayInForce(ledger);
  const counts = ledger.profile.strict && trade.sessionDate === date && !trade.afterClose;
  if (!counts || firstLogged.some((original) => original.id === id)) return ledger;
  return withDay(ledger, date, { firstLogged: [...firstLogged, { id, result, pnl }] });
}

const swap = (ledger: Ledger, changed: Trade) =>
  ledger.trades.map((trade) => (trade.id === changed.id ? changed : trade));

function withEntry(ledger: Ledger, entry: TradeEntry, now: number): Ledger {
  const stored = findTrade(ledger, entry.id);
  if (stored) {
    const trades = swap(ledger, { ...stored, ...entry, updatedAt: now });
    return withTrades(keepFirstLogged(ledger, stored), stored.sessionDate, trades);
  }
  const { date, state } = dayInForce(ledger);
  const trade: Trade = {
    ...entry,
    sessionDate: date,
    position: (tradesOn(ledger, date).at(-1)?.position ?? 0) + 1,
    afterClose: state === 'closed',
    loggedAt: now,
    updatedAt: now,
    screenshots: [],
  };
  return withTrades(withCheckpoint(ledger, { unloggedVisit: null }), date, [
    ...ledger.trades,
    trade,
  ]);
}

export function recordTrade(ledger: Ledger, entry: TradeEntry, { now }: LocalTime): Ledger {
  const { date, state } = dayInForce(ledger);
  const stored = findTrade(ledger, entry.id);
  if (!stored && state === 'pre_checklist') {
    throw new Refusal('Complete today’s checklist before you log a trade.');
  }
  const isTodays = (stored?.sessionDate ?? date) === date;
  if (isTodays && needsAmounts(limitsInForce(ledger)) && lacksAmount(entry)) {
    throw new Refusal(AMOUNT_NEEDED);
  }
  return closeIfLimitMet(withEntry(ledger, entry, now), now);
}

export const reviseTrade = (ledger: Ledger, entry: TradeEntry, localTime: LocalTime): Ledger =>
  recordTrade(ledger, { ...entry, id: storedTrade(ledger, entry.id).id }, localTime);

/** The limit that saving this entry, new or edited, would close the day on. */
export const limitMetBySaving = (ledger: Ledger, entry: TradeEntry): Limit | null =>
  limitMet(withEntry(ledger, entry, ledger.checkpoint.seenAt));

function without(ledger: Ledger, trade: Trade): Ledger {
  const others = ledger.trades.filter(({ id }) => id !== trade.id);
  return withTrades(keepFirstLogged(ledger, trade), trade.sessionDate, others);
}

/** Deleting a win can take the day's net down to its loss limit, and a loss up to its target. */
export const limitMetByDeleting = (ledger: Ledger, trade: Trade): Limit | null =>
  limitMet(without(ledger, trade));

export const removeTrade = (ledger: Ledger, id: string, { now }: LocalTime): Ledger =>
  closeIfLimitMet(without(ledger, storedTrade(ledger, id)), now);

export function changeScreenshots(
  ledger: Ledger,
  id: string,
  change: (screenshots: Screenshot[]) => Screenshot[],
): Ledger {
  const trade = storedTrade(ledger, id);
  return { ...ledger, trades: swap(ledger, { ...trade, screenshots: change(trade.screenshots) }) };
}
