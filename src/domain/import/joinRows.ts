import { type FileTrade, tradeOf, type KeyedRow } from './fileTrade';
import type { Format } from './formats/format';
import type { ReadRow } from './row/readRow';
import { between, eachOf, sortedBy, type Work } from './work';

interface Group {
  first: ReadRow;
  rows: KeyedRow[];
  closedAt: number;
}

const startOf = ({ row }: ReadRow) => row.openedAt ?? row.closedAt;

/** Rows of one time can be put in order only by the way in which the file runs. */
function* oldestFirst(rows: ReadRow[]): Work<ReadRow[]> {
  let lean = 0;
  let previous: number | null = null;
  yield* eachOf(rows, ({ row: { closedAt } }) => {
    lean += Math.sign(closedAt - (previous ?? closedAt));
    previous = closedAt;
  });
  return lean < 0 ? [...rows].reverse() : rows;
}

/** One of the two opens as the other closes, and only seconds could tell which came first. */
const touches = ({ first, closedAt }: Group, read: ReadRow) =>
  startOf(read) === closedAt || read.row.closedAt === startOf(first);

/** Gives the trades in order of closing, and whether seconds that the file lacks might change them. */
export function* joinRows(
  rows: ReadRow[],
  joins: Format['joins'],
): Work<{ trades: FileTrade[]; needsSeconds: boolean }> {
  const belongsTo = ({ first, closedAt }: Group, start: number) =>
    start === startOf(first) || (joins === 'overlapping' && start < closedAt);
  const groups: Group[] = [];
  const latest = new Map<string, Group>();
  let needsSeconds = false;
  const inOrder = joins ? rows : yield* between(0, 0, oldestFirst(rows));
  const byOpening = yield* between(0, 0.2, sortedBy(inOrder, startOf));
  const grouping = eachOf(byOpening, (read) => {
    const group = latest.get(read.position);
    if (group && joins === 'overlapping' && !read.hasSeconds) needsSeconds ||= touches(group, read);
    if (group && belongsTo(group, startOf(read))) {
      group.rows.push(read.row);
      group.closedAt = Math.max(group.closedAt, read.row.closedAt);
      return;
    }
    const started = { first: read, rows: [read.row], closedAt: read.row.closedAt };
    groups.push(started);
    if (joins) latest.set(read.position, started);
  });
  yield* between(0.2, 0.3, grouping);

  const byClosing = yield* between(
    0.3,
    0.5,
    sortedBy(groups, ({ closedAt }) => closedAt),
  );
  const trades: FileTrade[] = [];
  const summing = eachOf(byClosing, ({ first, rows }) => {
    trades.push({ ...first.details, ...tradeOf(rows, first.statedResult) });
  });
  yield* between(0.5, 1, summing);
  return { trades, needsSeconds };
}
