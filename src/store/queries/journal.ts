import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';

import type { DayDate, Trade } from '@/domain/model';
import type { JournalFilter, TradeKey } from '@/domain/review/journalFilter';
import { readJournalSize } from '@/services/backup/journalSize';
import {
  NO_HABITS,
  readHabits,
  readJournalPage,
  readJournalTotals,
  readTradeInForce,
  readTradesOn,
} from '@/services/journal';
import { readTags } from '@/services/tags';

import { useAppStore } from '../appStore';
import { useSession } from '../useOverview';
import { READ_ONCE, usePagedRead, useRead } from '../useRead';
import { keys } from './keys';

export const useJournalPages = (filter: JournalFilter) =>
  usePagedRead(keys.journal(filter), (runner, after: TradeKey | null) =>
    readJournalPage(runner, filter, after),
  );

/** Another filter's totals never stand in for these, and their sum stops when the filter changes. */
export function useJournalTotals(filter: JournalFilter, isDue: boolean) {
  const { runner } = useAppStore();
  const today = useSession((session) => session.today.day.date);
  return useQuery({
    queryKey: keys.journalTotals(filter, today),
    queryFn: ({ signal }) => readJournalTotals(runner, filter, today, signal),
    enabled: useIsFocused() && isDue,
  });
}

export const useTags = () => useRead(keys.tags, readTags);

/** Its `data` is null once the trade has been deleted. */
export const useTrade = (tradeId: string) =>
  useRead(keys.trade(tradeId), (runner) => readTradeInForce(runner, tradeId));

const NO_TRADES: Trade[] = [];

/** Empty until they are read. */
export function useTradesOn(dates: DayDate[]): Trade[] {
  const { runner } = useAppStore();
  const queryFn = dates.length === 0 ? skipToken : () => readTradesOn(runner, dates);
  return useQuery({ queryKey: keys.tradesOn(dates), queryFn }).data ?? NO_TRADES;
}

/** Undefined until they are read. They only save typing, so a failed read gives none. */
export function useHabits() {
  const today = useSession((session) => session.today.day.date);
  const read = useRead(keys.habits, (runner) => readHabits(runner, today), READ_ONCE);
  return read.isFetched ? (read.data ?? NO_HABITS) : undefined;
}

/** Undefined until it has been read. */
export const useJournalSize = () => useRead(keys.journalSize, readJournalSize).data;
