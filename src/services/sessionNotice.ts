import { type Device, localTimeOn } from '@/device/device';
import type { Today } from '@/domain/lock/today';
import { sessionAlertsOf, sessionNoticeOf } from '@/domain/reminders/sessionNotice';

import { setAlerts } from './alerts';
import { inNotificationQueue } from './notificationQueue';

/**
 * Shows the notice while `today` is open, and otherwise takes it and its warning away. Never
 * rejects: no lock depends on it, and it is tried again whenever the app comes to the front.
 */
export async function syncSessionNotice(device: Device, today: Today | null): Promise<void> {
  const { clock, sessionNotifier } = device;
  await Promise.allSettled([
    inNotificationQueue(device, () => {
      const notice = today && sessionNoticeOf(today, clock.now());
      return notice ? sessionNotifier.show(notice) : sessionNotifier.hide();
    }),
    setAlerts(device, today ? sessionAlertsOf(today, localTimeOn(device)) : []),
  ]);
}
