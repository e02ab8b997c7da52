import Big from 'big.js';

import type { Amount, Region } from '../model';
import { localStyle } from './localStyle';

export const MAX_PLACES = 4;
export const NO_AMOUNT = '—';
const SIGNS = { [-1]: '−', 0: '', 1: '+' };

export type NumberMarks = Pick<Region, 'locale' | 'decimalMark' | 'groupMark' | 'currency'>;

export const toAmount = (value: Big): Amount => (value.eq(0) ? '0' : value.toFixed());

export const signOf = (amount: Amount): -1 | 0 | 1 => Big(amount).cmp(0);

/** Sums the amounts that were given; with none there is no sum. */
export function sumAmounts(amounts: readonly (Amount | null)[]): Amount | null {
  const given = amounts.filter((amount) => amount !== null);
  return given.length ? toAmount(given.reduce((sum, amount) => sum.plus(amount), Big(0))) : null;
}

/** To the cent, or to four places where the amounts are finer than cents or average below one. */
export function averageOf(sum: Amount | null, count: number): Amount | null {
  if (sum === null || count === 0) return null;
  const average = Big(sum).div(count);
  const isInCents = Big(sum).round(2).eq(sum) && average.abs().gte(1);
  return toAmount(average.round(isInCents ? 2 : MAX_PLACES));
}

/** With two to four places, for files and machines: "-1250.50". */
export function plainAmount(amount: Amount): string {
  const [whole, places = ''] = amount.split('.');
  return `${whole}.${places.padEnd(2, '0')}`;
}

function layOut(amount: Amount, sign: string, marks: NumberMarks): string {
  const style = localStyle(marks.locale, marks.currency);
  const [whole = '', fraction] = amount.replace('-', '').split('.');
  // A currency with no cents, such as the yen, still shows any that were typed.
  const places = (fraction?.padEnd(2, '0') ?? '').padEnd(style.places, '0');
  const figure =
    whole.replace(style.groupGaps, marks.groupMark) + (places && marks.decimalMark + places);
  return (sign ? style.signed.replace('-', sign) : style.unsigned).replace('#', figure);
}

/** Without a sign: "1,250.50", or with a currency "$1,250.50". */
export const formatSize = (amount: Amount, marks: NumberMarks): string => layOut(amount, '', marks);

/** "+1,250.50", "−$85.50", "0.00", or a dash for no amount. */
export const formatAmount = (amount: Amount | null, marks: NumberMarks): string =>
  amount === null ? NO_AMOUNT : layOut(amount, SIGNS[signOf(amount)], marks);

/** A number of things, which has no currency: "1,250". */
export const formatCount = (count: number, { locale, groupMark }: NumberMarks): string =>
  String(count).replace(localStyle(locale, null).groupGaps, groupMark);

/** As it would be typed into a field, so that reading it back gives the same amount. */
export const typedAmount = (amount: Amount | null, { decimalMark }: NumberMarks): string =>
  amount === null ? '' : plainAmount(amount).replace('.', decimalMark);
