import { MAX_INSTRUMENT_LENGTH, MAX_NOTE_LENGTH } from '../../forms/tradeForm';
import type { TradeResult } from '../../model';
import { distinctTags, MAX_TAG_LENGTH, MAX_TAGS, splitTags } from '../../tags';
import { currencyIn, currencyOfAmount, readYes } from '../cells/wordCell';
import type { TradeDetails, KeyedRow } from '../fileTrade';
import { dawnlatch } from '../formats/dawnlatch';
import type { FileField } from '../formats/format';
import type { BrokerFile } from '../openFile';
import type { FileRow } from '../parts';
import { type Dialect, rowCells, Unreadable } from './rowCells';
import { idKey, keyOf, nameKey, numberKey, timeKey } from './rowKey';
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
  hasSeconds: boolean;
  isShortened: boolean;
}

const SIZE_AND_PRICES: FileField[] = ['size', 'entryPrice', 'exitPrice'];

/** A separator too many or too few puts every later cell under the wrong heading. */
function checkWidth({ ownCells: cells, part }: FileRow, { kind, columns }: BrokerFile): void {
  const { headings, order } = part;
  if (kind !== 'csv' || cells.length === headings.length) return;
  const width = headings.map(Boolean).lastIndexOf(true) + 1;
  if (cells.slice(width).some(Boolean)) {
    throw new Unreadable('It has more cells than there are headings.');
  }
  const mayBeLeftOff = [columns.note, columns.tags].map((column = -1) => order[column]);
  for (let column = cells.length; column < width; column++) {
    if (!mayBeLeftOff.includes(column)) {
      throw new Unreadable('It has fewer cells than there are headings.');
    }
  }
}

const cutTo = (length: number, text: string) =>
  text.length > length
    ? text
        .slice(0, length)
        .replace(/[\ud800-\udbff]$/, '')
        .trim()
    : text;

/** Throws `Unreadable` with the cause. */
export function readRow(fileRow: FileRow, file: BrokerFile, dialect: Dialect): ReadRow {
  checkWidth(fileRow, file);
  const { format } = file;
  const cells = rowCells(fileRow, file);
  const words = (field: FileField) => format.restoreText?.(cells.text(field)) ?? cells.text(field);

  const instrument = words('instrument').replace(/[\t\r\n\u00a0]+/g, ' ');
  if (instrument === '') throw cells.isNot('instrument', 'an instrument');
  const { direction, opened, closed, openedAt, closedAt } = rowSpan(cells, dialect);
  const { net, costs, statedResult } = rowMoney(cells, dialect);
  const account = cells.text('account') || fileRow.part.account;
  const note = words('note');
  const tags = cells.text('tags') ? splitTags(words('tags')) : [];

  const position = `${nameKey(account ?? '')}|${nameKey(instrument)}|${direction}`;
  const figure = (field: FileField) => numberKey(cells, field, dialect);
  const buyId = idKey(cells, 'id', dialect);
  const id = cells.has('sellId') ? `${buyId}|${idKey(cells, 'sellId', dialect)}` : buyId;
  const figures = id ? [] : [...SIZE_AND_PRICES.map(figure), timeKey(opened)];
  // Only a known format's ids are sure never to be used again, by another month or partial close.
  const identity =
    id && format.headings.id ? [account, id] : [position, id, ...figures, timeKey(closed)];
  // Little else tells trades apart that have a date alone, or a time that was picked by hand.
  if (!id && (!closed.hasTimeOfDay || format === dawnlatch)) identity.push(net ?? '');
  const key = keyOf([format.id, ...identity]);

  const amountField = cells.has('net') ? 'net' : 'gross';
  const currency =
    (cells.text('currency').toUpperCase() || fileRow.part.currency) ??
    format.currencyOf?.(instrument) ??
    currencyIn(cells.heading(amountField)) ??
    currencyOfAmount(cells.text(amountField));

  return {
    row: { key, net, costs, openedAt, closedAt },
    details: {
      account,
      currency,
      instrument: cutTo(MAX_INSTRUMENT_LENGTH, instrument),
      direction,
      hasTimeOfDay: closed.hasTimeOfDay,
      note: cutTo(MAX_NOTE_LENGTH, note) || null,
      tags: distinctTags(tags.slice(0, MAX_TAGS).map((tag) => cutTo(MAX_TAG_LENGTH, tag))),
      tradingDay: rowTradingDay(cells, dialect),
      afterClose: readYes(cells.text('afterClose')),
      addedLater: readYes(cells.text('addedLater')),
      notLogged: readYes(cells.text('notLogged')),
    },
    statedResult,
    position: format.joins === 'sameEntry' ? `${position}|${figure('entryPrice')}` : position,
    hasId: id !== '',
    needsZone: closed.minutesAhead === null || opened?.minutesAhead === null,
    hasSeconds: closed.hasSeconds,
    isShortened:
      instrument.length > MAX_INSTRUMENT_LENGTH ||
      note.length > MAX_NOTE_LENGTH ||
      tags.length > MAX_TAGS ||
      tags.some((tag) => tag.length > MAX_TAG_LENGTH),
  };
}
