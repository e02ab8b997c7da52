import type { Device } from '@/device/device';
import { type Alert, endOfAlert, NOTICE_KIND } from '@/domain/reminders/alerts';

import { setAlerts } from './alerts';
import { inNotificationQueue } from './notificationQueue';

/**
 * Shows the session notice that is due among these alerts, and sets the rest to come by themselves.
 * Never rejects: no lock depends on it, and it is tried again whenever the app comes to the front.
 */
export async function syncSessionNotice(device: Device, alerts: Alert[]): Promise<void> {
  const { clock, sessionNotifier } = device;
  const due = alerts.find(({ kind, endsAt }) => kind === NOTICE_KIND && endsAt > clock.now());
  await Promise.allSettled([
    inNotificationQueue(device, () => (due ? sessionNotifier.show(due) : sessionNotifier.hide())),
    setAlerts(
      device,
      alerts.filter((alert) => alert !== due),
    ),
  ]);
}

/**
 * Android times a notification out from its arrival, so a notice that came late would outstay its
 * stretch. This shows it again with the time that is really left. Never rejects.
 */
export function retimeNotice(device: Device, id: string): Promise<void> {
  const { alerts, sessionNotifier, shade } = device;
  return inNotificationQueue(device, async () => {
    const message = await shade.readShown(id);
    if (!message) return;
    await sessionNotifier.show({ ...message, endsAt: endOfAlert(id) });
    await alerts.cancel([id]);
  }).catch(() => undefined);
}
