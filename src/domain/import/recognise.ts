import { readDirection } from './cells/wordCell';
import { type FieldColumns, type FileField, type Format, plainHeading } from './formats/format';
import { KNOWN_FORMATS } from './formats/known';
import { filledCells, type FileTable, type TableRow } from './table/table';

/** Headings are looked for this far down, under any titles and account details. */
export const OPENING_ROWS = 50;

export interface Recognised {
  format: Format;
  columns: FieldColumns;
  headingRow: TableRow;
}

const STARTS_AS_A_FIGURE = /^[-+($€£\s]*\d/;

/** Three cells or more, of which hardly any is a figure or a date. */
export function isLikeHeadings({ cells }: TableRow): boolean {
  const filled = filledCells(cells).length;
  let figures = 0;
  return (
    filled >= 3 && !cells.some((cell) => STARTS_AS_A_FIGURE.test(cell) && ++figures >= filled / 8)
  );
}

function columnsUnder(plainHeadings: string[], format: Format): FieldColumns {
  const columns: FieldColumns = {};
  const free: (string | null)[] = [...plainHeadings];
  for (const [field, heading] of Object.entries(format.headings) as [FileField, string][]) {
    const column = free.indexOf(plainHeading(heading));
    if (column < 0) continue;
    columns[field] = column;
    free[column] = null;
  }
  // Of two columns called Price, the exit's is the one beside the closing time.
  const { entryPrice, exitPrice, closed } = columns;
  if (entryPrice === undefined || exitPrice === undefined || closed === undefined) return columns;
  const isBesideClose = (column: number) => Math.abs(column - closed) === 1;
  const areAlike = plainHeadings[entryPrice] === plainHeadings[exitPrice];
  return areAlike && isBesideClose(entryPrice) && !isBesideClose(exitPrice)
    ? { ...columns, entryPrice: exitPrice, exitPrice: entryPrice }
    : columns;
}

function byHeadings(headingRow: TableRow): Recognised[] {
  const plain = headingRow.cells.map(plainHeading);
  return KNOWN_FORMATS.flatMap((format) => {
    const columns = columnsUnder(plain, format);
    const hasAll = format.recognisedBy.every((field) => field in columns);
    return hasAll ? [{ format, columns, headingRow }] : [];
  });
}

/** In any language the headings are as many, the two prices have one name, and "buy" is "buy". */
function byShape(headingRow: TableRow, rows: TableRow[], kind: FileTable['kind']): Recognised[] {
  const cellOf = ({ cells }: TableRow, column = -1) => cells[column] ?? '';
  const margin = headingRow.cells.slice(0, headingRow.cells.findIndex(Boolean));
  return KNOWN_FORMATS.flatMap((format) => {
    if (!format.fixedOrder?.kinds.includes(kind)) return [];
    const { headings } = format.fixedOrder;
    const columns = columnsUnder([...margin, ...headings.map(plainHeading)], format);
    const fits =
      filledCells(headingRow.cells).length === headings.length &&
      cellOf(headingRow, columns.entryPrice) === cellOf(headingRow, columns.exitPrice) &&
      rows.some((row) => readDirection(cellOf(row, columns.direction)));
    return fits ? [{ format, columns, headingRow }] : [];
  });
}

export function recognise(sheet: TableRow[], kind: FileTable['kind']): Recognised | null {
  const opening = sheet.slice(0, OPENING_ROWS);
  for (const row of opening.filter(isLikeHeadings)) {
    const found = byHeadings(row)[0] ?? byShape(row, opening, kind)[0];
    if (found) return found;
  }
  return null;
}
