import { MAX_COLUMNS, refuseIfTooLong } from '../limits';

export interface TableRow {
  /** As a spreadsheet would number it. */
  number: number;
  cells: string[];
}

/** A file's cells as trimmed text, without its empty rows. Only a workbook has several sheets. */
export interface FileTable {
  kind: 'csv' | 'html' | 'xlsx';
  statesEncoding: boolean;
  sheets: TableRow[][];
}

export const filledCells = (cells: string[]): string[] => cells.filter(Boolean);

/** A whole row in its first cell: it was quoted as one, or has another separator than the rest. */
export function isUnsplit({ cells }: TableRow): boolean {
  const first = cells.find(Boolean) ?? '';
  return first.split(/[,;\t|]/).length > 3 && /\d/.test(first);
}

export function addRow(rows: TableRow[], number: number, written: string[]): void {
  const cells = written.slice(0, MAX_COLUMNS).map((cell) => cell.replaceAll('\0', '').trim());
  if (cells.some(Boolean)) refuseIfTooLong(rows.push({ number, cells }));
}

export function placeCell(cells: string[], column: number, text: string): void {
  if (text === '' || column >= MAX_COLUMNS) return;
  while (cells.length < column) cells.push('');
  cells[column] = text;
}
