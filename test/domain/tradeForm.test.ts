import { fieldErrors } from '@/domain/forms/fieldErrors';
import { tradeFormValues, tradeSchema, withResult } from '@/domain/forms/tradeForm';

import { COMMA, POINT } from './marks';

const form = {
  id: 'a',
  instrument: 'NQ',
  direction: 'long',
  result: 'win',
  pnl: '',
  note: '',
  tags: [],
  at: null,
};
const saved = (values, marks = POINT) => tradeSchema(marks).parse({ ...form, ...values });
const faultyFields = (values, amountNeeded = false) =>
  Object.keys(
    fieldErrors(
      tradeSchema(POINT, () => ({ amountNeeded, refusal: null })),
      { ...form, ...values },
    ),
  ).sort();

it('trims text, and stores nothing for an empty amount or note', () => {
  expect(saved({ instrument: ' NQ ', pnl: ' ', note: '\n' })).toEqual({
    ...form,
    pnl: null,
    note: null,
    at: null,
    tags: [],
  });
});

it.each([
  ['the longest texts', { instrument: 'x'.repeat(30), note: 'x'.repeat(1000) }, []],
  ['longer texts', { instrument: 'x'.repeat(31), note: 'x'.repeat(1001) }, ['instrument', 'note']],
  ['a negative win', { pnl: '(5)' }, ['pnl']],
  ['several faults', { instrument: ' ', result: null, pnl: 'x' }, ['instrument', 'pnl', 'result']],
])('puts errors beside the right fields for %s', (_name, values, fields) => {
  expect(faultyFields(values)).toEqual(fields);
});

it.each([
  ['win', ['pnl']],
  ['loss', ['pnl']],
  ['breakeven', []],
])('with a money limit on, a %s with no amount has errors in %j', (result, fields) => {
  expect(faultyFields({ result }, true)).toEqual(fields);
});

it.each([
  ['loss', '+80', '-80'],
  ['loss', '0', '0'],
  ['breakeven', '2', '2'],
  ['breakeven', '(2)', '-2'],
])('a %s typed as %s is %s', (result, typed, pnl) => {
  expect(saved({ result, pnl: typed })).toMatchObject({ pnl });
});

describe.each([POINT, COMMA])('editing where the decimal mark is "$decimalMark"', (marks) => {
  it.each([
    ['win', '1.255', 'win', '1.255'],
    ['win', '1250', 'loss', '-1250'],
    ['loss', '-1.255', 'win', '1.255'],
    ['loss', '-2', 'breakeven', '-2'],
    ['breakeven', '-2', 'win', '2'],
    ['breakeven', '2', 'loss', '-2'],
  ])('a %s of %s becomes a %s of %s', (result, pnl, newResult, newPnl) => {
    const values = tradeFormValues({ ...form, result, pnl }, marks);
    expect(saved(withResult(values, newResult, marks), marks).pnl).toBe(newPnl);
  });
});
