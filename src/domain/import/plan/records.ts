import type { DayDate, DaySession, Instant, Trade } from '../../model';
import type { KeyedRow } from '../fileTrade';

/** A file's row, as it is remembered. It outlives its trade, so that a deleted one stays deleted. */
export interface ImportedRow extends Omit<KeyedRow, 'costs'> {
  tradeId: string;
  /** The day that it is backed up with. */
  sessionDate: DayDate;
}

/** The part of the journal that an import or an undo can touch. */
export interface JournalPart {
  /** In date order, with their neighbours. */
  days: DaySession[];
  /** Whole days of them. */
  trades: Trade[];
  rows: ImportedRow[];
}

/** What an import did to one trade, and the rows that were remembered before it. */
export type UndoStep = { id: string; rowsWere: ImportedRow[] } & (
  | { kind: 'added'; became: Pick<Trade, 'sessionDate' | 'note' | 'tags'> }
  | { kind: 'revised'; was: Trade; became: Trade }
  | { kind: 'merged'; was: Trade }
  | { kind: 'linked' }
);

export interface LastImport {
  at: Instant;
  source: string;
  added: number;
  revised: number;
  /** The days that were made for its trades. */
  newDates: DayDate[];
}

/** What is staged beside the journal, a piece at a time. */
export interface BulkChanges {
  days: DaySession[];
  droppedDates: DayDate[];
  trades: Trade[];
  deletedIds: string[];
  /** The trades whose rows are forgotten, before `rows` are saved. */
  unlinkedIds: string[];
  rows: ImportedRow[];
  undoSteps: UndoStep[];
}

/** The changes from Monday to today, which the limits must see. */
export interface WeekChanges {
  newDays: DaySession[];
  droppedDates: DayDate[];
  saved: Trade[];
  deleted: string[];
}

export interface Revision {
  bulk: BulkChanges;
  week: WeekChanges;
  /** What can be undone afterwards. An import that changes no trade leaves that as it was. */
  lastImport: LastImport | null | 'unchanged';
}
