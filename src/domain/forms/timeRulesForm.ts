import { z } from 'zod';

import { MOST_WINDOWS, PAUSE_LOSSES, PAUSE_MINUTES, PROMPT_MINUTES } from '../lock/timeRuleTable';
import type { TimeRules } from '../model';
import { isKnownZone } from '../time/zones';

export const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time as HH:MM, from 00:00 to 23:59.');

/** Null is the phone's zone. */
export const zoneSchema = z.string().refine(isKnownZone, 'That time zone is not known.').nullable();

export function wholeNumberSchema({ min, max }: { min: number; max: number }) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

const orOff = <T>(field: z.ZodType<T>) => field.nullable().default(null);

/** Lists are put in order, so that the same rule is always equal to itself. */
export const timeRuleFields: { [K in keyof TimeRules]: z.ZodType<TimeRules[K]> } = {
  hours: orOff(
    z.object({
      windows: z
        .array(z.tuple([timeOfDaySchema, timeOfDaySchema]))
        .min(1, 'Add a window.')
        .max(MOST_WINDOWS, `Use at most ${MOST_WINDOWS} windows.`)
        .transform((windows) => [...windows].sort()),
      zone: zoneSchema.default(null),
    }),
  ),
  days: orOff(
    z
      .array(wholeNumberSchema({ min: 1, max: 7 }))
      .min(1, 'Choose at least one trading day.')
      .transform((days) => [...new Set(days)].sort()),
  ),
  pauseAfter: orOff(
    z.object({
      losses: wholeNumberSchema(PAUSE_LOSSES),
      minutes: wholeNumberSchema(PAUSE_MINUTES),
    }),
  ),
  promptAfter: orOff(wholeNumberSchema(PROMPT_MINUTES)),
};
