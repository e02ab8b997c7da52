import type { Manifest } from '@/domain/backup/format';
import { refusePastLimits } from '@/domain/backup/problems';

import { CATCH_UP } from '../command';
import { syncReminders } from '../reminders';
import type { Runner } from '../runner';
import { sweepScreenshots, whileRecording } from '../screenshots';
import type { Monitor } from './monitor';
import { type Backup, openBackup } from './openBackup';
import { readJournal } from './readJournal';
import { planScreenshots } from './restoreScreenshots';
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
export type Confirm = (summary: BackupSummary) => Promise<boolean>;

export const restoredOf = (summary: BackupSummary): Restored => {
  const { manifest, settings, unreadableScreenshots } = summary;
  return {
    ...manifest,
    screenshots: manifest.screenshots - unreadableScreenshots,
    missingScreenshots: manifest.missingScreenshots + unreadableScreenshots,
    hasRemindersOn: settings.reminders.some(({ enabled }) => enabled),
  };
};

/** Has the trader choose a backup and agree to it. Null if they chose no file or said no. */
export async function withPickedBackup(
  runner: Runner,
  monitor: Monitor,
  confirm: Confirm,
  replaceWith: (backup: Backup) => Promise<Restored | null>,
): Promise<Restored | null> {
  const { documents } = runner.device;
  const picked = await documents.pickFile('zip');
  if (!picked) return null;
  refusePastLimits({ bytes: picked.size });

  monitor.advance(0, 1);
  return withScratch(runner, async () => {
    const source = await documents.open(picked);
    try {
      const backup = await openBackup(source);
      const { manifest, settings } = backup;
      monitor.advance(0, 1);
      const isAgreed = await confirm({ manifest, settings, unreadableScreenshots: 0 });
      return isAgreed ? await replaceWith(backup) : null;
    } finally {
      // A failure here must not read as "nothing was restored".
      await source.close().catch(() => undefined);
    }
  });
}

/** Checks and writes everything before it touches a live record or file. */
async function stageAndSwap(runner: Runner, backup: Backup, monitor: Monitor, confirm: Confirm) {
  const { manifest, settings } = backup;
  const repository = await runner.repository();
  const files = await planScreenshots(
    runner.device,
    backup,
    await repository.readScreenshotNames(),
  );
  try {
    return await whileRecording(runner, files.names, async () => {
      await repository.startStaging();
      const { days, unreadableScreenshots } = await readJournal(backup, monitor.advance, {
        place: files.place,
        take: repository.stage,
      });
      const summary = { manifest, settings, unreadableScreenshots };
      if (unreadableScreenshots > 0 && !(await confirm(summary))) return null;
      monitor.finish();
      await swapIn(runner, settings, days);
      return restoredOf(summary);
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
  refuseUnlessRestorable(await runner.run(CATCH_UP));
  return withPickedBackup(runner, monitor, confirm, (backup) =>
    stageAndSwap(runner, backup, monitor, confirm),
  );
}
