import Big from 'big.js';

import type { Tally, Trade } from '../model';
import { toAmount } from '../money/amount';

/** What the review reads of a trade. */
export type ReviewedTrade = Omit<Trade, 'id' | 'direction' | 'note' | 'updatedAt' | 'screenshots'>;

/** Takes records one by one, oldest first, so that a long journal can be fed to it in pieces. */
export interface Counter<Item, Figures> {
  add(item: Item): void;
  figures(): Figures;
}

/** What some of the trades came to. */
export type Slice = Pick<Tally, 'trades' | 'wins' | 'net'>;

export const NO_TRADES: Slice = { trades: 0, wins: 0, net: null };

/** A trade joins several slices, and its amount is parsed once for all of them. */
export interface Outcome {
  isWin: boolean;
  amount: Big | null;
}

export const outcomeOf = ({ result, pnl }: ReviewedTrade): Outcome => ({
  isWin: result === 'win',
  amount: pnl === null ? null : Big(pnl),
});

/** Sums trades under keys. */
export function createSlices<Key>() {
  const sums = new Map<Key, { trades: number; wins: number; net: Big | null }>();

  function add(key: Key, { isWin, amount }: Outcome) {
    let sum = sums.get(key);
    if (!sum) sums.set(key, (sum = { trades: 0, wins: 0, net: null }));
    sum.trades++;
    if (isWin) sum.wins++;
    if (amount) sum.net = sum.net?.plus(amount) ?? amount;
  }

  function of(key: Key): Slice {
    const sum = sums.get(key);
    return sum ? { ...sum, net: sum.net && toAmount(sum.net) } : NO_TRADES;
  }

  return { add, of, all: () => [...sums.keys()].map((key) => ({ key, ...of(key) })) };
}

export interface NamedSlice extends Slice {
  name: string;
}

/** Sums trades under names that have several spellings. The most traded comes first. */
export function createNamedSlices(keyOf: (name: string) => string) {
  const slices = createSlices<string>();
  const keys = new Map<string, string>();
  const lastSpellings = new Map<string, string>();

  function add(names: readonly string[], outcome: Outcome) {
    const joined: string[] = [];
    for (const name of names) {
      let key = keys.get(name);
      if (key === undefined) keys.set(name, (key = keyOf(name)));
      if (joined.includes(key)) continue;
      joined.push(key);
      lastSpellings.set(key, name);
      slices.add(key, outcome);
    }
  }

  const all = (): NamedSlice[] =>
    slices
      .all()
      .map(({ key, ...slice }) => ({ ...slice, name: lastSpellings.get(key) ?? key }))
      .sort((a, b) => b.trades - a.trades);

  return { add, all };
}
