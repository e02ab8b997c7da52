import type { BackupSettings } from '@/domain/backup/records';
import { restoredCalendar, restoredReminders, whyNotRestore } from '@/domain/backup/restoring';
import type { DaySession } from '@/domain/model';
import { Refusal } from '@/domain/refusal';

import { CATCH_UP } from '../command';
import type { Runner } from '../runner';
import { commit } from '../runner/commit';
import type { Overview } from '../overview';
import { readEveryDay } from './journalSize';

/** Takes the overview of a catching up that has just run. */
export async function refuseUnlessRestorable(
  runner: Runner,
  { session, health }: Overview,
): Promise<void> {
  const reason = session && whyNotRestore({ ...session.ledger, days: await readEveryDay(runner) });
  if (reason) throw new Refusal(`${reason}.`);
  // Its unread log would later be counted against the restored days.
  if (health === 'unreachable')
    throw new Refusal('The blocker did not answer. Close Dawnlatch, open it and try again.');
}

/** Makes the staged journal the live one. The lock is judged again, as time has passed. */
export const swapIn = (runner: Runner, settings: BackupSettings, days: DaySession[]) =>
  runner.exclusively(async (run) => {
    const overview = await run(CATCH_UP);
    await refuseUnlessRestorable(runner, overview);

    const { blocker, clock } = runner.device;
    const repository = await runner.repository();
    const localTime = { now: clock.now(), region: overview.region };
    const calendar = restoredCalendar(settings, days, localTime);

    async function save() {
      try {
        await repository.swapInStaged(calendar, restoredReminders(settings));
      } catch (error) {
        // A batch can report failure after it has committed.
        if (await repository.isStaging()) throw error;
      }
    }

    const logCursor = await repository.readLogCursor();
    const submitted = { sessionDate: calendar.checkpoint.date, items: [] };
    const before = { ledger: overview.session?.ledger ?? null, logCursor };
    const after = { ledger: { ...calendar, trades: [], submitted }, logCursor };
    try {
      await commit({ ...repository, save }, blocker, { before, after, localTime });
    } finally {
      // Whichever records are now live, the screens and the blocker follow them.
      await run(CATCH_UP)
        .catch(() => run(CATCH_UP))
        .catch(() => undefined);
    }
  });
