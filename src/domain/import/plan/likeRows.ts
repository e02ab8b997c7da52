import type { Instant } from '../../model';
import { DAY, MINUTE, SECOND } from '../../time/units';
import type { FileTrade, KeyedRow } from '../fileTrade';
import { readKey } from '../row/rowKey';
import { between, eachOf, type Work } from '../work';
import { addTo, type Draft } from './draft';
import { isOwnRow } from './ownExport';

function describe(row: KeyedRow) {
  const { account, subject, id } = readKey(row.key);
  const likeness = `${subject}|${row.net}|${Math.floor(row.closedAt / MINUTE)}`;
  const place = `${account}|${subject}|${Math.floor(row.closedAt / DAY)}`;
  return { row, account, id, likeness, place };
}

type Described = ReturnType<typeof describe>;

const secondOf = (at: Instant) => Math.floor((at % MINUTE) / SECOND);
const agree = <Value>(a: Value, b: Value) => !a || !b || a === b;

/** What either file lacks is no difference. */
const isSameRow = (a: Described, b: Described) =>
  agree(a.account, b.account) &&
  agree(a.id, b.id) &&
  agree(secondOf(a.row.closedAt), secondOf(b.row.closedAt));

/**
 * A file that is saved again may lose its seconds or a column, and so its keys. Puts the stored row
 * in the place of each such one. `overlaps` tells that a row is still new where a stored row of its
 * day and instrument is missing from the file, as when a figure was corrected.
 */
export function* withStoredRows(
  { stored }: Draft,
  fileTrades: FileTrade[],
): Work<{ trades: FileTrade[]; overlaps: boolean }> {
  const asTheyAre = { trades: fileTrades, overlaps: false };
  if (stored.rows.size === 0) return asTheyAre;

  const claimed = new Set<string>();
  const missed: KeyedRow[] = [];
  const claiming = eachOf(fileTrades, ({ rows }) => {
    for (const row of rows) {
      if (stored.rows.has(row.key)) claimed.add(row.key);
      else if (!isOwnRow(row)) missed.push(row);
    }
  });
  yield* between(0, 0.2, claiming);
  if (missed.length === 0) return asTheyAre;

  const unclaimed = new Map<string, Described[]>();
  const indexing = eachOf([...stored.rows.values()], ({ key, net, openedAt, closedAt }) => {
    if (claimed.has(key) || isOwnRow({ key })) return;
    const described = describe({ key, net, openedAt, closedAt, costs: null });
    addTo(unclaimed, described.likeness, described);
  });
  yield* between(0.2, 0.4, indexing);
  if (unclaimed.size === 0) return asTheyAre;

  const found = new Map<KeyedRow, KeyedRow>();
  const newAt = new Set<string>();
  const matching = eachOf(missed, (row) => {
    const described = describe(row);
    const alike = unclaimed.get(described.likeness) ?? [];
    const at = alike.findIndex((other) => isSameRow(described, other));
    const [same] = at < 0 ? [] : alike.splice(at, 1);
    if (same) found.set(row, same.row);
    else newAt.add(described.place);
  });
  yield* between(0.4, 0.8, matching);

  let overlaps = false;
  const checking = eachOf([...unclaimed.values()], (left) => {
    overlaps ||= left.some(({ place }) => newAt.has(place));
  });
  yield* between(0.8, 0.9, checking);
  if (found.size === 0) return { trades: fileTrades, overlaps };

  const trades: FileTrade[] = [];
  const replacing = eachOf(fileTrades, (trade) => {
    trades.push({ ...trade, rows: trade.rows.map((row) => found.get(row) ?? row) });
  });
  yield* between(0.9, 1, replacing);
  return { trades, overlaps };
}
