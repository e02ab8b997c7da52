import type { Manifest } from '@/domain/backup/format';
import { createJournalAudit } from '@/domain/backup/journal';
import { damaged, refusePastLimits } from '@/domain/backup/problems';

import { CATCH_UP } from '../command';
import { syncReminders } from '../reminders';
import type { Runner } from '../runner';
import { sweepScreenshots, whileRecording } from '../screenshots';
import type { Monitor } from './monitor';
import { type Backup, openBackup } from './openBackup';
import { planScreenshots, type ScreenshotPlan } from './restoreScreenshots';
import { withScratch } from './scratch';
import { refuseUnlessRestorable, swapIn } from './swapIn';

export type BackupSummary = Pick<Backup, 'manifest' | 'settings'>;

/** Checks and writes everything without touching a live record or file. Gives the days. */
async function stageJournal(
  runner: Runner,
  backup: Backup,
  files: ScreenshotPlan,
  monitor: Monitor,
) {
  const { journalParts, trades, screenshots } = backup.manifest;
  const repository = await runner.repository();
  const audit = createJournalAudit();
  let placed = 0;

  await repository.startStaging();
  for (let done = 0; done < journalParts; done++) {
    const report = () => monitor.advance(done + placed, journalParts + screenshots);
    report();
    const records = await backup.readJournalPart(done + 1);
    records.forEach(audit.add);
    for (const shot of records.flatMap((day) => day.trades).flatMap((trade) => trade.screenshots)) {
      const name = await files.place(shot.fileUri);
      if (name === null) continue;
      shot.fileUri = name;
      placed++;
      report();
    }
    await repository.stage(records);
  }

  if (audit.counts().trades < trades) throw damaged('some of its trades are missing');
  if (placed < screenshots) throw damaged('some of its screenshots are missing');
  return audit.days;
}

async function replaceWith(runner: Runner, backup: Backup, monitor: Monitor) {
  const files = await planScreenshots(runner, backup);
  try {
    await whileRecording(runner, files.names, async () => {
      const days = await stageJournal(runner, backup, files, monitor);
      monitor.finish();
      await swapIn(runner, backup.settings, days);
    });
  } finally {
    // The records, old or new, say which reminders and files stay.
    await Promise.all([syncReminders(runner), sweepScreenshots(runner)]);
  }
}

/** All or nothing. Gives what was restored, or null if the trader chose no file or said no. */
export async function restore(
  runner: Runner,
  monitor: Monitor,
  confirm: (summary: BackupSummary) => Promise<boolean>,
): Promise<Manifest | null> {
  const { documents } = runner.device;
  await refuseUnlessRestorable(runner, await runner.run(CATCH_UP));
  const picked = await documents.pickZip();
  if (!picked) return null;
  refusePastLimits({ bytes: picked.size });

  monitor.advance(0, 1);
  return withScratch(runner, async () => {
    const source = await documents.open(picked);
    try {
      const backup = await openBackup(source);
      monitor.advance(0, 1);
      if (!(await confirm(backup))) return null;
      await replaceWith(runner, backup, monitor);
      return backup.manifest;
    } finally {
      // A failure here must not read as "nothing was restored".
      await source.close().catch(() => undefined);
    }
  });
}
