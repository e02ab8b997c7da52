import moment from 'moment-timezone';

import type { Instant, Region, Trade } from '../model';
import { typedAmount } from '../money/amount';
import { MINUTE } from '../time/units';

export const CSV_HEADINGS = [
  'Trading day',
  'Time',
  'Instrument',
  'Direction',
  'Result',
  'P&L',
  'After close',
  'Note',
  'Tags',
  'Opened',
  'Added later',
  'Not logged',
];

/** LibreOffice can be set to split at all three of these at once. */
export const hasSeparator = (cell: string): boolean => /[,;\t]/.test(cell);

/** Where the comma is the decimal mark, spreadsheets expect semicolons. */
export const csvSeparator = ({ decimalMark }: Region): string => (decimalMark === ',' ? ';' : ',');

const LIKE_A_FORMULA = /^\s*[=+\-@]/;
// A spreadsheet would make 700 of the ticker 0700, and a date of 1/2.
const LIKE_A_NUMBER = /^[($€£.,]*\d[\d\s.,:/-]*(e[+-]?\d+)?[%)]?$/i;
const LIKE_ANOTHER_VALUE =
  /^(true|false|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[ -]?\d+)$/i;
const MISREAD = [LIKE_A_FORMULA, LIKE_A_NUMBER, LIKE_ANOTHER_VALUE];

/** Text that only looks guarded is guarded too, so that importing it gives it back whole. */
function needsGuard(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  return MISREAD.some((shape) => shape.test(bare));
}

const asText = (text: string) => (needsGuard(text) ? `'${text}` : text);

export const unguardedText = (cell: string): string =>
  cell.startsWith("'") && needsGuard(cell) ? cell.slice(1) : cell;

/** "2027-01-07T09:30:00-05:00", without making a moment for each row. */
function timeWithOffset(at: Instant, zone: string): string {
  const ahead = -(moment.tz.zone(zone)?.utcOffset(at) ?? 0) * MINUTE;
  const local = new Date(at + ahead).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(ahead)).toISOString().slice(11, 16);
  return `${local}${ahead < 0 ? '-' : '+'}${offset}`;
}

const yesOrNo = (isSo: boolean) => (isSo ? 'yes' : 'no');

export const csvRow = (trade: Trade, region: Region): string[] => [
  trade.sessionDate,
  timeWithOffset(trade.loggedAt, region.zone),
  asText(trade.instrument),
  trade.direction,
  trade.result,
  typedAmount(trade.pnl, region),
  yesOrNo(trade.afterClose),
  asText(trade.note ?? ''),
  asText(trade.tags.join(', ')),
  trade.openedAt === null ? '' : timeWithOffset(trade.openedAt, region.zone),
  yesOrNo(trade.addedLater),
  yesOrNo(trade.notLogged),
];
