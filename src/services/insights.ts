import { createInsightsCounter } from '@/domain/insights/insights';
import { createRulesCounter } from '@/domain/insights/rulesKept';
import type { Counter, ReviewedTrade } from '@/domain/insights/slices';
import { createTrialCounter, type DailyLimits } from '@/domain/insights/trial';
import type { DateRange } from '@/domain/review/journalFilter';
import { addDays } from '@/domain/time/dates';

import type { Runner } from './runner';

// The screen draws, and a command gets its turn at the database, between one piece and the next.
const TRADES_A_PIECE = 250;
const WRAP_UPS_A_PIECE = 100;

/** An abort stops the count, with an error. */
async function countInPieces<Item, Figures>(
  readPiece: (after: Item | null) => Promise<Item[]>,
  pieceSize: number,
  counter: Counter<Item, Figures>,
  signal: AbortSignal | undefined,
): Promise<Figures> {
  let last: Item | null = null;
  while (!signal?.aborted) {
    const piece = await readPiece(last);
    for (const item of piece) counter.add(item);
    if (piece.length < pieceSize) return counter.figures();
    last = piece.at(-1) ?? null;
  }
  throw new Error('The figures are no longer wanted.');
}

export async function countTrades<Figures>(
  runner: Runner,
  range: DateRange,
  counter: Counter<ReviewedTrade, Figures>,
  signal?: AbortSignal,
): Promise<Figures> {
  const repository = await runner.repository();
  return countInPieces(
    (after) => repository.readTradesInOrder(range, after, TRADES_A_PIECE),
    TRADES_A_PIECE,
    counter,
    signal,
  );
}

export const readInsights = (
  runner: Runner,
  range: DateRange,
  zone: string,
  signal?: AbortSignal,
) => countTrades(runner, range, createInsightsCounter(zone), signal);

export const tryLimits = (
  runner: Runner,
  range: DateRange,
  limits: DailyLimits,
  signal?: AbortSignal,
) => countTrades(runner, range, createTrialCounter(limits), signal);

export async function readRulesKept(runner: Runner, range: DateRange, signal?: AbortSignal) {
  const repository = await runner.repository();
  return countInPieces(
    (after) => {
      const from = after ? addDays(after.sessionDate, 1) : range.from;
      return repository.readWrappedDays({ ...range, from }, WRAP_UPS_A_PIECE);
    },
    WRAP_UPS_A_PIECE,
    createRulesCounter(),
    signal,
  );
}
