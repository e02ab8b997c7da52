import { MAX_INSTRUMENT_LENGTH, MAX_NOTE_LENGTH } from '../../forms/tradeForm';
import type { TradeResult } from '../../model';
import { distinctTags, MAX_TAG_LENGTH, MAX_TAGS, splitTags } from '../../tags';
import { MINUTE } from '../../time/units';
import { readNumber } from '../cells/numberCell';
import type { WrittenTime } from '../cells/timeCell';
import { currencyIn, readYes } from '../cells/wordCell';
import type { TradeDetails, KeyedRow } from '../fileTrade';
import type { FileField } from '../formats/format';
import type { BrokerFile } from '../openFile';
import type { TableRow } from '../table/table';
import { type Dialect, type RowCells, rowCells, Unreadable } from './rowCells';
import { rowMoney } from './rowMoney';
import { rowSpan, rowTradingDay } from './rowSpan';

export interface ReadRow {
  /** Its key does not yet tell it from rows that are just like it. */
  row: KeyedRow;
  details: TradeDetails;
  statedResult: TradeResult | null;
  /** Only rows that share this can be one trade. */
  position: string;
  hasId: boolean;
  needsZone: boolean;
  hasTimeOfDay: boolean;
  isShortened: boolean;
}

const LONGEST_KEY = 500;

/** A separator too many or too few puts every later cell under the wrong heading. */
function checkWidth({ cells }: TableRow, { kind, headings, columns }: BrokerFile): void {
  if (kind !== 'csv' || cells.length === headings.length) return;
  const width = headings.map(Boolean).lastIndexOf(true) + 1;
  if (cells.slice(width).some(Boolean)) {
    throw new Unreadable('It has more cells than there are headings.');
  }
  const mayBeLeftOff = [columns.note, columns.tags];
  for (let column = cells.length; column < width; column++) {
    if (!mayBeLeftOff.includes(column)) {
      throw new Unreadable('It has fewer cells than there are headings.');
    }
  }
}

function idIn(row: RowCells, field: FileField): string {
  // Spreadsheets keep an id as text with ="1" or '1, or make a figure of it: 1,234 or 1234.0.
  const id = row.text(field).replace(/^="|"$|^'|[.,]0{1,2}$/g, '');
  if (/^\d([.,]\d+)?e\+\d+$/i.test(id)) {
    throw new Unreadable(`A spreadsheet has cut its id to ${id}. Use the file as it was exported.`);
  }
  return /^\d{1,3}([.,'’\s]\d{2,3})+$/.test(id) ? id.replace(/\D/g, '') : id;
}

/** The zone that the trader chose is left out, so that choosing another doubles nothing. */
const timeKey = (time: WrittenTime | null) =>
  time ? Math.floor((time.clock - (time.minutesAhead ?? 0) * MINUTE) / 1000) : '';

const nameKey = (name: string) => name.replace(/\s+/g, ' ').toUpperCase();

const cutTo = (length: number, text: string) =>
  text.length > length
    ? text
        .slice(0, length)
        .replace(/[\ud800-\udbff]$/, '')
        .trim()
    : text;

/** Throws `Unreadable` with the cause. */
export function readRow(tableRow: TableRow, file: BrokerFile, dialect: Dialect): ReadRow {
  checkWidth(tableRow, file);
  const { format } = file;
  const cells = rowCells(tableRow, file);
  const words = (field: FileField) => format.restoreText?.(cells.text(field)) ?? cells.text(field);
  const numberKey = (field: FileField) => {
    const text = cells.text(field);
    return text && (readNumber(text, dialect.decimalMark)?.toString() ?? text);
  };

  const instrument = words('instrument').replace(/[\t\r\n\u00a0]+/g, ' ');
  if (instrument === '') throw cells.isNot('instrument', 'an instrument');
  const { direction, opened, closed, openedAt, closedAt } = rowSpan(cells, dialect);
  const { net, costs, statedResult } = rowMoney(cells, dialect);
  const account = cells.text('account') || file.account;
  const note = words('note');
  const tags = cells.text('tags') ? splitTags(words('tags')) : [];

  const position = `${nameKey(`${account ?? ''}|${instrument}`)}|${direction}`;
  const id = idIn(cells, 'id') + (cells.has('sellId') ? `|${idIn(cells, 'sellId')}` : '');
  const identity = id
    ? // Two brokers' tables may use the same id, and only a known format says whose it is.
      [format.headings.id ? account : position, id]
    : [
        position,
        numberKey('size'),
        numberKey('entryPrice'),
        numberKey('exitPrice'),
        timeKey(opened),
        timeKey(closed),
      ];
  // With a date alone, little else tells one day's trades apart.
  if (!id && !closed.hasTimeOfDay) identity.push(net ?? '');
  const key = `${format.id}|${identity.join('|')}`;
  if (key.length > LONGEST_KEY) throw new Unreadable('One of its cells is far too long.');

  const amountField = cells.has('net') ? 'net' : 'gross';
  const currency =
    (cells.text('currency').toUpperCase() || file.currency) ??
    format.currencyOf?.(instrument) ??
    currencyIn(
      `${file.headings[file.columns[amountField] ?? -1] ?? ''} ${cells.text(amountField)}`,
    );

  return {
    row: { key, net, costs, openedAt, closedAt },
    details: {
      account,
      currency,
      instrument: cutTo(MAX_INSTRUMENT_LENGTH, instrument),
      direction,
      note: cutTo(MAX_NOTE_LENGTH, note) || null,
      tags: distinctTags(tags.slice(0, MAX_TAGS).map((tag) => cutTo(MAX_TAG_LENGTH, tag))),
      tradingDay: rowTradingDay(cells, dialect),
      afterClose: readYes(cells.text('afterClose')),
      addedLater: readYes(cells.text('addedLater')),
      notLogged: readYes(cells.text('notLogged')),
    },
    statedResult,
    position: format.joins === 'sameEntry' ? `${position}|${numberKey('entryPrice')}` : position,
    hasId: id !== '',
    needsZone: closed.minutesAhead === null || opened?.minutesAhead === null,
    hasTimeOfDay: closed.hasTimeOfDay,
    isShortened:
      instrument.length > MAX_INSTRUMENT_LENGTH ||
      note.length > MAX_NOTE_LENGTH ||
      tags.length > MAX_TAGS ||
      tags.some((tag) => tag.length > MAX_TAG_LENGTH),
  };
}
