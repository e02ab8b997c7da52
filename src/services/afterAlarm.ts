import { isAlert } from '@/domain/reminders/alerts';

import { dropAlertIfEnded } from './alerts';
import { syncReminders } from './reminders';
import type { Runner } from './runner';

/**
 * What the app does, with no screen, when an alert or a reminder has been shown. A weekly trigger
 * repeats after 168 hours whatever the clocks do, so each reminder resets them all.
 */
export const afterAlarm = (runner: Runner, id: string): Promise<void> =>
  isAlert(id) ? dropAlertIfEnded(runner.device, id) : syncReminders(runner, id);
