import type { ZoneClock } from '../cells/fileZone';
import type { DecimalMark } from '../cells/numberCell';
import { readDirection } from '../cells/wordCell';
import type { FileField } from '../formats/format';
import type { BrokerFile } from '../openFile';
import { filledCells, isUnsplit, type TableRow } from '../table/table';

/** All that a file's cells do not say for themselves. */
export interface Dialect {
  dayFirst: boolean;
  yearFirst: boolean;
  datesAlone: FileField[];
  roundsIds: boolean;
  decimalMark: DecimalMark;
  negativeCosts: FileField[];
  instantOf: ZoneClock;
}

/** One row cannot be read. The message is written for the trader. */
export class Unreadable extends Error {}

export interface RowCells {
  has(field: FileField): boolean;
  heading(field: FileField): string;
  text(field: FileField): string;
  /** The error for a cell that does not hold what it should, such as "an amount". */
  isNot(field: FileField, expected: string, written?: string): Unreadable;
}

const QUOTED_LENGTH = 40;
const UNDECODED = '\ufffd';
const TOTAL = /^((sub|grand )?totals?|sum|summary|average)\b/i;
const WORDS = /^[^,;\t]*\s/;

export function cellsIn({ columns }: BrokerFile, fields: FileField[]) {
  const found = fields.flatMap((field) => columns[field] ?? []);
  return ({ cells }: TableRow): string[] => found.map((column) => cells[column] ?? '');
}

/** False for titles, totals, deposits and the like, which are passed over without a word. */
export function isMeantAsTrade(row: TableRow, { columns, format }: BrokerFile): boolean {
  const { cells } = row;
  const cell = (field: FileField) => cells[columns[field] ?? -1] ?? '';
  if (format.isLeftOut?.(cell)) return false;
  if (readDirection(cell('direction')) || /^\d+$/.test(cell('id')) || isUnsplit(row)) return true;
  const filled = filledCells(cells);
  const first = filled[0] ?? '';
  const isTitle = filled.length === 1 && (format.hasSections || WORDS.test(first));
  if (isTitle || TOTAL.test(first)) return false;
  return Boolean(cell('instrument') || cell('direction') || cell('closed'));
}

export function rowCells({ cells }: TableRow, file: BrokerFile): RowCells {
  const { columns, headings } = file;
  const heading = (field: FileField) => headings[columns[field] ?? -1] || 'A cell';
  const text = (field: FileField) => {
    const column = columns[field];
    const cell = column === undefined ? '' : (cells[column] ?? '');
    if (!file.statesEncoding && cell.includes(UNDECODED)) {
      throw new Unreadable(
        `${heading(field)} has a character that cannot be read. Save the file as CSV UTF-8.`,
      );
    }
    return cell;
  };
  return {
    has: (field) => columns[field] !== undefined,
    heading,
    text,
    isNot: (field, expected, written = text(field)) =>
      new Unreadable(
        written === ''
          ? `${heading(field)} is empty.`
          : `${heading(field)} is “${written.slice(0, QUOTED_LENGTH)}”, which is not ${expected}.`,
      ),
  };
}
