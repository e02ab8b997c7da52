import { z } from 'zod';

import { type AppChoice, TRADER_TYPES, type TraderType } from '../model';
import type { NumberMarks } from '../money/amount';
import { limitsFormValues } from './limitsForm';
import { DEFAULT_SETTINGS, type SettingsFormValues, settingsSchema } from './settingsForm';

export const SET_UP_STEPS = ['limits', 'rules', 'blocker', 'apps'] as const;

export type SetUpStep = (typeof SET_UP_STEPS)[number];

/** Onboarding as far as the trader has got. */
export interface SetUpDraft extends SettingsFormValues {
  step: SetUpStep;
  apps: AppChoice[];
  /** A rule that is typed but not yet added. */
  typedRule: string;
  /** The type whose starting point was taken. */
  startedAs: TraderType | null;
}

export const FIRST_DRAFT: SetUpDraft = {
  ...DEFAULT_SETTINGS,
  step: 'limits',
  apps: [],
  typedRule: '',
  startedAs: null,
};

export const setUpDraftSchema = (marks: NumberMarks) =>
  settingsSchema(marks).extend({
    step: z.enum(SET_UP_STEPS),
    apps: z.array(z.object({ packageId: z.string(), label: z.string() })),
    typedRule: z.string(),
    startedAs: z.enum(TRADER_TYPES).nullable().default(null),
  });

/** A stored draft, with its amounts as they would be typed. Throws for anything else. */
export function draftFrom(stored: unknown, marks: NumberMarks): SetUpDraft {
  const draft = setUpDraftSchema(marks).parse(stored);
  return { ...draft, limits: limitsFormValues(draft.limits, marks) };
}
