import type { BackupDay } from '@/domain/backup/records';
import type {
  BulkChanges,
  ImportedRow,
  LastImport,
  Revision,
  UndoStep,
} from '@/domain/import/plan/records';
import type { WrappedDay } from '@/domain/insights/rulesKept';
import type { ReviewedTrade } from '@/domain/insights/slices';
import type { Calendar, Ledger } from '@/domain/lock/ledger';
import type {
  Amount,
  ChecklistItem,
  DayDate,
  DaySession,
  Reminder,
  Span,
  Trade,
  Verdict,
} from '@/domain/model';
import type { DateRange, JournalFilter, TradeKey } from '@/domain/review/journalFilter';
import type { JournalTotals } from '@/domain/review/journalTotals';
import type { DayVerdict } from '@/domain/review/streak';
import type { WrapUp } from '@/domain/review/wrapUp';
import type { UsedTag } from '@/domain/tags';

/** How the database stands to the blocker's files. It outlives "Delete all data" and a restore. */
export interface Sync {
  /** The last log number that the database holds. */
  logCursor: number;
  /** Counts the saves, so that a spare copy can tell whether it is ahead. */
  revision: number;
  /** The seal was in place at the last save, so a missing one was broken on purpose. */
  isSealed: boolean;
}

export interface Stored extends Sync {
  /** Null before onboarding. */
  ledger: Ledger | null;
}

export interface LedgerStore {
  readSync(): Promise<Sync>;
  /** Null before onboarding. */
  readSettings(): Promise<Omit<Calendar, 'days'> | null>;
  /** In date order: the days that a span touches, and two more on each side. */
  readDaysAround(span: Span): Promise<DaySession[]>;
  readLatestClosedDays(limit: number): Promise<DaySession[]>;
  readChecklist(date: DayDate): Promise<ChecklistItem[]>;
  /** Writes the difference, all or nothing. Saving no ledger deletes every record. */
  save(before: Stored, after: Stored): Promise<void>;
}

export interface JournalReader {
  readTrade(id: string): Promise<Trade | null>;
  /** In the order saved. */
  readTradesOn(date: DayDate): Promise<Trade[]>;
  /** Newest first, going on from `after`. */
  readJournal(filter: JournalFilter, after: TradeKey | null, limit: number): Promise<Trade[]>;
  /** The last saved first, leaving out the days after `upTo`. */
  readLatestTrades(
    upTo: DayDate,
    limit: number,
  ): Promise<Pick<Trade, 'instrument' | 'direction' | 'tags'>[]>;
  countScreenshots(): Promise<number>;
  readScreenshotNames(): Promise<string[]>;
}

export interface TotalsReader {
  /** From each day's stored tally. */
  sumDays(range: DateRange): Promise<JournalTotals>;
  /** Goes from the earliest day that has a match, and says where it stopped if it took `mostDays`. */
  sumMatches(
    filter: JournalFilter,
    mostDays: number,
  ): Promise<{ totals: JournalTotals; stoppedAt: DayDate | null }>;
}

export interface TagStore {
  /** The most used first. */
  readTags(): Promise<UsedTag[]>;
  /** Gives a tag a new name on every trade, or with none removes it. All or nothing. */
  retag(tag: string, name: string | null): Promise<void>;
}

export interface HistoryReader {
  /** In date order. */
  readDays(range: DateRange): Promise<DaySession[]>;
  /** The days that History lists, newest first. None is after today. */
  readListedDays(before: DayDate | null, limit: number): Promise<DaySession[]>;
  /** Every day that is not neutral. */
  readVerdicts(): Promise<DayVerdict[]>;
  /** How many days have this verdict, and the net of each that has one. */
  readNets(verdict: Verdict, range: DateRange): Promise<{ days: number; nets: Amount[] }>;
}

export interface ReviewStore {
  /** In order of time, going on from `after`. */
  readTradesInOrder(
    range: DateRange,
    after: TradeKey | null,
    limit: number,
  ): Promise<ReviewedTrade[]>;
  /** In date order, each with its day's net. */
  readWrappedDays(range: DateRange, limit: number): Promise<WrappedDay[]>;
  readWrapUps(range: DateRange): Promise<WrapUp[]>;
  /** The latest date that had a checklist. */
  readLastSessionDate(upTo: DayDate): Promise<DayDate | null>;
  saveWrapUp(wrapUp: WrapUp): Promise<void>;
}

export interface ReminderStore {
  readReminders(): Promise<Reminder[]>;
  saveReminder(reminder: Reminder): Promise<void>;
  deleteReminder(id: string): Promise<void>;
}

/** A restore stages its journal beside the live one, a part at a time, and then swaps them. */
export interface ArchiveStore {
  /** The days that History lists, and every trade. */
  countJournal(): Promise<{ days: number; trades: number }>;
  /** Those saved or edited after the span's start and by its end, counting no further than `limit`. */
  countTradesChanged(span: Span, limit: number): Promise<number>;
  readBackupDays(range: DateRange): Promise<BackupDay[]>;
  startStaging(): Promise<void>;
  /** All that belongs to them. The days themselves come with the calendar. */
  stage(records: BackupDay[]): Promise<void>;
  /** Replaces every record and ends the staging, all or nothing. */
  swapInStaged(calendar: Calendar, reminders: Reminder[], sync?: Sync): Promise<void>;
  isStaging(): Promise<boolean>;
  dropStaged(): Promise<void>;
}

/** An import, or its undoing, is staged as a restore is. */
export interface ImportStore {
  /** The ids of the trades that were made from these rows, deleted ones too. */
  readHoldersOf(keys: string[]): Promise<string[]>;
  readImportedRows(tradeIds: string[]): Promise<ImportedRow[]>;
  readDatesOf(tradeIds: string[]): Promise<DayDate[]>;
  readLastImport(): Promise<LastImport | null>;
  /** Pieces count from 0. Null after the last. */
  readUndoSteps(piece: number): Promise<UndoStep[] | null>;
  stageChanges(changes: BulkChanges): Promise<void>;
  /** Writes the ledger's difference and what is staged, and ends the staging, all or nothing. */
  saveWithStaged(before: Stored, after: Stored, lastImport: Revision['lastImport']): Promise<void>;
}

export type Repository = LedgerStore &
  JournalReader &
  TotalsReader &
  TagStore &
  HistoryReader &
  ReviewStore &
  ReminderStore &
  ArchiveStore &
  ImportStore;
