import { Damage } from '@/domain/damage';
import type { Ledger } from '@/domain/lock/ledger';
import type { ChecklistItem, ProtectedApp, Rule, Trade } from '@/domain/model';

import type { LedgerStore, Stored, Sync } from '../repository';
import type { Connection, Statement } from './connection';
import { changesTo, missingFrom, type RowOf, type Table } from './table';
import { checklistTable, type DayRow, dayTable, toChecklistItem, toDay } from './tables/days';
import { IMPORT_TABLES } from './tables/imports';
import { withLimits } from './tables/limitColumns';
import { CLEAR_LOOKUPS, renewLookups } from './tables/lookups';
import {
  appTable,
  type PendingRow,
  pendingTable,
  type ProfileRow,
  profileTable,
  reminderTable,
  ruleTable,
  toProfile,
  toRule,
  toCheckpoint,
  type CheckpointRow,
  checkpointTable,
} from './tables/settings';
import { screenshotTable, tradeTable } from './tables/trades';
import { wrapUpTable } from './tables/wrapUps';

function part<T>(table: Table<T>, recordsOf: (ledger: Ledger) => T[]) {
  const changes = (before: Ledger | null, after: Ledger) =>
    changesTo(table, before ? recordsOf(before) : [], recordsOf(after));
  return { name: table.name, changes };
}

const LEDGER_PARTS = [
  part(profileTable, ({ profile }) => [profile]),
  part(pendingTable, ({ pending }) => (pending ? [pending] : [])),
  part(ruleTable, ({ rules }) => rules),
  part(appTable, ({ apps }) => apps),
  part(dayTable, ({ days }) => days),
  part(checkpointTable, ({ checkpoint }) => [checkpoint]),
  part(checklistTable, ({ submitted }) => [submitted]),
  part(tradeTable, ({ trades }) => trades),
  part(screenshotTable, ({ trades }) => trades),
];

export const DELETE_EVERY_RECORD = [
  ...[...LEDGER_PARTS, reminderTable, wrapUpTable, ...IMPORT_TABLES].map(({ name }): Statement => [
    `DELETE FROM ${name}`,
    [],
  ]),
  ...CLEAR_LOOKUPS,
];

function lookupChanges(before: Trade[], after: Trade[]) {
  const changed = [...missingFrom(after, before), ...missingFrom(before, after)];
  const dates = new Set(changed.map((trade) => trade.sessionDate));
  return [...dates].flatMap((date) => renewLookups('?', [date]));
}

const ledgerChanges = (before: Ledger | null, after: Ledger) => [
  ...LEDGER_PARTS.flatMap(({ changes }) => changes(before, after)),
  ...lookupChanges(before?.trades ?? [], after.trades),
];

export function saving(before: Stored, { ledger, ...sync }: Stored): Statement[] {
  const erasing = before.ledger ? DELETE_EVERY_RECORD : [];
  return [...(ledger ? ledgerChanges(before.ledger, ledger) : erasing), updateSync(sync)];
}

// Moving a day's start can put an instant in its neighbour, which must then fit beside its own.
const DAYS_AROUND = `
  SELECT * FROM day_sessions WHERE date BETWEEN
    coalesce((SELECT date FROM day_sessions WHERE startsAt <= ?
      ORDER BY startsAt DESC, date DESC LIMIT 1 OFFSET 2), '0') AND
    coalesce((SELECT date FROM day_sessions WHERE startsAt > ?
      ORDER BY startsAt, date LIMIT 1 OFFSET 1), 'Z')
  ORDER BY date`;

export const updateSync = ({ logCursor, revision, isSealed }: Sync): Statement => [
  'UPDATE sync SET logCursor = ?, revision = ?, isSealed = ?',
  [logCursor, revision, isSealed],
];

export const ledgerStore = ({ query, batch }: Connection): LedgerStore => ({
  async readSync() {
    const [row] = await query<RowOf<Sync>>('SELECT * FROM sync');
    if (!row) throw new Damage('The record of the last save is missing.');
    return { ...row, isSealed: Boolean(row.isSealed) };
  },

  readDaysAround: async ({ startsAt, endsAt }) =>
    (await query<DayRow>(DAYS_AROUND, [startsAt, endsAt])).map(toDay),

  async readLatestClosedDays(limit) {
    const sql = "SELECT * FROM day_sessions WHERE state = 'closed' ORDER BY date DESC LIMIT ?";
    return (await query<DayRow>(sql, [limit])).map(toDay);
  },

  async readSettings() {
    const [[profile], [checkpoint], [today], [pending], rules, apps] = await Promise.all([
      query<ProfileRow>('SELECT * FROM profile'),
      query<CheckpointRow>('SELECT * FROM checkpoint'),
      query('SELECT 1 FROM day_sessions WHERE date IN (SELECT date FROM checkpoint)'),
      query<PendingRow>('SELECT * FROM pending_settings'),
      query<RowOf<Rule>>('SELECT * FROM rules ORDER BY sortOrder'),
      query<ProtectedApp>('SELECT * FROM protected_apps ORDER BY label COLLATE NOCASE, packageId'),
    ]);
    if (!profile && !checkpoint) return null;
    if (!profile || !checkpoint) throw new Damage('The stored profile is incomplete.');
    if (!today) throw new Damage(`The record of ${checkpoint.date} is missing.`);
    return {
      profile: toProfile(profile),
      checkpoint: toCheckpoint(checkpoint),
      pending: pending ? withLimits(pending) : null,
      rules: rules.map(toRule),
      apps,
    };
  },

  async readChecklist(date) {
    const sql = 'SELECT * FROM checklist_items WHERE sessionDate = ? ORDER BY position';
    return (await query<RowOf<ChecklistItem>>(sql, [date])).map(toChecklistItem);
  },

  save: (before, after) => batch(saving(before, after)),
});
