import isEqual from 'fast-deep-equal';

import type { Ledger } from '../../lock/ledger';
import type { DaySession, LocalTime, Trade } from '../../model';
import { between, eachOf, type Work } from '../work';
import { type Draft, draftOf } from './draft';
import type { ImportedRow, JournalPart, LastImport, Revision, UndoStep } from './records';

export interface UndoPlan {
  removed: number;
  restored: number;
  /** Imported trades that stay, because they have since been given a note, a tag or a picture. */
  kept: number;
  revision: Revision;
}

const hasGained = (trade: Trade, imported: Pick<Trade, 'note' | 'tags'>) =>
  trade.screenshots.length > 0 ||
  trade.tags.length > imported.tags.length ||
  (trade.note !== null && trade.note !== imported.note);

function backOnItsDay(draft: Draft, was: Trade) {
  const { date } = draft.days.of({ tradingDay: was.sessionDate, closedAt: was.loggedAt });
  return { sessionDate: date, position: draft.takePosition(date, was.position) };
}

/** The amount, the time and the words each go back, unless the trader has changed them since. */
function reverted(draft: Draft, trade: Trade, was: Trade, became: Trade): Trade {
  const { pnl, result, loggedAt, openedAt, afterClose, notLogged, note, tags } = was;
  const hasItsAmount = trade.pnl === became.pnl && trade.result === became.result;
  const hasItsTime = trade.loggedAt === became.loggedAt;
  return {
    ...trade,
    ...(hasItsAmount && { pnl, result }),
    ...(hasItsTime && { loggedAt, openedAt, afterClose, notLogged }),
    ...(hasItsTime && trade.sessionDate !== was.sessionDate && backOnItsDay(draft, was)),
    ...(trade.note === became.note && { note }),
    ...(isEqual(trade.tags, became.tags) && { tags }),
    updatedAt: trade.updatedAt === became.updatedAt ? was.updatedAt : trade.updatedAt,
  };
}

/** What undoing the latest import would do. Nothing is changed. */
export function* planUndo(
  { newDates, steps }: LastImport & { steps: UndoStep[] },
  journal: JournalPart,
  { ledger, localTime }: { ledger: Ledger; localTime: LocalTime },
): Work<UndoPlan> {
  const draft = yield* between(0, 0, draftOf(journal, ledger, localTime));
  const counts = { removed: 0, restored: 0, kept: 0 };
  const spareDates = new Set(newDates);
  const unlinkedIds: string[] = [];
  const rows: ImportedRow[] = [];

  const undoing = eachOf(steps, (step) => {
    const trade = draft.stored.trades.get(step.id);
    if (trade && step.kind === 'added' && hasGained(trade, step.became)) {
      spareDates.delete(step.became.sessionDate);
      counts.kept++;
      return;
    }
    unlinkedIds.push(step.id);
    step.rowsWere.forEach((row) => rows.push(row));
    if (step.kind === 'merged') {
      draft.save({ ...step.was, ...backOnItsDay(draft, step.was) });
      counts.restored++;
    } else if (trade && step.kind === 'revised') {
      draft.save(reverted(draft, trade, step.was, step.became));
      counts.restored++;
    } else if (trade && step.kind === 'added') {
      draft.remove(trade.id);
      counts.removed++;
    }
  });
  yield* between(0, 0.5, undoing);

  const isSpare = ({ date, events, limitsSnapshot, firstLogged }: DaySession) =>
    spareDates.has(date) &&
    date !== draft.today &&
    limitsSnapshot === null &&
    events.length + firstLogged.length === 0;
  const { week, bulk } = yield* between(0.5, 1, draft.finish(isSpare));
  return {
    ...counts,
    revision: { week, bulk: { ...bulk, rows, unlinkedIds, undoSteps: [] }, lastImport: null },
  };
}
