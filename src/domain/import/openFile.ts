import { Refusal } from '../refusal';
import { fillsRefusal, refuseIfFills } from './formats/fills';
import { type FieldColumns, type Format, plainHeading, type ReportDetails } from './formats/format';
import { OTHER_TABLE } from './formats/known';
import { guessColumns } from './matching';
import { isLikeHeadings, OPENING_ROWS, recognise, type Recognised } from './recognise';
import { notATable, readTable } from './table/readTable';
import { filledCells, type FileTable, type TableRow } from './table/table';
import { between, findIn, type Work } from './work';

export interface BrokerFile extends ReportDetails, Omit<FileTable, 'sheets'> {
  format: Format;
  /** Answers are remembered under this: the format, or an unknown table's headings. */
  answersKey: string;
  headings: string[];
  /** For an unknown table, only a guess. */
  columns: FieldColumns;
  /** Those under the headings. */
  rows: TableRow[];
  sheetCount: number;
}

export const noTrades = (): Refusal =>
  new Refusal('This file has no closed trades. Export a period in which you traded.');

/** The row whose cells suggest the most fields, and then the widest. */
function likeliestHeadings(sheet: TableRow[]) {
  const candidates = sheet.slice(0, OPENING_ROWS).flatMap((headingRow, index) => {
    if (!isLikeHeadings(headingRow)) return [];
    refuseIfFills(headingRow.cells.map(plainHeading));
    const columns = guessColumns(headingRow.cells, sheet.slice(index + 1, index + OPENING_ROWS));
    const score = Object.keys(columns).length * 1000 + filledCells(headingRow.cells).length;
    return [{ format: OTHER_TABLE, columns, headingRow, sheet, score }];
  });
  return candidates.sort((a, b) => b.score - a.score)[0];
}

function* findTrades({ sheets, kind }: FileTable): Work<Recognised & { sheet: TableRow[] }> {
  for (const sheet of sheets) {
    const known = recognise(sheet, kind);
    if (known) return { ...known, sheet };
    yield 0;
  }
  let best: ReturnType<typeof likeliestHeadings>;
  for (const sheet of sheets) {
    const found = likeliestHeadings(sheet);
    if (found && found.score > (best?.score ?? 0)) best = found;
    yield 0;
  }
  if (!best) throw notATable();
  const { net, gross, result, exitPrice, direction } = best.columns;
  const hasNoOutcome =
    direction !== undefined && (net ?? gross ?? result ?? exitPrice) === undefined;
  const speaksOfFills = best.headingRow.cells.some((cell) => /order|fill|exec/i.test(cell));
  if (hasNoOutcome && speaksOfFills) throw fillsRefusal();
  return best;
}

/** Finds a file's table of trades and its format, or throws a `Refusal` that says why not. */
export function* openFile(bytes: Uint8Array): Work<BrokerFile> {
  const table = yield* between(0, 0.9, readTable(bytes));
  const { format, columns, headingRow, sheet } = yield* between(0.9, 0.9, findTrades(table));
  const headings = headingRow.cells;
  const isHeadingRow = ({ cells }: TableRow) =>
    headings.every((one, at) => one === (cells[at] ?? ''));
  const under = (rows: TableRow[]) => {
    const at = rows.slice(0, OPENING_ROWS).findIndex(isHeadingRow);
    return at < 0 ? [] : rows.slice(at + 1);
  };

  // A workbook may have a sheet for each month, and joined files repeat their headings.
  const rows: TableRow[] = [];
  const sheets = table.sheets.map(under).filter(({ length }) => length > 0);
  const gathering = findIn(rows.concat(...sheets), (row) => {
    if (isHeadingRow(row)) return null;
    if (format.hasSections && isLikeHeadings(row)) return row;
    rows.push(row);
    return null;
  });
  yield* between(0.9, 1, gathering);
  if (rows.length === 0) throw noTrades();

  const details = format.detailsIn?.(sheet.slice(0, sheet.indexOf(headingRow)));
  return {
    kind: table.kind,
    statesEncoding: table.statesEncoding,
    format,
    answersKey: format === OTHER_TABLE ? headings.map(plainHeading).join() : format.id,
    headings,
    columns,
    rows,
    sheetCount: sheets.length,
    account: details?.account ?? null,
    currency: details?.currency ?? null,
  };
}
