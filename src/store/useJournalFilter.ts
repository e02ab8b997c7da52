import { useStore } from 'zustand';

import { type DateRange, type JournalFilter, NO_FILTER } from '@/domain/review/journalFilter';

import { useAppStore } from './appStore';

/** The filter that the Journal is showing, and a way to change part of it. */
export function useJournalFilter(): [JournalFilter, (change: Partial<JournalFilter>) => void] {
  const { journalFilterStore } = useAppStore();
  return [useStore(journalFilterStore), journalFilterStore.setState];
}

/** Replaces the whole filter, so that an old search hides none of the trades that are asked for. */
export function useOpenTrades(openJournal: () => void) {
  const { journalFilterStore } = useAppStore();
  return (filter: Partial<JournalFilter>) => {
    journalFilterStore.setState({ ...NO_FILTER, ...filter });
    openJournal();
  };
}

export function useOpenDates(openJournal: () => void) {
  const openTrades = useOpenTrades(openJournal);
  return (range: DateRange) => openTrades({ range });
}
