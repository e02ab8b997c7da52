import { z } from 'zod';

import { limitsWith } from '../forms/limitsForm';
import { reminderSchema } from '../forms/reminderForm';
import { resetSchema } from '../forms/settingsForm';
import { zoneSchema } from '../forms/timeRulesForm';
import type { ImportedRow } from '../import/plan/records';
import { CLOSE_REASONS } from '../lock/limitTable';
import {
  type ChecklistItem,
  DAY_EVENT_KINDS,
  type DaySession,
  DIRECTIONS,
  PAUSE_CAUSES,
  RESULTS,
  SESSION_STATES,
  TIME_OFF_CAUSES,
  type Trade,
  TRADER_TYPES,
} from '../model';
import { isCurrencyCode } from '../money/currencies';
import type { WrapUp } from '../review/wrapUp';
import { DAY } from '../time/units';
import { notValid } from './problems';

/** A day with all that belongs to it. Its tally and verdict are worked out again on restoring. */
export interface BackupDay extends Omit<DaySession, 'tally'> {
  checklist: ChecklistItem[];
  /** In the order saved. */
  trades: Trade[];
  importedRows: ImportedRow[];
  wrapUp: WrapUp | null;
}

/** Far more than changes of zone and reset can stretch a day to. No file can lock for longer. */
const LONGEST_DAY_MS = 7 * DAY;
const LAST_INSTANT = Date.UTC(9999, 0);

// A field with a default is one that format 1 lacks.
const id = z.string().min(1);
const date = z.iso.date();
const instant = z.int().min(-LAST_INSTANT).max(LAST_INSTANT);
const steadyTime = z.number();
const amount = z.string().regex(/^-?\d{1,10}(\.\d{1,4})?$/);

const distinct = <T>(item: z.ZodType<T>, keyOf: (item: T) => unknown) =>
  z.array(item).refine((items) => new Set(items.map(keyOf)).size === items.length);

const limits = limitsWith(() => amount);

const app = z.object({ packageId: z.string().regex(/^[\w.]+$/), label: z.string() });
const outcome = z.object({ id, result: z.enum(RESULTS), pnl: amount.nullable() });

const screenshot = z.object({
  id,
  tradeId: id,
  fileUri: z.string().regex(/^[\w-]{1,100}\.\w{1,100}$/),
  createdAt: instant,
});

const trade = outcome
  .extend({
    sessionDate: date,
    position: z.int(),
    loggedAt: instant,
    instrument: z.string(),
    direction: z.enum(DIRECTIONS),
    note: z.string().nullable(),
    openedAt: instant.nullable().default(null),
    tags: z.array(z.string()).default([]),
    afterClose: z.boolean(),
    addedLater: z.boolean().default(false),
    notLogged: z.boolean().default(false),
    updatedAt: instant,
    screenshots: z.array(screenshot),
  })
  .refine((own) => own.screenshots.every(({ tradeId }) => tradeId === own.id), {
    path: ['screenshots'],
  });

const importedRow = z.object({
  key: id,
  tradeId: id,
  sessionDate: date,
  net: z
    .string()
    .regex(/^-?\d{1,10}(\.\d+)?$/)
    .nullable(),
  openedAt: instant.nullable(),
  closedAt: instant,
});

const wrapUp = z.object({
  sessionDate: date,
  answers: distinct(
    z.object({ ruleId: id, label: z.string(), wasKept: z.boolean() }),
    ({ ruleId }) => ruleId,
  ),
  forTomorrow: z.string().nullable(),
});

const day = z
  .object({
    date,
    startsAt: instant,
    endsAt: instant,
    state: z.enum(SESSION_STATES),
    checklistCompletedAt: instant.nullable(),
    limitsSnapshot: limits.nullable(),
    closedAt: instant.nullable(),
    hoursZone: zoneSchema.default(null),
    closeReason: z.enum(CLOSE_REASONS).nullable(),
    closedApps: distinct(app, ({ packageId }) => packageId).default([]),
    events: z.array(
      z.object({
        at: instant,
        appLabel: z.string().nullable(),
        kind: z.enum(DAY_EVENT_KINDS),
        length: z.number().exactOptional(),
        count: z.int().positive().exactOptional(),
      }),
    ),
    firstLogged: z.array(
      outcome.extend({
        position: z.int().exactOptional(),
        afterClose: z.boolean().exactOptional(),
      }),
    ),
    checklist: z.array(
      z.object({ label: z.string(), ruleId: id.nullable(), checked: z.boolean() }),
    ),
    trades: distinct(trade, ({ position }) => position),
    importedRows: z.array(importedRow).default([]),
    wrapUp: wrapUp.nullable().default(null),
  })
  .refine(({ startsAt, endsAt }) => startsAt <= endsAt && endsAt - startsAt <= LONGEST_DAY_MS, {
    path: ['endsAt'],
  })
  .refine((own) => own.state === 'pre_checklist' || own.limitsSnapshot !== null, {
    path: ['limitsSnapshot'],
  })
  .refine((own) => own.state !== 'closed' || own.closeReason !== null, { path: ['closeReason'] })
  .refine((own) => !own.wrapUp || own.wrapUp.sessionDate === own.date, { path: ['wrapUp'] })
  .refine((own) => own.trades.every(({ sessionDate }) => sessionDate === own.date), {
    path: ['trades'],
  });

export const journalPartSchema: z.ZodType<BackupDay[]> = z.array(day);

export const backupSettingsSchema = z.object({
  profile: resetSchema.extend({
    id,
    traderType: z.enum(TRADER_TYPES),
    limits,
    strict: z.boolean(),
    strictEndsAt: steadyTime.nullable(),
    currency: z.string().refine(isCurrencyCode).nullable().default(null),
    createdAt: instant,
  }),
  pending: z.object({ limits, effectiveDate: date }).nullable(),
  rules: distinct(
    z.object({
      id,
      text: z.string(),
      enabled: z.boolean(),
      sortOrder: z.int(),
      createdAt: instant,
    }),
    (rule) => rule.id,
  ),
  apps: distinct(
    app.extend({
      addedAt: instant,
      lastSeenAt: instant.nullable(),
      leavesAt: steadyTime.nullable(),
    }),
    ({ packageId }) => packageId,
  ),
  reminders: distinct(
    reminderSchema.extend({ id, enabled: z.boolean() }),
    (reminder) => reminder.id,
  ),
  /** Both clocks when the backup was made. */
  clocks: z.object({ wall: instant, steady: steadyTime }),
  /** The day in force, if it was closed. */
  lock: z.object({ date, millisecondsLeft: z.number() }).nullable(),
  pause: z
    .object({ cause: z.enum(PAUSE_CAUSES), date, startedAt: steadyTime, endsAt: steadyTime })
    .nullable()
    .default(null),
  timeOff: distinct(
    z.object({
      cause: z.enum(TIME_OFF_CAUSES),
      until: date,
      endsAt: steadyTime,
      limit: amount.nullable(),
      isLifted: z.boolean(),
    }),
    ({ cause }) => cause,
  ).default([]),
});

export type BackupSettings = z.infer<typeof backupSettingsSchema>;

export function checked<T>(schema: z.ZodType<T>, value: unknown, path: string): T {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  throw notValid(path, error.issues[0]?.path.join('.'));
}
