import type { z } from 'zod';

import type { Calendar } from '../lock/ledger';
import { LIMIT_TABLE } from '../lock/limitTable';
import type { RuleEntry } from '../lock/settings';
import type { Limits } from '../model';
import type { NumberMarks } from '../money/amount';
import { foldForSearch } from '../searchText';
import { fieldErrors } from './fieldErrors';
import type { LimitsFormValues } from './limitsForm';
import {
  ruleTextSchema,
  type SettingsFormValues,
  settingsFormValues,
  settingsSchema,
} from './settingsForm';

export type RulesFormValues = Omit<SettingsFormValues, 'reset'>;

export const rulesSchema = (marks: NumberMarks) => settingsSchema(marks).omit({ reset: true });

export function rulesFormValues(calendar: Calendar, marks: NumberMarks): RulesFormValues {
  const { traderType, limits, rules, strict } = settingsFormValues(calendar, marks);
  return { traderType, limits, rules, strict };
}

/** Reads limits that are still being typed. One that cannot be read yet stays as it was saved. */
export function readLimits(
  schema: z.ZodType<Limits>,
  typed: LimitsFormValues,
  saved: LimitsFormValues,
) {
  const errors: Partial<Record<keyof Limits, string>> = fieldErrors(schema, typed);
  const readable = LIMIT_TABLE.map(({ key }) => [key, errors[key] ? saved[key] : typed[key]]);
  return { errors, limits: schema.parse(Object.fromEntries(readable)) };
}

export const isSameRule = (a: string, b: string): boolean => foldForSearch(a) === foldForSearch(b);

export const hasRule = (rules: readonly RuleEntry[], text: string): boolean =>
  rules.some((rule) => isSameRule(rule.text, text));

/** The text of a rule that is to stand beside `others`. */
export const newRuleSchema = (others: readonly RuleEntry[]) =>
  ruleTextSchema.refine((text) => !hasRule(others, text), 'That rule is already on your list.');
