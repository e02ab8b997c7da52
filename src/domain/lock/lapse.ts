import type { ClockReading } from '../model';
import { isWithin } from '../time/dates';
import { type Calendar, dayInForce } from './ledger';
import { advance, isAlreadyPast, wallTimeOf } from './steadyTime';

/** Whether these readings, in order, show that the clock has been out of the day in force. */
export function hasLapsed(calendar: Calendar, readings: readonly ClockReading[]): boolean {
  let { checkpoint } = calendar;
  // They may be from before the day began.
  if (checkpoint.missedLog) return false;

  const day = dayInForce(calendar);
  for (const reading of readings) {
    if (isAlreadyPast(checkpoint, reading)) continue;
    const next = { ...checkpoint, ...advance(checkpoint, reading) };
    const beforeAnyJump = wallTimeOf(checkpoint, next.steady);
    if (beforeAnyJump >= day.endsAt || !isWithin(day, reading.wall)) return true;
    checkpoint = next;
  }
  return false;
}
