import notifee from '@notifee/react-native';

import { phoneClock } from '../phoneClock';
import { CHANNELS, notificationOf } from './notifeeParts';
import type { SessionNotifier } from './notificationDevice';

const NOTICE_ID = 'session';

export const phoneSessionNotifier: SessionNotifier = {
  async show(notice) {
    await notifee.createChannel(CHANNELS.session);
    await notifee.displayNotification(
      notificationOf(NOTICE_ID, notice, 'logTrade', {
        channelId: CHANNELS.session.id,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        timeoutAfter: notice.endsAt - phoneClock.now(),
      }),
    );
  },

  hide: () => notifee.cancelAllNotifications([NOTICE_ID]),
};
