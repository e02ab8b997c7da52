import memoizeOne from 'memoize-one';

import { foldForSearch } from '../searchText';
import { isCurrencyCode } from './currencies';
import letteredSigns from './letteredSigns.json';

/** In everyday use, though Unicode's tables do not list them. */
const EVERYDAY_SIGNS = 'TL Fr SFr RMB N đ руб грн тг 円 원 บาท रु'.split(' ');
// Not the cent sign: 50¢ is not 50.
const SYMBOL = /^(?!¢)\p{Sc}|(?!¢)\p{Sc}$/u;
// After a figure, K, R and rb are thousands or multiples of risk, not kyats, rand or roubles.
const SHORTHAND = /^([a-z]|rb|db|[bt]\$)\.?$/i;

const keyOf = (sign: string) => foldForSearch(sign).replace(/[ .]|\/\.?$/g, '');
const knownSigns = memoizeOne(() => new Set([...letteredSigns, ...EVERYDAY_SIGNS].map(keyOf)));
const isCode = (text: string) => isCurrencyCode(text.toUpperCase());

function isCurrency(text: string): boolean {
  const letters = text.replace(SYMBOL, '').trim();
  return letters === '' || isCode(letters) || knownSigns().has(keyOf(text));
}

/** Whether a sign such as "zł" can stand for this currency. */
export function isSignOf(sign: string, currency: string): boolean {
  // Intl takes only codes of three letters.
  if (isCode(sign) || !/^[A-Z]{3}$/.test(currency)) return false;
  const style = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' } as const;
  const sample = new Intl.NumberFormat('en', style).format(0);
  return keyOf(sample.replace(/[\d\s]/g, '')) === keyOf(sign);
}

/** Of the words before and after a figure, those that are not its currency. */
export function strayWords(before: string, after: string): string | null {
  if (!isCurrency(before)) return before;
  if (!isCurrency(after) || SHORTHAND.test(after)) return after;
  // "$80 USD" names one currency, and "$80€" two.
  return before && after && isCode(before) === isCode(after) ? after : null;
}
