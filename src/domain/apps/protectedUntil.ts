import { accessOf } from '../lock/access';
import type { Ledger } from '../lock/ledger';
import { asOf } from '../lock/outlook';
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
  const { holding, until } = accessOf(ledger, localTime.region.zone);
  return holding ? Math.max(due, until) : due;
}
