import { Refusal } from '../refusal';
import { fillsRefusal, refuseIfFills } from './formats/fills';
import { type FieldColumns, type Format, plainHeading } from './formats/format';
import { OTHER_TABLE } from './formats/known';
import { guessColumns } from './matching';
import { type Gathered, gatherRows } from './parts';
import { isLikeHeadings, OPENING_ROWS, recognise, type Recognised } from './recognise';
import { notATable, readTable } from './table/readTable';
import { filledCells, type FileTable, type TableRow } from './table/table';
import { between, type Work } from './work';

export interface BrokerFile extends Gathered, Omit<FileTable, 'sheets'> {
  format: Format;
  /** Answers are remembered under this: the format, or an unknown table's headings. */
  answersKey: string;
  headings: string[];
  /** For an unknown table, only a guess. */
  columns: FieldColumns;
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
    return [{ format: OTHER_TABLE, columns, headingRow, score }];
  });
  return candidates.sort((a, b) => b.score - a.score)[0];
}

function* findTrades({ sheets, kind }: FileTable): Work<Recognised> {
  for (const sheet of sheets) {
    const known = recognise(sheet, kind);
    if (known) return known;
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
  const { format, columns, headingRow } = yield* between(0.9, 0.9, findTrades(table));
  const headings = headingRow.cells;
  const gathered = yield* between(0.9, 1, gatherRows(table.sheets, headings, format));
  if (gathered.rows.length === 0) throw noTrades();

  return {
    kind: table.kind,
    statesEncoding: table.statesEncoding,
    format,
    answersKey: format === OTHER_TABLE ? headings.map(plainHeading).join() : format.id,
    headings,
    columns,
    ...gathered,
  };
}
