import { parseAmount, parseFigure } from '@/domain/money/parseAmount';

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
    ['80', ['८०', '８０', '۸۰', '৮০', '๘๐', '၈၀', '𝟠𝟘', '＄８０．００']],
    ['1250.125', ['١٬٢٥٠٫١٢٥', '１，２５０．１２５']],
    ['1.25', ['١٫٢٥٠']],
    ['90.28', ['90.28 USD', 'usd90.28', '90.28 USDT', '$90.28 USD', 'USD $90.28', 'US$90.28']],
    ['90.28', ['R$ 90,28', '90,28 zł', '90,28 zl', '90,28 Kč', 'R 90,28', '90,28 kr.', '₴90.28']],
    ['80', ['Rs.80', 'Rs. 80/-', 'S/.80', '80円', '80원', '80đ', '80 руб.', '80 TL', '80 F CFA']],
    ['1250', ['1.250,-', '1,250.-']],
    ['85', ['85,- €', '85,--', 'CHF 85.–', '85:-']],
    ['-80', ['80-', '80,00- €', '80 €-', '-80,-', 'CHF-80', '‐80', '—80', '－８０', '(80 USD)']],
    ['9999999999.9999', ['9,999,999,999.9999']],
  ])('%s can be typed as %j', (amount, ways) => {
    expect(ways.map((typed) => parseAmount(typed, marks))).toEqual(ways.map(() => ({ amount })));
  });

  it.each([
    [/not an amount/, ['abc', '-', '.', '$', '()', 'NaN', 'Infinity', '0x10', '1e3', '8²']],
    [/not an amount/, ['5k', '2R', '12%', '1/2', '80 pips', '10+20', '10-20', '8O']],
    [/not an amount/, ['--80', '+-80', '(-80)', '-(80)', '(80', '80)', '-80-', '$$80', '$80€']],
    [/not an amount/, ['1.2.3', '1,,250', '12 50', '1,25,00', '1,250 000', '1,2.5', '1.250,000.5']],
    [/not an amount/, ['5K', '5M', '5B', '5L', '5k$', '5 M€', '5к', '5万', '80p', '50¢', '5 Cr']],
    [
      /not an amount/,
      ['80 pts', '2 lot', 'USD', 'USD 80 EUR', '5k USD', 'USD.50', '80 DR', '50rb'],
    ],
    [/Remove “k”/, ['5k', '-$5k']],
    [/Remove “pips”/, ['80 pips', '(80 pips)']],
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

it('a figure may have any size and any number of places', () => {
  expect(parseFigure('-12,000,000,000.12345678 USDT', '.').toFixed()).toBe('-12000000000.12345678');
  expect([parseFigure('', '.'), parseFigure('5k', '.')]).toEqual([null, null]);
});
