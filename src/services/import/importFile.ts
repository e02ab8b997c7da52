import { z } from 'zod';

import { SERVER_ZONE } from '@/domain/import/cells/fileZone';
import { MAX_BYTES } from '@/domain/import/limits';
import { MATCHABLE_FIELDS } from '@/domain/import/matching';
import { type BrokerFile, openFile } from '@/domain/import/openFile';
import { type ImportPlan, type ImportRequest, planImport } from '@/domain/import/plan/planImport';
import type { Answers } from '@/domain/import/questions';
import { readTrades } from '@/domain/import/readTrades';
import { type FileSummary, summaryOf } from '@/domain/import/summary';
import { isKnownZone } from '@/domain/time/zones';
import { localTimeOn } from '@/device/device';

import type { Monitor } from '../backup/monitor';
import { newId } from '../newId';
import { pickDocument } from '../pickDocument';
import type { Runner } from '../runner';
import { readForImport } from './journalPart';
import { paced, partOf, reportTo } from './pace';
import { type Planner, preview, type Previewed, revise } from './revise';

export interface ChosenFile {
  file: BrokerFile;
  answers: Answers;
  /** Those of the format's last import. */
  remembered: Answers;
}

export type ImportPreview = Previewed<ImportPlan> & {
  request: ImportRequest;
  summary: FileSummary;
};

const answersSchema: z.ZodType<Answers> = z.object({
  columns: z
    .partialRecord(z.enum(MATCHABLE_FIELDS.map(({ field }) => field)), z.int())
    .exactOptional(),
  dayFirst: z.boolean().exactOptional(),
  yearFirst: z.boolean().exactOptional(),
  decimalMark: z.enum(['.', ',']).exactOptional(),
  zone: z
    .string()
    .refine((zone) => zone === SERVER_ZONE || isKnownZone(zone))
    .exactOptional(),
});

const flagFor = ({ answersKey }: BrokerFile) => `importAnswers:${answersKey}`;
/** Answers that cannot be kept or read are asked for again. */
const askAgain = (): Answers => ({});

/** Opens the file that the trader picks, with the answers last given for its format. */
export async function chooseFile(runner: Runner, monitor: Monitor): Promise<ChosenFile | null> {
  const picked = await pickDocument(runner, MAX_BYTES);
  if (!picked) return null;
  const file = await paced(openFile(picked.bytes), reportTo(monitor));
  const answers = await runner.device.flags
    .getItem(flagFor(file))
    .then((text) => answersSchema.parse(JSON.parse(text ?? '{}')))
    .catch(askAgain);
  return { file, answers, remembered: answers };
}

/** Gives the file's trades, or the next question. */
export const readChosen = (
  { device }: Runner,
  { file, answers, remembered }: ChosenFile,
  monitor: Monitor,
) => paced(readTrades(file, answers, localTimeOn(device), remembered), reportTo(monitor));

const plannerOf =
  (request: ImportRequest): Planner<ImportPlan> =>
  async ({ repository, ...moment }, report) => {
    const journal = await readForImport(repository, request.trades, partOf(report, 0, 0.5));
    return paced(planImport(request, journal, { ...moment, newId }), partOf(report, 0.5, 1));
  };

export async function previewImport(
  runner: Runner,
  request: ImportRequest,
  monitor: Monitor,
): Promise<ImportPreview> {
  const report = reportTo(monitor);
  const plan = await preview(runner, plannerOf(request), partOf(report, 0, 0.9));
  const summary = await paced(summaryOf(request.trades, plan.added), partOf(report, 0.9, 1));
  return { ...plan, request, summary };
}

export async function importTrades(
  runner: Runner,
  { file, answers }: ChosenFile,
  { request, lock }: ImportPreview,
  monitor: Monitor,
): Promise<Previewed<ImportPlan>> {
  const plan = await revise(runner, plannerOf(request), lock, monitor);
  await runner.device.flags.setItem(flagFor(file), JSON.stringify(answers)).catch(askAgain);
  return plan;
}
