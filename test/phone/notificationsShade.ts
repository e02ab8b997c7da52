import type { Destination } from '@/device/notifications/notificationDevice';

import type { PhoneClock } from './clock';
import type { Keep } from './storage';

export interface Notification {
  id: string;
  title: string;
  body: string;
  opens: Destination;
  ongoing?: boolean;
  countsDownTo?: number;
  timeoutAfter?: number;
}

export interface Shown extends Notification {
  /** By the wall clock, and by the time since the phone started. */
  at: number;
  elapsed: number;
  boot: number;
}

interface Alarm {
  notification: Notification;
  at: number;
  exact: boolean;
  weekly: boolean;
}

/** Android chooses how late an inexact alarm is. Here it is always this late. */
export const INEXACT_DELAY = 5 * 60_000;
const WEEKLY_REPEAT = 168 * 3_600_000;
const HISTORY_LENGTH = 100;

/** The system's side: alarms that post notifications, and the shade that holds them. */
export function createShade(
  keep: Keep,
  clock: PhoneClock,
  system: { isAllowed(): boolean; onAlarm(id: string): void },
) {
  const state = keep('shade', {
    alarms: new Map<string, Alarm>(),
    shown: [] as Shown[],
    history: [] as Shown[],
  });

  // A restart empties the shade.
  const shown = () => state.shown.filter(({ boot }) => boot === clock.read().boot);
  const remove = (id: string) => void (state.shown = shown().filter((other) => other.id !== id));

  function post(notification: Notification) {
    if (!system.isAllowed()) return;
    const { wall, ...uptime } = clock.read();
    const posted = { ...notification, at: wall, ...uptime };
    remove(posted.id);
    state.shown.unshift(posted);
    state.history = [...state.history, posted].slice(-HISTORY_LENGTH);
  }

  function whenDue<T>(list: () => T[], dueIn: (item: T) => number, fire: (item: T) => void) {
    const soonest = () =>
      list()
        .sort((a, b) => dueIn(a) - dueIn(b))
        .slice(0, 1);
    clock.addTimer({
      dueIn: () => soonest().map(dueIn)[0] ?? null,
      fire: () => soonest().forEach(fire),
    });
  }

  whenDue(
    () => [...state.alarms.values()],
    ({ at, exact }) => at + (exact ? 0 : INEXACT_DELAY) - clock.now(),
    (alarm) => {
      const { id } = alarm.notification;
      if (!alarm.weekly) state.alarms.delete(id);
      while (alarm.at <= clock.now()) alarm.at += WEEKLY_REPEAT;
      post(alarm.notification);
      system.onAlarm(id);
    },
  );
  whenDue(
    () => shown().filter(({ timeoutAfter }) => timeoutAfter !== undefined),
    ({ elapsed, timeoutAfter = 0 }) => elapsed + timeoutAfter - clock.read().elapsed,
    ({ id }) => remove(id),
  );

  return {
    shown,
    post,
    remove,
    history: () => state.history,
    alarms: () =>
      [...state.alarms].map(([id, { at, exact, notification }]) => ({
        id,
        at,
        exact,
        title: notification.title,
      })),
    setAlarm(alarm: Alarm) {
      if (alarm.at <= clock.now()) throw new Error('A trigger must be in the future.');
      state.alarms.set(alarm.notification.id, alarm);
    },
    cancel(ids: string[]) {
      for (const id of ids) {
        state.alarms.delete(id);
        remove(id);
      }
    },
  };
}
