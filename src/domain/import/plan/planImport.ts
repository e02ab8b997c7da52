import type { Ledger } from '../../lock/ledger';
import type { DayDate, LocalTime, Trade } from '../../model';
import { DAY } from '../../time/units';
import type { FileTrade } from '../fileTrade';
import { between, eachOf, type Work } from '../work';
import { addTo, type Draft, draftOf } from './draft';
import { describedTrade, newTrade, pairedTrade } from './journalTrade';
import { holdersOf, updateKnown } from './knownTrades';
import { withStoredRows } from './likeRows';
import { findOriginals, isOwn, isOwnRow } from './ownExport';
import { pairUp } from './pairing';
import { createRecorder, type Recorder } from './recorder';
import type { JournalPart, Revision } from './records';

export interface ImportRequest {
  /** The format's name. */
  source: string;
  /** In order of closing. */
  trades: FileTrade[];
  /** The ids of logged trades that the trader has parted from their pairs. */
  parted: string[];
  bringsBackDeleted: boolean;
}

export interface Pair {
  logged: Trade;
  imported: FileTrade;
  /** Its imported trade is then among the added ones. */
  isParted: boolean;
}

export interface ImportPlan {
  added: Trade[];
  pairs: Pair[];
  known: FileTrade[];
  /** Those of `known` that this file changes. */
  updated: Set<FileTrade>;
  /** Imported before and deleted since. They are left out unless the trader brings them back. */
  deleted: FileTrade[];
  /** Today's, left out until the checklist is done. */
  waiting: FileTrade[];
  /** Dated after now, and left out. */
  future: FileTrade[];
  /** Some of `added` may be corrections of trades that were imported before. */
  overlaps: boolean;
  revision: Revision;
}

const isOwnExport = ({ trades }: ImportRequest) => trades.slice(0, 1).some(isOwn);

/** A date alone stands for midday, which may be still to come on a date that has begun. */
function notAfterNow(trade: FileTrade, { now }: Draft): FileTrade {
  const isToCome = !trade.hasTimeOfDay && trade.closedAt > now;
  const hasBegun = Math.max(trade.closedAt - DAY / 2, trade.openedAt ?? 0) <= now;
  return isToCome && hasBegun ? { ...trade, closedAt: now } : trade;
}

/** Sets aside what is left out or already there. The rest is `unknown`, by day. */
function* sortOut(draft: Draft, recorder: Recorder, request: ImportRequest, journal: Trade[]) {
  const exported = isOwnExport(request) ? request.trades : [];
  const isKeyed = ({ id }: Trade) => (draft.stored.rowsOf.get(id) ?? []).some(isOwnRow);
  const originals = yield* between(0, 0, findOriginals(exported, journal, isKeyed));
  const lists: Pick<ImportPlan, 'known' | 'deleted' | 'waiting' | 'future'> = {
    known: [],
    deleted: [],
    waiting: [],
    future: [],
  };
  const unknown = new Map<DayDate, FileTrade[]>();
  const spokenFor = new Set<Trade>();

  yield* eachOf(request.trades, (inFile) => {
    const trade = notAfterNow(inFile, draft);
    if (trade.closedAt > draft.now) return lists.future.push(trade);
    const { date } = draft.days.of(trade);
    if (draft.mustWait(date)) return lists.waiting.push(trade);

    const wasImported = trade.rows.some(({ key }) => draft.stored.rows.has(key));
    const original = originals.get(inFile);
    if (original && !wasImported) recorder.take(original, trade.rows);
    const holders = original ? [original] : wasImported ? holdersOf(draft, trade) : [];
    holders.forEach((holder) => spokenFor.add(holder));
    if (holders.length > 0) return lists.known.push(trade);

    if (wasImported) lists.deleted.push(trade);
    if (!wasImported || request.bringsBackDeleted) addTo(unknown, date, trade);
  });
  return { lists, unknown, spokenFor };
}

/** What importing would do. Nothing is changed. */
export function* planImport(
  request: ImportRequest,
  journal: JournalPart,
  { ledger, localTime, newId }: { ledger: Ledger; localTime: LocalTime; newId: () => string },
): Work<ImportPlan> {
  const draft = yield* between(0, 0, draftOf(journal, ledger, localTime));
  const recorder = createRecorder(draft);
  const { overlaps, ...keyed } = yield* between(0, 0.1, withStoredRows(draft, request.trades));
  const sorting = sortOut(draft, recorder, { ...request, ...keyed }, journal.trades);
  const { lists, unknown, spokenFor } = yield* between(0.1, 0.4, sorting);
  const updated = yield* between(0.4, 0.5, updateKnown(draft, recorder, lists.known));

  const { tradesOn, rowsOf } = draft.stored;
  const isBrokers = ({ id }: Trade) => !(rowsOf.get(id) ?? []).every(isOwnRow);
  const isOurs = isOwnExport(request);
  const canPair = (trade: Trade) => !spokenFor.has(trade) && (isOurs || !isBrokers(trade));
  const parted = new Set(request.parted);
  const added: Trade[] = [];
  const pairs: Pair[] = [];
  let daysDone = 0;
  for (const [date, trades] of unknown) {
    const share = 0.5 + (0.3 * daysDone++) / unknown.size;
    const pairing = pairUp(tradesOn.get(date)?.filter(canPair) ?? [], trades, isBrokers);
    const loggedAs = yield* between(share, share, pairing);
    const taking = eachOf(trades, (imported) => {
      const logged = loggedAs.get(imported);
      if (logged) pairs.push({ logged, imported, isParted: parted.has(logged.id) });
      const isPaired = logged && !parted.has(logged.id);
      const trade = isPaired
        ? (isBrokers(logged) ? describedTrade : pairedTrade)(draft, logged, imported)
        : newTrade(draft, newId, imported);
      if (!isPaired) added.push(trade);
      recorder.take(trade, imported.rows);
    });
    yield* between(share, share, taking);
    yield share;
  }

  const { week, bulk, newDates } = yield* between(0.8, 1, draft.finish());
  const { rows, undoSteps, counts } = recorder;
  const changesTrades = counts.added + counts.revised > 0;
  const revision: Revision = {
    week,
    bulk: { ...bulk, rows, unlinkedIds: [], undoSteps: changesTrades ? undoSteps : [] },
    lastImport: changesTrades
      ? { at: draft.now, source: request.source, ...counts, newDates }
      : 'unchanged',
  };
  return { ...lists, added, pairs, updated, overlaps, revision };
}

export const countPaired = ({ pairs }: ImportPlan): number =>
  pairs.filter(({ isParted }) => !isParted).length;
