import { averageOf, formatAmount, formatCount, formatSize } from '@/domain/money/amount';

import { regionOf } from '../phone/region';

const region = (locale: string, currency: string | null = null) => ({
  ...regionOf(locale, 'UTC'),
  currency,
});
const spaced = (text: string) => text.replace(/\s/g, ' ');

it.each([
  ['0.0072', 2, '0.0036'],
  ['0.01', 2, '0.005'],
  ['-0.01', 3, '-0.0033'],
  ['2.0072', 2, '1.0036'],
  ['100', 3, '33.33'],
  ['100.01', 2, '50.01'],
])('%s over %d trades averages %s', (sum, count, average) => {
  expect(averageOf(sum, count)).toBe(average);
});

it.each([
  ['en-US', null, '-137500', '−137,500.00'],
  ['de-DE', null, '1250.5', '+1.250,50'],
  ['en-IN', null, '-137500', '−1,37,500.00'],
  ['mr-IN', null, '123456789', '+12,34,56,789.00'],
  ['en-IN', 'INR', '-137500', '−₹1,37,500.00'],
  ['en-US', 'USD', '1250.5', '+$1,250.50'],
  ['en-US', 'USD', '0', '$0.00'],
  ['en-CA', 'USD', '-80', '−US$80.00'],
  ['de-DE', 'EUR', '-1250.5', '−1.250,50 €'],
  ['nl-NL', 'EUR', '-80', '€ −80,00'],
  ['pt-BR', 'BRL', '90.28', '+R$ 90,28'],
  ['en-US', 'JPY', '1250', '+¥1,250'],
  ['en-US', 'JPY', '1250.5', '+¥1,250.50'],
  ['en-US', 'BTC', '0.0036', '+BTC 0.0036'],
  ['en-US', 'USDT', '-12.5', '−USDT 12.50'],
  ['de-DE', 'USDC', '12.5', '+12,50 USDC'],
  ['ar-AE', 'AED', '-80', '−80.00 \u2068د.إ.\u2069'],
  ['en-US', 'USD', '999999999999999.9999', '+$999,999,999,999,999.9999'],
])('on a phone set to %s, with %s, %s reads %s', (locale, currency, amount, words) => {
  expect(spaced(formatAmount(amount, region(locale, currency)))).toBe(words);
});

it('a size has the currency and no sign, and a count has neither', () => {
  expect(spaced(formatSize('-500', region('de-CH', 'CHF')))).toBe('CHF 500.00');
  expect(formatCount(137500, region('en-IN', 'INR'))).toBe('1,37,500');
  expect(formatAmount(null, region('en-US', 'USD'))).toBe('—');
});
