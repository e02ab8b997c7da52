import { isAlert, isNotice } from '@/domain/reminders/alerts';

import { dropAlertIfEnded } from './alerts';
import { syncReminders } from './reminders';
import type { Runner } from './runner';
import { retimeNotice } from './sessionNotice';

/**
 * What the app does, with no screen, when an alert or a reminder has been shown. A weekly trigger
 * repeats after 168 hours whatever the clocks do, so each reminder resets them all.
 */
export async function afterAlarm(runner: Runner, id: string): Promise<void> {
  if (!isAlert(id)) return syncReminders(runner, id);
  await dropAlertIfEnded(runner.device, id);
  if (isNotice(id)) await retimeNotice(runner.device, id);
}
