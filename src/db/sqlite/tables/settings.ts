import type { Checkpoint } from '@/domain/lock/checkpoint';
import type { PendingSettings, Profile, ProtectedApp, Reminder, Rule } from '@/domain/model';

import type { RowOf, Table } from '../table';
import { type LimitColumns, limitColumns, withLimits } from './limitColumns';

export type ProfileRow = RowOf<Omit<Profile, 'limits'>> & LimitColumns;
export type PendingRow = Omit<PendingSettings, 'limits'> & LimitColumns;
export type CheckpointRow = { date: string; details: string };
export type ReminderRow = RowOf<Reminder, 'weekdays' | 'notificationIds'>;

export const profileTable: Table<Profile> = {
  name: 'profile',
  key: 'id',
  toRows: ({ limits, ...profile }) => [{ ...profile, ...limitColumns(limits) }],
};

export const toProfile = (row: ProfileRow): Profile => ({
  ...withLimits(row),
  strict: Boolean(row.strict),
});

export const pendingTable: Table<PendingSettings> = {
  name: 'pending_settings',
  key: 'effectiveDate',
  toRows: ({ limits, effectiveDate }) => [{ effectiveDate, ...limitColumns(limits) }],
};

export const ruleTable: Table<Rule> = { name: 'rules', key: 'id', toRows: (rule) => [{ ...rule }] };

export const toRule = (row: RowOf<Rule>): Rule => ({ ...row, enabled: Boolean(row.enabled) });

export const appTable: Table<ProtectedApp> = {
  name: 'protected_apps',
  key: 'packageId',
  toRows: (app) => [{ ...app }],
};

export const checkpointTable: Table<Checkpoint> = {
  name: 'checkpoint',
  key: 'date',
  toRows: ({ date, ...details }) => [{ date, details: JSON.stringify(details) }],
};

export const toCheckpoint = ({ date, details }: CheckpointRow): Checkpoint => ({
  date,
  ...(JSON.parse(details) as Omit<Checkpoint, 'date'>),
});

export const reminderTable: Table<Reminder> = {
  name: 'reminders',
  key: 'id',
  toRows: (reminder) => [
    {
      ...reminder,
      weekdays: JSON.stringify(reminder.weekdays),
      notificationIds: JSON.stringify(reminder.notificationIds),
    },
  ],
};

export const toReminder = (row: ReminderRow): Reminder => ({
  ...row,
  enabled: Boolean(row.enabled),
  weekdays: JSON.parse(row.weekdays) as number[],
  notificationIds: JSON.parse(row.notificationIds) as string[],
});
