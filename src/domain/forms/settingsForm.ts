import { z } from 'zod';

import { type Calendar, savedLimits } from '../lock/ledger';
import { DEFAULT_LIMITS } from '../lock/limits';
import type { Settings } from '../lock/settings';
import { isStrictChosen } from '../lock/strictMode';
import { TRADER_TYPES } from '../model';
import type { NumberMarks } from '../money/amount';
import { caselessKey } from '../searchText';
import { type LimitsFormValues, limitsFormValues, limitsSchema } from './limitsForm';
import { timeOfDaySchema, zoneSchema } from './timeRulesForm';
import { oneLine } from './oneLine';

export const MAX_RULE_LENGTH = 120;

export interface SettingsFormValues extends Omit<Settings, 'limits'> {
  limits: LimitsFormValues;
}

const showsSomething = (text: string) => caselessKey(text) !== '';

export const ruleTextSchema = oneLine
  .refine(showsSomething, 'Write the rule first.')
  .max(MAX_RULE_LENGTH, `Use at most ${MAX_RULE_LENGTH} characters.`);

export const resetSchema = z.object({
  resetTime: timeOfDaySchema,
  resetZone: zoneSchema,
});

/** For onboarding and Rules alike. */
export const settingsSchema = (marks: NumberMarks) =>
  z.object({
    traderType: z.enum(TRADER_TYPES, 'Choose a trader type.'),
    limits: limitsSchema(marks),
    rules: z.array(z.object({ id: z.string(), text: ruleTextSchema, enabled: z.boolean() })),
    strict: z.boolean(),
    reset: resetSchema,
  });

export const DEFAULT_SETTINGS: SettingsFormValues = {
  traderType: 'prop',
  limits: DEFAULT_LIMITS,
  rules: [],
  strict: false,
  reset: { resetTime: '00:00', resetZone: null },
};

/** The values last saved, including those that are still waiting. */
export function settingsFormValues(calendar: Calendar, marks: NumberMarks): SettingsFormValues {
  const { traderType, resetTime, resetZone } = calendar.profile;
  return {
    traderType,
    limits: limitsFormValues(savedLimits(calendar), marks),
    // A blank rule can come from an earlier version, and would stop every save.
    rules: calendar.rules
      .filter(({ text }) => showsSomething(text))
      .map(({ id, text, enabled }) => ({ id, text, enabled })),
    strict: isStrictChosen(calendar),
    reset: { resetTime, resetZone },
  };
}
