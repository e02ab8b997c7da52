import fc from 'fast-check';

import { playSequence } from './playSequence';
import { sequences } from './sequences';

/** Plays random sequences and counts their steps. Throws the shortest failure that it can find. */
export async function soak(numRuns: number, seed: number) {
  const counts: Record<string, number> = {};
  const property = fc.asyncProperty(sequences, async (sequence) => {
    for (const { do: name, expect: { reason, state, covered, refused } = {} } of await playSequence(
      sequence,
    )) {
      const outcome = reason ?? state ?? ((covered && 'covered') || (refused && 'refused'));
      const key = outcome ? `${name}: ${outcome}` : name;
      counts[key] = (counts[key] ?? 0) + 1;
    }
  });
  const run = await fc.check(property, { numRuns, seed, unbiased: true });
  if (run.failed) throw run.errorInstance;
  return counts;
}
