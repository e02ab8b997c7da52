import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { Runner } from '@/services/runner';

import { useAppStore } from './appStore';

// Every command marks these reads stale. A screen in front reads again at once, others on return.

export function useRead<T>(queryKey: QueryKey, read: (runner: Runner) => Promise<T>) {
  const { runner, reads } = useAppStore();
  return useQuery(
    {
      queryKey,
      queryFn: () => read(runner),
      placeholderData: keepPreviousData,
      enabled: useIsFocused(),
    },
    reads,
  );
}

/** Each page says where the `next` one starts; the first starts at null. */
export function usePagedRead<Cursor, Page extends { next: Cursor | null }>(
  queryKey: QueryKey,
  read: (runner: Runner, cursor: Cursor | null) => Promise<Page>,
) {
  const { runner, reads } = useAppStore();
  return useInfiniteQuery(
    {
      queryKey,
      queryFn: ({ pageParam }) => read(runner, pageParam as Cursor | null),
      initialPageParam: null as Cursor | null,
      getNextPageParam: (page) => page.next,
      placeholderData: keepPreviousData,
      enabled: useIsFocused(),
    },
    reads,
  );
}
