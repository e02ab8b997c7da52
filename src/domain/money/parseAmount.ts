import Big from 'big.js';

import { withPlainDigits } from '../digits';
import type { Amount, Region } from '../model';
import { MAX_PLACES, toAmount } from './amount';
import { strayWords } from './currencySigns';

export type ParsedAmount = { amount: Amount | null } | { error: string };

export const AMOUNT_CEILING = 1e10;
const LONGEST_QUOTE = 20;
// The point of "Rs.80" belongs to the sign. The dash of "85,-" or "80/-" says "and no cents".
const AROUND_FIGURE =
  /^(\D*?)((?:(?<![\p{L}\p{M}/])[.,])?\d(?:.*\d)?[.,]?)(?:(?<=[.,])--?|[:/]-)?(\D*)$/u;
const SIGN_MARKS = /[-+()]/g;
/** The signs that can stand around a figure, and whether they make it negative. */
const IS_NEGATIVE: Record<string, boolean> = {
  '#': false,
  '+#': false,
  '-#': true,
  '#-': true,
  '(#)': true,
};

const IN_THOUSANDS = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/;
const IN_LAKHS = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;
const WITH_PLACES = /^(.*)([.,])(\d*)$/;

const isWhole = (text: string) =>
  /^\d*$/.test(text) || IN_THOUSANDS.test(text) || IN_LAKHS.test(text);
const digitsOf = (text: string) => text.replace(/\D/g, '');

const signsIn = (text: string) => text.match(SIGN_MARKS)?.join('') ?? '';
const wordsIn = (text: string) => text.replace(SIGN_MARKS, ' ').trim();

/** In ASCII's digits and marks, less the marks of direction that come unseen with pasted text. */
const plainly = (typed: string, decimalMark: string) =>
  withPlainDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .replace(/[！-～]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/\p{Dash}/gu, '-')
    .replace(/[’‘ʼ٬]/g, "'")
    .replace(/٫/g, decimalMark)
    .replace(/،/g, ',')
    .replace(/。/g, '.')
    .replace(/\s+/g, ' ')
    .trim();

function splitDigits(text: string, decimalMark: string): [whole: string, places: string] | null {
  const [, whole = '', mark, places = ''] = WITH_PLACES.exec(text) ?? [];
  const couldBeDecimal = mark !== undefined && !whole.includes(mark) && isWhole(whole);
  // "1,250" reads both ways, and the phone's own decimal mark settles it.
  if (couldBeDecimal && (mark === decimalMark || !isWhole(text))) return [digitsOf(whole), places];
  return isWhole(text) ? [digitsOf(text), ''] : null;
}

function readFigure(
  text: string,
  decimalMark: string,
): { value: Big | null; stray: string | null } {
  const [, before = '', figure, after = ''] = AROUND_FIGURE.exec(text) ?? [];
  const digits = figure && splitDigits(figure, decimalMark);
  const isNegative = IS_NEGATIVE[`${signsIn(before)}#${signsIn(after)}`];
  const stray = strayWords(wordsIn(before), wordsIn(after));
  if (!digits || stray || isNegative === undefined) return { value: null, stray };
  return { value: Big(`${isNegative ? '-' : ''}0${digits.join('.')}0`), stray };
}

/** A figure of any size and any number of places, or null if the text is not one. */
export const parseFigure = (typed: string, decimalMark: Region['decimalMark']): Big | null =>
  readFigure(plainly(typed, decimalMark), decimalMark).value;

/** Reads an amount as people type and paste it. An empty field is no amount. */
export function parseAmount(
  typed: string,
  { decimalMark }: Pick<Region, 'decimalMark'>,
): ParsedAmount {
  const text = plainly(typed, decimalMark);
  if (text === '') return { amount: null };

  const { value, stray } = readFigure(text, decimalMark);
  if (!value) {
    const canQuote = stray && stray.length <= LONGEST_QUOTE;
    const advice = canQuote ? `Remove “${stray}” and type it in full,` : 'Type it';
    return { error: `That is not an amount. ${advice} like 85${decimalMark}50.` };
  }
  if (!value.round(MAX_PLACES).eq(value)) return { error: 'Use at most four decimal places.' };
  if (value.abs().gte(AMOUNT_CEILING)) return { error: 'The amount must be below ten billion.' };
  return { amount: toAmount(value) };
}
