import type {
  Destination,
  NotificationDevice,
  ShadeListener,
} from '@/device/notifications/notificationDevice';
import type { Reminder } from '@/domain/model';
import { type Alert, alertId, NOTICE_KIND } from '@/domain/reminders/alerts';
import type { SessionNotice } from '@/domain/reminders/sessionNotice';
import { isReminderTrigger, triggersOf } from '@/domain/reminders/triggers';
import { reminderMessage } from '@/domain/reminders/words';

import type { PhoneClock } from './clock';
import { createShade } from './notificationsShade';
import type { AppProcess } from './process';
import type { Keep } from './storage';

interface System {
  clock: PhoneClock;
  changed(): void;
  openApp(): unknown;
  openSettings(page: 'appInfo'): void;
}

/** After this many, Android stops showing the prompt. */
const MOST_REFUSALS = 2;

const ongoingUntil = (countsDownTo: number) =>
  ({ opens: 'logTrade', ongoing: true, countsDownTo }) as const;

/** Starts as Android 14 does, with neither notifications nor exact alarms allowed. */
export function createNotifications(keep: Keep, { clock, changed, openApp, openSettings }: System) {
  const access = keep('notificationAccess', {
    notifications: false,
    exactAlarms: false,
    refusals: 0,
  });
  const calls: ({ schedule: Reminder } | { cancel: string[] })[] = [];
  const listeners = new Set<ShadeListener>();
  let closePrompt: (() => void) | null = null;
  let openingTap: Destination | null = null;
  let wake: ((triggerId: string) => void) | undefined;

  const shade = createShade(keep, clock, {
    isAllowed: () => access.notifications,
    onAlarm(id) {
      if (listeners.size === 0 || !isReminderTrigger(id)) wake?.(id);
      else listeners.forEach((listener) => listener.onReminderShown(id));
    },
  });

  const scheduler = {
    schedule(reminder: Reminder) {
      calls.push({ schedule: reminder });
      const triggers = triggersOf(reminder, { now: clock.now(), region: clock.region() });
      for (const { id, at } of triggers) {
        const notification = { id, ...reminderMessage(reminder), opens: 'home' as const };
        shade.setAlarm({ notification, at, exact: access.exactAlarms, weekly: true });
      }
      return triggers.map(({ id }) => id);
    },
    cancel(ids: string[]) {
      calls.push({ cancel: ids });
      shade.cancel(ids);
    },
    permissionStatus: () => (access.notifications ? ('granted' as const) : ('denied' as const)),
  };

  const alerts = {
    schedule(alert: Alert) {
      const { title, body, at, endsAt } = alert;
      const look = alert.kind === NOTICE_KIND ? ongoingUntil(endsAt) : { opens: 'home' as const };
      shade.setAlarm({
        notification: { id: alertId(alert), title, body, ...look, timeoutAfter: endsAt - at },
        at,
        exact: access.exactAlarms,
        weekly: false,
      });
    },
    cancel: shade.cancel,
  };

  const sessionNotifier = {
    show({ title, body, endsAt }: SessionNotice) {
      const timeoutAfter = endsAt - clock.now();
      shade.post({ id: 'session', title, body, ...ongoingUntil(endsAt), timeoutAfter });
    },
    hide: () => shade.cancel(['session']),
  };

  async function ask() {
    if (access.notifications || access.refusals >= MOST_REFUSALS) return;
    await new Promise<void>((answered) => {
      closePrompt = answered;
      changed();
    });
  }

  /** The switches in App info. */
  function allow(change: { notifications?: boolean; exactAlarms?: boolean }) {
    Object.assign(access, change);
    if (!access.notifications) shade.shown().forEach(({ id }) => shade.remove(id));
    changed();
  }

  const allowed = () => ({ notifications: access.notifications, exactAlarms: access.exactAlarms });

  return {
    /** What the app has asked of the ReminderScheduler. */
    calls,
    allow,
    allowed,
    triggers: shade.alarms,
    /** The shade, newest first. */
    shown: shade.shown,
    /** What has been shown lately, oldest first. */
    history: shade.history,
    isAsking: () => closePrompt !== null,
    answer(isAllowed: boolean) {
      if (!closePrompt) throw new Error('The phone is not asking for permission.');
      closePrompt();
      closePrompt = null;
      if (!isAllowed) access.refusals++;
      allow({ notifications: isAllowed });
    },
    tap(id: string) {
      const tapped = shade.shown().find((notification) => notification.id === id);
      if (!tapped) throw new Error(`${id} is not in the shade.`);
      if (!tapped.ongoing) shade.remove(id);
      if (listeners.size === 0) openingTap = tapped.opens;
      listeners.forEach((listener) => listener.onTap(tapped.opens));
      openApp();
    },
    dismiss(id: string) {
      shade.remove(id);
      changed();
    },
    /** Stands in for index.js: called for an alarm that no screen hears of. */
    listenInBackground: (onReminderShown: typeof wake) => void (wake = onReminderShown),

    connect(process: AppProcess): NotificationDevice {
      process.onEnd(() => {
        listeners.clear();
        closePrompt = null;
        openingTap = null;
      });
      return {
        reminders: process.module('notifications', scheduler),
        alerts: process.module('notifications', alerts),
        sessionNotifier: process.module('notifications', sessionNotifier),
        notificationAccess: process.module('notifications', {
          read: allowed,
          ask,
          openNotificationSettings: () => openSettings('appInfo'),
          openAlarmSettings: () => openSettings('appInfo'),
        }),
        shade: {
          ...process.module('notifications', {
            waitingTriggers: shade.alarms,
            shownIds: () => shade.shown().map(({ id }) => id),
            readShown: (id: string) => shade.shown().find((shown) => shown.id === id) ?? null,
            dismiss: (ids: string[]) => ids.forEach(shade.remove),
            openingTap: () => openingTap,
          }),
          listen(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
          },
        },
      };
    },
  };
}
