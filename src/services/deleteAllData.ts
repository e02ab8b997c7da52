import { whyNotErase } from '@/domain/lock/erasing';
import { Refusal } from '@/domain/refusal';

import { CATCH_UP } from './command';
import { syncReminders } from './reminders';
import type { Command, Runner } from './runner';
import { sweepScreenshots } from './screenshots';
import { syncSessionNotice } from './sessionNotice';
import type { Overview } from './overview';

const ERASE: Command = {
  decide(ledger) {
    const reason = ledger && whyNotErase(ledger);
    if (reason) throw new Refusal(`${reason}.`);
    return null;
  },
};

async function eraseRows(runner: Runner): Promise<Overview> {
  try {
    return await runner.run(ERASE);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    // A command can fail after it has saved.
    const overview = await runner.run(CATCH_UP);
    if (overview.session) throw error;
    return overview;
  }
}

export async function deleteAllData(runner: Runner): Promise<Overview> {
  const overview = await eraseRows(runner);
  const { device } = runner;
  // The records are gone by now, so a failure here must not read as "nothing was deleted".
  await Promise.allSettled([
    device.blocker.eraseRecords(),
    device.flags.clear(),
    device.storage.deleteAside(),
    sweepScreenshots(runner),
    syncReminders(runner),
    syncSessionNotice(device, []),
  ]);
  return overview;
}
