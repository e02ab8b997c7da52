import { DOT } from '../lineBreaks';
import type { DayDate, Instant, LocalTime, TradeResult } from '../model';
import { calendarDate } from '../time/dates';
import { calendarDateAt, formatLongDate, formatTime } from '../time/words';
import { formatDay, formatShortDate, weekdayOfDate } from './dateWords';
import type { DateRange } from './journalFilter';

/** "Today", "Wednesday 6 January" or "Thursday 31 December 2026". */
export function dayHeading(date: DayDate, today: DayDate): string {
  if (date === today) return 'Today';
  const year = date.slice(0, 4);
  return today.startsWith(year) ? formatLongDate(date) : `${formatLongDate(date)} ${year}`;
}

/** With its session, if that has another date: "Today · 18:30 · Monday’s session". */
export function formatTradeTime(session: DayDate, at: Instant, { now, region }: LocalTime): string {
  const date = calendarDateAt(at, region);
  const when = dayHeading(date, calendarDateAt(now, region)) + DOT + formatTime(at, region);
  return date === session ? when : `${when}${DOT}${weekdayOfDate(session)}’s session`;
}

/** "Wed 6 Jan", "4 – 10 Jan" or "28 Dec – 3 Jan". Only the end names its year. */
export function rangeLabel({ from, to }: DateRange, today: DayDate): string {
  if (from === to) return formatDay(from, today);
  const inOneMonth = from.slice(0, 7) === to.slice(0, 7);
  const start = inOneMonth ? calendarDate(from).date() : formatShortDate(from, from);
  return `${start} – ${formatShortDate(to, today)}`;
}

export const RESULT_PLURALS: Record<TradeResult, string> = {
  win: 'Wins',
  loss: 'Losses',
  breakeven: 'Breakevens',
};
