import { type DecimalMark, decimalMarkOf } from './cells/numberCell';
import { type DateOrder, dateOrderOf } from './cells/timeCell';
import type { FileField } from './formats/format';
import type { BrokerFile } from './openFile';
import type { TableRow } from './table/table';
import { between, eachOf, type Work } from './work';

/** What a whole file shows of one way of writing. */
interface Habit<Value> {
  shown: Value | null;
  /** The rows that would read differently the other way, if the file leaves that open. */
  unsettled: TableRow[];
}

export interface Spelling {
  dayFirst: Habit<boolean>;
  decimalMark: Habit<DecimalMark>;
  /** The columns in which a cost has a minus sign. */
  negativeCosts: FileField[];
}

const DATES: FileField[] = ['opened', 'closed', 'tradingDay'];
const CHARGES: FileField[] = ['commission', 'fees'];
export const COSTS: FileField[] = [...CHARGES, 'swap'];
const AMOUNTS: FileField[] = ['net', 'gross', ...COSTS];
const OTHER_NUMBERS: FileField[] = ['size', 'entryPrice', 'exitPrice'];

const cellsIn = ({ columns }: BrokerFile, fields: FileField[]) => {
  const found = fields.flatMap((field) => columns[field] ?? []);
  return ({ cells }: TableRow) => found.map((column) => cells[column] ?? '');
};

function* dateOrder(file: BrokerFile): Work<Habit<boolean>> {
  const datesOf = cellsIn(file, DATES);
  const seen = new Set<DateOrder | null>();
  const unsettled: TableRow[] = [];
  yield* eachOf(file.rows, (row) => {
    for (const date of datesOf(row)) {
      const order = dateOrderOf(date);
      seen.add(order);
      if (order !== 'either') continue;
      if (file.format.monthFirstWhen?.test(date)) seen.add('monthFirst');
      if (unsettled.at(-1) !== row) unsettled.push(row);
    }
  });
  const isSettled = seen.has('dayFirst') !== seen.has('monthFirst');
  if (isSettled) return { shown: seen.has('dayFirst'), unsettled: [] };
  return { shown: seen.has('dayFirst') || null, unsettled };
}

function* decimalMark(file: BrokerFile): Work<Habit<DecimalMark>> {
  const amountsOf = cellsIn(file, AMOUNTS);
  const othersOf = cellsIn(file, OTHER_NUMBERS);
  const seen = new Set<ReturnType<typeof decimalMarkOf>>();
  const unsettled: TableRow[] = [];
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

export function* spellingOf(file: BrokerFile): Work<Spelling> {
  return {
    dayFirst: yield* between(0, 0.5, dateOrder(file)),
    decimalMark: yield* between(0.5, 0.9, decimalMark(file)),
    negativeCosts: yield* between(0.9, 1, negativeCosts(file)),
  };
}
