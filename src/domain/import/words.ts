import { countedInFull } from '../backup/words';
import type { DayDate, Instant, Region } from '../model';
import { formatAmount, formatCount, formatSize, signOf } from '../money/amount';
import { isSignOf } from '../money/currencySigns';
import { formatShortDate } from '../review/dateWords';
import { HOUR } from '../time/units';
import { calendarDateAt, formatTime } from '../time/words';
import { zoneCity } from '../time/zoneNames';
import { SERVER_CLOCK, SERVER_ZONE } from './cells/fileZone';
import type { FileTrade } from './fileTrade';
import type { UndoPlan } from './plan/planUndo';
import type { FileSummary } from './summary';

/** "1 trade was" or "2 trades were", given those verbs. */
const tradesThat = (count: number, one: string, many: string, region: Region): string =>
  `${countedInFull(count, 'trade', region)} ${count === 1 ? one : many}`;

/** "2 Nov 2026 to 6 Jan, after $196.40 of costs" */
export function describeSpan(
  trades: FileTrade[],
  { costs }: FileSummary,
  today: DayDate,
  region: Region,
): string {
  const dateOf = (trade?: FileTrade) =>
    formatShortDate(trade ? calendarDateAt(trade.closedAt, region) : today, today);
  const span = [...new Set([dateOf(trades[0]), dateOf(trades.at(-1))])].join(' to ');
  return costs && signOf(costs) > 0 ? `${span}, after ${formatSize(costs, region)} of costs` : span;
}

/** After "in": "server time", "UTC" or "Chicago time". */
export function fileZoneName(zone: string): string {
  if (zone === SERVER_ZONE) return 'server time';
  const city = zoneCity(zone);
  return city.startsWith('UTC') ? city : `${city} time`;
}

export const timeInFileZone = (at: Instant, zone: string, region: Region): string =>
  zone === SERVER_ZONE
    ? formatTime(at + SERVER_CLOCK.hoursAhead * HOUR, { ...region, zone: SERVER_CLOCK.zone })
    : formatTime(at, { ...region, zone });

/** The currencies that a bare sign can stand for. */
const WRITTEN_AS = new Map([
  ['$', /^(USD[TC]?|AUD|CAD|NZD|SGD|HKD|TWD|MXN|BRL|ARS|CLP|COP)$/],
  ['¥', /^(JPY|CNY)$/],
]);

const canMean = (written: string, code: string) =>
  written === code || !!WRITTEN_AS.get(written)?.test(code) || isSignOf(written, code);

/** Null if the amounts can be added to the journal's as they are. */
export function currencyWarning(inFile: string[], journals: string | null): string | null {
  const unconverted = 'Amounts are imported as they are, not converted.';
  if (journals) {
    const others = inFile.filter((written) => !canMean(written, journals));
    if (others.length === 0) return null;
    return `This file has amounts in ${others.slice(0, 3).join(' and ')}, and your journal is in ${journals}. ${unconverted}`;
  }
  const isOneCurrency = inFile.some((code) => inFile.every((written) => canMean(written, code)));
  if (isOneCurrency || inFile.length === 0) return null;
  return `This file mixes ${inFile.slice(0, 3).join(' and ')}. ${unconverted}`;
}

/** What the file shows that the journal did not. */
export function describeMarks(
  { notLogged, afterClose, netAfterClose }: FileSummary,
  region: Region,
): { lead: string; message: string } | null {
  const sum = netAfterClose === null ? '' : `, and came to ${formatAmount(netAfterClose, region)}`;
  const late = `${afterClose === 1 ? 'was' : 'were'} opened after your session had closed${sum}.`;
  if (notLogged === 0) {
    return afterClose
      ? { lead: '', message: `${countedInFull(afterClose, 'trade', region)} ${late}` }
      : null;
  }
  return {
    lead: `${tradesThat(notLogged, 'on a checklist day was', 'on checklist days were', region)} not logged.`,
    message: afterClose ? `${formatCount(afterClose, region)} ${late}` : '',
  };
}

export function describeUndo({ removed, restored, kept }: UndoPlan, region: Region): string {
  const sentences = [
    removed && `${tradesThat(removed, 'leaves', 'leave', region)} your journal.`,
    restored && `${tradesThat(restored, 'gets its', 'get their', region)} earlier figures back.`,
    kept &&
      `${tradesThat(kept, 'stays', 'stay', region)}, because you have added a note, a tag or a picture.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'You have already deleted all of its trades.';
}
