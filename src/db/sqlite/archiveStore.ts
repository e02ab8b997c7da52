import type { ImportedRow } from '@/domain/import/plan/records';
import type { ChecklistItem, DayDate } from '@/domain/model';
import { NO_FILTER } from '@/domain/review/journalFilter';

import type { ArchiveStore } from '../repository';
import type { Connection } from './connection';
import { historyReader } from './historyReader';
import { journalReader } from './journalReader';
import { DELETE_EVERY_RECORD, updateSync } from './ledgerStore';
import { reviewStore } from './reviewStore';
import { COPY_STAGED, CREATE_STAGED, DROP_STAGED, staged, stagedName } from './staging';
import { insertAll, type RowOf } from './table';
import { checklistTable, dayTable, toChecklistItem } from './tables/days';
import { importedRowTable } from './tables/imports';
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
import { wrapUpTable } from './tables/wrapUps';

const NO_LIMIT = -1;

export function archiveStore(connection: Connection): ArchiveStore {
  const { query, batch } = connection;
  const { readDays } = historyReader(connection);
  const { readJournal } = journalReader(connection);
  const { readWrapUps } = reviewStore(connection);

  return {
    async countJournal() {
      const [counts] = await query<{ days: number; trades: number }>(
        `SELECT count(*) AS days, coalesce(sum(trades), 0) AS trades
         FROM day_sessions WHERE verdict <> 'neutral' OR trades > 0`,
      );
      return counts ?? { days: 0, trades: 0 };
    },

    async countTradesChanged({ startsAt, endsAt }, limit) {
      const sql = 'SELECT 1 FROM trades WHERE updatedAt > ? AND updatedAt <= ? LIMIT ?';
      return (await query(sql, [startsAt, endsAt, limit])).length;
    },

    async readBackupDays(range) {
      const [days, wrapUps, trades, items, importedRows] = await Promise.all([
        readDays(range),
        readWrapUps(range),
        readJournal({ ...NO_FILTER, range }, null, NO_LIMIT),
        query<RowOf<ChecklistItem> & { sessionDate: DayDate }>(
          'SELECT * FROM checklist_items WHERE sessionDate BETWEEN ? AND ? ORDER BY position',
          [range.from, range.to],
        ),
        query<ImportedRow>('SELECT * FROM imported_rows WHERE sessionDate BETWEEN ? AND ?', [
          range.from,
          range.to,
        ]),
      ]);
      return days.map(({ tally, ...day }) => ({
        ...day,
        checklist: items.filter((item) => item.sessionDate === day.date).map(toChecklistItem),
        trades: trades
          .filter((trade) => trade.sessionDate === day.date)
          .sort((a, b) => a.position - b.position),
        wrapUp: wrapUps.find((wrapUp) => wrapUp.sessionDate === day.date) ?? null,
        importedRows: importedRows.filter((row) => row.sessionDate === day.date),
      }));
    },

    startStaging: () => batch([...DROP_STAGED, ...CREATE_STAGED]),

    stage(records) {
      const checklists = records.map((day) => ({ sessionDate: day.date, items: day.checklist }));
      const trades = records.flatMap((day) => day.trades);
      const importedRows = records.flatMap((day) => day.importedRows);
      const wrapUps = records.flatMap((day) => day.wrapUp ?? []);
      return batch([
        ...insertAll(staged(wrapUpTable), wrapUps),
        ...insertAll(staged(checklistTable), checklists),
        ...insertAll(staged(tradeTable), trades),
        ...insertAll(staged(screenshotTable), trades),
        ...insertAll(staged(importedRowTable), importedRows),
      ]);
    },

    swapInStaged: ({ profile, pending, rules, apps, days, checkpoint }, reminders, sync) =>
      batch([
        ...DELETE_EVERY_RECORD,
        ...COPY_STAGED,
        ...DROP_STAGED,
        ...RENEW_ALL_LOOKUPS,
        ...insertAll(profileTable, [profile]),
        ...insertAll(pendingTable, pending ? [pending] : []),
        ...insertAll(ruleTable, rules),
        ...insertAll(appTable, apps),
        ...insertAll(dayTable, days),
        ...insertAll(checkpointTable, [checkpoint]),
        ...insertAll(reminderTable, reminders),
        ...(sync ? [updateSync(sync)] : []),
      ]),

    async isStaging() {
      const sql = 'SELECT name FROM sqlite_master WHERE name = ?';
      return (await query(sql, [stagedName(tradeTable.name)])).length > 0;
    },

    dropStaged: () => batch(DROP_STAGED),
  };
}
