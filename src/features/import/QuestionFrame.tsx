import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useSystemBack } from '@/components/useSystemBack';
import type { FileTrade } from '@/domain/import/fileTrade';
import type { FileField } from '@/domain/import/formats/format';
import type { Answers, Question } from '@/domain/import/questions';
import type { ChosenFile } from '@/services/import/importFile';

import { TradeLine } from './TradeLine';

export interface QuestionProps<About extends Question['about'] = Question['about']> {
  chosen: ChosenFile;
  question: Extract<Question, { about: About }>;
  onAnswer: (answers: Answers) => void;
  onBack: () => void;
}

/** What the file has under these fields, in the row that the question shows. */
export function writtenIn(
  { chosen, question }: Pick<QuestionProps, 'chosen' | 'question'>,
  fields: FileField[],
): string {
  const columns = chosen.answers.columns ?? chosen.file.columns;
  return fields.flatMap((field) => question.written.cells[columns[field] ?? -1] || []).join(' ');
}

interface Props {
  title: string;
  explanation: string;
  written?: string;
  sample: FileTrade | null;
  /** What keeps the answer from being used. */
  problem?: string | null;
  children: ReactNode;
  onContinue: () => void;
  onBack: () => void;
}

/** A question about a file, with one of its trades as the chosen answer reads it. */
export function QuestionFrame({
  explanation,
  written,
  sample,
  problem,
  children,
  onContinue,
  ...screen
}: Props) {
  useSystemBack(screen.onBack);
  return (
    <Screen
      {...screen}
      footer={<Button label="Continue" disabled={!!problem} onPress={onContinue} />}
    >
      <Text color="inkSoft">{explanation}</Text>
      <Section label="One trade, as it would be read">
        {sample ? (
          <RowGroup>
            <TradeLine trade={sample} />
            {!!written && <Row title="The file says" value={written} />}
          </RowGroup>
        ) : (
          <Notice message={problem ?? 'It cannot be read this way. Try another choice.'} />
        )}
      </Section>
      {children}
    </Screen>
  );
}
