import { type Format, plainHeading, type ReportDetails } from './formats/format';
import { isLikeHeadings, OPENING_ROWS } from './recognise';
import { filledCells, isUnsplit, type TableRow } from './table/table';
import { between, eachOf, type Work } from './work';

/** What stands under one row of headings: a workbook's month, or one of several joined exports. */
export interface Part extends ReportDetails {
  sheet: number;
  headings: string[];
  /** Where it has each of the file's columns, or -1. */
  order: number[];
}

/** Its `cells` are in the order of the file's headings, and `ownCells` in that of its part's. */
export interface FileRow extends TableRow {
  part: Part;
  ownCells: string[];
}

export interface Gathered {
  rows: FileRow[];
  sheetCount: number;
  /** How many rows may be trades, but are in a table with other columns. */
  strayCount: number;
}

/** Null if these cells head no table. */
function compareHeadings(cells: string[], wanted: string[], { hasSections }: Format) {
  const free: (string | null)[] = cells.map(plainHeading);
  const order = wanted.map((heading) => {
    const at = free.indexOf(heading);
    if (at >= 0) free[at] = null;
    return at;
  });
  const shared = filledCells(wanted.filter((_, at) => order[at] !== -1)).length;
  if (shared < 2 && !hasSections) return null;
  // A column that the file's headings lack may hold costs, and a report's other tables are alike.
  const fits = !free.some(Boolean) && (!hasSections || shared === filledCells(wanted).length);
  return { order, fits };
}

const mayBeATrade = (row: TableRow) =>
  isUnsplit(row) || (filledCells(row.cells).length > 3 && !isLikeHeadings(row));

/** Takes the rows of every table whose columns are among these, in whatever order. */
export function* gatherRows(
  sheets: TableRow[][],
  headings: string[],
  format: Format,
): Work<Gathered> {
  const wanted = headings.map(plainHeading);
  const gathered: Gathered = { rows: [], sheetCount: 0, strayCount: 0 };
  const { rows } = gathered;

  function detailsIn(above: TableRow[]): ReportDetails {
    const details = format.detailsIn?.(above.slice(-OPENING_ROWS).reverse());
    const previous = rows.at(-1)?.part;
    return {
      account: details?.account ?? previous?.account ?? null,
      currency: details?.currency ?? previous?.currency ?? null,
    };
  }

  for (const [done, sheet] of sheets.entries()) {
    const before = rows.length;
    let part: Part | null = null;
    let isInOrder = true;
    let above: TableRow[] = [];
    let strays = 0;
    const gathering = eachOf(sheet, (row) => {
      const { number, cells: ownCells } = row;
      const heads = isLikeHeadings(row) ? compareHeadings(ownCells, wanted, format) : null;
      if (heads?.fits) {
        part = { ...detailsIn(above), sheet: done, headings: ownCells, order: heads.order };
        isInOrder = heads.order.every((from, to) => from === to);
        above = [];
      } else if (part && !heads) {
        const cells = isInOrder ? ownCells : part.order.map((from) => ownCells[from] ?? '');
        rows.push({ number, cells, ownCells, part });
      } else {
        part = null;
        above.push(row);
        if (mayBeATrade(row)) strays++;
      }
    });
    yield* between(done / sheets.length, (done + 1) / sheets.length, gathering);
    const hasTrades = rows.length > before;
    if (hasTrades) gathered.sheetCount++;
    if (!(hasTrades && format.hasSections)) gathered.strayCount += strays;
  }
  return gathered;
}
