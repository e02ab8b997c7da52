import { useMutation } from '@tanstack/react-query';

import { failureMessage } from '@/domain/failure';
import type { Runner } from '@/services/runner';

import { useAppStore } from './appStore';
import { useOneAtATime } from './useOneAtATime';

interface Options {
  /** Opens the message of an unexpected error, in place of "That was not saved." */
  ifFailed?: string;
  /** For a form that closes when it has saved, and can still be tapped as it slides away. */
  once?: boolean;
}

/**
 * Runs a service for a button. `run` gives the service's result, or null if it failed (see
 * `error`) or if the last tap is still being dealt with.
 */
export function useCommand<Args extends unknown[], Result>(
  service: (runner: Runner, ...args: Args) => Promise<Result>,
  { ifFailed, once }: Options = {},
) {
  const { runner } = useAppStore();
  const oneAtATime = useOneAtATime(once);
  const { mutateAsync, reset, status, error } = useMutation({
    mutationFn: (args: Args) => service(runner, ...args),
  });

  return {
    run: (...args: Args) => oneAtATime(() => mutateAsync(args)).catch(() => null),
    busy: status === 'pending',
    isDone: status === 'success',
    error: status === 'error' ? failureMessage(error, ifFailed) : null,
    clearError: reset,
  };
}
