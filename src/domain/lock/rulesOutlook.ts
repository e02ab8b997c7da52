import type { Instant, Limits, LocalTime } from '../model';
import { type Ledger, limitsInForce } from './ledger';
import { type NewLock, newLockOf } from './newLock';
import { asOf } from './outlook';
import { applySettings, type Settings } from './settings';
import { timeOf } from './steadyTime';

export interface RulesOutlook {
  today: Limits;
  tomorrow: Limits;
  /** The lock that would start at once. */
  lock: NewLock | null;
  /** When strict mode ends, if it is switched off but still holds. */
  strictEndsAt: Instant | null;
}

/** What saving these limits and this choice of strict mode would do. */
export function rulesOutlook(
  stored: Ledger,
  change: Pick<Settings, 'limits' | 'strict'>,
  localTime: LocalTime,
): RulesOutlook {
  const ledger = asOf(stored, localTime);
  const saved = applySettings(ledger, change, localTime);
  const deadline = saved.profile.strictEndsAt;
  const strictEndsAt = deadline === null ? null : timeOf(saved.checkpoint, deadline);
  return {
    today: limitsInForce(saved),
    tomorrow: change.limits,
    lock: newLockOf(ledger, saved, localTime.region),
    strictEndsAt: strictEndsAt !== null && strictEndsAt > localTime.now ? strictEndsAt : null,
  };
}
