import { holdPicks } from '@/services/screenshots';
import { dropTradeDraft, readUnfinished } from '@/services/tradeDrafts';

import { useAppStore } from '../appStore';
import { READ_ONCE, useRead } from '../useRead';
import { keys } from './keys';

function useUnfinishedReader() {
  const { runner, overviewStore } = useAppStore();
  return () =>
    readUnfinished(runner, overviewStore.getState().overview?.session?.ledger.trades ?? []);
}

/** The trades and edits that were being typed when the app was ended. */
export const useUnfinishedTrades = () => useRead(keys.unfinishedTrades, useUnfinishedReader());

/** A trade's unfinished edit, or with no id an unfinished new trade. Undefined until it is read. */
export function useDraftToResume(tradeId: string | null) {
  const read = useUnfinishedReader();
  const find = async () =>
    (await read()).find(({ values, editOf }) => tradeId === (editOf === null ? null : values.id)) ??
    null;
  const { isFetched, data = null } = useRead(keys.draftToResume(tradeId), find, READ_ONCE);
  return isFetched ? data : undefined;
}

/** Drops a draft and its picked pictures. */
export function useDiscardDraft() {
  const { runner, queryClient } = useAppStore();
  return async (key: string) => {
    const releasePicks = holdPicks(runner);
    await dropTradeDraft(runner, key);
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: keys.unfinishedTrades }),
      releasePicks(),
    ]);
  };
}
