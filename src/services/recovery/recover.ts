import type { Repository } from '@/db/repository';
import { localTimeOn } from '@/device/device';
import { closeForADay, createOverlay } from '@/domain/backup/recovering';
import { restoredCalendar, restoredReminders } from '@/domain/backup/restoring';
import { asideFolderName } from '@/domain/backup/words';
import { FREE_STORAGE } from '@/domain/failure';
import { DEFAULT_SETTINGS } from '@/domain/forms/settingsForm';
import type { Calendar } from '@/domain/lock/ledger';
import { DEFAULT_LIMITS } from '@/domain/lock/limits';
import { startLedger } from '@/domain/lock/setUp';
import { Refusal } from '@/domain/refusal';

import type { Monitor } from '../backup/monitor';
import type { Backup } from '../backup/openBackup';
import { readJournal } from '../backup/readJournal';
import { type Confirm, type Restored, restoredOf, withPickedBackup } from '../backup/restore';
import { planScreenshots } from '../backup/restoreScreenshots';
import { CATCH_UP } from '../command';
import { newId } from '../newId';
import { syncReminders } from '../reminders';
import type { Runner } from '../runner';
import { readRemains, type Remains } from './remains';

const UNWATCHED = () => undefined;

const closedIfInDoubt = (calendar: Calendar, { apps, localTime }: Remains) =>
  apps.length > 0 ? closeForADay(calendar, apps, localTime.region.zone) : calendar;

/** Fills a blank database with what remains, over the backup if there is one, in one transaction. */
async function fill(runner: Runner, blank: Repository, remains: Remains, backup?: Backup) {
  const { survivor, apps, logCursor, revision, localTime } = remains;
  const sync = { logCursor, revision: revision + 1, isSealed: false };
  if (!survivor && !backup && apps.length === 0) {
    return blank.save({ ...sync, ledger: null }, { ...sync, ledger: null });
  }

  const overlay = survivor && createOverlay(survivor);
  await blank.startStaging();
  const journal =
    backup &&
    (await readJournal(backup, UNWATCHED, {
      place: (await planScreenshots(runner.device, backup, [])).place,
      take: (part) => blank.stage(overlay?.under(part) ?? part),
    }));
  const reminders = backup ? restoredReminders(backup.settings) : [];

  if (overlay) {
    const { records, calendar } = overlay.finish();
    await blank.stage(records);
    return blank.swapInStaged(calendar, reminders, sync);
  }
  const calendar = backup
    ? restoredCalendar(backup.settings, journal?.days ?? [], localTime)
    : startLedger(newId(), { ...DEFAULT_SETTINGS, limits: DEFAULT_LIMITS, apps }, localTime);
  return blank.swapInStaged(closedIfInDoubt(calendar, remains), reminders, sync);
}

async function rebuild(runner: Runner, backup?: Backup): Promise<void> {
  const remains = await readRemains(runner);
  const folder = asideFolderName(remains.localTime, newId());
  await runner.rebuild(folder, (blank) => fill(runner, blank, remains, backup));
  // The new database is in place by now, so a failure here must not read as "nothing was done".
  await Promise.allSettled([runner.run(CATCH_UP), syncReminders(runner)]);
}

/** Goes on from a damaged database with an empty journal. */
export const startAfresh = (runner: Runner): Promise<void> => rebuild(runner);

/** As `restore`, in place of a damaged database. Nothing moves until the whole backup has been read. */
export const restoreOverDamage = (
  runner: Runner,
  monitor: Monitor,
  confirm: Confirm,
): Promise<Restored | null> =>
  withPickedBackup(runner, monitor, confirm, async (backup) => {
    const { device } = runner;
    const { manifest, settings, source } = backup;
    const { check } = await planScreenshots(device, backup, []);
    const { days, unreadableScreenshots } = await readJournal(backup, monitor.advance, {
      place: check,
    });
    // This is the last thing that can refuse a backup.
    restoredCalendar(settings, days, localTimeOn(device));
    if ((await device.storage.freeBytes()) < source.size) throw new Refusal(FREE_STORAGE);

    const summary = { manifest, settings, unreadableScreenshots };
    if (unreadableScreenshots > 0 && !(await confirm(summary))) return null;
    monitor.finish();
    await rebuild(runner, backup);
    return restoredOf(summary);
  });
