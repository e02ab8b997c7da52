import { MutationCache, notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

// By default a result waits for a timer, and so misses a frame.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

/** The screen in front reads again at once, and each of the others when it next shows. */
export function invalidateReads(queryClient: QueryClient): void {
  // A read that began before the change would otherwise pass for a fresh one.
  void queryClient.cancelQueries({ predicate: (query) => !query.isStatic() });
  void queryClient.invalidateQueries();
}

export function createQueryClient(onError: (error: unknown) => void): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError, onSettled: () => invalidateReads(queryClient) }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
