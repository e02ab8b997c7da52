import moment from 'moment-timezone';
import { z } from 'zod';

const browser = Intl.DateTimeFormat().resolvedOptions();

const parameters = z.object({
  // These three describe a new phone. One that was saved keeps its own.
  start: z
    .string()
    // An address turns the plus of an offset into a space.
    .transform((text) => Date.parse(text.replace(' ', '+')))
    .pipe(z.number('Expected a time such as 2027-01-07T09:00-05:00'))
    .default(Date.now),
  zone: z
    .string()
    .refine((zone) => moment.tz.zone(zone), 'Expected a zone such as America/New_York')
    .default(browser.timeZone),
  service: z.stringbool().default(false),

  locale: z.string().default(browser.locale),
  scheme: z.enum(['light', 'dark']).optional(),
  textScale: z.coerce.number().min(0.5).max(3).default(1),
  clock: z.enum(['running', 'stopped']).default('running'),
  persist: z.stringbool().default(true),
});

/** The preview's settings, from the query in its address. */
export function readAddress() {
  const result = parameters.safeParse(Object.fromEntries(new URLSearchParams(location.search)));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

export function reloadWith(name: keyof z.infer<typeof parameters>, value: string) {
  const query = new URLSearchParams(location.search);
  query.set(name, value);
  location.search = query.toString();
}
