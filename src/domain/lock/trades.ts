import type { DayDate, Instant, LocalTime, Screenshot, Trade } from '../model';
import { Refusal } from '../refusal';
import { resetOf } from '../time/reset';
import { refuseUnlessAllowed, termsOf } from './access';
import { dayOn, type Ledger, limitsInForce } from './ledger';
import { needsAmounts } from './limits';
import { placeEarlierDay } from './placeDay';
import { changeTrades, nextPosition, wasAfterClose } from './tradeChanges';

/** What the trader enters. The form makes the id, so that saving twice makes one trade. */
export interface TradeEntry extends Pick<
  Trade,
  'id' | 'instrument' | 'direction' | 'result' | 'pnl' | 'note' | 'tags'
> {
  /** When it happened. Null is now for a new trade, and unchanged for an edit. */
  at: Instant | null;
}

export const AMOUNT_NEEDED = 'Enter the amount: your loss limit or profit target counts it.';
export const TIME_TO_COME = 'That time is still to come. Choose an earlier one.';

export const lacksAmount = ({ result, pnl }: Pick<Trade, 'result' | 'pnl'>): boolean =>
  result !== 'breakeven' && pnl === null;

const findTrade = (ledger: Ledger, id: string) => ledger.trades.find((trade) => trade.id === id);

function storedTrade(ledger: Ledger, id: string): Trade {
  const trade = findTrade(ledger, id);
  if (!trade) throw new Refusal('That trade is no longer in your journal.');
  return trade;
}

/** How a trade joins a day: today's is logged, and an earlier one's is a journal entry. */
function joining(ledger: Ledger, date: DayDate, old: Trade | undefined) {
  const isToday = date === ledger.checkpoint.date;
  if (isToday) refuseUnlessAllowed(ledger, 'logTrade');
  return {
    sessionDate: date,
    position: nextPosition(ledger, date),
    addedLater: !isToday,
    notLogged: !!old?.notLogged && dayOn(ledger, date).checklistCompletedAt !== null,
    afterClose: !termsOf(ledger).inSession,
  };
}

/** Saves an entry, new or edited, without asking for its amount. */
export function withEntry(
  stored: Ledger,
  { at, ...entry }: TradeEntry,
  localTime: LocalTime,
): Ledger {
  const { now, region } = localTime;
  const old = findTrade(stored, entry.id);
  const isTimed = at !== null && at !== old?.loggedAt;
  if (isTimed && at > now) throw new Refusal(TIME_TO_COME);

  const { days, date } = isTimed
    ? placeEarlierDay(stored.days, at, resetOf(stored.profile, region.zone))
    : { days: stored.days, date: old?.sessionDate ?? stored.checkpoint.date };
  const ledger = { ...stored, days };
  const loggedAt = at ?? old?.loggedAt ?? now;
  // The broker's opening time says nothing of a trade that the trader has put elsewhere.
  const openedAt = old && !isTimed ? old.openedAt : null;
  const placed =
    old?.sessionDate === date ? old : { screenshots: [], ...old, ...joining(ledger, date, old) };
  // On an earlier day only its time can say, so correcting that corrects the mark.
  const goesByTime = isTimed && date !== ledger.checkpoint.date;
  const afterClose = goesByTime ? wasAfterClose(dayOn(ledger, date), at) : placed.afterClose;
  return changeTrades(
    ledger,
    { saved: [{ ...placed, ...entry, loggedAt, openedAt, afterClose, updatedAt: now }] },
    region.zone,
  );
}

export function recordTrade(stored: Ledger, entry: TradeEntry, localTime: LocalTime): Ledger {
  const ledger = withEntry(stored, entry, localTime);
  const isTodays = storedTrade(ledger, entry.id).sessionDate === ledger.checkpoint.date;
  if (isTodays && needsAmounts(limitsInForce(ledger)) && lacksAmount(entry)) {
    throw new Refusal(AMOUNT_NEEDED);
  }
  return ledger;
}

export const reviseTrade = (ledger: Ledger, entry: TradeEntry, localTime: LocalTime): Ledger =>
  recordTrade(ledger, { ...entry, id: storedTrade(ledger, entry.id).id }, localTime);

/** Deleting a win can take the day's net down to its loss limit, and a loss up to its target. */
export const removeTrade = (ledger: Ledger, id: string, { region }: LocalTime): Ledger =>
  changeTrades(ledger, { deleted: [storedTrade(ledger, id).id] }, region.zone);

export function changeScreenshots(
  ledger: Ledger,
  id: string,
  change: (screenshots: Screenshot[]) => Screenshot[],
): Ledger {
  const stored = storedTrade(ledger, id);
  const changed = { ...stored, screenshots: change(stored.screenshots) };
  return { ...ledger, trades: ledger.trades.map((trade) => (trade === stored ? changed : trade)) };
}
