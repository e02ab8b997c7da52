import notifee, {
  AlarmType,
  type AndroidChannel,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Notification,
  type NotificationAndroid,
  type TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';

import type { Instant } from '@/domain/model';
import type { Message } from '@/domain/reminders/alerts';

import type { Destination } from './notificationDevice';

export const CHANNELS = {
  reminders: {
    id: 'reminders',
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  session: {
    id: 'session',
    name: 'Open session',
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  },
  alerts: {
    // Android keeps the trader's choices for a channel by its id, so this stays as first released.
    id: 'reset-warning',
    name: 'Session alerts',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
} satisfies Record<string, AndroidChannel>;

export async function readAccess() {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  return {
    notifications: authorizationStatus === AuthorizationStatus.AUTHORIZED,
    // Before Android 12 there is no such setting, and every alarm may be exact.
    exactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

/** notifee reads a title and a body as HTML. */
const asText = (text: string) => text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

export const notificationOf = (
  id: string,
  { title, body }: Message,
  opens: Destination,
  android: NotificationAndroid,
): Notification => ({
  id,
  title: asText(title),
  body: asText(body),
  data: { opens, title },
  android: { smallIcon: 'ic_notification', pressAction: { id: 'default' }, ...android },
});

/** Without the permission, notifee drops an exact alarm and says nothing. */
export const alarmAt = (timestamp: Instant, isExact: boolean): TimestampTrigger => ({
  type: TriggerType.TIMESTAMP,
  timestamp,
  alarmManager: {
    type: isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  },
});
