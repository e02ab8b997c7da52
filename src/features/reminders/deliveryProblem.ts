import type { IconName } from '@/components/Icon';
import type { Reminder } from '@/domain/model';
import { type Delivery, syncReminders } from '@/services/reminders';
import type { Runner } from '@/services/runner';

/** Something that keeps notifications from arriving on time, and its remedy. */
export interface DeliveryProblem {
  icon: IconName;
  flag: string;
  /** For the row in Settings, if it is grave enough to be said there. */
  summary?: string;
  /** False when they do not arrive at all. */
  onlyDelays: boolean;
  lead: string;
  message: string;
  remedyLabel: string;
  remedy(runner: Runner): Promise<void>;
}

const MUTED: DeliveryProblem = {
  icon: 'bell-off-outline',
  flag: 'notifications off',
  summary: 'Notifications are off',
  onlyDelays: false,
  lead: 'Dawnlatch cannot notify you.',
  message: 'What you set here is saved, and starts once you allow notifications.',
  remedyLabel: 'Open settings',
  remedy: ({ device }) => device.notificationAccess.openNotificationSettings(),
};

const UNSCHEDULED: DeliveryProblem = {
  icon: 'alert-outline',
  flag: 'not scheduled',
  summary: 'Not all are scheduled',
  onlyDelays: false,
  lead: 'Your phone did not schedule every reminder.',
  message: 'They are all saved.',
  remedyLabel: 'Try again',
  remedy: syncReminders,
};

export const INEXACT: DeliveryProblem = {
  icon: 'clock-alert-outline',
  flag: 'may be late',
  onlyDelays: true,
  lead: 'Android may deliver these late.',
  message: 'Allow “Alarms & reminders” to get them on the minute.',
  remedyLabel: 'Open settings',
  remedy: ({ device }) => device.notificationAccess.openAlarmSettings(),
};

/** The worst that affects any of these reminders. */
export function reminderProblem(reminders: Reminder[], delivery: Delivery): DeliveryProblem | null {
  const enabled = reminders.filter((reminder) => reminder.enabled);
  if (enabled.length === 0) return null;
  if (!delivery.reminders) return MUTED;
  if (enabled.some(({ id }) => delivery.unscheduled.includes(id))) return UNSCHEDULED;
  return delivery.exactAlarms ? null : INEXACT;
}

export function sessionNoticeProblem(delivery: Delivery): DeliveryProblem | null {
  if (!delivery.notifications) return MUTED;
  return delivery.exactAlarms ? null : INEXACT;
}
