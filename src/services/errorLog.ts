import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { causeOf } from '@/domain/failure';
import { Refusal } from '@/domain/refusal';

import { perRun } from './perRun';
import type { Runner } from './runner';

const KEY = 'errorLog';
const ERRORS_KEPT = 20;

/** Where a message can repeat the trader's words: in quotes, or as a file's name. */
const QUOTED = /".*"|“.*”|(?<!\w)'.*'(?!\w)/g;
const FILE_PATH = /(?<!\w)(?:\w+:\/)?\/(?:(?!: | \([A-Z]).)*/g;

const logSchema = z.array(z.object({ at: z.number(), cause: z.string() }));

export type LoggedError = z.infer<typeof logSchema>[number];

/** A full disk cannot take the error that it caused, so errors wait here until a write works. */
const logOf = perRun(() => ({ mutex: new Mutex(), unsaved: [] as LoggedError[] }));

/** A failure that is retried every few seconds would soon push out all the others. */
const newestOfEachCause = (errors: LoggedError[]) =>
  errors
    .filter((error) => error === errors.find(({ cause }) => cause === error.cause))
    .slice(0, ERRORS_KEPT);

async function latestErrors(runner: Runner): Promise<LoggedError[]> {
  const saved = await runner.device.flags
    .getItem(KEY)
    .then((text) => logSchema.parse(JSON.parse(text ?? '[]')))
    .catch(() => []);
  return newestOfEachCause([...logOf(runner).unsaved, ...saved]);
}

/** Newest first. Never rejects. */
export const readErrors = (runner: Runner): Promise<LoggedError[]> =>
  logOf(runner).mutex.runExclusive(() => latestErrors(runner));

/** Keeps an unexpected error's time and cause. A refusal is not an error. */
export function recordError(runner: Runner, error: unknown): void {
  if (error instanceof Refusal) return;
  const { clock, flags } = runner.device;
  const log = logOf(runner);
  const entry = { at: clock.now(), cause: causeOf(error, [QUOTED, FILE_PATH]) };

  log.mutex
    .runExclusive(async () => {
      log.unsaved = newestOfEachCause([entry, ...log.unsaved]);
      await flags.setItem(KEY, JSON.stringify(await latestErrors(runner)));
      log.unsaved = [];
    })
    .catch(() => undefined);
}
