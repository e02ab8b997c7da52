import type { Instant, Limits, LocalTime } from '../model';
import { termsOf } from './access';
import { type Ledger, limitsInForce } from './ledger';
import { applyRules, type RulesChange } from './missingAmounts';
import { type NewLock, newLockOf } from './newLock';
import { asOf } from './outlook';
import { timeOf } from './steadyTime';
import { isTradingDate } from './timeOff';

export interface RulesOutlook {
  today: Limits;
  tomorrow: Limits;
  /** The lock that would start at once. */
  lock: NewLock | null;
  /** Today is no longer one of the trading days, but is too far along to become a day off. */
  sparesToday: boolean;
  /** When strict mode ends, if it is switched off but still holds. */
  strictEndsAt: Instant | null;
}

/** What saving this change would do. */
export function rulesOutlook(
  stored: Ledger,
  change: RulesChange & { limits: Limits },
  localTime: LocalTime,
): RulesOutlook {
  const ledger = asOf(stored, localTime);
  const saved = applyRules(ledger, change, localTime);
  const deadline = saved.profile.strictEndsAt;
  const strictEndsAt = deadline === null ? null : timeOf(saved.checkpoint, deadline);
  const today = limitsInForce(saved);
  return {
    today,
    tomorrow: change.limits,
    lock: newLockOf(ledger, saved, localTime.region),
    sparesToday: !isTradingDate(today, saved.checkpoint.date) && !termsOf(saved).defersChanges,
    strictEndsAt: strictEndsAt !== null && strictEndsAt > localTime.now ? strictEndsAt : null,
  };
}
