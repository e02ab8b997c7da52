import { ColumnsQuestion } from './ColumnsQuestion';
import type { QuestionProps } from './QuestionFrame';
import { DateOrderQuestion, DecimalMarkQuestion } from './SpellingQuestions';
import { ZoneQuestion } from './ZoneQuestion';

export function QuestionStep({ question, ...props }: QuestionProps) {
  switch (question.about) {
    case 'columns':
      return <ColumnsQuestion {...props} question={question} />;
    case 'dayFirst':
    case 'yearFirst':
      return <DateOrderQuestion {...props} question={question} />;
    case 'decimalMark':
      return <DecimalMarkQuestion {...props} question={question} />;
    case 'zone':
      return <ZoneQuestion {...props} question={question} />;
  }
}
