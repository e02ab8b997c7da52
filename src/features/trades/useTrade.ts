import type { Trade } from '@/domain/model';
import { readTrade } from '@/services/journal';
import { useAppStore } from '@/store/appStore';
import { useRead } from '@/store/useRead';

const keyOf = (tradeId: string) => ['trade', tradeId];

/** Its `data` is null once the trade has been deleted. */
export const useTrade = (tradeId: string) =>
  useRead(keyOf(tradeId), (runner) => readTrade(runner, tradeId));

/** Gives a listed trade to the screen that is about to open, to show while it reads its own. */
export function useHandOver() {
  const { reads } = useAppStore();
  return (trade: Trade) => {
    reads.setQueryData(keyOf(trade.id), trade);
    void reads.invalidateQueries({ queryKey: keyOf(trade.id) });
  };
}
