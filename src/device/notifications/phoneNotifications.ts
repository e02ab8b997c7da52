import notifee from '@notifee/react-native';

import { readAccess } from './notifeeParts';
import type { NotificationDevice } from './notificationDevice';
import { phoneAlerts } from './phoneAlerts';
import { phoneScheduler } from './phoneScheduler';
import { phoneSessionNotifier } from './phoneSessionNotifier';
import { phoneShade } from './phoneShade';

export const phoneNotifications: NotificationDevice = {
  reminders: phoneScheduler,
  alerts: phoneAlerts,
  shade: phoneShade,
  sessionNotifier: phoneSessionNotifier,
  notificationAccess: {
    read: readAccess,
    ask: async () => void (await notifee.requestPermission()),
    openNotificationSettings: () => notifee.openNotificationSettings(),
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  },
};
