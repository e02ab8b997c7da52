import notifee from '@notifee/react-native';

import type { Instant } from '@/domain/model';
import type { SessionNotice } from '@/domain/reminders/sessionNotice';

import { phoneClock } from '../phoneClock';
import { CHANNELS, notificationOf } from './notifeeParts';
import type { SessionNotifier } from './notificationDevice';

const NOTICE_ID = 'session';

export const ongoingNotification = (id: string, notice: SessionNotice, shownAt: Instant) =>
  notificationOf(id, notice, 'logTrade', {
    channelId: CHANNELS.session.id,
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: notice.endsAt,
    timeoutAfter: notice.endsAt - shownAt,
  });

export const phoneSessionNotifier: SessionNotifier = {
  async show(notice) {
    await notifee.createChannel(CHANNELS.session);
    await notifee.displayNotification(ongoingNotification(NOTICE_ID, notice, phoneClock.now()));
  },

  hide: () => notifee.cancelAllNotifications([NOTICE_ID]),
};
