import type { Instant, Limits, LocalTime, ResetSetting, Rule, TraderType } from '../model';
import { addDays } from '../time/dates';
import { closeIfLimitMet, limitMet } from './closing';
import { dayInForce, type Ledger, withDay } from './ledger';
import { sameLimits, tighterOf } from './limits';
import type { Limit } from './limitTable';
import { rollDay } from './rollDay';
import { chooseStrict } from './strictMode';

export type RuleEntry = Pick<Rule, 'id' | 'text' | 'enabled'>;

export interface Settings {
  traderType: TraderType;
  limits: Limits;
  /** The whole list, in the trader's order. */
  rules: RuleEntry[];
  strict: boolean;
  reset: ResetSetting;
}

function withLimits(ledger: Ledger, saved: Limits): Ledger {
  const { date, state, limitsSnapshot } = dayInForce(ledger);
  if (!limitsSnapshot) return { ...ledger, profile: { ...ledger.profile, limits: saved } };

  const limits = state === 'closed' ? limitsSnapshot : tighterOf(limitsSnapshot, saved);
  return {
    ...withDay(ledger, date, { limitsSnapshot: limits }),
    profile: { ...ledger.profile, limits },
    pending: sameLimits(limits, saved) ? null : { limits: saved, effectiveDate: addDays(date, 1) },
  };
}

const toRules = (ledger: Ledger, entries: RuleEntry[], now: Instant): Rule[] =>
  entries.map(({ id, text, enabled }, sortOrder) => ({
    id,
    text,
    enabled,
    sortOrder,
    createdAt: ledger.rules.find((rule) => rule.id === id)?.createdAt ?? now,
  }));

/** The limit that today's trades already meet, were these limits saved. */
export const limitMetByChanging = (ledger: Ledger, limits: Limits): Limit | null =>
  limitMet(withLimits(ledger, limits));

/** Pure, so a form can also call it to show what saving would do. */
export function applySettings(
  stored: Ledger,
  { traderType = stored.profile.traderType, limits, rules, strict, reset }: Partial<Settings>,
  localTime: LocalTime,
): Ledger {
  const { now } = localTime;
  let ledger = { ...stored, profile: { ...stored.profile, ...reset, traderType } };
  if (rules) ledger = { ...ledger, rules: toRules(ledger, rules, now) };
  if (strict !== undefined) ledger = chooseStrict(ledger, strict, now);
  if (limits) ledger = withLimits(ledger, limits);
  return rollDay(closeIfLimitMet(ledger, now), localTime);
}
