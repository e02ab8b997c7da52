import { formatAmount } from '@/domain/money/amount';
import { CURRENCIES, isCurrencyCode, searchCurrencies } from '@/domain/money/currencies';
import { parseAmount } from '@/domain/money/parseAmount';

import { regionOf } from '../phone/region';

const codes = (query: string) => searchCurrencies(query).map(({ code }) => code);

it.each([
  ['usd', 'USD'],
  ['dollar', 'USD'],
  ['dollars', 'USD'],
  ['$', 'USD'],
  ['€', 'EUR'],
  [' swiss  FRANC', 'CHF'],
  ['złoty', 'PLN'],
  ['tether', 'USDT'],
  ['usdc', 'USDC'],
  ['bitcoin', 'BTC'],
  ['ron', 'RON'],
])('%j finds %s first', (query, code) => {
  expect(codes(query)[0]).toBe(code);
});

it('lists every currency once, the usual ones first', () => {
  expect(codes('').slice(0, 3)).toEqual(['USD', 'EUR', 'GBP']);
  expect(new Set(codes('')).size).toBe(CURRENCIES.length);
  expect(codes('zzz')).toEqual([]);
});

it('knows a code from other text', () => {
  const texts = ['USD', 'USDT', 'usd', '', 'constructor'];
  expect(texts.filter(isCurrencyCode)).toEqual(['USD', 'USDT']);
});

it.each('en-US en-ZA de-CH fr-FR pl-PL ru-RU ar-EG fa-IR hi-IN ja-JP es-PE vi-VN'.split(' '))(
  'on a phone set to %s, an amount shown in any currency reads back the same',
  (locale) => {
    const misread = CURRENCIES.flatMap(({ code }) => {
      const region = { ...regionOf(locale, 'UTC'), currency: code };
      return ['-1250', '137500.125']
        .filter((amount) => parseAmount(formatAmount(amount, region), region).amount !== amount)
        .map((amount) => formatAmount(amount, region));
    });
    expect(misread).toEqual([]);
  },
);
