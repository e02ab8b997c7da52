import { plainId } from './cells/idCell';
import { type DecimalMark, decimalMarkOf } from './cells/numberCell';
import { datesAlone, dateOrder, type Habit, yearOrder } from './dateSpelling';
import type { FileField } from './formats/format';
import type { BrokerFile } from './openFile';
import type { FileRow } from './parts';
import { cellsIn } from './row/rowCells';
import { between, eachOf, findIn, type Work } from './work';

export interface Spelling {
  dayFirst: Habit<boolean>;
  yearFirst: Habit<boolean>;
  decimalMark: Habit<DecimalMark>;
  datesAlone: FileField[];
  /** A spreadsheet has kept only the first 15 digits of the longer ids. */
  roundsIds: boolean;
  /** The columns in which a cost has a minus sign. */
  negativeCosts: FileField[];
}

const CHARGES: FileField[] = ['commission', 'fees'];
export const COSTS: FileField[] = [...CHARGES, 'swap'];
const AMOUNTS: FileField[] = ['net', 'gross', ...COSTS];
const OTHER_NUMBERS: FileField[] = ['size', 'entryPrice', 'exitPrice'];
const KEPT_DIGITS = 15;
/** Fewer than these may be chance. */
const TELLING_ZEROS = 3;

function* decimalMark(file: BrokerFile): Work<Habit<DecimalMark>> {
  const amountsOf = cellsIn(file, AMOUNTS);
  const othersOf = cellsIn(file, OTHER_NUMBERS);
  const seen = new Set<ReturnType<typeof decimalMarkOf>>();
  const unsettled: FileRow[] = [];
  yield* eachOf(file.rows, (row) => {
    const marks = amountsOf(row).map(decimalMarkOf);
    if (marks.includes('either')) unsettled.push(row);
    marks.concat(othersOf(row).map(decimalMarkOf)).forEach((mark) => seen.add(mark));
  });
  if (seen.has('.') === seen.has(',')) return { shown: null, unsettled };
  return { shown: seen.has(',') ? ',' : '.', unsettled: [] };
}

/** Most charges are costs, so the rarer sign in a column marks a rebate. */
function* negativeCosts(file: BrokerFile): Work<FileField[]> {
  if (file.format.costsAre) return file.format.costsAre === 'negative' ? COSTS : [];
  const charges = CHARGES.map((field) => ({ field, column: file.columns[field] ?? -1, lean: 0 }));
  yield* eachOf(file.rows, ({ cells }) => {
    for (const charge of charges) {
      const cell = cells[charge.column] ?? '';
      if (/[1-9]/.test(cell)) charge.lean += /[-−–(]/.test(cell) ? -1 : 1;
    }
  });
  return [...charges.filter(({ lean }) => lean < 0).map(({ field }) => field), 'swap'];
}

function* roundsIds({ rows, columns }: BrokerFile): Work<boolean> {
  let zeros = 0;
  const whole = yield* findIn(rows, ({ cells }) => {
    const id = cells[columns.id ?? -1] ?? '';
    const rest = id.length > KEPT_DIGITS ? plainId(id).slice(KEPT_DIGITS) : '';
    zeros += rest.length;
    return rest && Number(rest) !== 0 ? id : null;
  });
  return whole === null && zeros >= TELLING_ZEROS;
}

export function* spellingOf(file: BrokerFile): Work<Spelling> {
  const dayFirst = yield* between(0, 0.3, dateOrder(file));
  return {
    dayFirst,
    yearFirst: yield* between(0.3, 0.4, yearOrder(file, dayFirst)),
    datesAlone: yield* between(0.4, 0.4, datesAlone(file)),
    decimalMark: yield* between(0.4, 0.8, decimalMark(file)),
    negativeCosts: yield* between(0.8, 0.9, negativeCosts(file)),
    roundsIds: yield* between(0.9, 1, roundsIds(file)),
  };
}
