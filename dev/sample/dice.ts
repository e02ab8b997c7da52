import { randomLcg } from 'd3-random';

/** The same seed gives the same rolls. */
export function createDice(seed: number) {
  const roll: () => number = randomLcg(seed);
  /** Both ends are included. */
  const between = (low: number, high: number) => low + Math.floor(roll() * (high - low + 1));
  return {
    between,
    chance: (odds: number) => roll() < odds,
    pick: <T>(choices: readonly T[]) => choices[between(0, choices.length - 1)] as T,
  };
}

export type Dice = ReturnType<typeof createDice>;
