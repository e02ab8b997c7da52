import type { Instant, LocalTime, ResetSetting } from '../model';
import { dateAt, endOfDate, resetOf } from './reset';
import { formatTimeAndDay } from './words';

/**
 * No date is traded twice, so after a change of reset or zone a day can run past a reset. Names the
 * resets from now until the last of `dayEnds` that end no day, and is empty when there are none.
 */
export function skippedResetSentence(
  setting: ResetSetting,
  dayEnds: readonly Instant[],
  localTime: LocalTime,
): string {
  const reset = resetOf(setting, localTime.region.zone);
  const resetAfter = (at: Instant) => endOfDate(dateAt(at, reset), reset);

  const skipped: string[] = [];
  for (let at = resetAfter(localTime.now); at < Math.max(...dayEnds); at = resetAfter(at)) {
    if (!dayEnds.includes(at)) skipped.push(formatTimeAndDay(at, localTime));
  }
  if (skipped.length === 0) return '';
  return `The ${skipped.length > 1 ? 'resets' : 'reset'} at ${skipped.join(' and ')} will be skipped.`;
}
