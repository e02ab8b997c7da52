import type { BackupSettings } from '@/domain/backup/records';
import { restoredCalendar, restoredReminders, whyNotRestore } from '@/domain/backup/restoring';
import type { DaySession } from '@/domain/model';
import { Refusal } from '@/domain/refusal';

import { CATCH_UP } from '../command';
import type { Overview } from '../overview';
import type { Runner } from '../runner';
import { createPublisher } from '../runner/publish';
import { commitStaged } from './commitStaged';

export const noAnswer = () =>
  new Refusal('The blocker did not answer. Close Dawnlatch, open it and try again.');

/** Takes the overview of a catching up that has just run. */
export function refuseUnlessRestorable({ session, health, saveFailure }: Overview): void {
  const reason = session && whyNotRestore(session.ledger);
  if (reason) throw new Refusal(`${reason}.`);
  if (saveFailure) throw saveFailure.cause;
  // Its unread log would later be counted against the restored days.
  if (health === 'unreachable') throw noAnswer();
}

/** Makes the staged journal the live one. The lock is judged again, as time has passed. */
export const swapIn = (runner: Runner, settings: BackupSettings, days: DaySession[]) =>
  runner.exclusively(async (run) => {
    const overview = await run(CATCH_UP);
    refuseUnlessRestorable(overview);

    const { blocker, clock } = runner.device;
    const { region, session } = overview;
    const repository = await runner.repository();
    const calendar = restoredCalendar(settings, days, { now: clock.now(), region });
    const before = { ...(await repository.readSync()), ledger: session?.ledger ?? null };
    const submitted = { sessionDate: calendar.checkpoint.date, items: [] };
    const after = { ...before, ledger: { ...calendar, trades: [], submitted } };

    await commitStaged(repository, run, async () => {
      await createPublisher(blocker, before, region).beforeSaving(after);
      await repository.swapInStaged(calendar, restoredReminders(settings));
    });
  });
