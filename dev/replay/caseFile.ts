import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { z } from 'zod';

import { RESULTS } from '@/domain/model';
import { isKnownZone } from '@/domain/time/zones';

const instant = z.iso
  .datetime({ offset: true })
  .or(z.iso.datetime({ offset: true, precision: -1 }));
const zone = z.string().refine(isKnownZone, 'Unknown time zone');
const apps = z.array(z.string());
// What the trader enters is judged by the app's own forms, so that a bad value is a refusal.
const entered = z.unknown().optional();

const dailyLimits = {
  maxTrades: entered,
  firstLoss: entered,
  lossLimit: entered,
  maxLosses: entered,
  profitTarget: entered,
  giveBack: entered,
};
const settings = {
  ...dailyLimits,
  weeklyLoss: entered,
  hours: entered,
  days: entered,
  pauseAfter: entered,
  promptAfter: entered,
  resetTime: entered,
  resetZone: entered,
  strict: entered,
};
const trade = {
  instrument: entered,
  direction: entered,
  result: entered,
  pnl: z.string().or(z.number()).nullish(),
  note: entered,
  tags: entered,
  at: instant.optional(),
};
const n = z.int().min(1);

const step = <Name extends string, Fields extends z.ZodRawShape>(name: Name, fields: Fields) =>
  z.strictObject({
    do: z.literal(name),
    expect: z.record(z.string(), z.unknown()).optional(),
    ...fields,
  });

const stepSchema = z.discriminatedUnion('do', [
  step('onboard', { apps, rules: z.array(z.string()).optional(), ...settings }),
  step('checklist', {}),
  step('trade', trade),
  step('editTrade', { n, ...trade }),
  step('deleteTrade', { n }),
  step('settings', settings),
  step('addRule', { text: z.string() }),
  step('protect', { apps }),
  step('endDay', {}),
  step('break', { minutes: entered }),
  step('timeOff', { until: z.iso.date() }),
  step('deleteAll', {}),
  step('import', {
    file: z.string(),
    zone: zone.or(z.literal('server')).optional(),
    dayFirst: z.boolean().optional(),
  }),
  step('undoImport', {}),
  step('home', {}),
  step('history', { by: z.enum(['day', 'week']) }),
  step('journal', {
    search: z.string().optional(),
    result: z.enum(RESULTS).optional(),
    tag: z.string().optional(),
    from: z.iso.date().optional(),
    to: z.iso.date().optional(),
  }),
  step('insights', {}),
  step('tryRule', dailyLimits),
  step('launch', { app: z.string(), answer: z.boolean().optional() }),
  step('wait', { until: instant }),
  step('setClock', { to: instant }),
  step('setZone', { zone }),
  step('service', { on: z.boolean() }),
  step('stall', {}),
  step('install', { app: z.string() }),
  step('kill', {}),
  step('reboot', { offUntil: instant.optional() }),
]);

const caseSchema = z.object({
  name: z.string(),
  zone,
  start: instant,
  locale: z.string().optional(),
  steps: z.array(stepSchema),
});

export type Step = z.infer<typeof stepSchema>;
export type ReplayCase = z.infer<typeof caseSchema>;

/** Also reads the files that steps import, from `folder`, since the player runs in browsers too. */
export function readCases(text: string, folder = '.'): ReplayCase[] {
  const parsed = z.array(caseSchema).safeParse(JSON.parse(text));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  for (const one of parsed.data.flatMap(({ steps }) => steps)) {
    if (one.do !== 'import') continue;
    Object.assign(one, { bytes: new Uint8Array(readFileSync(resolve(folder, one.file))) });
  }
  return parsed.data;
}

const onOneLine = (value: unknown) =>
  JSON.stringify(value, null, 1).replace(/,\n */g, ', ').replace(/\n */g, '');

/** A step a line, as the files in test/replay/cases are laid out. */
export function writeCases(cases: ReplayCase[]): string {
  const written = cases.map(({ steps, ...heading }) => {
    const lines = steps.map((one) => `    ${onOneLine(one)}`).join(',\n');
    return `  ${onOneLine(heading).slice(0, -1)}, "steps": [\n${lines}\n  ]}`;
  });
  return `[\n${written.join(',\n')}\n]`;
}
