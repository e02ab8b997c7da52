import type { Trade } from '../../model';
import type { KeyedRow } from '../fileTrade';
import type { Draft } from './draft';
import type { ImportedRow, UndoStep } from './records';

/** Makes an import's changes in a draft, and notes how to take each one back. */
export function createRecorder(draft: Draft) {
  const { stored } = draft;
  const rows: ImportedRow[] = [];
  const undoSteps: UndoStep[] = [];
  const counts = { added: 0, revised: 0 };

  /** Remembers the rows as this trade's, and saves it unless it is the stored one. */
  function take(became: Trade, itsRows: KeyedRow[]): void {
    const { id, sessionDate, note, tags } = became;
    const rowsWere = [...(stored.rowsOf.get(id) ?? [])];
    for (const { key, net, openedAt, closedAt } of itsRows) {
      const earlier = stored.rows.get(key);
      if (earlier && earlier.tradeId !== id) rowsWere.push(earlier);
      rows.push({ key, net, openedAt, closedAt, tradeId: id, sessionDate });
    }

    const was = stored.trades.get(id);
    if (was === became) {
      undoSteps.push({ kind: 'linked', id, rowsWere });
      return;
    }
    draft.save(became);
    counts[was ? 'revised' : 'added']++;
    undoSteps.push(
      was
        ? { kind: 'revised', id, rowsWere, was, became }
        : { kind: 'added', id, rowsWere, became: { sessionDate, note, tags } },
    );
  }

  /** Removes a trade whose rows another takes. */
  function mergeAway(was: Trade): void {
    draft.remove(was.id);
    counts.revised++;
    undoSteps.push({ kind: 'merged', id: was.id, rowsWere: [], was });
  }

  return { take, mergeAway, rows, undoSteps, counts };
}

export type Recorder = ReturnType<typeof createRecorder>;
