import type { Trade } from '../model';
import { foldForSearch } from '../searchText';

export const sameInstrument = (a: string, b: string): boolean =>
  foldForSearch(a) === foldForSearch(b);

/** Each instrument once, spelled as it first appears. */
export function distinctInstruments(trades: readonly Pick<Trade, 'instrument'>[]): string[] {
  const spellings = new Map<string, string>();
  for (const { instrument } of trades) {
    const folded = foldForSearch(instrument);
    if (!spellings.has(folded)) spellings.set(folded, instrument);
  }
  return [...spellings.values()];
}
