import { z } from 'zod';

import type { Calendar } from '../lock/ledger';
import { LIMIT_TABLE } from '../lock/limitTable';
import type { RuleEntry } from '../lock/settings';
import type { Limits } from '../model';
import type { NumberMarks } from '../money/amount';
import { caselessKey } from '../searchText';
import type { LimitsFormValues } from './limitsForm';
import { limitWordedAs } from './limitWording';
import {
  ruleTextSchema,
  type SettingsFormValues,
  settingsFormValues,
  settingsSchema,
} from './settingsForm';

type RulesFormValues = Omit<SettingsFormValues, 'reset'>;

export const rulesSchema = (marks: NumberMarks) => settingsSchema(marks).omit({ reset: true });

export function rulesFormValues(calendar: Calendar, marks: NumberMarks): RulesFormValues {
  const { traderType, limits, rules, strict } = settingsFormValues(calendar, marks);
  return { traderType, limits, rules, strict };
}

export const limitField = (key: keyof Limits) => `limits.${key}`;

/** Reads limits that are still being typed. One with an error stays as it was saved. */
export function readLimits(
  schema: z.ZodType<Limits>,
  typed: LimitsFormValues,
  saved: LimitsFormValues,
  errors: Record<string, string>,
): Limits {
  const readable = LIMIT_TABLE.map(({ key }) => [
    key,
    (errors[limitField(key)] ? saved : typed)[key],
  ]);
  return schema.parse(Object.fromEntries(readable));
}

export const isSameRule = (a: string, b: string): boolean => caselessKey(a) === caselessKey(b);

export const hasRule = (rules: readonly RuleEntry[], text: string): boolean =>
  rules.some((rule) => isSameRule(rule.text, text));

/** The text of a rule that is to stand beside `others`. */
export const newRuleSchema = (others: readonly RuleEntry[]) =>
  ruleTextSchema
    .refine((text) => !hasRule(others, text), 'That rule is already on your list.')
    .superRefine((text, context) => {
      const title = limitWordedAs(text);
      if (title) context.addIssue(`Set “${title}” in your limits, and it joins your checklist.`);
    });

export const placedRuleSchema = (others: readonly RuleEntry[]) =>
  z.object({ text: newRuleSchema(others), index: z.number() });
