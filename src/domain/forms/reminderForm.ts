import { z } from 'zod';

import { WEEK } from '../reminders/words';
import { timeOfDaySchema } from './timeRulesForm';
import { oneLine } from './oneLine';

export const MAX_LABEL_LENGTH = 60;

export const reminderSchema = z.object({
  time: timeOfDaySchema,
  weekdays: z
    .array(z.literal(WEEK, 'Choose days from Monday to Sunday.'))
    .min(1, 'Choose at least one day.')
    .overwrite((days) => [...new Set(days)].sort()),
  label: oneLine.max(MAX_LABEL_LENGTH, `Use at most ${MAX_LABEL_LENGTH} characters.`),
});

export type ReminderFormValues = z.infer<typeof reminderSchema>;

export const NEW_REMINDER: ReminderFormValues = {
  time: '08:30',
  weekdays: [1, 2, 3, 4, 5],
  label: '',
};
