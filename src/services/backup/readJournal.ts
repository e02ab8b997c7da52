import { createJournalAudit } from '@/domain/backup/journal';
import { damaged } from '@/domain/backup/problems';
import type { BackupDay } from '@/domain/backup/records';

import type { Monitor } from './monitor';
import type { Backup } from './openBackup';

interface Reader {
  /** Gives a screenshot's name on this phone, or null if the backup has no whole copy. */
  place(name: string): Promise<string | null>;
  take?(part: BackupDay[]): Promise<void>;
}

/** Goes through a backup's journal and screenshots, and refuses one that is not whole. */
export async function readJournal(backup: Backup, advance: Monitor['advance'], reader: Reader) {
  const { journalParts, trades, screenshots } = backup.manifest;
  const audit = createJournalAudit();
  let placed = 0;

  for (let done = 0; done < journalParts; done++) {
    const report = () => advance(done + placed, journalParts + screenshots);
    report();
    const records = await backup.readJournalPart(done + 1);
    records.forEach(audit.add);
    for (const shot of records.flatMap((day) => day.trades).flatMap((trade) => trade.screenshots)) {
      const name = await reader.place(shot.fileUri);
      if (name === null) continue;
      shot.fileUri = name;
      placed++;
      report();
    }
    await reader.take?.(records);
  }

  if (audit.counts().trades < trades) throw damaged('some of its trades are missing');
  return { days: audit.days, unreadableScreenshots: Math.max(0, screenshots - placed) };
}
