import fc from 'fast-check';

import { formatAmount, typedAmount } from '@/domain/money/amount';
import { parseAmount } from '@/domain/money/parseAmount';

import { regionOf } from '../phone/region';

fc.configureGlobal({ seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 2000) });

const LOCALES =
  'en-US en-IN de-DE de-CH fr-FR sv-SE pt-BR nl-NL he-IL ar-EG fa-IR bn-BD mr-IN'.split(' ');

const marks = fc.constantFrom(...LOCALES.map((locale) => regionOf(locale, 'UTC')));
const amounts = fc
  .tuple(fc.boolean(), fc.stringMatching(/^\d{1,10}$/), fc.stringMatching(/^\d{0,4}$/))
  .map(([isNegative, whole, places]) => Number(`${isNegative ? '-' : ''}${whole}.${places}0`));
const keystrokes = fc.string({ unit: fc.constantFrom(..."0001123456789..,, '-−+()$€e\n") });

const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');

it('any text gives an error, or an amount in range with the digits and sign typed', () => {
  fc.assert(
    fc.property(fc.oneof(keystrokes, fc.string({ unit: 'binary' })), marks, (typed, region) => {
      const { amount, error } = parseAmount(typed, region);
      if (error) return;
      expect(significant(amount ?? '')).toBe(significant(typed));
      if (amount === null) return;
      expect(amount).toMatch(/^-?(0|[1-9]\d{0,9})(\.\d{0,3}[1-9])?$/);
      const hasMinus = /[-−–(]/.test(typed.replace(/\d[.,][-−]{1,2}/, ''));
      expect(amount.startsWith('-')).toBe(hasMinus && /[1-9]/.test(typed));
    }),
  );
});

it('an amount that the app shows reads back the same', () => {
  fc.assert(
    fc.property(amounts.map(String), marks, (amount, region) => {
      expect(parseAmount(typedAmount(amount, region), region)).toEqual({ amount });
      expect(parseAmount(formatAmount(amount, region), region)).toEqual({ amount });
    }),
  );
});

it("an amount written as the phone's locale writes it reads as that amount", () => {
  const dollars = { style: 'currency', currency: 'USD', currencyDisplay: 'narrowSymbol' };
  const styles = [
    {},
    { signDisplay: 'always' },
    dollars,
    { ...dollars, currencySign: 'accounting' },
  ];
  const writers = LOCALES.flatMap((locale) =>
    styles.map((style) => ({
      locale,
      write: new Intl.NumberFormat(locale, { ...style, maximumFractionDigits: 4 }).format,
    })),
  );
  fc.assert(
    fc.property(amounts, fc.constantFrom(...writers), (amount, { locale, write }) => {
      const typed = write(amount);
      const parsed = parseAmount(typed, regionOf(locale, 'UTC'));
      expect({ typed, ...parsed }).toEqual({ typed, amount: String(amount) });
    }),
  );
});
