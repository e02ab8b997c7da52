import { type Calendar, dayInForce, spanInForce } from '../lock/ledger';
import { wallTimeOf } from '../lock/steadyTime';
import { afterCoolingOff } from '../lock/strictMode';
import type { Instant, ProtectedApp } from '../model';

/** When an unticked app stops being protected; null if that is as soon as the list is saved. */
export function protectedUntil(
  calendar: Calendar,
  app: ProtectedApp,
  now: Instant,
): Instant | null {
  if (app.leavesAt === null && !calendar.profile.strict) return null;
  const due = wallTimeOf(calendar.checkpoint, app.leavesAt ?? afterCoolingOff(calendar, now));
  // The list never shrinks during a closed day.
  const isClosed = dayInForce(calendar).state === 'closed';
  return isClosed ? Math.max(due, spanInForce(calendar).endsAt) : due;
}
