import { capitalised } from '../capitalised';
import { counted } from '../counted';
import { formatLimit } from '../lock/limits';
import { limitOf, LISTED_LIMITS } from '../lock/limitTable';
import { describeTimeRule, TIME_RULE_KEYS, TIME_RULES } from '../lock/timeRuleTable';
import type { Limits, Region, TimeRules } from '../model';

export type RuleKey = keyof Limits;

export const RULE_KEYS: readonly RuleKey[] = [
  ...LISTED_LIMITS.map(({ key }) => key),
  ...TIME_RULE_KEYS,
];

const isTimeRule = (key: RuleKey): key is keyof TimeRules => key in TIME_RULES;

export const ruleTitle = (key: RuleKey): string =>
  (isTimeRule(key) ? TIME_RULES[key] : limitOf(key)).title;

const WHILE_OFF = { hours: 'any hour', days: 'every day', pauseAfter: 'off', promptAfter: 'off' };

/** The value of a limit or a time rule: "3", "500.00", "20 minutes" or "off". */
export const ruleValue = (key: RuleKey, limits: Limits, region: Region): string =>
  isTimeRule(key)
    ? (describeTimeRule(key, limits, region) ?? WHILE_OFF[key])
    : formatLimit(limitOf(key), limits, region);

export const GROUP_NAMES = ['limits', 'pauses', 'hours', 'strict'] as const;

export type GroupName = (typeof GROUP_NAMES)[number];

export const WHEN_LOSING = ['maxLosses', 'lossLimit', 'weeklyLoss'] as const;
export const WHEN_AHEAD = ['giveBack', 'profitTarget'] as const;

/** The rules that stand behind a row, each group on a page of its own. */
export const RULE_GROUPS: Record<GroupName, { title: string; keys: readonly RuleKey[] }> = {
  limits: {
    title: 'Loss and profit limits',
    keys: [...WHEN_LOSING, ...WHEN_AHEAD],
  },
  pauses: { title: 'Pauses and the log prompt', keys: ['pauseAfter', 'promptAfter'] },
  hours: { title: 'Trading hours and days', keys: ['days', 'hours'] },
  strict: { title: 'Strict mode', keys: [] },
};

/** Null for a rule that is on the first page. */
export const groupOf = (key: RuleKey): GroupName | null =>
  GROUP_NAMES.find((name) => RULE_GROUPS[name].keys.includes(key)) ?? null;

const IN_A_SUMMARY: Partial<Record<RuleKey, (value: string) => string>> = {
  maxLosses: (count) => counted(Number(count), 'loss', 'losses'),
  lossLimit: (amount) => `down ${amount} a day`,
  weeklyLoss: (amount) => `down ${amount} a week`,
  giveBack: (amount) => `${amount} given back`,
  profitTarget: (amount) => `up ${amount}`,
  promptAfter: (minutes) => `a prompt after ${minutes}`,
};

/** "4 losses, down 500.00 a day", or "Off". */
export function summariseGroup(name: GroupName, limits: Limits, region: Region): string {
  const parts = RULE_GROUPS[name].keys
    .filter((key) => limits[key] !== null)
    .map((key) => {
      const value = ruleValue(key, limits, region);
      return IN_A_SUMMARY[key]?.(value) ?? value;
    });
  return capitalised(parts.join(', ') || 'off');
}

/** The rules that are on, and that never come into play because the first loss ends the day. */
export function outdoneByFirstLoss(limits: Limits): RuleKey[] {
  if (!limits.firstLossEndsDay) return [];
  const afterLosses = ['maxLosses', 'lossLimit', 'giveBack', 'pauseAfter'] as const;
  return afterLosses.filter((key) => limits[key] !== null);
}
