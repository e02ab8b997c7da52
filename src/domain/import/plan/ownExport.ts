import type { Instant, Trade } from '../../model';
import { MINUTE, SECOND } from '../../time/units';
import type { FileTrade } from '../fileTrade';
import { dawnlatch } from '../formats/dawnlatch';
import { eachOf, type Work } from '../work';
import { addTo } from './draft';

/** Such a row tells of a trade that was in a journal, and is not a broker's word on it. */
export const isOwnRow = ({ key }: { key: string }): boolean => key.startsWith(`${dawnlatch.id}|`);

export const isOwn = ({ rows }: FileTrade): boolean => rows.some(isOwnRow);

type Likeness = (trade: Trade | FileTrade, at: Instant) => unknown[];

/** The looser ones find a trade that was edited after it was exported. */
const LIKENESSES: Likeness[] = [
  ({ instrument, direction, result, pnl }) => [instrument, direction, result, pnl],
  // Times that were picked by hand are whole minutes, which different trades often share.
  ({ instrument, result }, at) => [instrument, at % MINUTE < SECOND && result],
  ({ result, pnl }) => [result, pnl],
];

/**
 * Our own export has no ids, so its trades are found in the journal by the second they bear.
 * One that an export has told of is known by its key even after an edit, so is not sought loosely.
 */
export function* findOriginals(
  exported: FileTrade[],
  journal: Trade[],
  isKeyed: (trade: Trade) => boolean,
): Work<Map<FileTrade, Trade>> {
  const originals = new Map<FileTrade, Trade>();
  const taken = new Set<Trade>();
  for (const likeness of LIKENESSES) {
    if (originals.size === exported.length || taken.size === journal.length) break;
    const keyOf = (trade: Trade | FileTrade, at: Instant) =>
      `${Math.floor(at / SECOND)}|${likeness(trade, at).join('|')}`;
    const free = new Map<string, Trade[]>();
    yield* eachOf(journal, (trade) => {
      const isSought = likeness === LIKENESSES[0] || !isKeyed(trade);
      if (isSought && !taken.has(trade)) addTo(free, keyOf(trade, trade.loggedAt), trade);
    });
    yield* eachOf(exported, (trade) => {
      const original = !originals.has(trade) && free.get(keyOf(trade, trade.closedAt))?.shift();
      if (!original) return;
      originals.set(trade, original);
      taken.add(original);
    });
  }
  return originals;
}
