import notifee from '@notifee/react-native';

import { alertId, NOTICE_KIND } from '@/domain/reminders/alerts';

import { alarmAt, CHANNELS, notificationOf, readAccess } from './notifeeParts';
import type { AlertScheduler } from './notificationDevice';
import { ongoingNotification } from './phoneSessionNotifier';

export const phoneAlerts: AlertScheduler = {
  async schedule(alert) {
    const [id, isNotice] = [alertId(alert), alert.kind === NOTICE_KIND];
    await notifee.createChannel(isNotice ? CHANNELS.session : CHANNELS.alerts);
    const { exactAlarms } = await readAccess();
    await notifee.createTriggerNotification(
      isNotice
        ? ongoingNotification(id, alert, alert.at)
        : notificationOf(id, alert, 'home', {
            channelId: CHANNELS.alerts.id,
            timeoutAfter: alert.endsAt - alert.at,
          }),
      alarmAt(alert.at, exactAlarms),
    );
  },

  cancel: (ids) => notifee.cancelAllNotifications(ids),
};
