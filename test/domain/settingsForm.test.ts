import { fieldErrors } from '@/domain/forms/fieldErrors';
import { limitsFormValues, limitsSchema } from '@/domain/forms/limitsForm';
import { resetSchema, ruleTextSchema } from '@/domain/forms/settingsForm';
import { DEFAULT_LIMITS } from '@/domain/lock/limits';

import { COMMA, POINT } from './marks';

const limits = [limitsSchema(POINT), DEFAULT_LIMITS];
const reset = [resetSchema, { resetTime: '00:00', resetZone: null }];

it.each([
  ['maxTradesPerDay', [1, 50], [0, 51, 1.5, NaN, null], limits],
  ['maxLosses', [1, 50, null], [0, 51, -1], limits],
  ['lossLimit', ['0.0001', '(500)', null], ['', '0', '5k', '0.00001'], limits],
  ['profitTarget', ['$1,500', null], ['', '0', '-500'], limits],
  ['resetTime', ['00:00', '23:59'], ['24:00', '12:60', '5pm', ''], reset],
  ['resetZone', [null, 'UTC', 'Asia/Calcutta'], ['', 'New York', 'constructor'], reset],
])('%s takes %j and refuses %j', (field, taken, refused, [schema, values]) => {
  const faulty = [...taken, ...refused].filter(
    (value) => field in fieldErrors(schema, { ...values, [field]: value }),
  );
  expect(faulty).toEqual(refused);
});

it.each([POINT, COMMA])('limits saved untouched stay the same with "$decimalMark"', (marks) => {
  const stored = { ...DEFAULT_LIMITS, lossLimit: '1.255', maxLosses: 2, profitTarget: '1250' };
  expect(limitsSchema(marks).parse(limitsFormValues(stored, marks))).toEqual(stored);
});

it('a rule is one line of at most 120 characters', () => {
  expect(ruleTextSchema.parse('  No news\n  trades ')).toBe('No news trades');
  expect(ruleTextSchema.safeParse(` ${'x'.repeat(120)} `).success).toBe(true);
  expect(ruleTextSchema.safeParse('x'.repeat(121)).success).toBe(false);
});
