import { useState } from 'react';

import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useSystemBack } from '@/components/useSystemBack';
import { currencyWarning, describeMarks } from '@/domain/import/words';
import { useRegion } from '@/store/useOverview';

import { AnswerRows } from './AnswerRows';
import { FileCard } from './FileCard';
import { ImportButton } from './ImportButton';
import { OutcomeList } from './OutcomeList';
import { type ImportOutcome, OutcomeRows } from './OutcomeRows';
import type { ImportFlow, PreviewedFile } from './useImport';

const OVERLAP =
  'You imported other trades in the same instruments on some of these days. If this file corrects them, delete them or undo that import first, or they will count twice.';

interface Props {
  file: PreviewedFile;
  flow: ImportFlow;
  onImported: (isLocked: boolean) => void;
}

export function PreviewStep({ file, flow, onImported }: Props) {
  const region = useRegion();
  const [listed, setListed] = useState<ImportOutcome | null>(null);
  useSystemBack(listed ? null : flow.back);
  const { preview, reading } = file;

  if (listed) {
    return (
      <OutcomeList
        outcome={listed}
        file={file}
        onBack={(choices) => {
          setListed(null);
          if (choices) flow.preview(file, choices);
        }}
      />
    );
  }

  const marks = describeMarks(preview.summary, region);
  const otherCurrency = currencyWarning(preview.summary.currencies, region.currency);
  return (
    <Screen
      title="Import trades"
      onBack={flow.back}
      footer={
        <ImportButton
          file={file}
          isReplanning={flow.job.isRunning}
          onImported={onImported}
          onOutdated={() => flow.preview(file, preview.request)}
        />
      }
    >
      <FileCard preview={preview} />
      {otherCurrency && <Notice message={otherCurrency} />}
      {preview.overlaps && <Notice message={OVERLAP} />}
      {reading.warnings.map((warning) => (
        <Notice key={warning} message={warning} />
      ))}
      <AnswerRows read={file} open={flow.open} />
      <OutcomeRows file={file} onOpen={setListed} />
      {marks && <Notice icon="eye-outline" {...marks} />}
      {reading.notes.map((note) => (
        <Notice key={note} kind="info" message={note} />
      ))}
    </Screen>
  );
}
