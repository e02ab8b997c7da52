import { planUndo, type UndoPlan } from '@/domain/import/plan/planUndo';
import type { LastImport, UndoStep } from '@/domain/import/plan/records';
import { Refusal } from '@/domain/refusal';

import type { Monitor } from '../backup/monitor';
import type { Runner } from '../runner';
import { readForUndo } from './journalPart';
import { paced, partOf, reportTo } from './pace';
import { type Planner, preview, type Previewed, revise } from './revise';

export type UndoPreview = Previewed<UndoPlan>;

export const readLastImport = async (runner: Runner): Promise<LastImport | null> =>
  (await runner.repository()).readLastImport();

const planner: Planner<UndoPlan> = async ({ repository, ...moment }, report) => {
  const last = await repository.readLastImport();
  if (!last) throw new Refusal('There is no import to undo.');
  const steps: UndoStep[] = [];
  for (let piece = 0; ; piece++) {
    const found = await repository.readUndoSteps(piece);
    if (!found) break;
    steps.push(...found);
    report(0);
  }
  const journal = await readForUndo(repository, steps, partOf(report, 0, 0.7));
  return paced(planUndo({ ...last, steps }, journal, moment), partOf(report, 0.7, 1));
};

export const previewUndo = (runner: Runner, monitor: Monitor): Promise<UndoPreview> =>
  preview(runner, planner, reportTo(monitor));

export const undoImport = (runner: Runner, { lock }: UndoPreview, monitor: Monitor) =>
  revise(runner, planner, lock, monitor);
