import notifee from '@notifee/react-native';

import { alertId } from '@/domain/reminders/alerts';

import { alarmAt, CHANNELS, notificationOf, readAccess } from './notifeeParts';
import type { AlertScheduler } from './notificationDevice';

export const phoneAlerts: AlertScheduler = {
  async schedule(alert) {
    await notifee.createChannel(CHANNELS.alerts);
    const { exactAlarms } = await readAccess();
    await notifee.createTriggerNotification(
      notificationOf(alertId(alert), alert, 'home', {
        channelId: CHANNELS.alerts.id,
        timeoutAfter: alert.endsAt - alert.at,
      }),
      alarmAt(alert.at, exactAlarms),
    );
  },

  cancel: (ids) => notifee.cancelAllNotifications(ids),
};
