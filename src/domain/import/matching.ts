import { readTime } from './cells/timeCell';
import { readDirection, readResult, withoutCurrency } from './cells/wordCell';
import { type FieldColumns, type FileField, plainHeading } from './formats/format';
import type { TableRow } from './table/table';

export interface MatchableField {
  field: FileField;
  label: string;
  /** The plain headings that suggest it, the surest first. */
  suggestedBy: RegExp[];
}

const matchable = (field: FileField, label: string, ...patterns: string[]): MatchableField => ({
  field,
  label,
  suggestedBy: patterns.map((pattern) => new RegExp(`^(${pattern})$`)),
});

const PROFIT = '(pl|pnl|profit|profitloss|gainloss|gain)';
const OPEN = '(open|opened|opening|entry|entered)';
const CLOSE = '(close|closed|closing|exit|exited)';
const WHEN = '(date|datetime|time|timestamp|at)(utc.*)?';

/** What the trader can match in a table of unknown format, in the order to show it. */
export const MATCHABLE_FIELDS = [
  matchable(
    'instrument',
    'Instrument',
    'symbol|instrument|ticker',
    'market|pair|contract(name)?|item|asset|product|stock',
  ),
  matchable(
    'direction',
    'Long or short',
    `${OPEN}?direction|side|longshort|buysell|marketpos`,
    '(trade)?type|action|position',
  ),
  matchable(
    'closed',
    'Closed',
    `${CLOSE}date|dateclosed`,
    CLOSE + WHEN,
    'closed',
    '(trade)?date|day',
    WHEN,
    'close',
  ),
  matchable(
    'net',
    'P&L after costs',
    `net${PROFIT}?|${PROFIT}net`,
    `(reali[sz]ed|closed)?${PROFIT}`,
    'result',
  ),
  matchable('gross', 'P&L before costs', `gross${PROFIT}?`),
  matchable('commission', 'Commission', 'comm|commissions?|brokerage'),
  matchable('fees', 'Fees', '(total)?(fees?|charges|costs?)', 'tax(es)?'),
  matchable('swap', 'Swap', 'swaps?|rollover|financing'),
  matchable('result', 'Win or loss', 'result|outcome|winloss|status'),
  matchable('closedTime', 'Time closed, if apart', `${CLOSE}time`, 'time'),
  matchable('opened', 'Opened', `${OPEN}date|dateopened`, OPEN + WHEN, 'opened|open'),
  matchable('openedTime', 'Time opened, if apart', `${OPEN}time`),
  matchable('account', 'Account', 'account(name|id|number)?'),
  matchable('currency', 'Currency', 'currency|ccy'),
  matchable('id', 'Broker’s trade id', '(trade|position|deal|order)id|ticket'),
  matchable('size', 'Size', `${CLOSE}?(size|quantity|qty|volume)|lots?|shares|contracts`),
  matchable('entryPrice', 'Entry price', `(avg)?${OPEN}price|entry`),
  matchable('exitPrice', 'Exit price', `(avg)?${CLOSE}price|exit`),
  matchable('tags', 'Tags', 'tags?|mistakes'),
  matchable('note', 'Note', 'notes?|comments?'),
];

const isLikeADate = (cell: string) => readTime(cell, true) ?? readTime(cell, false);
const isLikeATime = (cell: string) => /^\d{1,2}:\d\d/.test(cell);

/** "Type", "Result" and "Close" can each head several things, so their cells have a say. */
const FITS: Partial<Record<FileField, (cell: string) => unknown>> = {
  direction: readDirection,
  result: readResult,
  net: (cell) => /\d/.test(cell),
  opened: isLikeADate,
  closed: isLikeADate,
  openedTime: isLikeATime,
  closedTime: isLikeATime,
};

export function guessColumns(headings: string[], firstRows: TableRow[]): FieldColumns {
  const plain = headings.map((heading) => plainHeading(withoutCurrency(heading)));
  const guess: FieldColumns = {};
  for (const { field, suggestedBy } of MATCHABLE_FIELDS) {
    const fits = FITS[field] ?? (() => true);
    const column = suggestedBy
      .flatMap((pattern) => plain.flatMap((heading, at) => (pattern.test(heading) ? [at] : [])))
      .filter((at) => !Object.values(guess).includes(at))
      .find((at) => firstRows.some(({ cells }) => fits(cells[at] ?? '')));
    if (column !== undefined) guess[field] = column;
  }
  // Beside a column of costs, a plain "Profit" is most often before them.
  const { net, ...others } = guess;
  const hasCosts = (guess.commission ?? guess.fees ?? guess.swap) !== undefined;
  const isGross = net !== undefined && hasCosts && !plain[net]?.includes('net');
  return isGross && guess.gross === undefined ? { ...others, gross: net } : guess;
}

/** What keeps a match from being used, or null. */
export function matchProblem(columns: FieldColumns): string | null {
  if (columns.instrument === undefined) return 'Choose the column with the instrument.';
  if (columns.direction === undefined) return 'Choose the column that says long or short.';
  if (columns.closed === undefined) return 'Choose the column with the closing date.';
  if ((columns.net ?? columns.gross ?? columns.result) === undefined) {
    return 'Choose the column with the P&L.';
  }
  const chosen = Object.values(columns);
  return new Set(chosen).size < chosen.length ? 'Use each column only once.' : null;
}

/** Gives a field a column, which any other field then loses. Null leaves it with none. */
export function withColumn(
  columns: FieldColumns,
  field: FileField,
  column: number | null,
): FieldColumns {
  const others = Object.entries(columns).filter(([other, at]) => other !== field && at !== column);
  return Object.fromEntries(column === null ? others : [...others, [field, column] as const]);
}
