import type { QueryKey } from '@tanstack/react-query';

import { afterLull } from './afterLull';
import type { AppStore } from './appStore';
import { type Paged, pagedOptions, type Read, type ReadPage } from './useRead';

/** Until the screen takes the result over. */
const KEPT = { gcTime: 1000 };

export const startRead = <T>({ runner, reads }: AppStore, queryKey: QueryKey, read: Read<T>) =>
  reads.prefetchQuery({ ...KEPT, queryKey, queryFn: () => read(runner) });

export const startPagedRead = <Cursor, Page extends Paged<Cursor>>(
  { runner, reads }: AppStore,
  queryKey: QueryKey,
  readPage: ReadPage<Cursor, Page>,
) => reads.prefetchInfiniteQuery({ ...KEPT, ...pagedOptions(runner, queryKey, readPage) });

/** Await it before showing what these read, which then comes whole. Slow ones get their spinner. */
export const readFirst = (...started: (Promise<void> | null)[]) =>
  new Promise<void>((resolve) => {
    const callOff = afterLull(resolve);
    void Promise.all(started).then(callOff).then(resolve);
  });
