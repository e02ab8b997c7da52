import { parseAmount } from '@/domain/money/parseAmount';

import { COMMA, POINT } from './marks';

describe.each([POINT, COMMA])('where the decimal mark is "$decimalMark"', (marks) => {
  it.each([
    [null, ['', '   ', '\n']],
    ['0', ['0', '-0', '0.00', '(0)']],
    ['80', ['80', ' 80 ', '+80', '080', '80.', '80,0', '$80', '80 €', '+$80.00', '80\n']],
    ['-80', ['-80', '−80', '–80', '- 80', '(80)', '( 80 )', '-$80', '$-80', '($80)', '-80,00 €']],
    ['-79.5', ['$(79.50)', '$ (79.50)', '(79,50 €)', '(79,50) €']],
    ['0.5', ['.5', ',5', '0.5', '0,5000']],
    ['0.125', ['0.125', '0,125', '.125']],
    ['27.4', ['27,40', '27.40']],
    ['1250.75', ['1,250.75', '1.250,75', '1 250,75', "1'250.75", '1’250.75', '1250,750']],
    ['1250.75', ['1\u00a0250,75', '1\u202f250,75', '1 250,750']],
    ['-1250.75', ['\u202a−1,250.75\u202c', '\u200e-1,250.75']],
    ['125000', ['1,25,000', '₹1,25,000.00', '125 000']],
    ['1250000', ['1,250,000', '1.250.000', '12,50,000']],
    ['9999999999.9999', ['9,999,999,999.9999']],
  ])('%s can be typed as %j', (amount, ways) => {
    expect(ways.map((typed) => parseAmount(typed, marks))).toEqual(ways.map(() => ({ amount })));
  });

  it.each([
    [/not an amount/, ['abc', '-', '.', '$', '()', 'NaN', 'Infinity', '0x10', '1e3', '8²']],
    [/not an amount/, ['5k', '2R', '12%', '1/2', '80 pips', '10+20', '10-20', '8O']],
    [/not an amount/, ['--80', '+-80', '(-80)', '-(80)', '(80', '80)', '80-', '$$80', '$80€']],
    [/not an amount/, ['1.2.3', '1,,250', '12 50', '1,25,00', '1,250 000', '1,2.5', '1.250,000.5']],
    [/four decimal places/, ['0.00001', '1,23456']],
    [/below ten billion/, ['10000000000', '-10,000,000,000', '9'.repeat(400)]],
  ])('%s answers %j', (message, ways) => {
    const error = expect.stringMatching(message);
    expect(ways.map((typed) => parseAmount(typed, marks))).toEqual(ways.map(() => ({ error })));
  });
});

it.each([
  ['1,250', '1250', '1.25'],
  ['1.250', '1.25', '1250'],
  ['999,999', '999999', '999.999'],
])("the phone's locale settles %s", (typed, withPoint, withComma) => {
  expect(parseAmount(typed, POINT)).toEqual({ amount: withPoint });
  expect(parseAmount(typed, COMMA)).toEqual({ amount: withComma });
});
