import { useStore } from 'zustand';

import { type DateRange, type JournalFilter, NO_FILTER } from '@/domain/review/journalFilter';

import { useAppStore } from './appStore';

/** The filter that the Journal is showing, and a way to change part of it. */
export function useJournalFilter(): [JournalFilter, (change: Partial<JournalFilter>) => void] {
  const { journalFilterStore } = useAppStore();
  return [useStore(journalFilterStore), journalFilterStore.setState];
}

/** Dates replace the whole filter, so that an old search hides none of their trades. */
export function useOpenDates(openJournal: () => void) {
  const { journalFilterStore } = useAppStore();
  return (range: DateRange) => {
    journalFilterStore.setState({ ...NO_FILTER, range });
    openJournal();
  };
}
