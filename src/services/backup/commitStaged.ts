import type { Repository } from '@/db/repository';

import { CATCH_UP } from '../command';
import type { Runner } from '../runner';

/** Runs a `commit` that ends the staging, and rejects only if nothing was saved. */
export async function commitStaged(
  repository: Repository,
  run: Runner['run'],
  commit: () => Promise<void>,
): Promise<void> {
  try {
    await commit();
  } catch (error) {
    // A batch can report failure after it has committed.
    if (await repository.isStaging()) throw error;
  } finally {
    // Whichever records are now live, the screens and the blocker follow them.
    await run(CATCH_UP)
      .catch(() => run(CATCH_UP))
      .catch(() => undefined);
  }
}
