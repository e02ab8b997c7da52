import type { Direction, TradeResult } from '../../model';
import { isCurrencyCode } from '../../money/currencies';

export function readDirection(text: string): Direction | null {
  if (/^(long|buy|bought|b|l)$/i.test(text)) return 'long';
  return /^(short|sell|sold|sell short|s)$/i.test(text) ? 'short' : null;
}

export function readResult(text: string): TradeResult | null {
  if (/^(win|won|w|profit)$/i.test(text)) return 'win';
  if (/^(loss|lost|lose|l)$/i.test(text)) return 'loss';
  return /^(break[ -]?even|b\/?e|scratch)$/i.test(text) ? 'breakeven' : null;
}

export const readYes = (text: string): boolean => /^(yes|y|true|1)$/i.test(text);

const CODE_OR_SYMBOL = /\b[A-Z]{3,4}\b|\p{Sc}/gu;
const NO_SIGN = /\p{Nd}(.*\p{Nd})?|[\s()+:/.,\p{Dash}\p{Cf}]/gu;
const CODES: Partial<Record<string, string>> = { '€': 'EUR', '£': 'GBP', '₹': 'INR' };

const writtenIn = (text: string) =>
  text.match(CODE_OR_SYMBOL)?.find((found) => found.length < 3 || isCurrencyCode(found));

/** A code, or a symbol such as "$", which several currencies may share. */
export function currencyIn(text: string): string | null {
  const written = writtenIn(text);
  return written === undefined ? null : (CODES[written] ?? written);
}

/** An amount is read only if all that stands around its figure is a currency, such as "zł". */
export function currencyOfAmount(text: string): string | null {
  const sign = text.replace(NO_SIGN, '');
  return sign === '' ? null : (currencyIn(sign.toUpperCase()) ?? sign);
}

export const withoutCurrency = (heading: string): string =>
  heading.replace(writtenIn(heading) ?? '', '');
