import type { Device } from '@/device/device';
import type { ClockReading } from '@/domain/model';
import { SECOND } from '@/domain/time/units';

import type { Overview } from './overview';

/** The same at every reading, unless the clock is moved. */
const startOfBoot = ({ wall, elapsed }: ClockReading) => wall - elapsed;

/** Whether the blocker has stopped or started, or the clock has moved. It reads no records. */
export async function hasPhoneChanged({ blocker }: Device, since: Overview): Promise<boolean> {
  try {
    const [health, reading] = await Promise.all([blocker.health(), blocker.readClocks()]);
    const before = since.session?.ledger.checkpoint.reading ?? reading;
    return (
      health !== since.health || Math.abs(startOfBoot(reading) - startOfBoot(before)) >= SECOND
    );
  } catch {
    return true;
  }
}
