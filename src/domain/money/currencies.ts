import { foldForSearch, searchWords } from '../searchText';
import currencyNames from './currencyNames.json';

export interface Currency {
  code: string;
  name: string;
}

const COINS = { BTC: 'Bitcoin', ETH: 'Ether', USDC: 'USD Coin', USDT: 'Tether' };
const NAMES = new Map(Object.entries({ ...currencyNames, ...COINS }));

/** What most trading accounts are kept in, with what else each is searched by. */
const USUAL: Record<string, string> = {
  USD: '$ United States American',
  EUR: '€',
  GBP: '£ Sterling UK',
  AUD: '$',
  CAD: '$ Canada',
  CHF: 'Switzerland',
  JPY: '¥',
  INR: '₹',
  USDT: '₮',
  USDC: '',
  BTC: '₿',
};

/** The usual ones, then the rest by code. */
export const CURRENCIES: readonly Currency[] = [
  ...new Set([...Object.keys(USUAL), ...[...NAMES.keys()].sort()]),
].map((code) => ({ code, name: NAMES.get(code) ?? code }));

export const isCurrencyCode = (code: string): boolean => NAMES.has(code);

/** By code or name. The one whose code was typed comes first. */
export function searchCurrencies(query: string): Currency[] {
  const words = searchWords(query);
  const isTyped = ({ code }: Currency) => words.includes(code.toLowerCase());
  const found = CURRENCIES.filter(({ code, name }) => {
    // With an s, so that "dollars" finds them too.
    const text = foldForSearch(`${code} ${name}s ${USUAL[code] ?? ''}`);
    return words.every((word) => text.includes(word));
  });
  return [...found.filter(isTyped), ...found.filter((currency) => !isTyped(currency))];
}
