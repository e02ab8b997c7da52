import { Refusal } from '../refusal';
import { type DateOrder, dateOrderOf, outerNumbersOf, withoutMidnight } from './cells/timeCell';
import type { FileField } from './formats/format';
import { OTHER_TABLE } from './formats/known';
import type { BrokerFile } from './openFile';
import type { FileRow } from './parts';
import { cellsIn } from './row/rowCells';
import { eachOf, findIn, type Work } from './work';

/** What a whole file shows of one way of writing. */
export interface Habit<Value> {
  shown: Value | null;
  /** The rows that would read differently the other way, if the file leaves that open. */
  unsettled: FileRow[];
}

const DATES: FileField[] = ['opened', 'closed', 'tradingDay'];
const FROM_A_DATE_CELL = /^\d{4}-(\d\d)-(\d\d)/;

export function* dateOrder(file: BrokerFile): Work<Habit<boolean>> {
  const datesOf = cellsIn(file, DATES);
  const seen = new Set<DateOrder | null>();
  const unsettled: FileRow[] = [];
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

/** 26-11-05 seems to have its day first. But of the two outer numbers, the year varies less. */
export function* yearOrder(file: BrokerFile, dayFirst: Habit<boolean>): Work<Habit<boolean>> {
  const settled = { shown: dayFirst.shown ? false : null, unsettled: [] };
  if (!dayFirst.shown) return settled;
  const datesOf = cellsIn(file, DATES);
  const [firsts, lasts] = [new Set<number>(), new Set<number>()];
  const unsettled: FileRow[] = [];
  const endsInItsYear = yield* findIn(file.rows, (row) => {
    for (const date of datesOf(row)) {
      const outer = outerNumbersOf(date);
      if (!outer) continue;
      if (outer.first <= 12 || outer.last > 31) return true;
      firsts.add(outer.first);
      lasts.add(outer.last);
      if (outer.first !== outer.last && unsettled.at(-1) !== row) unsettled.push(row);
    }
    return null;
  });
  return endsInItsYear || firsts.size > lasts.size ? settled : { shown: null, unsettled };
}

/** The columns that have no time of day, or midnight throughout, as spreadsheets write a date. */
export function* datesAlone(file: BrokerFile): Work<FileField[]> {
  const fields: FileField[] = [];
  for (const field of file.format === OTHER_TABLE ? DATES : []) {
    const dateOf = cellsIn(file, [field]);
    const hasTime = (row: FileRow) =>
      dateOf(row).some((date) => withoutMidnight(date).includes(':')) || null;
    if (field in file.columns && !(yield* findIn(file.rows, hasTime))) fields.push(field);
  }
  return fields;
}

/** A spreadsheet of the other order swaps day and month where it can, and leaves the rest as text. */
export function* refuseIfSwapped(file: BrokerFile, dayFirst: Habit<boolean>): Work<void> {
  if (file.kind !== 'xlsx' || dayFirst.shown === null) return;
  const datesOf = cellsIn(file, DATES);
  let mayBeSwapped = false;
  const isSound = yield* findIn(file.rows, (row) => {
    for (const date of datesOf(row)) {
      const [, month, day] = FROM_A_DATE_CELL.exec(date) ?? [];
      if (Number(day) > 12) return true;
      mayBeSwapped ||= day !== month;
    }
    return null;
  });
  if (mayBeSwapped && !isSound) {
    throw new Refusal(
      'Only some of this workbook’s dates are text, so a spreadsheet may have swapped day and month in the rest. Use the file as it was exported, or write all its dates one way.',
    );
  }
}
