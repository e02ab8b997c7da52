import type { ReminderStore } from '../repository';
import type { Connection } from './connection';
import { deleteFrom, insertAll } from './table';
import { type ReminderRow, reminderTable, toReminder } from './tables/settings';

export const reminderStore = ({ query, batch }: Connection): ReminderStore => ({
  readReminders: async () =>
    (await query<ReminderRow>('SELECT * FROM reminders ORDER BY time, id')).map(toReminder),
  saveReminder: (reminder) =>
    batch([deleteFrom(reminderTable, reminder.id), ...insertAll(reminderTable, [reminder])]),
  deleteReminder: (id) => batch([deleteFrom(reminderTable, id)]),
});
