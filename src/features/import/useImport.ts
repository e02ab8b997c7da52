import { useState } from 'react';

import type { ImportRequest } from '@/domain/import/plan/planImport';
import type { Answers, Question } from '@/domain/import/questions';
import type { FileTrades } from '@/domain/import/readTrades';
import { ofAccounts } from '@/domain/import/summary';
import { useJob } from '@/features/backup/useJob';
import type { Monitor } from '@/services/backup/monitor';
import {
  chooseFile,
  type ChosenFile,
  type ImportPreview,
  previewImport,
  readChosen,
} from '@/services/import/importFile';
import { useAppStore } from '@/store/appStore';

import { READING } from './jobWords';
import { whenSlow } from './whenSlow';

export interface ReadFile {
  chosen: ChosenFile;
  reading: FileTrades;
  /** Those that the trader has ticked. */
  accounts: string[];
}

export interface PreviewedFile extends ReadFile {
  preview: ImportPreview;
}

export type Choices = Pick<ImportRequest, 'parted' | 'bringsBackDeleted'>;

type Step =
  | { at: 'question'; chosen: ChosenFile; question: Question; accounts: string[] | null }
  | ({ at: 'accounts' } & ReadFile)
  | ({ at: 'preview' } & PreviewedFile);

const AS_PROPOSED: Choices = { parted: [], bringsBackDeleted: false };

/** The way from choosing a file to its preview. `step` is undefined until one is chosen. */
export function useImport() {
  const { runner } = useAppStore();
  const job = useJob(READING);
  const [steps, setSteps] = useState<Step[]>([]);

  /** Back from the preview leads to the start, since the preview itself offers each answer. */
  const open = (next: Step) =>
    setSteps((past) => (next.at === 'preview' ? [next] : [...past, next]));

  function goOn(work: (monitor: Monitor) => Promise<Step | null>): void {
    void job.run((monitor) => work(whenSlow(monitor))).then((next) => next && open(next));
  }

  async function previewOf(read: ReadFile, choices: Choices, monitor: Monitor): Promise<Step> {
    const trades = ofAccounts(read.reading.trades, new Set(read.accounts));
    const request = { ...choices, source: read.chosen.file.format.name, trades };
    return { ...read, at: 'preview', preview: await previewImport(runner, request, monitor) };
  }

  async function stepFor(
    chosen: ChosenFile,
    accounts: string[] | null,
    monitor: Monitor,
  ): Promise<Step> {
    const reading = await readChosen(runner, chosen, monitor);
    if ('question' in reading) return { at: 'question', chosen, accounts, ...reading };
    const offered = new Set(reading.accounts);
    const ticked = accounts?.filter((account) => offered.has(account)) ?? [];
    const read = { chosen, reading, accounts: ticked.length > 0 ? ticked : reading.accounts };
    const mustAsk = offered.size > 1 && ticked.length === 0;
    return mustAsk ? { ...read, at: 'accounts' } : previewOf(read, AS_PROPOSED, monitor);
  }

  return {
    job,
    step: steps.at(-1),
    open,
    back: () => setSteps((past) => past.slice(0, -1)),
    choose: () =>
      goOn(async (monitor) => {
        const chosen = await chooseFile(runner, monitor);
        return chosen && stepFor(chosen, null, monitor);
      }),
    answer: (chosen: ChosenFile, accounts: string[] | null, given: Answers) =>
      goOn((monitor) =>
        stepFor({ ...chosen, answers: { ...chosen.answers, ...given } }, accounts, monitor),
      ),
    preview: (read: ReadFile, choices = AS_PROPOSED) =>
      goOn((monitor) => previewOf(read, choices, monitor)),
  };
}

export type ImportFlow = ReturnType<typeof useImport>;
