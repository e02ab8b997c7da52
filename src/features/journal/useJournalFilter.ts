import { createStore, useStore } from 'zustand';

import { type DateRange, type JournalFilter, NO_FILTER } from '@/domain/review/journalFilter';
import { perRun } from '@/services/perRun';
import { useAppStore } from '@/store/appStore';

const storeOf = perRun(() => createStore<JournalFilter>(() => NO_FILTER));

/** The filter that the Journal is showing, and a way to change part of it. */
export function useJournalFilter(): [JournalFilter, (change: Partial<JournalFilter>) => void] {
  const store = storeOf(useAppStore().runner);
  return [useStore(store), store.setState];
}

/** Dates replace the whole filter, so that an old search hides none of their trades. */
export function useFilterByDates() {
  const store = storeOf(useAppStore().runner);
  return (range: DateRange) => store.setState({ ...NO_FILTER, range });
}
