import type { Direction, TradeResult } from '../../model';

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

const CURRENCY =
  /\b(USD[TC]?|EUR|GBP|JPY|AUD|CAD|CHF|NZD|INR|SGD|HKD|ZAR|PLN|CZK|SEK|NOK|BRL|MXN)\b|[$€£¥₹]/;
const CODES: Partial<Record<string, string>> = { '€': 'EUR', '£': 'GBP', '₹': 'INR' };

/** From an amount or a heading: a code, or "$" or "¥", which several currencies share. */
export function currencyIn(text: string): string | null {
  const written = CURRENCY.exec(text)?.[0];
  return written === undefined ? null : (CODES[written] ?? written);
}

export const withoutCurrency = (heading: string): string => heading.replace(CURRENCY, '');
