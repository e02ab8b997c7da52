import type { ReplayCase } from './caseFile';

/** An object needs only the fields named; an array must match in length. */
export function holds(expected, actual): boolean {
  if (typeof expected !== 'object' || expected === null) return expected === actual;
  if (typeof actual !== 'object' || actual === null) return false;
  if (Array.isArray(expected) && expected.length !== actual.length) return false;
  return Object.keys(expected).every((key) => holds(expected[key], actual[key]));
}

export const nameStep = ({ name, steps }: ReplayCase, index: number) =>
  `"${name}", step ${index + 1} (${steps[index]?.do})`;

export const unmetExpectations = (replayCase: ReplayCase, results: unknown[]): string[] =>
  replayCase.steps.flatMap((step, index) =>
    !step.expect || holds(step.expect, results[index])
      ? []
      : `${nameStep(replayCase, index)}: expected ${JSON.stringify(step.expect)}, ` +
        `got ${JSON.stringify(results[index])}`,
  );
