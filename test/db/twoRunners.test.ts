import { syncReminders } from '@/services/reminders';
import { createRunner } from '@/services/runner';
import { catchUp } from '@/services/session';

import { earlierPhone } from '../lock/update';
import { testPhone } from '../support/testPhone';

// A reminder that goes off has a runner of its own, in the process that shows the screens.
async function justUpdated() {
  const phone = await testPhone(earlierPhone('1.0.2/open.zip'));
  const host = phone.openApp();
  return { phone, screens: createRunner(host), remind: () => syncReminders(createRunner(host)) };
}

it('updates the database once, when a reminder goes off as the app first opens', async () => {
  const { screens, remind } = await justUpdated();
  const [, first] = await Promise.all([remind(), catchUp(screens)]);
  for (const overview of [first, await catchUp(screens)]) {
    expect(overview).toMatchObject({
      saveFailure: null,
      session: { today: { day: { state: 'open' } } },
    });
  }
});

it('can still be read after a reminder, when the update has no room', async () => {
  const { phone, screens, remind } = await justUpdated();
  phone.disk.fillUp();
  await catchUp(screens);
  const count = async () => (await screens.repository()).countJournal();
  const before = await count();
  await remind();
  expect(await count()).toEqual(before);
});
