import type { BackupDay } from '@/domain/backup/records';
import { isClosed, tradesOn } from '@/domain/lock/ledger';
import type { DaySession } from '@/domain/model';
import type { DateRange } from '@/domain/review/journalFilter';

import type { Runner } from '../runner';
import { daysWithSpare } from '../runner/spare';
import { readEveryDay } from './journalSize';

const EMPTY_DAY = { checklist: [], trades: [], importedRows: [], wrapUp: null };

/** The stored journal, with any trades and lock that the database could not take. */
export async function recordsInForce(runner: Runner, today: DaySession) {
  const repository = await runner.repository();
  const spare = runner.unsaved();
  const stored = await readEveryDay(runner);
  // A day that was closed as a precaution is in no spare.
  const days = (spare ? daysWithSpare(stored, spare) : stored).map((day) =>
    day.date === today.date && isClosed(today) ? today : day,
  );

  function withSpare(record: BackupDay): BackupDay {
    if (!spare?.tradeDates.includes(record.date)) return record;
    const { sessionDate, items } = spare.ledger.submitted;
    const checklist = sessionDate === record.date ? items : record.checklist;
    return { ...record, checklist, trades: tradesOn(spare.ledger, record.date) };
  }

  async function read(range: DateRange): Promise<BackupDay[]> {
    const records = new Map((await repository.readBackupDays(range)).map((day) => [day.date, day]));
    return days
      .filter(({ date }) => date >= range.from && date <= range.to)
      .map(({ tally, ...day }) => withSpare({ ...EMPTY_DAY, ...records.get(day.date), ...day }));
  }

  return { days, read };
}
