import type { LocalTime } from '../model';
import { refuseIfSwapped } from './dateSpelling';
import type { FileTrade } from './fileTrade';
import { OTHER_TABLE } from './formats/known';
import { joinRows } from './joinRows';
import { matchProblem } from './matching';
import { type BrokerFile, noTrades } from './openFile';
import type { FileRow } from './parts';
import { type Answers, ask, askForColumns, assume, dialectOf, type Question } from './questions';
import { NO_TIME_NOTE, SHORTENED_NOTE, warningsOf } from './remarks';
import { createKeyCounter } from './row/keyCounter';
import { type ReadRow, readRow } from './row/readRow';
import { isMeantAsTrade, Unreadable } from './row/rowCells';
import { spellingOf } from './spelling';
import { isUnsplit } from './table/table';
import { between, eachOf, findIn, type Work } from './work';

export interface UnreadRow {
  number: number;
  cause: string;
}

export interface FileTrades {
  /** Of every account, in order of closing. */
  trades: FileTrade[];
  accounts: string[];
  currencies: string[];
  unread: UnreadRow[];
  /** Sentences for the preview. */
  notes: string[];
  warnings: string[];
  /** The questions that `answers` settled, so that the trader can go back to them. */
  answered: Question[];
}

const UNSPLIT = 'It is not split into columns as the other rows are.';

function* summarise(
  rows: ReadRow[],
  { format, sheetCount }: BrokerFile,
): Work<Pick<FileTrades, 'accounts' | 'currencies' | 'notes'>> {
  const accounts = new Set<string>();
  const currencies = new Set<string>();
  const notes = new Set<string>();
  yield* eachOf(rows, ({ details, isShortened }) => {
    if (details.account) accounts.add(details.account);
    if (details.currency) currencies.add(details.currency);
    if (!details.hasTimeOfDay) notes.add(NO_TIME_NOTE);
    if (isShortened) notes.add(SHORTENED_NOTE);
  });
  if (sheetCount > 1) notes.add(`These trades come from ${sheetCount} sheets of the workbook.`);
  const formatNote = format.noteFor?.([...currencies]);
  if (formatNote) notes.add(formatNote);
  return { accounts: [...accounts], currencies: [...currencies], notes: [...notes] };
}

/**
 * Gives a file's trades, or the next question. Add its answer to the others and call again.
 * `remembered` are the answers of the format's last import.
 */
export function* readTrades(
  opened: BrokerFile,
  answers: Answers,
  local: LocalTime,
  remembered: Answers = {},
): Work<FileTrades | { question: Question }> {
  const isUnknown = opened.format === OTHER_TABLE;
  const columns = isUnknown ? answers.columns : opened.columns;
  if (!columns || (isUnknown && matchProblem(columns))) {
    return { question: askForColumns(opened, answers, local) };
  }
  const file: BrokerFile = { ...opened, columns, rows: [] };
  const sifting = eachOf(opened.rows, (row) => isMeantAsTrade(row, file) && file.rows.push(row));
  yield* between(0, 0.05, sifting);
  if (file.rows.length === 0) throw noTrades();

  const spelling = yield* between(0.05, 0.25, spellingOf(file));
  yield* between(0.25, 0.25, refuseIfSwapped(file, spelling.dayFirst));
  const assumed = assume(file, spelling, answers, local);
  const aboutSpelling = [
    ask('dayFirst', spelling.dayFirst.unsettled, file, assumed),
    ask('yearFirst', spelling.yearFirst.unsettled, file, assumed),
    ask('decimalMark', spelling.decimalMark.unsettled, file, assumed),
  ].filter((question) => question !== null);
  const unanswered = aboutSpelling.find(({ about }) => answers[about] === undefined);
  if (unanswered) return { question: unanswered };

  const dialect = dialectOf(assumed);
  const withCountedKey = createKeyCounter();
  const rows: ReadRow[] = [];
  const unread: UnreadRow[] = [];
  let lastWithoutZone = { rows: [] as FileRow[], closedAt: -Infinity };
  const takeOrAsk = (row: FileRow) => {
    try {
      const read = readRow(row, file, dialect);
      if (read.needsZone && answers.zone === undefined) return ask('zone', [row], file, assumed);
      const { closedAt } = read.row;
      if (read.needsZone && closedAt > lastWithoutZone.closedAt) {
        lastWithoutZone = { rows: [row], closedAt };
      }
      rows.push({ ...read, row: withCountedKey(read, row) });
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      unread.push({ number: row.number, cause: isUnsplit(row) ? UNSPLIT : error.message });
    }
    return null;
  };
  const aboutZone = yield* between(0.25, 0.75, findIn(file.rows, takeOrAsk));
  if (aboutZone) return { question: aboutZone };
  const answered = [
    isUnknown ? askForColumns(opened, answers, local) : null,
    ...aboutSpelling,
    ask('zone', lastWithoutZone.rows, file, assumed),
  ].filter((question) => question !== null);
  const { trades, needsSeconds } = yield* between(0.75, 0.97, joinRows(rows, file.format.joins));
  const warnings = warningsOf({ file, spelling, assumed, remembered, needsSeconds });
  return {
    ...(yield* between(0.97, 1, summarise(rows, file))),
    trades,
    unread,
    warnings,
    answered,
  };
}
