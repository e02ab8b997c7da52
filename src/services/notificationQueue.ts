import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';

import type { Device } from '@/device/device';

export const NOTIFICATION_TIMEOUT_MS = 5000;

// By device, because the screens and a background event each have a runner of their own.
const queues = new WeakMap<Device, Mutex>();

/** Notification work runs in order, in a queue that no lock command waits for. */
export function inNotificationQueue<T>(device: Device, work: () => Promise<T>): Promise<T> {
  const queue = queues.get(device) ?? new Mutex();
  queues.set(device, queue);
  return queue.runExclusive(() => pTimeout(work(), { milliseconds: NOTIFICATION_TIMEOUT_MS }));
}

interface Scheduler<T> {
  schedule(item: T): Promise<unknown>;
  cancel(ids: string[]): Promise<void>;
}

/** Cancels, then schedules. A step that the phone refuses stops no other. */
export async function carryOut<T>(
  scheduler: Scheduler<T>,
  { strayIds, toSchedule }: { strayIds: string[]; toSchedule: T[] },
): Promise<void> {
  if (strayIds.length > 0) await scheduler.cancel(strayIds).catch(() => undefined);
  await Promise.allSettled(toSchedule.map((item) => scheduler.schedule(item)));
}
