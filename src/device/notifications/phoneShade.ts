import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';

import { isReminderTrigger } from '@/domain/reminders/triggers';

import type { Destination, NotificationShade, ShadeListener } from './notificationDevice';

const listeners = new Set<ShadeListener>();

const destinationOf = (notification: Notification | undefined): Destination =>
  notification?.data?.opens === 'logTrade' ? 'logTrade' : 'home';

function shownReminder({ type, detail }: Event): string | null {
  const id = detail.notification?.id ?? '';
  return type === EventType.DELIVERED && isReminderTrigger(id) ? id : null;
}

function passOnTap({ type, detail }: Event, listener: ShadeListener) {
  if (type === EventType.PRESS) listener.onTap(destinationOf(detail.notification));
}

export const phoneShade: NotificationShade = {
  async waitingTriggers() {
    const waiting = await notifee.getTriggerNotifications();
    return waiting.flatMap(({ notification: { id }, trigger }) =>
      id && 'timestamp' in trigger ? { id, at: Number(trigger.timestamp) } : [],
    );
  },

  async openingTap() {
    const opening = await notifee.getInitialNotification();
    return opening ? destinationOf(opening.notification) : null;
  },

  listen(listener) {
    listeners.add(listener);
    const stop = notifee.onForegroundEvent((event) => {
      passOnTap(event, listener);
      const triggerId = shownReminder(event);
      if (triggerId) listener.onReminderShown(triggerId);
    });
    return () => {
      listeners.delete(listener);
      stop();
    };
  },
};

/**
 * notifee sends here whatever happens while another app is in front, taps included. It starts
 * the bundle with no screen if it must, and keeps it alive until `onReminderShown` settles.
 */
export function listenInBackground(onReminderShown: (triggerId: string) => Promise<void>): void {
  notifee.onBackgroundEvent(async (event) => {
    listeners.forEach((listener) => passOnTap(event, listener));
    const triggerId = shownReminder(event);
    if (triggerId) await onReminderShown(triggerId);
  });
}
