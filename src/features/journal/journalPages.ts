import type { JournalFilter, TradeKey } from '@/domain/review/journalFilter';
import { readJournalPage } from '@/services/journal';
import type { Runner } from '@/services/runner';
import type { AppStore } from '@/store/appStore';
import { startPagedRead } from '@/store/readFirst';
import { usePagedRead } from '@/store/useRead';

const keyOf = (filter: JournalFilter) => ['journal', filter];
const readerOf = (filter: JournalFilter) => (runner: Runner, after: TradeKey | null) =>
  readJournalPage(runner, filter, after);

export const useJournalPages = (filter: JournalFilter) =>
  usePagedRead(keyOf(filter), readerOf(filter));

export const startJournalPages = (store: AppStore, filter: JournalFilter) =>
  startPagedRead(store, keyOf(filter), readerOf(filter));
