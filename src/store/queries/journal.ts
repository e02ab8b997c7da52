import type { JournalFilter, TradeKey } from '@/domain/review/journalFilter';
import { readJournalSize } from '@/services/backup/journalSize';
import { readHabits, readJournalPage, readTrade } from '@/services/journal';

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
export const useHabits = () => useRead(keys.habits, readHabits, READ_ONCE);

/** Undefined until it has been read. */
export const useJournalSize = () => useRead(keys.journalSize, readJournalSize).data;
