import type { Instant, ClockReading, SteadyTime } from '../model';
import type { Checkpoint } from './ledger';

/**
 * Moves steady time on to a new reading. While the phone stays on, elapsed time counts. Across a
 * restart only the wall clock can say how long it was off, measured from the last reading so that
 * a jump seen before it is left out.
 */
export function advance(
  { sighting: last, steady }: Checkpoint,
  { wall, elapsed, boot }: ClockReading,
) {
  const sighting = { wall, elapsed, boot };
  if (!last) return { sighting, steady };
  const stayedOn = boot === last.boot && elapsed >= last.elapsed;
  const passed = stayedOn ? elapsed - last.elapsed : Math.max(wall - last.wall, elapsed);
  return { sighting, steady: steady + passed };
}

export const isAlreadyPast = ({ sighting: last }: Checkpoint, seen: ClockReading): boolean =>
  last !== null && seen.boot === last.boot && seen.elapsed < last.elapsed;

/** When the clocks could not be read, time since the last reading only pushes a deadline later. */
export const deadlineAfter = (checkpoint: Checkpoint, now: Instant, duration: number): SteadyTime =>
  checkpoint.steady + Math.max(0, now - (checkpoint.sighting?.wall ?? now)) + duration;

/** What the phone's clock will show at a deadline, if nobody moves it. */
export const wallTimeOf = (checkpoint: Checkpoint, deadline: SteadyTime): Instant =>
  (checkpoint.sighting?.wall ?? checkpoint.seenAt) + deadline - checkpoint.steady;
