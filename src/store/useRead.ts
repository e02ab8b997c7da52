import { useFocusEffect, useNavigation } from '@react-navigation/native';
import {
  CancelledError,
  infiniteQueryOptions,
  keepPreviousData,
  type QueryKey,
  type QueryStatus,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Runner } from '@/services/runner';

import { useAppStore } from './appStore';
import { renewOutdated } from './reads';

export type Read<T> = (runner: Runner) => Promise<T>;

/** Each page says where the `next` one starts; the first starts at null. */
export interface Paged<Cursor> {
  next: Cursor | null;
}

export type ReadPage<Cursor, Page> = (runner: Runner, cursor: Cursor | null) => Promise<Page>;

export const pagedOptions = <Cursor, Page extends Paged<Cursor>>(
  runner: Runner,
  queryKey: QueryKey,
  readPage: ReadPage<Cursor, Page>,
) =>
  infiniteQueryOptions({
    queryKey,
    // Only a query that takes its signal is stopped between pages when a newer one replaces it.
    queryFn: ({ pageParam, signal }) =>
      signal.aborted
        ? Promise.reject(new CancelledError())
        : readPage(runner, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next,
  });

/** A screen behind another makes its first read, and leaves the later ones to `createReads`. */
function useReadOptions() {
  const { reads } = useAppStore();
  const navigation = useNavigation();
  // Unlike useIsFocused, this does not render the screen as it comes and goes.
  useFocusEffect(useCallback(() => renewOutdated(reads, 'active'), [reads]));

  return {
    placeholderData: keepPreviousData,
    enabled: ({ state }: { state: { status: QueryStatus } }) =>
      state.status === 'pending' || navigation.isFocused(),
  };
}

export function useRead<T>(queryKey: QueryKey, read: Read<T>) {
  const { runner, reads } = useAppStore();
  return useQuery({ ...useReadOptions(), queryKey, queryFn: () => read(runner) }, reads);
}

export function usePagedRead<Cursor, Page extends Paged<Cursor>>(
  queryKey: QueryKey,
  readPage: ReadPage<Cursor, Page>,
) {
  const { runner, reads } = useAppStore();
  const read = useInfiniteQuery(
    { ...pagedOptions(runner, queryKey, readPage), ...useReadOptions() },
    reads,
  );
  const { hasNextPage, refetch, fetchNextPage } = read;

  async function readMore() {
    // A new page would end a refresh, and leave the pages above it out of date.
    const isOutdated = reads.getQueryState(queryKey)?.isInvalidated;
    if (isOutdated && (await refetch({ cancelRefetch: false })).isError) return;
    if (hasNextPage) await fetchNextPage({ cancelRefetch: false });
  }

  return { read, readMore };
}
