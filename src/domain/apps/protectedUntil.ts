import { accessOf } from '../lock/access';
import type { Ledger } from '../lock/ledger';
import { asOf } from '../lock/outlook';
import { reopeningOf } from '../lock/reopening';
import { timeOf } from '../lock/steadyTime';
import { afterCoolingOff } from '../lock/strictMode';
import type { Instant, LocalTime, ProtectedApp } from '../model';

/** When an unticked app stops being protected; null if that is as soon as the list is saved. */
export function protectedUntil(
  ledger: Ledger,
  app: ProtectedApp,
  localTime: LocalTime,
): Instant | null {
  if (app.leavesAt === null && !ledger.profile.strict) return null;
  const due = timeOf(ledger.checkpoint, app.leavesAt ?? afterCoolingOff(asOf(ledger, localTime)));
  const { zone } = localTime.region;
  const access = accessOf(ledger, zone);
  return access.holding ? Math.max(due, reopeningOf(ledger, access, zone)) : due;
}
