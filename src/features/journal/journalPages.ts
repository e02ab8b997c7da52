import type { JournalFilter, TradeKey } from '@/domain/review/journalFilter';
import { readJournalPage } from '@/services/journal';
import type { Runner } from '@/services/runner';

export const journalPages = (filter: JournalFilter) =>
  [
    ['journal', filter],
    (runner: Runner, after: TradeKey | null) => readJournalPage(runner, filter, after),
  ] as const;
