import type { DaySession } from '@/domain/model';

import type { Runner } from '../runner';

/** How much a phone or a backup holds. */
export interface JournalSize {
  days: number;
  trades: number;
  screenshots: number;
}

export async function readJournalSize(runner: Runner): Promise<JournalSize> {
  const repository = await runner.repository();
  const [journal, screenshots] = await Promise.all([
    repository.countJournal(),
    repository.countScreenshots(),
  ]);
  return { ...journal, screenshots };
}

export const readEveryDay = async (runner: Runner): Promise<DaySession[]> =>
  (await runner.repository()).readDays({ from: '0000-01-01', to: '9999-12-31' });
