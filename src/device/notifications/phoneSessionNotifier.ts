import notifee from '@notifee/react-native';

import { phoneClock } from '../phoneClock';
import { alarmAt, CHANNELS, notificationOf, readAccess } from './notifeeParts';
import type { SessionNotifier } from './notificationDevice';

const NOTICE_ID = 'session';
const WARNING_ID = 'reset-warning';

export const phoneSessionNotifier: SessionNotifier = {
  async show({ endsAt, warning, ...message }) {
    await notifee.createChannels([CHANNELS.session, CHANNELS.warning]);
    const { exactAlarms } = await readAccess();
    await notifee.displayNotification(
      notificationOf(NOTICE_ID, message, 'logTrade', {
        channelId: CHANNELS.session.id,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        timeoutAfter: endsAt - phoneClock.now(),
      }),
    );
    if (warning.at <= phoneClock.now()) return;
    await notifee.createTriggerNotification(
      notificationOf(WARNING_ID, warning, 'home', {
        channelId: CHANNELS.warning.id,
        timeoutAfter: endsAt - warning.at,
      }),
      alarmAt(warning.at, exactAlarms),
    );
  },

  hide: () => notifee.cancelAllNotifications([NOTICE_ID, WARNING_ID]),
};
