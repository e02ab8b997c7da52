import type { Instant, Trade } from '../../model';
import { MINUTE } from '../../time/units';
import { type FileTrade, tradeOf, type KeyedRow } from '../fileTrade';
import { between, eachOf, type Work } from '../work';
import type { Draft } from './draft';
import { updatedTrade } from './journalTrade';
import { isOwnRow } from './ownExport';
import type { Recorder } from './recorder';

const holderOf = ({ stored }: Draft, { key }: KeyedRow) =>
  stored.trades.get(stored.rows.get(key)?.tradeId ?? '');

/** The journal's trades that were made from any of this one's rows. */
export const holdersOf = (draft: Draft, { rows }: FileTrade): Trade[] => [
  ...new Set(rows.flatMap((row) => holderOf(draft, row) ?? [])),
];

const brokerRowsOf = ({ stored }: Draft, { id }: Trade): KeyedRow[] =>
  (stored.rowsOf.get(id) ?? [])
    .filter((row) => !isOwnRow(row))
    .map((row) => ({ ...row, costs: null }));

/** A spreadsheet drops seconds, and may hide a column. */
const isNewTime = (known: Instant | null, at: Instant | null) =>
  at !== null && (known === null || (at !== known && at !== known - (known % MINUTE)));

function isNews(draft: Draft, row: KeyedRow): boolean {
  const known = holderOf(draft, row) && draft.stored.rows.get(row.key);
  return (
    known?.net !== row.net ||
    isNewTime(known.closedAt, row.closedAt) ||
    isNewTime(known.openedAt, row.openedAt)
  );
}

const isBare = ({ note, tags, screenshots }: Trade) =>
  note === null && tags.length + screenshots.length === 0;

interface Update {
  rows: KeyedRow[];
  absorbs: Trade[];
  from: FileTrade[];
}

/** Gives known trades the rows that a later file adds or changes. Returns those that had any. */
export function* updateKnown(
  draft: Draft,
  recorder: Recorder,
  known: FileTrade[],
): Work<Set<FileTrade>> {
  const updates = new Map<Trade, Update>();
  const absorbedBy = new Map<Trade, Trade>();

  function updateOf(holder: Trade): Update {
    const trade = absorbedBy.get(holder) ?? holder;
    const update = updates.get(trade) ?? { rows: [], absorbs: [], from: [] };
    updates.set(trade, update);
    return update;
  }

  const gathering = eachOf(known, (imported) => {
    const news = imported.rows.filter((row) => !isOwnRow(row) && isNews(draft, row));
    const [first, ...others] = news.length > 0 ? holdersOf(draft, imported) : [];
    if (!first) return;
    // A new row can show that two trades were one. One with words or pictures of its own stays.
    for (const other of others) {
      if (!isBare(other) || updates.has(other) || absorbedBy.has(other)) continue;
      updateOf(first).absorbs.push(other);
      absorbedBy.set(other, absorbedBy.get(first) ?? first);
    }
    for (const row of news) {
      const update = updateOf(holderOf(draft, row) ?? first);
      update.rows.push(row);
      update.from.push(imported);
    }
  });
  yield* between(0, 0.5, gathering);

  const updated = new Set<FileTrade>();
  const updating = eachOf([...updates], ([trade, { rows, absorbs, from }]) => {
    const earlier = [trade, ...absorbs].flatMap((holder) => brokerRowsOf(draft, holder));
    const figures = tradeOf([
      ...new Map([...earlier, ...rows].map((row) => [row.key, row])).values(),
    ]);
    const was = tradeOf(brokerRowsOf(draft, trade));
    absorbs.forEach(recorder.mergeAway);
    const is = { ...figures, hasTimeOfDay: from.every(({ hasTimeOfDay }) => hasTimeOfDay) };
    recorder.take(updatedTrade(draft, trade, was, is), figures.rows);
    from.forEach((imported) => updated.add(imported));
  });
  yield* between(0.5, 1, updating);
  return updated;
}
