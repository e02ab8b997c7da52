import fc from 'fast-check';

import { playSequence } from './playSequence';
import { sequences } from './sequences';

const MOST_TRIES_TO_SHRINK = 500;

function outcomeOf({ do: name, expect: shown = {} as Record<string, unknown> }) {
  const flag = ['refused', 'asked', 'covered', 'paused', 'dayOff'].find((field) => shown[field]);
  return [name, flag ?? shown.reason ?? shown.state].filter(Boolean).join(': ');
}

/** Plays random sequences and counts their steps. Throws the shortest failure that it can find. */
export async function soak(numRuns: number, seed: number) {
  const counts: Record<string, number> = {};
  let triesLeft = Infinity;
  const property = fc.asyncProperty(sequences, async (sequence) => {
    if (triesLeft-- <= 0) return;
    const steps = await playSequence(sequence).catch((error) => {
      triesLeft = Math.min(triesLeft, MOST_TRIES_TO_SHRINK);
      throw error;
    });
    for (const outcome of steps.map(outcomeOf)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  });
  const run = await fc.check(property, { numRuns, seed, unbiased: true });
  if (run.failed)
    throw new Error(`Sequence ${run.numRuns}: ${(run.errorInstance as Error).message}`);
  return counts;
}
