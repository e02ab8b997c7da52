import { z } from 'zod';

import type { AppChoice } from '../model';
import type { NumberMarks } from '../money/amount';
import { DEFAULT_SETTINGS, type SettingsFormValues, settingsSchema } from './settingsForm';

export const SET_UP_STEPS = ['limits', 'rules', 'blocker', 'apps'] as const;

export type SetUpStep = (typeof SET_UP_STEPS)[number];

/** Onboarding as far as the trader has got. */
export interface SetUpDraft extends SettingsFormValues {
  step: SetUpStep;
  apps: AppChoice[];
  /** A rule that is typed but not yet added. */
  typedRule: string;
}

export const FIRST_DRAFT: SetUpDraft = {
  ...DEFAULT_SETTINGS,
  step: 'limits',
  apps: [],
  typedRule: '',
};

export const setUpDraftSchema = (marks: NumberMarks) =>
  settingsSchema(marks).extend({
    step: z.enum(SET_UP_STEPS),
    apps: z.array(z.object({ packageId: z.string(), label: z.string() })),
    typedRule: z.string(),
  });
