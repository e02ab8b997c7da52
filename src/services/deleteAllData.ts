import { whyNotErase } from '@/domain/lock/erasing';
import { Refusal } from '@/domain/refusal';

import type { Runner } from './runner';
import type { View } from './view';

export async function deleteAllData(runner: Runner): Promise<View> {
  const view = await runner.run({
    decide(ledger) {
      const reason = ledger && whyNotErase(ledger);
      if (reason) throw new Refusal(`${reason}.`);
      return null;
    },
  });
  const { blocker, flags } = runner.device;
  await Promise.all([blocker.eraseRecords(), flags.clear()]);
  return view;
}
