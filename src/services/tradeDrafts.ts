import { Mutex } from 'async-mutex';

import { draftKey, fateOf, type TradeDraft, tradeDraftSchema } from '@/domain/forms/tradeDraft';
import type { Trade } from '@/domain/model';

import { readTrade } from './journal';
import { perRun } from './perRun';
import type { Runner } from './runner';

// Android may end the app while the trader is in the gallery or at a chart, so a form keeps a draft.
const KEY = 'tradeDrafts';

const stateOf = perRun(() => ({ inTurn: new Mutex(), held: [] as string[] }));

async function readStored({ device }: Runner): Promise<TradeDraft[]> {
  const text = await device.flags.getItem(KEY);
  return text ? (tradeDraftSchema.array().safeParse(JSON.parse(text)).data ?? []) : [];
}

export const readDrafts = (runner: Runner): Promise<TradeDraft[]> =>
  stateOf(runner).inTurn.runExclusive(() => readStored(runner));

/** A draft is only a spare copy, so this never fails: it gives whether it was written. */
const replaceDraft = (runner: Runner, key: string, replacements: TradeDraft[]) =>
  stateOf(runner)
    .inTurn.runExclusive(async () => {
      const others = (await readStored(runner)).filter((draft) => draftKey(draft) !== key);
      const drafts = [...replacements, ...others];
      const { flags } = runner.device;
      await (drafts.length ? flags.setItem(KEY, JSON.stringify(drafts)) : flags.removeItem(KEY));
      return true;
    })
    .catch(() => false);

export const keepTradeDraft = (runner: Runner, draft: TradeDraft): Promise<boolean> =>
  replaceDraft(runner, draftKey(draft), [draft]);

export const dropTradeDraft = (runner: Runner, key: string): Promise<boolean> =>
  replaceDraft(runner, key, []);

/** Marks a draft as in the hands of a form or a copy, until it is released. */
export function holdDraft(runner: Runner, key: string): () => void {
  const { held } = stateOf(runner);
  held.push(key);
  return () => void held.splice(held.indexOf(key), 1);
}

/** The drafts that nothing has in hand, the latest first. */
export const readLeftDrafts = async (runner: Runner): Promise<TradeDraft[]> =>
  (await readDrafts(runner)).filter((draft) => !stateOf(runner).held.includes(draftKey(draft)));

/** The drafts that were never saved. `inForce` has any trades that the database still lacks. */
export async function readUnfinished(runner: Runner, inForce: Trade[]): Promise<TradeDraft[]> {
  const unfinished: TradeDraft[] = [];
  for (const draft of await readLeftDrafts(runner)) {
    const { id } = draft.values;
    const trade = inForce.find((other) => other.id === id) ?? (await readTrade(runner, id));
    if (fateOf(draft, trade) === 'unfinished') unfinished.push(draft);
  }
  return unfinished;
}
