import type { UsedTag } from '@/domain/tags';

import { CATCH_UP } from './command';
import type { Overview } from './overview';
import type { Runner } from './runner';

export const readTags = async (runner: Runner): Promise<UsedTag[]> =>
  (await runner.repository()).readTags();

/** Gives a tag a new name on every trade, or with none removes it from them. */
export const retag = (runner: Runner, tag: string, name: string | null): Promise<Overview> =>
  runner.exclusively(async (run) => {
    // A trade that waits to be saved would bring the old name back.
    const { saveFailure } = await run(CATCH_UP);
    if (saveFailure) throw saveFailure.cause;
    await (await runner.repository()).retag(tag, name);
    return run(CATCH_UP);
  });
