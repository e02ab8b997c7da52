import notifee, { RepeatFrequency } from '@notifee/react-native';

import { triggersOf } from '@/domain/reminders/triggers';
import { reminderMessage } from '@/domain/reminders/words';

import { phoneClock } from '../phoneClock';
import { alarmAt, CHANNELS, notificationOf, readAccess } from './notifeeParts';
import type { ReminderScheduler } from './notificationDevice';

export const phoneScheduler: ReminderScheduler = {
  async schedule(reminder) {
    const channelId = await notifee.createChannel(CHANNELS.reminders);
    const { exactAlarms } = await readAccess();
    const triggers = triggersOf(reminder, { now: phoneClock.now(), region: phoneClock.region() });
    // Each call is async so that one whose time has just passed, which throws, stops no other.
    return Promise.all(
      triggers.map(async ({ id, at }) =>
        notifee.createTriggerNotification(
          notificationOf(id, reminderMessage(reminder), 'home', { channelId, showTimestamp: true }),
          { ...alarmAt(at, exactAlarms), repeatFrequency: RepeatFrequency.WEEKLY },
        ),
      ),
    );
  },

  cancel: (ids) => notifee.cancelAllNotifications(ids),

  async permissionStatus() {
    const { notifications } = await readAccess();
    const isBlocked = await notifee.isChannelBlocked(CHANNELS.reminders.id);
    return notifications && !isBlocked ? 'granted' : 'denied';
  },
};
