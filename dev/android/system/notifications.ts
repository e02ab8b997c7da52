import type { Notification, TimestampTrigger } from '@notifee/react-native';

import type { Phone } from '../../../test/phone/phone';

/** What notifee keeps between the app's processes, in the shapes that its JavaScript sends. */
export function createNotifications(phone: Phone) {
  const channels = new Set<string>();
  const waiting = new Map<string, { notification: Notification; trigger: TimestampTrigger }>();
  const displayed = new Map<string, Notification>();

  /** As on Android, one without permission or a channel is dropped in silence. */
  function display(notification: Notification) {
    const hasChannel = channels.has(notification.android?.channelId ?? '');
    if (hasChannel && phone.notifications.allowed().notifications) {
      displayed.set(String(notification.id), notification);
    }
  }

  /** Waits for the soonest trigger and shows it. It does not repeat unless the app sets it again. */
  function fireNext() {
    const [next] = [...waiting.values()].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp);
    if (!next) throw new Error('No notification is waiting.');
    phone.wait(next.trigger.timestamp - phone.now());
    waiting.delete(String(next.notification.id));
    display(next.notification);
    return next.notification;
  }

  return { channels, waiting, displayed, display, fireNext };
}
