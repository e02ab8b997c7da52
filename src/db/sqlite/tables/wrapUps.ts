import type { RuleAnswer, WrapUp } from '@/domain/review/wrapUp';

import type { RowOf, Table } from '../table';

export type WrapUpRow = RowOf<WrapUp, 'answers'>;

export const wrapUpTable: Table<WrapUp> = {
  name: 'wrap_ups',
  key: 'sessionDate',
  toRows: (wrapUp) => [{ ...wrapUp, answers: JSON.stringify(wrapUp.answers) }],
};

export const toWrapUp = ({ sessionDate, answers, forTomorrow }: WrapUpRow): WrapUp => ({
  sessionDate,
  answers: JSON.parse(answers) as RuleAnswer[],
  forTomorrow,
});
