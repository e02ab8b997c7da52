import type { Reminder } from '@/domain/model';
import type { Alert, Message } from '@/domain/reminders/alerts';
import type { SessionNotice } from '@/domain/reminders/sessionNotice';
import type { WaitingTrigger } from '@/domain/reminders/triggers';

export type PermissionStatus = 'granted' | 'denied';

/** The screen that a notification opens. */
export type Destination = 'home' | 'logTrade';

export interface ReminderScheduler {
  /** Sets one weekly trigger for each weekday, in place of any with its id. Gives their ids. */
  schedule(reminder: Reminder): Promise<string[]>;
  cancel(ids: string[]): Promise<void>;
  permissionStatus(): Promise<PermissionStatus>;
}

/** `setAlerts` in services/alerts.ts keeps a whole list with these. */
export interface AlertScheduler {
  /** Sets one alarm, in place of any with its id. */
  schedule(alert: Alert): Promise<void>;
  /** Whether they are waiting or shown. */
  cancel(ids: string[]): Promise<void>;
}

export interface NotificationAccess {
  read(): Promise<{ notifications: boolean; exactAlarms: boolean }>;
  /** Settles when the trader has answered, or at once if Android has nothing to ask. */
  ask(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openAlarmSettings(): Promise<void>;
}

export interface ShadeListener {
  onTap(destination: Destination): void;
  onReminderShown(triggerId: string): void;
}

export interface NotificationShade {
  waitingTriggers(): Promise<WaitingTrigger[]>;
  shownIds(): Promise<string[]>;
  /** Null if it is not in the shade. */
  readShown(id: string): Promise<Message | null>;
  /** Takes these out of the shade, and leaves their triggers. */
  dismiss(ids: string[]): Promise<void>;
  /** The tap that started the app, if one did. */
  openingTap(): Promise<Destination | null>;
  /** Gives the function that stops listening. */
  listen(listener: ShadeListener): () => void;
}

export interface SessionNotifier {
  /** Android counts down to `endsAt` and then takes it away, without the app. */
  show(notice: SessionNotice): Promise<void>;
  hide(): Promise<void>;
}

export interface NotificationDevice {
  reminders: ReminderScheduler;
  alerts: AlertScheduler;
  notificationAccess: NotificationAccess;
  shade: NotificationShade;
  sessionNotifier: SessionNotifier;
}
