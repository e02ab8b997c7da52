import { createRunner } from '@/services/runner';

import type { Step } from '../../dev/replay/caseFile';
import { METATRADER } from '../phone/apps';
import { playSteps } from '../support/playSteps';
import { testPhone } from '../support/testPhone';

/** An open session with room for many trades, and no screens. */
export async function openJournal(steps: Step[] = []) {
  const phone = await testPhone();
  await playSteps(phone, [
    { do: 'onboard', apps: [METATRADER], maxTrades: 50 },
    { do: 'checklist' },
    ...steps,
  ]);

  function restart() {
    phone.kill();
    return createRunner(phone.openApp());
  }

  return { phone, restart, runner: restart() };
}
