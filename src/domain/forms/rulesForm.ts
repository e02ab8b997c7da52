import { z } from 'zod';

import type { Calendar } from '../lock/ledger';
import type { RuleEntry } from '../lock/settings';
import type { NumberMarks } from '../money/amount';
import { caselessKey } from '../searchText';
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

export const isSameRule = (a: string, b: string): boolean => caselessKey(a) === caselessKey(b);

export const hasRule = (rules: readonly RuleEntry[], text: string): boolean =>
  rules.some((rule) => isSameRule(rule.text, text));

/** The text of a rule that is to stand beside `others`. It may keep the words that it `had`. */
export const newRuleSchema = (others: readonly RuleEntry[], had = '') =>
  ruleTextSchema
    .refine((text) => !hasRule(others, text), 'That rule is already on your list.')
    .superRefine((text, context) => {
      const title = text !== had && limitWordedAs(text);
      if (title) context.addIssue(`Set “${title}” in your limits, and it joins your checklist.`);
    });

export const placedRuleSchema = (others: readonly RuleEntry[], had: string) =>
  z.object({ text: newRuleSchema(others, had), index: z.number() });
