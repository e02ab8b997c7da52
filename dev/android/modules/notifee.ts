import type { AndroidChannel, Notification, TimestampTrigger } from '@notifee/react-native';

import type { ModuleContext } from './context';
import { API_LEVEL } from './reactNative';

/** Which notifications a call cancels. Zero is both. */
const ONLY_DISPLAYED = 1;
const ONLY_WAITING = 2;

export function notifee({ engine, system }: ModuleContext) {
  const { phone } = system;
  const { channels, waiting, displayed } = system.notifications;
  const access = system.running().host.device.notificationAccess;

  function settings() {
    const { notifications, exactAlarms } = phone.notifications.allowed();
    return { authorizationStatus: Number(notifications), android: { alarm: Number(exactAlarms) } };
  }

  return {
    ANDROID_API_LEVEL: API_LEVEL,
    addListener: () => undefined,
    removeListeners: () => undefined,
    ...engine.promising({
      getNotificationSettings: settings,
      requestPermission: () => access.ask().then(settings),
      openNotificationSettings: () => phone.openSettings('appInfo'),
      openAlarmPermissionSettings: () => phone.openSettings('appInfo'),
      getInitialNotification: () => null,

      createChannel: ({ id }: AndroidChannel) => void channels.add(id),
      createChannels: (all: AndroidChannel[]) => all.forEach(({ id }) => channels.add(id)),
      isChannelBlocked: () => false,

      displayNotification: system.notifications.display,
      getDisplayedNotifications: () =>
        [...displayed].map(([id, notification]) => ({ id, notification })),
      createTriggerNotification: (notification: Notification, trigger: TimestampTrigger) =>
        void waiting.set(String(notification.id), { notification, trigger }),
      getTriggerNotifications: () => [...waiting.values()],
      getTriggerNotificationIds: () => [...waiting.keys()],
      cancelAllNotificationsWithIds(ids: string[], which: number) {
        for (const id of ids) {
          if (which !== ONLY_DISPLAYED) waiting.delete(id);
          if (which !== ONLY_WAITING) displayed.delete(id);
        }
      },
    }),
  };
}
