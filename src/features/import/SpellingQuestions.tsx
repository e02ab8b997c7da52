import { useState } from 'react';

import { Options } from './Options';
import { QuestionFrame, type QuestionProps, writtenIn } from './QuestionFrame';

const DATE_ORDERS = [
  { answer: true, title: 'Day first', subtitle: '03/04 is 3 April' },
  { answer: false, title: 'Month first', subtitle: '03/04 is 4 March' },
];

const DECIMAL_MARKS = [
  { answer: '.', title: 'A point', subtitle: '1,250.50' },
  { answer: ',', title: 'A comma', subtitle: '1.250,50' },
] as const;

export function DateOrderQuestion(props: QuestionProps<'dayFirst'>) {
  const [dayFirst, setDayFirst] = useState(props.question.likely);
  return (
    <QuestionFrame
      title="Day or month first?"
      explanation="The dates in this file could be read either way. Your answer is kept for the next one."
      written={writtenIn(props, ['closed', 'closedTime'])}
      sample={props.question.sample(dayFirst)}
      onContinue={() => props.onAnswer({ dayFirst })}
      onBack={props.onBack}
    >
      <Options label="Date order" options={DATE_ORDERS} value={dayFirst} onChange={setDayFirst} />
    </QuestionFrame>
  );
}

export function DecimalMarkQuestion(props: QuestionProps<'decimalMark'>) {
  const [decimalMark, setMark] = useState(props.question.likely);
  return (
    <QuestionFrame
      title="Which decimal mark?"
      explanation="The amounts in this file could be read either way. Your answer is kept for the next one."
      written={writtenIn(props, ['net']) || writtenIn(props, ['gross'])}
      sample={props.question.sample(decimalMark)}
      onContinue={() => props.onAnswer({ decimalMark })}
      onBack={props.onBack}
    >
      <Options
        label="Decimal mark"
        options={DECIMAL_MARKS}
        value={decimalMark}
        onChange={setMark}
      />
    </QuestionFrame>
  );
}
