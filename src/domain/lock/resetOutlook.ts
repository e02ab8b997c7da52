import type { Instant, LocalTime, ResetSetting } from '../model';
import { dateAt, endOfDate, resetOf } from '../time/reset';
import { dayInForce, dayOn, type Ledger } from './ledger';
import { asOf } from './outlook';
import { placeDay } from './placeDay';
import { applySettings } from './settings';

/** By the clock alone, as for a trader with no days yet. */
export function nextReset(setting: ResetSetting, { now, region }: LocalTime): Instant {
  const reset = resetOf(setting, region.zone);
  return endOfDate(dateAt(now, reset), reset);
}

/** `endsAt` is the end of the day that would be in force after saving. */
export type ResetOutlook =
  | { effect: 'at_once' | 'ends_today'; endsAt: Instant }
  | { effect: 'next_day'; endsAt: Instant; nextEndsAt: Instant };

/** What saving this reset would do. */
export function resetOutlook(
  ledger: Ledger,
  reset: ResetSetting,
  localTime: LocalTime,
): ResetOutlook {
  const saved = applySettings(asOf(ledger, localTime), { reset }, localTime);
  const { endsAt } = dayInForce(saved);
  if (saved.checkpoint.date > ledger.checkpoint.date) return { effect: 'ends_today', endsAt };
  if (!dayInForce(saved).limitsSnapshot) return { effect: 'at_once', endsAt };

  const { days, date } = placeDay(saved.days, endsAt, resetOf(reset, localTime.region.zone));
  return { effect: 'next_day', endsAt, nextEndsAt: dayOn({ days }, date).endsAt };
}
