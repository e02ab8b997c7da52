import Big from 'big.js';

import { counted } from '../counted';
import { DOT, unbroken } from '../lineBreaks';
import { closeWords } from '../lock/limitTable';
import type { Amount, DayDate, DaySession, Tally } from '../model';
import { formatAmount, type NumberMarks, signOf } from '../money/amount';
import { mondayOf } from '../time/dates';
import { formatDay, formatShortDate } from './dateWords';
import { howOften } from './happenings';
import { rangeLabel } from './journalWords';
import { isWeek, type Period, rangeOf, type Week } from './periods';
import type { Results } from './results';
import { blockedAttempts, countEvents, isDayOff, verdictOf } from './verdict';

const dateName = (date: DayDate, today: DayDate, format = formatDay) =>
  date === today ? 'Today' : format(date, today);

/** "Today", "Wed 6 Jan" or "4 – 10 Jan". */
export const periodName = (period: Period, today: DayDate): string =>
  isWeek(period) ? rangeLabel(rangeOf(period), today) : dateName(period.date, today);

/** "3 trades · 1W 1L 1BE" */
export function shortTally({ trades, wins, losses, breakevens }: Tally): string {
  if (trades === 0) return 'No trades';
  const results = `${wins}W ${losses}L${breakevens ? ` ${breakevens}BE` : ''}`;
  return counted(trades, 'trade') + DOT + unbroken(results);
}

/** "3 trades: 1 won, 1 lost, 1 broke even" */
export function spokenTally({ trades, wins, losses, breakevens }: Tally): string {
  if (trades === 0) return 'No trades';
  const results = [`${wins} won`, `${losses} lost`];
  if (breakevens) results.push(`${breakevens} broke even`);
  return `${counted(trades, 'trade')}: ${results.join(', ')}`;
}

export const spokenNet = (net: Amount | null, marks: NumberMarks): string =>
  net === null ? 'No amounts' : `Net ${formatAmount(net, marks)}`;

function endingOf(day: DaySession, today: DayDate): string {
  if (day.closeReason) return closeWords(day.closeReason).summary;
  if (isDayOff(day)) return 'Day off';
  const isToday = day.date === today;
  if (day.checklistCompletedAt === null) return isToday ? 'Checklist to do' : 'No checklist';
  if (isToday) return 'Session open';
  // With visits and no trades, nothing shows that the limits were kept.
  const visits = day.tally.trades === 0 ? countEvents(day, 'visit') : 0;
  return visits > 0 ? `Broker opened${howOften(visits) || ' once'}` : 'No limit reached';
}

const cleanShare = ({ cleanDays, judgedDays }: Week) =>
  judgedDays ? `${cleanDays} of ${counted(judgedDays, 'day')} clean` : 'No checklists';

/** A week's clean days; or how a day ended, and anything that kept it from being clean. */
export function remarksOn(period: Period, today: DayDate): string[] {
  if (isWeek(period)) return [cleanShare(period)];
  const remarks = [endingOf(period, today)];
  const attempts = blockedAttempts(period);
  if (attempts) remarks.push(`${counted(attempts, 'attempt')} while locked`);
  if (period.events.some(({ kind }) => kind === 'switched_off'))
    remarks.push('Blocker switched off');
  if (verdictOf(period) === 'unguarded') remarks.push('Blocker was off');
  return remarks;
}

/** "14 trading days" or "12 weeks". */
export const spanName = ({ unit, points }: Results): string =>
  counted(points.length, unit === 'day' ? 'trading day' : 'week');

/** The names of the first and last bars, or of the only one. */
export function spanEnds({ points }: Results, today: DayDate): string[] {
  return [...new Set([...points.slice(0, 1), ...points.slice(-1)])].map(({ period }) => {
    if (!isWeek(period)) return dateName(period.date, today, formatShortDate);
    return period.date === mondayOf(today) ? 'This week' : periodName(period, today);
  });
}

/** What the chart shows, for someone who cannot see it. */
export function chartSummary(results: Results, today: DayDate, marks: NumberMarks): string {
  const ranked = results.points
    .flatMap(({ period }) => (period.tally.net === null ? [] : { period, net: period.tally.net }))
    .sort((a, b) => Big(b.net).cmp(a.net));
  const signs = ranked.map(({ net }) => signOf(net));
  const [up, down] = [1, -1].map((sign) => signs.filter((other) => other === sign).length);
  const [best, worst] = ranked
    .filter((_, rank) => rank === 0 || rank === ranked.length - 1)
    .map(({ period, net }) => `${periodName(period, today)}, ${formatAmount(net, marks)}`);
  return [
    `Chart of net P&L over ${spanName(results)}: ${up} up and ${down} down.`,
    ...(worst ? [`Best: ${best}. Worst: ${worst}.`] : []),
    `The running total ends at ${formatAmount(results.net, marks)}.`,
  ].join(' ');
}
