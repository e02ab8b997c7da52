import type { ChecklistItem, DayDate } from '@/domain/model';
import { NO_FILTER } from '@/domain/review/journalFilter';

import type { ArchiveStore } from '../repository';
import type { Connection, Statement } from './connection';
import { historyReader } from './historyReader';
import { journalReader } from './journalReader';
import { DELETE_EVERY_RECORD } from './ledgerStore';
import { insertInto, type RowOf, type Table } from './table';
import { checklistTable, dayTable, toChecklistItem } from './tables/days';
import { RENEW_ALL_LOOKUPS } from './tables/lookups';
import {
  appTable,
  pendingTable,
  profileTable,
  reminderTable,
  ruleTable,
  checkpointTable,
} from './tables/settings';
import { screenshotTable, tradeTable } from './tables/trades';

const NO_LIMIT = -1;

// Ordinary tables, because SQLite may keep temporary ones in memory.
const stagedName = (name: string) => `staged_${name}`;
const staged = <T>(table: Table<T>): Table<T> => ({ ...table, name: stagedName(table.name) });

const forEachStaged = (sql: (copy: string, live: string) => string) =>
  [checklistTable, tradeTable, screenshotTable].map(({ name }): Statement => [
    sql(stagedName(name), name),
    [],
  ]);

const CREATE_STAGED = forEachStaged(
  (copy, live) => `CREATE TABLE ${copy} AS SELECT * FROM ${live} LIMIT 0`,
);
const COPY_STAGED = forEachStaged((copy, live) => `INSERT INTO ${live} SELECT * FROM ${copy}`);
const DROP_STAGED = forEachStaged((copy) => `DROP TABLE IF EXISTS ${copy}`);

const insertAll = <T>(table: Table<T>, records: T[]) =>
  records.flatMap((record) => insertInto(table, record));

export function archiveStore(connection: Connection): ArchiveStore {
  const { query, batch } = connection;
  const { readDays } = historyReader(connection);
  const { readJournal } = journalReader(connection);

  return {
    async countJournal() {
      const [counts] = await query<{ days: number; trades: number }>(
        `SELECT count(*) AS days, coalesce(sum(trades), 0) AS trades
         FROM day_sessions WHERE verdict <> 'neutral' OR trades > 0`,
      );
      return counts ?? { days: 0, trades: 0 };
    },

    async readBackupDays(range) {
      const [days, trades, items] = await Promise.all([
        readDays(range),
        readJournal({ ...NO_FILTER, range }, null, NO_LIMIT),
        query<RowOf<ChecklistItem> & { sessionDate: DayDate }>(
          'SELECT * FROM checklist_items WHERE sessionDate BETWEEN ? AND ? ORDER BY position',
          [range.from, range.to],
        ),
      ]);
      return days.map(({ tally, ...day }) => ({
        ...day,
        checklist: items.filter((item) => item.sessionDate === day.date).map(toChecklistItem),
        trades: trades
          .filter((trade) => trade.sessionDate === day.date)
          .sort((a, b) => a.position - b.position),
      }));
    },

    startStaging: () => batch([...DROP_STAGED, ...CREATE_STAGED]),

    stage: (records) =>
      batch(
        records.flatMap(({ date, checklist, trades }) => [
          ...insertInto(staged(checklistTable), { sessionDate: date, items: checklist }),
          ...insertAll(staged(tradeTable), trades),
          ...insertAll(staged(screenshotTable), trades),
        ]),
      ),

    swapInStaged: ({ profile, pending, rules, apps, days, checkpoint }, reminders) =>
      batch([
        ...DELETE_EVERY_RECORD,
        ...COPY_STAGED,
        ...DROP_STAGED,
        ...RENEW_ALL_LOOKUPS,
        ...insertInto(profileTable, profile),
        ...insertAll(pendingTable, pending ? [pending] : []),
        ...insertAll(ruleTable, rules),
        ...insertAll(appTable, apps),
        ...insertAll(dayTable, days),
        ...insertInto(checkpointTable, checkpoint),
        ...insertAll(reminderTable, reminders),
      ]),

    async isStaging() {
      const sql = 'SELECT name FROM sqlite_master WHERE name = ?';
      return (await query(sql, [stagedName(tradeTable.name)])).length > 0;
    },

    dropStaged: () => batch(DROP_STAGED),
  };
}
