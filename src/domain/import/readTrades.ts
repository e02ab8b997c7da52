import type { LocalTime } from '../model';
import type { FileTrade, KeyedRow } from './fileTrade';
import { OTHER_TABLE } from './formats/known';
import { joinRows } from './joinRows';
import { matchProblem } from './matching';
import { type BrokerFile, noTrades } from './openFile';
import { type Answers, ask, askForColumns, assume, dialectOf, type Question } from './questions';
import { type ReadRow, readRow } from './row/readRow';
import { isMeantAsTrade, Unreadable } from './row/rowCells';
import { spellingOf } from './spelling';
import type { TableRow } from './table/table';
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
  /** The questions that `answers` settled, so that the trader can go back to them. */
  answered: Question[];
}

const NO_TIME_NOTE = 'Trades that have a date but no time are placed at midday.';
const SHORTENED_NOTE =
  'Some instruments, notes or tags are too long for the journal, and are shortened.';

/** Rows that are alike may be separate fills, and are numbered. With an id, they are one row. */
function createKeyCounter() {
  const counts = new Map<string, number>();
  const numbers = new Map<string, number>();
  return ({ row, hasId }: ReadRow, number: number): KeyedRow => {
    if (hasId) {
      const whole = `${row.key}|${row.net}|${row.closedAt}`;
      const earlier = numbers.get(whole);
      if (earlier !== undefined) throw new Unreadable(`It repeats row ${earlier}.`);
      numbers.set(whole, number);
    }
    const count = (counts.get(row.key) ?? 0) + 1;
    counts.set(row.key, count);
    return { ...row, key: `${row.key}|${count}` };
  };
}

function* summarise(
  rows: ReadRow[],
  unread: UnreadRow[],
  { format, sheetCount }: BrokerFile,
): Work<Omit<FileTrades, 'answered'>> {
  const trades = yield* between(0, 0.9, joinRows(rows, format.joins));
  const accounts = new Set<string>();
  const currencies = new Set<string>();
  const notes = new Set<string>();
  const noting = eachOf(rows, ({ details, hasTimeOfDay, isShortened }) => {
    if (details.account) accounts.add(details.account);
    if (details.currency) currencies.add(details.currency);
    if (!hasTimeOfDay) notes.add(NO_TIME_NOTE);
    if (isShortened) notes.add(SHORTENED_NOTE);
  });
  yield* between(0.9, 1, noting);
  if (sheetCount > 1) notes.add(`These trades come from ${sheetCount} sheets of the workbook.`);
  const formatNote = format.noteFor?.([...currencies]);
  if (formatNote) notes.add(formatNote);
  return {
    trades,
    accounts: [...accounts],
    currencies: [...currencies],
    unread,
    notes: [...notes],
  };
}

/** Gives a file's trades, or the next question. Add its answer to the others and call again. */
export function* readTrades(
  opened: BrokerFile,
  answers: Answers,
  local: LocalTime,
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
  const assumed = assume(file, spelling, answers, local);
  const aboutSpelling = [
    ask('dayFirst', spelling.dayFirst.unsettled, file, assumed),
    ask('decimalMark', spelling.decimalMark.unsettled, file, assumed),
  ].filter((question) => question !== null);
  const unanswered = aboutSpelling.find(({ about }) => answers[about] === undefined);
  if (unanswered) return { question: unanswered };

  const dialect = dialectOf(assumed);
  const withCountedKey = createKeyCounter();
  const rows: ReadRow[] = [];
  const unread: UnreadRow[] = [];
  let lastWithoutZone = { rows: [] as TableRow[], closedAt: -Infinity };
  const takeOrAsk = (row: TableRow) => {
    try {
      const read = readRow(row, file, dialect);
      if (read.needsZone && answers.zone === undefined) return ask('zone', [row], file, assumed);
      const { closedAt } = read.row;
      if (read.needsZone && closedAt > lastWithoutZone.closedAt) {
        lastWithoutZone = { rows: [row], closedAt };
      }
      rows.push({ ...read, row: withCountedKey(read, row.number) });
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      unread.push({ number: row.number, cause: error.message });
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
  return { ...(yield* between(0.75, 1, summarise(rows, unread, file))), answered };
}
