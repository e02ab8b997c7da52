import type { JournalFilter, TradeKey } from '@/domain/review/journalFilter';
import { readJournalSize } from '@/services/backup/journalSize';
import { readHabits, readJournalPage, readTrade } from '@/services/journal';

import { useSession } from '../useOverview';
import { READ_ONCE, usePagedRead, useRead } from '../useRead';
import { keys } from './keys';

export const useJournalPages = (filter: JournalFilter) =>
  usePagedRead(keys.journal(filter), (runner, after: TradeKey | null) =>
    readJournalPage(runner, filter, after),
  );

/** Its `data` is null once the trade has been deleted. */
export const useTrade = (tradeId: string) =>
  useRead(keys.trade(tradeId), (runner) => readTrade(runner, tradeId));

/** The recent instruments and direction that a new trade's form starts from. */
export function useHabits() {
  const today = useSession((session) => session.today.day.date);
  return useRead(keys.habits, (runner) => readHabits(runner, today), READ_ONCE);
}

/** Undefined until it has been read. */
export const useJournalSize = () => useRead(keys.journalSize, readJournalSize).data;
