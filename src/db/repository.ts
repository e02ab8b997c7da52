import type { BackupDay } from '@/domain/backup/records';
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
import type { DayVerdict } from '@/domain/review/streak';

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
  /** Newest first. */
  readLatestTrades(limit: number): Promise<Pick<Trade, 'instrument' | 'direction'>[]>;
  /** From each day's stored tally. */
  readDayNets(dates: DayDate[]): Promise<Record<DayDate, Amount | null>>;
  countScreenshots(): Promise<number>;
  readScreenshotNames(): Promise<string[]>;
}

export interface HistoryReader {
  /** In date order. */
  readDays(range: DateRange): Promise<DaySession[]>;
  /** The days that History lists, newest first. */
  readListedDays(before: DayDate | null, limit: number): Promise<DaySession[]>;
  /** Every day that is not neutral. */
  readVerdicts(): Promise<DayVerdict[]>;
  /** The net of each day with this verdict that has one. */
  readNets(verdict: Verdict, upTo: DayDate): Promise<Amount[]>;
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
  readBackupDays(range: DateRange): Promise<BackupDay[]>;
  startStaging(): Promise<void>;
  /** Their checklists, trades and screenshots. The days themselves come with the calendar. */
  stage(records: BackupDay[]): Promise<void>;
  /** Replaces every record and ends the staging, all or nothing. */
  swapInStaged(calendar: Calendar, reminders: Reminder[]): Promise<void>;
  isStaging(): Promise<boolean>;
  dropStaged(): Promise<void>;
}

export type Repository = LedgerStore & JournalReader & HistoryReader & ReminderStore & ArchiveStore;
