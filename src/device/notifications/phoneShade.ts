import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';

import { isAlert } from '@/domain/reminders/alerts';
import { isReminderTrigger } from '@/domain/reminders/triggers';

import type { Destination, NotificationShade, ShadeListener } from './notificationDevice';

const listeners = new Set<ShadeListener>();

const destinationOf = (notification: Notification | undefined): Destination =>
  notification?.data?.opens === 'logTrade' ? 'logTrade' : 'home';

/** Empty for any other event. */
const shownId = ({ type, detail }: Event): string =>
  (type === EventType.DELIVERED && detail.notification?.id) || '';

function passOnTap({ type, detail }: Event, listener: ShadeListener) {
  if (type === EventType.PRESS) listener.onTap(destinationOf(detail.notification));
}

export const phoneShade: NotificationShade = {
  async waitingTriggers() {
    const waiting = await notifee.getTriggerNotifications();
    return waiting.flatMap(({ notification: { id, data }, trigger }) =>
      id && 'timestamp' in trigger
        ? { id, at: Number(trigger.timestamp), title: String(data?.title) }
        : [],
    );
  },

  shownIds: async () => (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []),

  async readShown(id) {
    const shown = await notifee.getDisplayedNotifications();
    const { title, body } = shown.find((each) => each.id === id)?.notification ?? {};
    return title && body ? { title, body } : null;
  },

  dismiss: (ids) => notifee.cancelDisplayedNotifications(ids),

  async openingTap() {
    const opening = await notifee.getInitialNotification();
    return opening ? destinationOf(opening.notification) : null;
  },

  listen(listener) {
    listeners.add(listener);
    const stop = notifee.onForegroundEvent((event) => {
      passOnTap(event, listener);
      const id = shownId(event);
      if (isReminderTrigger(id)) listener.onReminderShown(id);
    });
    return () => {
      listeners.delete(listener);
      stop();
    };
  },
};

/**
 * notifee sends here whatever happens while another app is in front, taps included. It starts
 * the bundle with no screen if it must, and keeps it alive until `onAlarm` settles.
 */
export function listenInBackground(onAlarm: (id: string) => Promise<void>): void {
  notifee.onBackgroundEvent(async (event) => {
    listeners.forEach((listener) => passOnTap(event, listener));
    const id = shownId(event);
    if (isReminderTrigger(id) || isAlert(id)) await onAlarm(id);
  });
}
