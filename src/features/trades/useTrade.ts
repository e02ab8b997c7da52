import { readTrade } from '@/services/journal';
import { useRead } from '@/store/useRead';

/** Its `data` is null once the trade has been deleted. */
export const useTrade = (tradeId: string) =>
  useRead(['trade', tradeId], (runner) => readTrade(runner, tradeId));
