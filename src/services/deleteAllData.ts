import { whyNotErase } from '@/domain/lock/erasing';
import { Refusal } from '@/domain/refusal';

import { syncReminders } from './reminders';
import type { Runner } from './runner';
import { sweepScreenshots } from './screenshots';
import { syncSessionNotice } from './sessionNotice';
import type { View } from './view';

export async function deleteAllData(runner: Runner): Promise<View> {
  const view = await runner.run({
    decide(ledger) {
      const reason = ledger && whyNotErase(ledger);
      if (reason) throw new Refusal(`${reason}.`);
      return null;
    },
  });
  const { device } = runner;
  // The records are gone by now, so a failure here must not read as "nothing was deleted".
  await Promise.allSettled([
    device.blocker.eraseRecords(),
    device.flags.clear(),
    sweepScreenshots(runner),
    syncReminders(runner),
    syncSessionNotice(device, null),
  ]);
  return view;
}
