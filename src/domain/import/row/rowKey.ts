import { MINUTE, SECOND } from '../../time/units';
import { plainId } from '../cells/idCell';
import { readNumber } from '../cells/numberCell';
import type { WrittenTime } from '../cells/timeCell';
import type { FileField } from '../formats/format';
import { type Dialect, type RowCells, Unreadable } from './rowCells';

// A key is the format and the account, then what the row is known by, and last a count.
// It is known by a format's own id, or by its instrument, side, any other id and its figures.

const LONGEST_KEY = 500;

export function idKey(row: RowCells, field: FileField, { roundsIds }: Dialect): string {
  const id = plainId(row.text(field));
  if (/^\d([.,]\d+)?e\+\d+$/i.test(id) || (roundsIds && /^\d{15}0+$/.test(id))) {
    throw new Unreadable(`A spreadsheet has cut its id to ${id}. Use the file as it was exported.`);
  }
  return id;
}

export function numberKey(row: RowCells, field: FileField, { decimalMark }: Dialect): string {
  const text = row.text(field);
  return text && (readNumber(text, decimalMark)?.toString() ?? text);
}

/** The zone that the trader chose is left out, so that choosing another doubles nothing. */
export const timeKey = (time: WrittenTime | null): number | '' =>
  time ? Math.floor((time.clock - (time.minutesAhead ?? 0) * MINUTE) / SECOND) : '';

export const nameKey = (name: string): string => name.replace(/[\s|]+/g, ' ').toUpperCase();

/** Without its count. */
export function keyOf(parts: (string | number | null)[]): string {
  const key = parts.join('|');
  if (key.length > LONGEST_KEY) throw new Unreadable('One of its cells is far too long.');
  return key;
}

/** A file may lack the account and the id. `subject` is the same in every file. */
export function readKey(key: string): { account: string; subject: string; id: string } {
  const [, account = '', ...knownBy] = key.split('|').slice(0, -1);
  return { account, subject: knownBy.slice(0, 2).join('|'), id: knownBy[2] ?? '' };
}
