import { useEffect, useRef } from 'react';

import { draftKey, type TradeDraft } from '@/domain/forms/tradeDraft';
import { finishDraft } from '@/services/draftPictures';
import { dropTradeDraft, holdDraft, keepTradeDraft } from '@/services/tradeDrafts';
import { useAppStore } from '@/store/appStore';
import { useDiscardDraft } from '@/store/queries/tradeDrafts';

/** Keeps a changed form in storage, so that it outlives the process. */
export function useKeptDraft(draft: TradeDraft, changed: boolean) {
  const { runner, lostScreenshotsStore } = useAppStore();
  const discardDraft = useDiscardDraft();
  const key = draftKey(draft);
  const stage = useRef<'blank' | 'kept' | 'over'>('blank');

  useEffect(() => holdDraft(runner, key), [runner, key]);

  useEffect(() => {
    if (stage.current === 'over') return;
    if (changed) void keepTradeDraft(runner, draft);
    else if (stage.current === 'kept') void dropTradeDraft(runner, draftKey(draft));
    stage.current = changed ? 'kept' : 'blank';
  }, [runner, draft, changed]);

  function discard() {
    stage.current = 'over';
    void discardDraft(key);
  }

  /** Goes on after the form has closed. The pictures of a trade that is not stored yet wait for it. */
  async function finish(isStored: boolean) {
    stage.current = 'over';
    if (!isStored && (await keepTradeDraft(runner, draft))) return;
    const lost = isStored ? await finishDraft(runner, draft) : draft.picked.length;
    if (lost > 0) lostScreenshotsStore.setState(({ count }) => ({ count: count + lost }));
  }

  return { discard, finish };
}
