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

export interface BackupSummary extends Pick<Backup, 'manifest' | 'settings'> {
  /** Damaged or missing. Only unpacking finds them, so this is 0 at the first question. */
  unreadableScreenshots: number;
}

export interface Restored extends Manifest {
  hasRemindersOn: boolean;
}

/** Asked before the backup is unpacked, and again if some of its screenshots cannot be read. */
type Confirm = (summary: BackupSummary) => Promise<boolean>;

/** Checks and writes everything without touching a live record or file. */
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
  return { days: audit.days, unreadableScreenshots: Math.max(0, screenshots - placed) };
}

async function replaceWith(runner: Runner, backup: Backup, monitor: Monitor, confirm: Confirm) {
  const { manifest, settings } = backup;
  if (!(await confirm({ manifest, settings, unreadableScreenshots: 0 }))) return null;

  const files = await planScreenshots(runner, backup);
  try {
    return await whileRecording(runner, files.names, async () => {
      const { days, unreadableScreenshots } = await stageJournal(runner, backup, files, monitor);
      const summary = { manifest, settings, unreadableScreenshots };
      if (unreadableScreenshots > 0 && !(await confirm(summary))) return null;
      monitor.finish();
      await swapIn(runner, settings, days);
      return {
        ...manifest,
        screenshots: manifest.screenshots - unreadableScreenshots,
        missingScreenshots: manifest.missingScreenshots + unreadableScreenshots,
        hasRemindersOn: settings.reminders.some(({ enabled }) => enabled),
      };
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
  confirm: Confirm,
): Promise<Restored | null> {
  const { documents } = runner.device;
  refuseUnlessRestorable(await runner.run(CATCH_UP));
  const picked = await documents.pickFile('zip');
  if (!picked) return null;
  refusePastLimits({ bytes: picked.size });

  monitor.advance(0, 1);
  return withScratch(runner, async () => {
    const source = await documents.open(picked);
    try {
      const backup = await openBackup(source);
      monitor.advance(0, 1);
      return await replaceWith(runner, backup, monitor, confirm);
    } finally {
      // A failure here must not read as "nothing was restored".
      await source.close().catch(() => undefined);
    }
  });
}
