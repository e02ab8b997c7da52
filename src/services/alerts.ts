import type { Device } from '@/device/device';
import { type Alert, hasEnded, planAlerts } from '@/domain/reminders/alerts';

import { carryOut, inNotificationQueue } from './notificationQueue';

/** Makes these the phone's only alerts, waiting or shown. Never rejects: the next call mends it. */
export function setAlerts(device: Device, alerts: Alert[]): Promise<void> {
  const { clock, shade } = device;
  return inNotificationQueue(device, async () => {
    // In this order, one that goes off between the two reads is not missed.
    const waiting = await shade.waitingTriggers();
    const ids = [...waiting.map(({ id }) => id), ...(await shade.shownIds())];
    await carryOut(device.alerts, planAlerts(alerts, ids, clock.now()));
  }).catch(() => undefined);
}

/** When the phone starts, notifee shows all that fell due while it was off. Never rejects. */
export async function dropAlertIfEnded(device: Device, id: string): Promise<void> {
  if (hasEnded(id, device.clock.now())) await device.alerts.cancel([id]).catch(() => undefined);
}
