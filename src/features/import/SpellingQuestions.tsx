import { useState } from 'react';

import { Options } from './Options';
import { QuestionFrame, type QuestionProps, writtenIn } from './QuestionFrame';

const DATE_ORDERS = [
  { answer: true, title: 'Day first', subtitle: '03/04 is 3 April' },
  { answer: false, title: 'Month first', subtitle: '03/04 is 4 March' },
];

const YEAR_ORDERS = [
  { answer: true, title: 'Year first', subtitle: '25-03-24 is 24 March 2025' },
  { answer: false, title: 'Day first', subtitle: '25-03-24 is 25 March 2024' },
];

const DECIMAL_MARKS = [
  { answer: '.', title: 'A point', subtitle: '1,250.50' },
  { answer: ',', title: 'A comma', subtitle: '1.250,50' },
] as const;

const ORDERS = {
  dayFirst: { title: 'Day or month first?', options: DATE_ORDERS },
  yearFirst: { title: 'Year or day first?', options: YEAR_ORDERS },
};

export function DateOrderQuestion(props: QuestionProps<keyof typeof ORDERS>) {
  const { about, likely, sample } = props.question;
  const { title, options } = ORDERS[about];
  const [isFirst, setIsFirst] = useState(likely);
  return (
    <QuestionFrame
      title={title}
      explanation="The dates in this file could be read either way. Your answer is kept for the next one."
      written={writtenIn(props, ['closed', 'closedTime'])}
      sample={sample(isFirst)}
      onContinue={() => props.onAnswer({ [about]: isFirst })}
      onBack={props.onBack}
    >
      <Options label="Date order" options={options} value={isFirst} onChange={setIsFirst} />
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
