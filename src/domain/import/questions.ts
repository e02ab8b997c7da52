import type { Instant, LocalTime } from '../model';
import { Refusal } from '../refusal';
import { DAY } from '../time/units';
import { clockIn } from './cells/fileZone';
import type { DecimalMark } from './cells/numberCell';
import { type FileTrade, tradeOf } from './fileTrade';
import type { FieldColumns } from './formats/format';
import { matchProblem } from './matching';
import type { BrokerFile } from './openFile';
import type { FileRow } from './parts';
import { OPENING_ROWS } from './recognise';
import { readRow } from './row/readRow';
import { type Dialect, Unreadable } from './row/rowCells';
import { type Spelling, spellingOf } from './spelling';
import { atOnce } from './work';

interface Choices {
  columns: FieldColumns;
  dayFirst: boolean;
  yearFirst: boolean;
  decimalMark: DecimalMark;
  /** A zone's name, or `SERVER_ZONE`. */
  zone: string;
}

/** Each is used only where the file itself leaves the matter open. */
export type Answers = Partial<Choices>;

interface Asking<About extends keyof Choices> {
  about: About;
  likely: Choices[About];
  /** A row that the answer bears on, as the file has it. */
  written: FileRow;
  /** That row as an answer would read it, or null if it then cannot be read. */
  sample(answer: Choices[About]): FileTrade | null;
}

export type Question = { [About in keyof Choices]: Asking<About> }[keyof Choices];

/** How a file is to be read: as it shows, else as was answered, else as is likely. */
export interface Assumptions extends Omit<Choices, 'columns'>, Omit<Spelling, keyof Choices> {}

export const dialectOf = ({ zone, ...others }: Assumptions): Dialect => ({
  ...others,
  instantOf: clockIn(zone),
});

function sampleOf(row: FileRow, file: BrokerFile, assumed: Assumptions): FileTrade | null {
  try {
    const read = readRow(row, file, dialectOf(assumed));
    return { ...read.details, ...tradeOf([read.row], read.statedResult) };
  } catch (error) {
    if (error instanceof Unreadable || error instanceof Refusal) return null;
    throw error;
  }
}

/** An order that puts trades in the future is unlikely. Otherwise the phone's region decides. */
function isLikelyDayFirst(file: BrokerFile, assumed: Assumptions, { now, region }: LocalTime) {
  const ends = [...file.rows.slice(0, 5), ...file.rows.slice(-5)];
  const reachesFuture = (dayFirst: boolean) =>
    ends.some((row) => (sampleOf(row, file, { ...assumed, dayFirst })?.closedAt ?? 0) > now + DAY);
  if (reachesFuture(true) !== reachesFuture(false)) return reachesFuture(false);
  const date = ends[0]?.cells[file.columns.closed ?? -1] ?? '';
  if (/^\d+\./.test(date) || assumed.decimalMark === ',') return true;
  return !/[AP]M/.test(date) && !region.zone.startsWith('America/');
}

/** The likely year is the one nearer to now. */
function isLikelyYearFirst(row: FileRow, file: BrokerFile, assumed: Assumptions, now: Instant) {
  const distance = (yearFirst: boolean) =>
    Math.abs(now - (sampleOf(row, file, { ...assumed, yearFirst })?.closedAt ?? 0));
  return distance(true) < distance(false);
}

export function assume(
  file: BrokerFile,
  spelling: Spelling,
  answers: Answers,
  local: LocalTime,
): Assumptions {
  const { dayFirst: order, yearFirst: year, decimalMark: mark, ...shown } = spelling;
  const dayFirst = (order.unsettled.length > 0 ? answers.dayFirst : null) ?? order.shown;
  const decimalMark = (mark.unsettled.length > 0 ? answers.decimalMark : null) ?? mark.shown;
  const assumed = {
    ...shown,
    dayFirst: dayFirst ?? false,
    yearFirst: false,
    // Keys are made of prices, so the phone has a say only where the trader will be asked.
    decimalMark: decimalMark ?? (mark.unsettled.length > 0 ? local.region.decimalMark : '.'),
    zone: answers.zone ?? file.format.likelyZone ?? local.region.zone,
  };
  const [withShortYear] = year.unsettled;
  if (withShortYear) {
    assumed.yearFirst =
      answers.yearFirst ?? isLikelyYearFirst(withShortYear, file, assumed, local.now);
  }
  return { ...assumed, dayFirst: dayFirst ?? isLikelyDayFirst(file, assumed, local) };
}

/** Shows the first of these rows that can be read. Null if there are none. */
export function ask<About extends keyof Choices & keyof Assumptions>(
  about: About,
  rows: FileRow[],
  file: BrokerFile,
  assumed: Assumptions,
): Asking<About> | null {
  const written =
    rows.slice(0, OPENING_ROWS).find((row) => sampleOf(row, file, assumed)) ?? rows[0];
  if (!written) return null;
  const likely: Choices = { ...assumed, columns: file.columns };
  return {
    about,
    likely: likely[about],
    written,
    sample: (answer) => sampleOf(written, file, { ...assumed, [about]: answer }),
  };
}

export function askForColumns(file: BrokerFile, answers: Answers, local: LocalTime): Question {
  const rows = file.rows.slice(0, OPENING_ROWS);
  const filled = ({ cells }: FileRow) => cells.filter(Boolean).length;
  const written = rows.reduce((fullest, row) => (filled(row) > filled(fullest) ? row : fullest));
  return {
    about: 'columns',
    likely: answers.columns ?? file.columns,
    written,
    sample(columns) {
      if (matchProblem(columns)) return null;
      const opening = { ...file, columns, rows };
      return sampleOf(
        written,
        opening,
        assume(opening, atOnce(spellingOf(opening)), answers, local),
      );
    },
  };
}
