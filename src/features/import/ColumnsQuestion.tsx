import { useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import {
  MATCHABLE_FIELDS,
  type MatchableField,
  matchProblem,
  withColumn,
} from '@/domain/import/matching';

import { Options } from './Options';
import { QuestionFrame, type QuestionProps } from './QuestionFrame';

/** These come first among the fields, and show even while they have no column. */
const MAIN_FIELDS = 4;
const SHOWN_LENGTH = 40;

const shortened = (text = '') =>
  text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text;

export function ColumnsQuestion({ chosen, question, onAnswer, onBack }: QuestionProps<'columns'>) {
  const [columns, setColumns] = useState(question.likely);
  const [showsAll, setShowsAll] = useState(false);
  const [matching, setMatching] = useState<MatchableField | null>(null);

  const options = chosen.file.headings.map((heading, column) => ({
    answer: column,
    title: shortened(heading) || `Column ${column + 1}`,
    subtitle: shortened(question.written.cells[column]),
  }));
  const fields = MATCHABLE_FIELDS.filter(
    ({ field }, index) => showsAll || index < MAIN_FIELDS || field in question.likely,
  );

  return (
    <QuestionFrame
      title="Match the columns"
      explanation="Check what each column holds. This is kept for files with the same headings."
      sample={question.sample(columns)}
      problem={matchProblem(columns)}
      onContinue={() => onAnswer({ columns })}
      onBack={onBack}
    >
      <RowGroup>
        {fields.map((one) => (
          <Row
            key={one.field}
            title={one.label}
            value={options[columns[one.field] ?? -1]?.title ?? 'None'}
            onPress={() => setMatching(one)}
          />
        ))}
      </RowGroup>
      {fields.length < MATCHABLE_FIELDS.length && (
        <Button
          variant="quiet"
          icon="plus"
          label="Match more columns"
          onPress={() => setShowsAll(true)}
        />
      )}
      {matching && (
        <Dialog visible title={matching.label} onDismiss={() => setMatching(null)}>
          <Options
            label="Column"
            options={[{ answer: null, title: 'None', subtitle: '' }, ...options]}
            value={columns[matching.field] ?? null}
            onChange={(column) => {
              setColumns(withColumn(columns, matching.field, column));
              setMatching(null);
            }}
          />
        </Dialog>
      )}
    </QuestionFrame>
  );
}
