import type { Ledger } from '../lock/ledger';
import { lookAhead, NO_OUTLOOK, type Outlook } from '../lock/outlook';
import { placeEarlierDay } from '../lock/placeDay';
import type { Today } from '../lock/today';
import { TIME_TO_COME, withEntry } from '../lock/trades';
import type { DayDate, Instant, LocalTime, Trade } from '../model';
import { resetOf } from '../time/reset';
import { MINUTE } from '../time/units';
import { readPnl, type TradeFormValues } from './tradeForm';

/** The trading day that a time falls in. One that is still to come is taken for today. */
export function tradingDateAt(
  { days, profile, checkpoint }: Ledger,
  at: Instant,
  zone: string,
): DayDate {
  const { date } = placeEarlierDay(days, at, resetOf(profile, zone));
  return date < checkpoint.date ? date : checkpoint.date;
}

/** Until today takes trades, the latest time for one is the last minute of the day before. */
export const latestTimeOn = ({ day, access }: Today): Instant | null =>
  access.refuses.logTrade ? day.startsAt - MINUTE : null;

/** Why a trade cannot be given this time, if it cannot. */
export function whyNotAt(at: Instant, { day, access }: Today, now: Instant): string | null {
  if (at > now) return TIME_TO_COME;
  return at < day.startsAt ? null : access.refuses.logTrade;
}

/** The weekly limit counts the week's other days too, whose trades a screen's ledger lacks. */
function withOtherDays(ledger: Ledger, trades: readonly Trade[]): Ledger {
  const known = trades.filter((trade) =>
    ledger.days.some(({ date }) => date === trade.sessionDate),
  );
  const dates = new Set(known.map((trade) => trade.sessionDate));
  const others = ledger.trades.filter((trade) => !dates.has(trade.sessionDate));
  return { ...ledger, trades: [...others, ...known] };
}

/** Warns as soon as the result is chosen, whatever else is still to be typed. */
export function outlookOfSaving(
  ledger: Ledger,
  otherDaysTrades: readonly Trade[],
  { result, ...values }: TradeFormValues,
  localTime: LocalTime,
): Outlook {
  if (!result) return NO_OUTLOOK;
  const read = readPnl(values.pnl, result, localTime.region);
  const entry = { ...values, result, pnl: 'amount' in read ? read.amount : null };
  return lookAhead(withOtherDays(ledger, otherDaysTrades), localTime, (stored, at) =>
    withEntry(stored, entry, at),
  );
}
