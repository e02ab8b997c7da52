import { useRef, useState } from 'react';

import { Refusal } from '@/domain/refusal';
import type { Runner } from '@/services/runner';

import { afterLull } from './afterLull';
import { useAppStore } from './appStore';

export const failureMessage = (error: unknown): string =>
  error instanceof Refusal
    ? error.message
    : 'That was not saved. Check that your phone has free storage, then try again.';

/**
 * Runs a service for a button. `run` gives the service's result, or null if it failed (see
 * `error`) or if the last tap is still being dealt with. Only a slow one becomes `busy`, so that
 * no spinner flashes.
 */
export function useCommand<Args extends unknown[], Result>(
  service: (runner: Runner, ...args: Args) => Promise<Result>,
) {
  const { runner, outdateReads } = useAppStore();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<Result | null> {
    if (isRunning.current) return null;
    isRunning.current = true;
    setError(null);
    const callOff = afterLull(() => setBusy(true));
    let result: Result | null = null;
    try {
      result = await service(runner, ...args);
    } catch (failure) {
      setError(failureMessage(failure));
    }
    callOff();
    setBusy(false);
    isRunning.current = false;
    outdateReads();
    return result;
  }

  return { run, busy, error };
}
