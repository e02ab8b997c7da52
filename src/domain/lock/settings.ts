import type { Instant, Limits, LocalTime, Profile, ResetSetting, Rule, TraderType } from '../model';
import { isCurrencyCode } from '../money/currencies';
import { Refusal } from '../refusal';
import { addDays } from '../time/dates';
import { termsOf } from './access';
import { closeIfLimitMet } from './closing';
import { fixDay } from './fixDay';
import { dayInForce, type Ledger, limitsInForce } from './ledger';
import { sameLimits, tighterOf } from './limits';
import { settleDay } from './rollDay';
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

export type SettingsChange = Partial<Settings & Pick<Profile, 'currency'>>;

function withLimits(ledger: Ledger, saved: Limits, phoneZone: string): Ledger {
  const { date, limitsSnapshot, hoursZone } = dayInForce(ledger);
  if (!limitsSnapshot) return { ...ledger, profile: { ...ledger.profile, limits: saved } };
  const limits = termsOf(ledger).defersChanges
    ? limitsSnapshot
    : tighterOf(limitsSnapshot, saved, hoursZone ?? phoneZone);
  return {
    ...fixDay(ledger, limits, phoneZone),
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

/** Pure, so a form can also call it to show what saving would do. */
export function applySettings(
  stored: Ledger,
  change: SettingsChange,
  localTime: LocalTime,
): Ledger {
  const { profile } = stored;
  const { traderType = profile.traderType, currency = profile.currency } = change;
  const { limits, rules, strict, reset } = change;
  const { zone } = localTime.region;

  if (currency !== null && !isCurrencyCode(currency))
    throw new Refusal('That currency is not known.');

  let ledger = { ...stored, profile: { ...profile, ...reset, traderType, currency } };
  if (rules) ledger = { ...ledger, rules: toRules(ledger, rules, localTime.now) };
  if (strict !== undefined) ledger = chooseStrict(ledger, strict);
  if (limits) ledger = withLimits(ledger, limits, zone);

  const countsTheSame =
    ledger.profile.strict === profile.strict &&
    sameLimits(limitsInForce(ledger), limitsInForce(stored));
  return settleDay(countsTheSame ? ledger : closeIfLimitMet(ledger, zone), zone);
}
