import { useCallback, useRef, useState } from 'react';

import { Refusal } from '@/domain/refusal';
import type { Runner } from '@/services/runner';

import { useAppStore } from './appStore';

export const failureMessage = (error: unknown): string =>
  error instanceof Refusal
    ? error.message
    : 'That was not saved. Check that your phone has free storage, then try again.';

/**
 * Runs a service for a button. `run` gives the service's result, or null if it failed (see
 * `error`) or if the last tap is still being dealt with.
 */
export function useCommand<Args extends unknown[], Result>(
  service: (runner: Runner, ...args: Args) => Promise<Result>,
) {
  const { runner, outdateReads } = useAppStore();
  const [status, setStatus] = useState({ busy: false, error: null as string | null });
  const isRunning = useRef(false);

  const run = useCallback(
    async (...args: Args): Promise<Result | null> => {
      if (isRunning.current) return null;
      isRunning.current = true;
      setStatus({ busy: true, error: null });
      try {
        const result = await service(runner, ...args);
        setStatus({ busy: false, error: null });
        return result;
      } catch (error) {
        setStatus({ busy: false, error: failureMessage(error) });
        return null;
      } finally {
        isRunning.current = false;
        outdateReads();
      }
    },
    [service, runner, outdateReads],
  );

  return { run, ...status };
}
