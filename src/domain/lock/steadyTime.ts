import type { ClockReading, Instant, SteadyTime } from '../model';
import { MINUTE } from '../time/units';
import type { Checkpoint } from './checkpoint';

/** Phones correct their own clocks. Moves that total less than this in a day are not mentioned. */
export const SMALL_MOVES_MS = 5 * MINUTE;

/**
 * The real time between two readings. While the phone stays on, elapsed time counts. Across a
 * restart only the phone's clock can say how long it was off.
 */
export function realTimeBetween(last: ClockReading, { wall, elapsed, boot }: ClockReading): number {
  const stayedOn = boot === last.boot && elapsed >= last.elapsed;
  return stayedOn ? elapsed - last.elapsed : Math.max(wall - last.wall, elapsed);
}

export const isEarlier = (reading: ClockReading, than: ClockReading): boolean =>
  reading.boot < than.boot || (reading.boot === than.boot && reading.elapsed < than.elapsed);

/** The app's time at the latest reading. `now` is later if the clocks could not be read since. */
export const timeOfReading = ({ reading, clockOffset, now }: Checkpoint): Instant =>
  reading ? reading.wall - clockOffset : now;

/** When the clocks could not be read, time since the last reading only pushes a deadline later. */
export const deadlineAfter = (checkpoint: Checkpoint, duration: number): SteadyTime =>
  checkpoint.steady + Math.max(0, checkpoint.now - timeOfReading(checkpoint)) + duration;

/** The app's time at a deadline, if nobody moves the clock. */
export const timeOf = (checkpoint: Checkpoint, deadline: SteadyTime): Instant =>
  timeOfReading(checkpoint) + deadline - checkpoint.steady;
