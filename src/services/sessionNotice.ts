import { type Device, localTimeOn } from '@/device/device';
import type { Today } from '@/domain/lock/today';
import { sessionNoticeOf } from '@/domain/reminders/sessionNotice';

import { inNotificationQueue } from './notificationQueue';

/**
 * Shows the notice while `today` is open, and otherwise takes it and its warning away. Never
 * rejects: no lock depends on it, and it is tried again whenever the app comes to the front.
 */
export function syncSessionNotice(device: Device, today: Today | null): Promise<void> {
  const { sessionNotifier } = device;
  return inNotificationQueue(device, () => {
    const notice = today && sessionNoticeOf(today, localTimeOn(device));
    return notice ? sessionNotifier.show(notice) : sessionNotifier.hide();
  }).catch(() => undefined);
}
