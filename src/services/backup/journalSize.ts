import type { DaySession, Instant } from '@/domain/model';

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

export const TRADES_WORTH_A_BACKUP = 20;

/** `since` is when the last backup was made. */
export async function hasTradesToBackUp(runner: Runner, since: Instant | null): Promise<boolean> {
  const repository = await runner.repository();
  // Trades logged under a clock that was ahead would otherwise count after every backup.
  const span = { startsAt: since ?? 0, endsAt: runner.device.clock.now() };
  const trades = await repository.countTradesChanged(span, TRADES_WORTH_A_BACKUP);
  return trades === TRADES_WORTH_A_BACKUP;
}
