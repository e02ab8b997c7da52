import Big from 'big.js';

import type { Amount, Region } from '../model';

export const MAX_PLACES = 4;
export const NO_AMOUNT = '—';

export type NumberMarks = Pick<Region, 'decimalMark' | 'groupMark'>;

export const toAmount = (value: Big): Amount => (value.eq(0) ? '0' : value.toFixed());

export const signOf = (amount: Amount): -1 | 0 | 1 => Big(amount).cmp(0);

/** Sums the amounts that were given; with none there is no sum. */
export function sumAmounts(amounts: readonly (Amount | null)[]): Amount | null {
  const given = amounts.filter((amount) => amount !== null);
  return given.length ? toAmount(given.reduce((sum, amount) => sum.plus(amount), Big(0))) : null;
}

export const averageOf = (sum: Amount | null, count: number): Amount | null =>
  sum === null || count === 0 ? null : toAmount(Big(sum).div(count).round(2));

/** With two to four places, for files and machines: "-1250.50". */
export function plainAmount(amount: Amount): string {
  const [whole, places = ''] = amount.split('.');
  return `${whole}.${places.padEnd(2, '0')}`;
}

/** Without a sign: "1,250.50". */
export function formatSize(amount: Amount, { decimalMark, groupMark }: NumberMarks): string {
  const [whole = '', places] = plainAmount(amount).replace('-', '').split('.');
  return whole.replace(/\B(?=(\d{3})+$)/g, groupMark) + decimalMark + places;
}

/** "+1,250.50", "−85.50", "0.00", or a dash for no amount. */
export function formatAmount(amount: Amount | null, marks: NumberMarks): string {
  if (amount === null) return NO_AMOUNT;
  return ['−', '', '+'][signOf(amount) + 1] + formatSize(amount, marks);
}

/** As it would be typed into a field, so that reading it back gives the same amount. */
export const typedAmount = (amount: Amount | null, { decimalMark }: NumberMarks): string =>
  amount === null ? '' : plainAmount(amount).replace('.', decimalMark);
