import type { Sighting } from '../model';
import { isWithin } from '../time/dates';
import { type Calendar, dayInForce } from './ledger';
import { advance, isAlreadyPast, wallTimeOf } from './steadyTime';

/** Whether these readings, in order, show that the clock has been out of the day in force. */
export function hasLapsed(calendar: Calendar, readings: readonly Sighting[]): boolean {
  let { watch } = calendar;
  // They may be from before the day began.
  if (watch.missedLog) return false;

  const day = dayInForce(calendar);
  for (const reading of readings) {
    if (isAlreadyPast(watch, reading)) continue;
    const next = { ...watch, ...advance(watch, reading) };
    const beforeAnyJump = wallTimeOf(watch, next.steady);
    if (beforeAnyJump >= day.endsAt || !isWithin(day, reading.wall)) return true;
    watch = next;
  }
  return false;
}
