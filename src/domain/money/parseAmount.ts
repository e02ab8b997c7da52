import Big from 'big.js';

import type { Amount } from '../model';
import { MAX_PLACES, type NumberMarks, toAmount } from './amount';

export type ParsedAmount = { amount: Amount | null } | { error: string };

const CEILING = 1e10;
const CURRENCY = '[$€£¥₹₩₽₺₫₦₱฿₿]';
const LEADING_CURRENCY = new RegExp(`^([-+( ]*)${CURRENCY}`);
const TRAILING_CURRENCY = new RegExp(`${CURRENCY}([ )]*)$`);
// Marks of text direction, which come along unseen with a pasted figure.
const INVISIBLE = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const SIGNED = /^(?:\((.*)\)|-(.*)|\+?(.*))$/;

const IN_THOUSANDS = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/;
const IN_LAKHS = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;
const WITH_PLACES = /^(.*)([.,])(\d*)$/;

const isWhole = (text: string) =>
  /^\d*$/.test(text) || IN_THOUSANDS.test(text) || IN_LAKHS.test(text);
const digitsOf = (text: string) => text.replace(/\D/g, '');

function withoutCurrency(text: string): string {
  return text.replace(LEADING_CURRENCY.test(text) ? LEADING_CURRENCY : TRAILING_CURRENCY, '$1');
}

function splitDigits(text: string, decimalMark: string): [whole: string, places: string] | null {
  if (!/\d/.test(text)) return null;
  const [, whole = '', mark, places = ''] = WITH_PLACES.exec(text) ?? [];
  const couldBeDecimal = mark !== undefined && !whole.includes(mark) && isWhole(whole);
  // "1,250" reads both ways, and the phone's own decimal mark settles it.
  if (couldBeDecimal && (mark === decimalMark || !isWhole(text))) return [digitsOf(whole), places];
  return isWhole(text) ? [digitsOf(text), ''] : null;
}

/** Reads an amount as people type and paste it. An empty field is no amount. */
export function parseAmount(typed: string, { decimalMark }: NumberMarks): ParsedAmount {
  const text = typed
    .replace(INVISIBLE, '')
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') return { amount: null };

  const [, bracketed, afterMinus, positive] = SIGNED.exec(withoutCurrency(text).trim()) ?? [];
  const digits = splitDigits((bracketed ?? afterMinus ?? positive ?? '').trim(), decimalMark);
  if (!digits) return { error: `That is not an amount. Type it like 85${decimalMark}50.` };

  const [whole, places] = digits;
  if (places.length > MAX_PLACES) return { error: 'Use at most four decimal places.' };
  const size = Big(`0${whole}.${places}0`);
  if (size.gte(CEILING)) return { error: 'The amount must be below ten billion.' };
  return { amount: toAmount(positive === undefined ? size.neg() : size) };
}
