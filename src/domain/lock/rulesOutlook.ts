import type { Instant, Limits, LocalTime } from '../model';
import { type Ledger, limitsInForce } from './ledger';
import type { Limit } from './limitTable';
import { applySettings, limitMetByChanging, type Settings } from './settings';
import { wallTimeOf } from './steadyTime';

export interface RulesOutlook {
  today: Limits;
  tomorrow: Limits;
  /** The limit that would close the session at once. */
  limitMet: Limit | null;
  /** When strict mode ends, if it is switched off but still holds. */
  strictEndsAt: Instant | null;
}

/** What saving these limits and this choice of strict mode would do. */
export function rulesOutlook(
  ledger: Ledger,
  change: Pick<Settings, 'limits' | 'strict'>,
  localTime: LocalTime,
): RulesOutlook {
  const saved = applySettings(ledger, change, localTime);
  const deadline = saved.profile.strictEndsAt;
  const strictEndsAt = deadline === null ? null : wallTimeOf(saved.checkpoint, deadline);
  return {
    today: limitsInForce(saved),
    tomorrow: change.limits,
    limitMet: limitMetByChanging(ledger, change.limits),
    strictEndsAt: strictEndsAt !== null && strictEndsAt > localTime.now ? strictEndsAt : null,
  };
}
