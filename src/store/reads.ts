import { notifyManager, QueryClient } from '@tanstack/react-query';

import { afterLull } from './afterLull';

// By default a result waits for a timer, and so misses a frame.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

/** The `active` reads are those of the screen in front. */
export function renewOutdated(reads: QueryClient, type: 'active' | 'all'): void {
  for (const query of reads.getQueryCache().findAll({ type })) {
    // A failure is kept in the query, for its screen to show.
    if (query.isStaleByTime(Infinity) && !query.isStatic()) query.fetch().catch(() => undefined);
  }
}

export function createReads() {
  const reads = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
  let callOff: (() => void) | undefined;

  /** After a command, the screen in front reads again at once, and those behind it in a lull. */
  function outdateReads() {
    void reads.invalidateQueries();
    callOff?.();
    callOff = afterLull(() => renewOutdated(reads, 'all'));
  }

  return { reads, outdateReads };
}
