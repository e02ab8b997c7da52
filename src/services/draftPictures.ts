import { draftKey, fateOf, type TradeDraft } from '@/domain/forms/tradeDraft';

import { readTrade } from './journal';
import type { Runner } from './runner';
import { attachScreenshots, holdPicks } from './screenshots';
import { dropTradeDraft, holdDraft, readLeftDrafts } from './tradeDrafts';

/** Copies a saved draft's pictures, then drops it. Gives the number that its trade did not get. */
export async function finishDraft(runner: Runner, draft: TradeDraft): Promise<number> {
  const { values, picked } = draft;
  const releaseDraft = holdDraft(runner, draftKey(draft));
  const releasePicks = holdPicks(runner);
  const lost = picked.length > 0 ? await attachScreenshots(runner, values.id, picked) : 0;
  await dropTradeDraft(runner, draftKey(draft));
  releaseDraft();
  await releasePicks();
  return lost;
}

/** Finishes the drafts whose copy was interrupted, or had to wait for their trade to be saved. */
export async function finishSavedDrafts(runner: Runner): Promise<number> {
  let lost = 0;
  for (const draft of await readLeftDrafts(runner)) {
    const trade = await readTrade(runner, draft.values.id);
    if (fateOf(draft, trade) === 'unfinished') continue;
    const picked = draft.picked.filter(({ id }) =>
      trade?.screenshots.every((had) => had.id !== id),
    );
    lost += await finishDraft(runner, { ...draft, picked });
  }
  return lost;
}
