import { useIsFocused } from '@react-navigation/native';
import {
  CancelledError,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Runner } from '@/services/runner';

import { useAppStore } from './appStore';

/** For a read that no command makes stale while its screen is open. */
export const READ_ONCE = { staleTime: 'static' } as const;

/** A query that runs only while its screen is the one in front. */
export function useRead<T>(
  queryKey: QueryKey,
  read: (runner: Runner) => Promise<T>,
  options?: typeof READ_ONCE,
) {
  const { runner } = useAppStore();
  return useQuery({
    queryKey,
    queryFn: () => read(runner),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    ...options,
  });
}

/** A read in pieces or pages would otherwise go on after its screen was left. */
function useCancelWhileHidden(queryKey: QueryKey) {
  const { queryClient } = useAppStore();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) void queryClient.cancelQueries({ queryKey, type: 'inactive' });
  }, [isFocused, queryClient, queryKey]);
}

/** As `useRead`, for a read in many pieces. It stops when its key changes or its screen is left. */
export function useLongRead<T>(
  queryKey: QueryKey,
  read: (runner: Runner, signal: AbortSignal) => Promise<T>,
) {
  const { runner } = useAppStore();
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => read(runner, signal),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  useCancelWhileHidden(queryKey);
  return query;
}

/** As `useRead`, for a list. Each page says where the `next` starts; the first starts at null. */
export function usePagedRead<Cursor, Page extends { next: Cursor | null }>(
  queryKey: QueryKey,
  readPage: (runner: Runner, cursor: Cursor | null) => Promise<Page>,
) {
  const { runner, queryClient } = useAppStore();
  const isFocused = useIsFocused();
  const read = useInfiniteQuery({
    queryKey,
    // Only a query that takes its signal can be cancelled between pages.
    queryFn: ({ pageParam, signal }) =>
      signal.aborted
        ? Promise.reject(new CancelledError())
        : readPage(runner, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next,
    enabled: isFocused,
    placeholderData: keepPreviousData,
  });
  const { hasNextPage, refetch, fetchNextPage } = read;
  useCancelWhileHidden(queryKey);

  async function readMore() {
    if (!isFocused) return;
    // A new page would end a refresh, and leave the pages above it out of date.
    const isOutdated = () => queryClient.getQueryState(queryKey)?.isInvalidated;
    if (isOutdated()) await refetch({ cancelRefetch: false });
    if (hasNextPage && !isOutdated()) await fetchNextPage({ cancelRefetch: false });
  }

  return { read, readMore };
}
