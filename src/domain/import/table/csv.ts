import Papa from 'papaparse';

import { Refusal } from '../../refusal';
import type { Work } from '../work';
import { addRow, type TableRow } from './table';
import { eachTextPiece, openingText } from './text';

const SEPARATORS = [',', ';', '\t', '|'];
const ROWS_TO_JUDGE_BY = 60;
const LONGEST_ROW = 100_000;

/**
 * Takes the separator that makes the largest block of rows of one width. Papa's own guess prefers
 * the steadiest width, so a title line sends it to the decimal commas of a semicolon file.
 */
function dialectOf(opening: string) {
  const tried = SEPARATORS.map((delimiter) => {
    const { data, meta } = Papa.parse<string[]>(opening, { delimiter, preview: ROWS_TO_JUDGE_BY });
    const blocks = new Map<number, number>();
    for (const { length } of data) blocks.set(length, (blocks.get(length) ?? 0) + length - 1);
    return { delimiter, linebreak: meta.linebreak, size: Math.max(0, ...blocks.values()) };
  });
  const { delimiter, linebreak } = tried.reduce((a, b) => (b.size > a.size ? b : a));
  // Cells are trimmed, so splitting at "\n" also serves Windows' line ends, and a mix of both.
  return { delimiter, newline: linebreak === '\r' ? '\r' : '\n' } as const;
}

const unclosedQuote = (row: number) =>
  new Refusal(
    `Row ${row} never ends, most likely because a quotation mark is not closed. Mend it, or export the file again.`,
  );

export function* readCsv(bytes: Uint8Array): Work<TableRow[]> {
  const dialect = dialectOf(openingText(bytes));
  const rows: TableRow[] = [];
  let unfinished = '';
  let number = 0;
  yield* eachTextPiece(bytes, (piece, isLast) => {
    // Files that were joined have a mark inside, which would put Papa's cursor one place out.
    const text = (unfinished + piece).replace(/^\ufeff+/, '');
    const lines: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(text, { ...dialect, step: (line) => lines.push(line) });
    if (!isLast) lines.pop();
    for (const { data, errors } of lines) {
      number += 1;
      const tookOtherRows = errors.length > 0 && data.some((cell) => /[\r\n]/.test(cell.trim()));
      if (tookOtherRows) throw unclosedQuote(number);
      addRow(rows, number, data);
    }
    unfinished = text.slice(lines.at(-1)?.meta.cursor ?? 0);
    if (unfinished.length > LONGEST_ROW) throw unclosedQuote(number + 1);
  });
  return rows;
}
