import Big from 'big.js';
import isEqual from 'fast-deep-equal';

import type { Limits, Region } from '../model';
import { formatSize, type NumberMarks, toAmount } from '../money/amount';
import { type Limit, LIMIT_TABLE, LISTED_LIMITS } from './limitTable';
import type { LimitUsage } from './limitUsage';

import { describeTimeRule, tightensTimeRule, TIME_RULE_KEYS, TIME_RULES } from './timeRuleTable';

export const DEFAULT_LIMITS: Limits = {
  maxTradesPerDay: 3,
  firstLossEndsDay: true,
  lossLimit: null,
  weeklyLoss: null,
  giveBack: null,
  maxLosses: null,
  profitTarget: null,
  hours: null,
  days: null,
  pauseAfter: null,
  promptAfter: null,
};

/** Null when the limit is off. */
export function thresholdOf({ key }: Limit, limits: Limits): Big | null {
  const value = limits[key];
  if (value === null || value === false) return null;
  return Big(value === true ? 1 : value);
}

export const inUnits = ({ unit }: Limit, value: Big, marks: NumberMarks) =>
  unit === 'money' ? formatSize(toAmount(value), marks) : value.toFixed();

export const limitsOn = (limits: Limits): Limit[] =>
  LISTED_LIMITS.filter((limit) => thresholdOf(limit, limits));

/** "3", "500.00", "on" or "off". */
export function formatLimit(limit: Limit, limits: Limits, marks: NumberMarks): string {
  const threshold = thresholdOf(limit, limits);
  if (!threshold) return 'off';
  return limit.unit === 'switch' ? 'on' : inUnits(limit, threshold, marks);
}

export const needsAmounts = (limits: Limits): boolean =>
  limitsOn(limits).some((limit) => limit.unit === 'money');

/** The checklist's item for each time rule that is on. */
export const timeRulePledges = (limits: Limits, region: Region): string[] =>
  TIME_RULE_KEYS.flatMap((key) => {
    const words = describeTimeRule(key, limits, region);
    return words === null ? [] : TIME_RULES[key].pledge(words);
  });

export const isMet = (limit: Limit, limits: Limits, usage: LimitUsage): boolean =>
  thresholdOf(limit, limits)?.lte(limit.measure(usage)) ?? false;

export const firstLimitMet = (limits: Limits, usage: LimitUsage): Limit | null =>
  LIMIT_TABLE.find((limit) => isMet(limit, limits, usage)) ?? null;

function tightens(limit: Limit, next: Limits, current: Limits): boolean {
  const [before, after] = [thresholdOf(limit, current), thresholdOf(limit, next)];
  return after !== null && (!before || after.lt(before));
}

/** Judges each limit and time rule alone, and takes the new value only where it is tighter. */
export const tighterOf = (current: Limits, next: Limits, phoneZone: string): Limits =>
  [
    ...LIMIT_TABLE.filter((limit) => tightens(limit, next, current)).map(({ key }) => key),
    ...TIME_RULE_KEYS.filter((key) => tightensTimeRule(key, next, current, phoneZone)),
  ].reduce((limits, key) => ({ ...limits, [key]: next[key] }), current);

export const sameLimits: (a: Limits, b: Limits) => boolean = isEqual;
