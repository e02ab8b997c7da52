import type { Script } from 'node:vm';

import { createSystem } from '../system/system';
import { BUNDLE_NAME, watchHiddenErrors } from './errors';
import { createTrader, type Trader } from './trader';

type Step = [name: string, take: (trader: Trader) => Promise<unknown>];

/** Steps on one new phone, each taken from where the last one ended. */
export interface Journey {
  name: string;
  steps: Step[];
}

export const step = (...parts: Step) => parts;

const MOST_FRAMES = 6;

/** Its message, and the top of its stack within the bundle. */
function describeError(error: unknown) {
  const lines = String((error as Error | undefined)?.stack ?? error).split('\n');
  const isFrame = (line: string) => /^\s+at /.test(line);
  const frames = lines.filter((line) => isFrame(line) && line.includes(BUNDLE_NAME));
  return [...lines.filter((line) => !isFrame(line)), ...frames.slice(0, MOST_FRAMES)].join('\n');
}

/** Stops at the first step that goes wrong, and gives its story. Null if none does. */
export async function takeJourney({ name, steps }: Journey, bundle: Script) {
  const problems = new Set<string>();
  const report = (problem: unknown) => void problems.add(describeError(problem));
  const system = await createSystem();
  const trader = createTrader(bundle, system, report);
  const stopWatching = watchHiddenErrors(report);
  try {
    for (const [stepName, take] of steps) {
      await take(trader).catch(report);
      if (problems.size === 0) continue;
      const screen = trader.describeScreen().map((line) => `    ${line}`);
      return [`${name}: ${stepName}`, ...problems, 'On screen:', ...screen].join('\n');
    }
    return null;
  } finally {
    stopWatching();
    system.phone.dispose();
  }
}
