import { z } from 'zod';

import type { ChecklistItem, DayDate } from '../model';
import type { RuleAnswer, WrapUp } from '../review/wrapUp';
import { caselessKey } from '../searchText';
import { oneLine } from './oneLine';

export const MAX_LINE_LENGTH = 140;

export interface WrapUpFormValues {
  sessionDate: DayDate;
  /** Null is not answered. */
  answers: (Omit<RuleAnswer, 'wasKept'> & { wasKept: boolean | null })[];
  forTomorrow: string;
}

/** Asks about the trader's own rules on that day's checklist, whatever they are now. */
export const wrapUpFormValues = (
  sessionDate: DayDate,
  checklist: readonly ChecklistItem[],
  saved: WrapUp | null,
): WrapUpFormValues => ({
  sessionDate,
  answers: checklist.flatMap(({ ruleId, label }) => {
    const wasKept = saved?.answers.find((answer) => answer.ruleId === ruleId)?.wasKept ?? null;
    return ruleId === null ? [] : { ruleId, label, wasKept };
  }),
  forTomorrow: saved?.forTomorrow ?? '',
});

export const wrapUpSchema: z.ZodType<WrapUp> = z.object({
  sessionDate: z.string(),
  answers: z
    .array(z.object({ ruleId: z.string(), label: z.string(), wasKept: z.boolean().nullable() }))
    .transform((answers) =>
      answers.flatMap(({ wasKept, ...rule }) => (wasKept === null ? [] : { ...rule, wasKept })),
    ),
  forTomorrow: oneLine
    .max(MAX_LINE_LENGTH, `Use at most ${MAX_LINE_LENGTH} characters.`)
    .transform((text) => (caselessKey(text) ? text : null)),
});
