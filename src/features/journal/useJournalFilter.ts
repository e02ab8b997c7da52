import { useNavigation } from '@react-navigation/native';
import { createStore, useStore } from 'zustand';

import {
  type DateRange,
  type JournalFilter,
  NO_FILTER,
  storyDateOf,
} from '@/domain/review/journalFilter';
import { startDayDetails } from '@/features/history/dayDetails';
import { perRun } from '@/services/perRun';
import { useAppStore } from '@/store/appStore';
import { readFirst } from '@/store/readFirst';

import { startJournalPages } from './journalPages';

const storeOf = perRun(() => createStore<JournalFilter>(() => NO_FILTER));

/** The filter that the Journal is showing, and a way to change part of it. */
export function useJournalFilter(): [JournalFilter, (change: Partial<JournalFilter>) => void] {
  const store = storeOf(useAppStore().runner);
  return [useStore(store), store.setState];
}

/** Dates replace the whole filter, so that an old search hides none of their trades. */
export function useOpenDates(openJournal: () => void) {
  const store = useAppStore();
  const navigation = useNavigation();

  return async (range: DateRange) => {
    const filter = { ...NO_FILTER, range };
    const storyDate = storyDateOf(filter);
    await readFirst(
      startJournalPages(store, filter),
      storyDate ? startDayDetails(store, storyDate) : null,
    );
    if (!navigation.isFocused()) return;
    storeOf(store.runner).setState(filter);
    openJournal();
  };
}
